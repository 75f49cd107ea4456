// What a person's latest entries say about the next one.
import { msg } from "@lingui/core/macro";
import { toDay, isDay, type Day } from "../calendar";
import { startedFromSpreadsheet } from "../merge/history";
import { NO_ORDINANCES, ORDINANCE_TYPES, type OrdinanceType } from "./ordinances";
import { type StoredVisit, type Visit } from "./visit";

export const RECENT_VISITS = 10;

/** Someone copying in an old diary carries on from the previous entry, not from today each time. */
export const dateToContinueFrom = ([last]: StoredVisit[], today: Day) =>
  last && last.date < today && toDay(new Date(last.createdAt)) === today ? last.date : undefined;

/** Which of the form's rare parts these visits use. */
export const extrasUsedBy = (visits: Pick<Visit, "date" | "title" | "starred" | "minutesServed" | "names">[]) => ({
  roughDate: visits.some(({ date }) => !isDay(date)),
  title: visits.some(({ title, starred }) => title !== "" || starred),
  names: visits.some(({ names }) => names.length > 0),
  timeServed: visits.some(({ minutesServed }) => minutesServed !== 0),
});

/** The visits that share the commonest key. A tie goes to the earliest in the list. */
function commonest(visits: Visit[], keyOf: (visit: Visit) => string) {
  const groups = visits.map((visit) => visits.filter((other) => keyOf(other) === keyOf(visit)));
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest), []);
}

/** Among the newest temple visits, newest first: the commonest work at the commonest temple. */
export const usualVisitAmong = (newest: Visit[]): Visit | null =>
  commonest(
    commonest(newest, ({ placeId }) => placeId),
    ({ ordinances, minutesServed }) => JSON.stringify([ordinances, minutesServed])
  )[0] ?? null;

/** A file's visits say nothing about what someone types. */
export const wasTyped = ({ id, sourceIds, edits }: StoredVisit) => !sourceIds.includes(id) && !startedFromSpreadsheet(edits);

/** The usual counts, and the kinds that the form shows without being asked: all of them, until there are enough visits to tell. */
export function findOrdinanceHabits(latestAtTemples: Visit[], recentlyEntered: StoredVisit[]) {
  const lately = [...latestAtTemples, ...recentlyEntered.filter(wasTyped)];
  const isUsed = (type: OrdinanceType) => latestAtTemples.length < RECENT_VISITS || lately.some(({ ordinances }) => ordinances[type] > 0);
  return { usual: usualVisitAmong(latestAtTemples)?.ordinances ?? NO_ORDINANCES, kinds: ORDINANCE_TYPES.filter(isUsed) };
}

/** Each is suggested only until the journal has it. */
export const ONCE_IN_A_LIFE = [msg`My endowment`, msg`Our sealing`];

export const RECURRING_TITLES = [msg`Family wedding`, msg`Open house`];
