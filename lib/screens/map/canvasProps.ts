import type { Ref } from "react";
import type { Point } from "@/models/geo";
import type { Camera, Pin } from "@/models/places/mapView";

export interface CanvasHandle {
  moveTo: (camera: Camera, animated: boolean) => void;
}

/** What the phone's map and the browser's have in common. */
export interface CanvasProps {
  ref: Ref<CanvasHandle>;
  pins: Pin[];
  here: Point | null;
  /** Read once, when the map is created. */
  initialCamera: Camera;
  onCameraChange: (camera: Camera) => void;
  onOpen: (placeId: string) => void;
}
