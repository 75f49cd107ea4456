import type { Ref } from "react";
import type { Point } from "@/models/geo";
import type { Cluster, Pin } from "@/models/places/clusters";
import type { Camera } from "@/models/places/mapView";

export interface CanvasHandle {
  moveTo: (camera: Camera, animated: boolean) => void;
}

/** What the phone's map and the browser's have in common. */
export interface CanvasProps {
  ref: Ref<CanvasHandle>;
  markers: (Pin | Cluster)[];
  here: Point | null;
  /** Read once, when the map is created. */
  initialCamera: Camera;
  onCameraChange: (camera: Camera) => void;
  onOpenCluster: (cluster: Cluster) => void;
  onOpen: (placeId: string) => void;
}
