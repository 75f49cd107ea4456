import * as Location from "expo-location";
import type { Point, LocationStatus } from "@/models/geo";

const FIX_TIMEOUT_MS = 10_000;
const FRESH_MS = 60_000;

export const toPoint = ({ coords }: Location.LocationObject): Point => ({ lat: coords.latitude, lon: coords.longitude });

async function takeFix() {
  // The web module passes `maximumAge` on to the browser, and otherwise accepts a position of any age.
  const options = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false, maximumAge: FRESH_MS };
  return (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ?? Location.getCurrentPositionAsync(options);
}

/** The current position, or null if none arrives in time. */
export function currentPoint() {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<null>((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT_MS, null)));
  return Promise.race([takeFix().then(toPoint, () => null), timeout]).finally(() => clearTimeout(timer));
}

/** Shows the system's permission prompt only when `ask` is set. */
export async function findLocationStatus(ask: boolean): Promise<LocationStatus> {
  const { status } = await (ask ? Location.requestForegroundPermissionsAsync() : Location.getForegroundPermissionsAsync());
  if (status !== Location.PermissionStatus.GRANTED) return { state: status === Location.PermissionStatus.DENIED ? "denied" : "unasked" };
  const point = await currentPoint();
  return point ? { state: "known", point } : { state: "no-fix" };
}
