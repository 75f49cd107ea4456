import { t } from "@lingui/core/macro";
import { read } from "@/db/connection";
import { selectPlace, selectPlaces } from "@/db/places";
import { hasVisit } from "@/db/visits/visits";
import { cancelAllNotifications, scheduleNotification, withdrawNotification } from "@/device/notifications";
import { stopWatching, watchRegions } from "@/device/regions";
import { toDay } from "@/models/calendar";
import type { Point } from "@/models/geo";
import { translatePlace } from "@/models/places/translation";
import { arrive, depart, placesToWatch, findMainStop, visitsThatSettle, type Outings, type Reminder } from "@/models/reminders/outings";
import { canBeArrivedAt } from "@/models/places/place";
import { createQueue } from "@/utils/queue";
import { loadLanguage } from "@/stores/language";
import { useOutingStore } from "@/stores/outingStore";
import { useSettingsStore } from "@/stores/settingsStore";

/** How long a delivered reminder is remembered, so that recording its visit can take it off the screen. */
const REMEMBERED_MS = 24 * 60 * 60 * 1000;

const enqueue = createQueue();

/** Overlapping regions report together, and a background start has loaded nothing yet, so each job waits its turn and loads first. */
const whileOn = (job: () => Promise<void>) =>
  enqueue(async () => {
    await Promise.all([useSettingsStore.load(), useOutingStore.load(), loadLanguage()]);
    if (useSettingsStore.getState().reminderOn) await job();
  });

const delayMs = () => useSettingsStore.getState().reminderDelayMin * 60_000;

const isSettled = (reminder: Reminder) =>
  read(async (sql) => {
    for (const { placeId, date } of visitsThatSettle(reminder)) if (await hasVisit(sql, placeId, date)) return true;
    return false;
  });

/** Stores the next state, and makes the system's scheduled notifications match it. */
async function advanceTo({ stops, reminders: proposed }: Outings) {
  const before = useOutingStore.getState().reminders;
  const reminders: Reminder[] = [];
  for (const reminder of proposed)
    if (Date.now() - reminder.dueAt < REMEMBERED_MS && !(await isSettled(reminder))) reminders.push(reminder);

  for (const reminder of before) if (!reminders.includes(reminder)) await withdrawNotification(reminder.id);
  for (const reminder of reminders.filter((one) => !before.includes(one))) {
    const { placeId, name, arrivedAt } = findMainStop(reminder);
    await scheduleNotification(reminder.id, t`Record your visit to ${name}?`, { place: placeId, date: toDay(arrivedAt) }, delayMs() / 1000);
  }
  await useOutingStore.save({ stops, reminders });
}

export const handleCrossing = (placeId: string, entered: boolean) =>
  whileOn(async () => {
    const outings = useOutingStore.getState();
    if (entered) {
      const place = await read((sql) => selectPlace(sql, placeId));
      if (place && canBeArrivedAt(place)) await advanceTo(arrive(outings, translatePlace(place), Date.now(), delayMs()));
    } else if (outings.stops.some((stop) => stop.placeId === placeId && stop.inside)) {
      // Every registration reports an exit from each region that the phone is outside; only one after an entry is a departure.
      await advanceTo(depart(outings, (stop) => stop.placeId === placeId, Date.now(), delayMs()));
    }
  });

/** Watches the places nearest to `point`, or to the last known one. Unless forced, an unchanged set is not registered again. */
export const rewatch = (point: Point | null, force = false) =>
  whileOn(async () => {
    const { watch } = useOutingStore.getState();
    const here = point ?? watch;
    if (!here) return;
    const places = placesToWatch(await read(selectPlaces), here);
    const regions = JSON.stringify(places.map(({ id, lat, lon }) => `${id} ${lat} ${lon}`).sort());
    if (force || regions !== watch?.regions) await watchRegions(places);
    await useOutingStore.save({ watch: { lat: here.lat, lon: here.lon, regions } });
    // A place that is no longer watched will never report its exit.
    await advanceTo(depart(useOutingStore.getState(), ({ placeId }) => !places.some(({ id }) => id === placeId), Date.now(), delayMs()));
  });

/** Makes the next movement register the regions again. */
export const forgetRegions = () =>
  whileOn(async () => {
    const { watch } = useOutingStore.getState();
    await useOutingStore.save({ watch: watch && { ...watch, regions: "" } });
  });

export const withdrawSettled = () => whileOn(() => advanceTo(useOutingStore.getState()));

export const stopTracking = () =>
  enqueue(async () => {
    await useOutingStore.load();
    await cancelAllNotifications();
    await stopWatching();
    await useOutingStore.save({ stops: [], reminders: [], watch: null });
  });
