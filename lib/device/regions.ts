import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import type { Point } from "@/models/geo";
import { REGION_RADIUS_M } from "@/models/reminders/outings";
import { toPoint } from "./location";

const REGION_TASK = "place-regions";
const MOVEMENT_TASK = "significant-movement";

interface RegionHandlers {
  onCrossing: (placeId: string, entered: boolean) => Promise<void>;
  /** The system dropped the regions, as Android does when location is switched off. */
  onLost: () => Promise<void>;
  onMovement: (here: Point) => Promise<void>;
}

/** Must run as the app's code loads: an event for a task that is not defined unregisters it. */
export function defineRegionTasks({ onCrossing, onLost, onMovement }: RegionHandlers) {
  TaskManager.defineTask<{ eventType: Location.GeofencingEventType; region: Location.LocationRegion }>(
    REGION_TASK,
    async ({ data, error }) => {
      if (error) await onLost();
      else if (data.region.identifier) await onCrossing(data.region.identifier, data.eventType === Location.GeofencingEventType.Enter);
    }
  );
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(MOVEMENT_TASK, async ({ data, error }) => {
    const latest = error ? undefined : data.locations.at(-1);
    if (latest) await onMovement(toPoint(latest));
  });
}

// Through TaskManager, since expo-location's own calls throw once the permission is gone.
async function stopTask(task: string) {
  if (await TaskManager.isTaskRegisteredAsync(task)) await TaskManager.unregisterTaskAsync(task);
}

export const watchRegions = (centres: (Point & { id: string })[]) =>
  centres.length === 0
    ? stopTask(REGION_TASK)
    : Location.startGeofencingAsync(
        REGION_TASK,
        centres.map(({ id, lat, lon }) => ({ identifier: id, latitude: lat, longitude: lon, radius: REGION_RADIUS_M }))
      );

/** There is no call for significant changes alone. This starts them, beside the cheapest ordinary updates. */
export const watchMovement = () =>
  Location.startLocationUpdatesAsync(MOVEMENT_TASK, {
    accuracy: Location.Accuracy.Lowest,
    distanceInterval: 3000,
    timeInterval: 10 * 60 * 1000,
  });

export async function stopWatching() {
  await stopTask(REGION_TASK);
  await stopTask(MOVEMENT_TASK);
}
