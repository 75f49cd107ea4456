import type { Point } from "../geo";

export type Camera = Point & { zoom: number };

export const OPENING_CAMERA: Camera = { lat: 25, lon: -98, zoom: 3 };

const NEARBY_ZOOM = 9;

/** Centres on a point, close enough to see what is nearby, and never zooms out. */
export const cameraOn = ({ lat, lon }: Point, current: Camera): Camera => ({ lat, lon, zoom: Math.max(current.zoom, NEARBY_ZOOM) });
