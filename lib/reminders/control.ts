import { t } from "@lingui/core/macro";
import { z } from "zod";
import { onForeground } from "@/device/lifecycle";
import { currentPoint } from "@/device/location";
import { onNotificationTap } from "@/device/notifications";
import { defineRegionTasks, watchMovement } from "@/device/regions";
import { findMissingPermission } from "@/device/reminderPermissions";
import { onCommit } from "@/journal/commit";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { MISSING_PERMISSION_WORDS, type ReminderPermission } from "@/models/reminders/reminderSettings";
import { showToast } from "@/stores/toastStore";
import { useOutingStore } from "@/stores/outingStore";
import { useSettingsStore } from "@/stores/settingsStore";
import { forgetRegions, handleCrossing, rewatch, stopTracking, withdrawSettled } from "./tracking";

async function turnOff(missingPermission: ReminderPermission | null) {
  await Promise.all([useSettingsStore.save({ reminderOn: false, missingPermission }), stopTracking()]);
}

async function startTracking() {
  await watchMovement();
  // Without a fix now, the first movement report chooses the regions. Forced, since Android can fail a registration silently.
  await rewatch(await currentPoint(), true);
}

/** Turning on asks for the permissions, and stays off if one is refused. */
export async function switchReminders(on: boolean) {
  const missing = on ? await findMissingPermission(true) : null;
  if (!on || missing) return turnOff(missing);
  try {
    await useSettingsStore.save({ reminderOn: true, missingPermission: null });
    await startTracking();
  } catch (error) {
    await turnOff(null);
    throw error;
  }
}

async function recheck() {
  // Also when off: a restored phone can hold the system's tasks without the setting that started them.
  if (!useSettingsStore.getState().reminderOn) return stopTracking();
  const missing = await findMissingPermission(false);
  if (!missing) return startTracking();
  // People switch location off for a while.
  if (missing === "location-services") return;
  showToast(t(MISSING_PERMISSION_WORDS[missing]));
  await turnOff(missing);
}

const tapSchema = z.object({ place: z.string(), date: z.string() });

/** Runs as the app's code loads, with or without a screen. */
export function registerReminders() {
  defineRegionTasks({ onCrossing: handleCrossing, onLost: forgetRegions, onMovement: (here) => rewatch(here) });
  onCommit(({ kind }) => (kind === "visits" ? withdrawSettled() : kind === "all" && rewatch(null)));
}

/** Runs while the app has a screen: rechecks the permissions, and reports each tapped reminder once. Returns its own stop. */
export function attendReminders(onOpen: (visit: z.infer<typeof tapSchema>) => void) {
  void runIgnoringErrors(recheck);
  const stopRechecks = onForeground(() => useSettingsStore.getState().reminderOn && void runIgnoringErrors(recheck));
  const stopTaps = onNotificationTap((identifier, data) =>
    runIgnoringErrors(async () => {
      await useOutingStore.load();
      const visit = tapSchema.safeParse(data).data;
      if (!visit || useOutingStore.getState().opened === identifier) return;
      onOpen(visit);
      await useOutingStore.save({ opened: identifier });
    })
  );
  return () => {
    stopRechecks();
    stopTaps();
  };
}
