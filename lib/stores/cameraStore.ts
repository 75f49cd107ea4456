import { z } from "zod";
import { type Camera } from "@/models/places/mapView";
import { savedStore } from "./savedStore";

const cameraSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number(), zoom: z.number().min(0).max(23) });

/** Null until the map is first moved. */
export const useCameraStore = savedStore("map", z.object({ camera: cameraSchema.nullable().catch(null) }));

export const rememberCamera = (camera: Camera) => void useCameraStore.save({ camera }).catch(console.warn);
