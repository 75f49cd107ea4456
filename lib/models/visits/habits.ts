// What a person's latest entries say about the next one.
import { msg } from "@lingui/core/macro";
import { toDay, isDay, type Day } from "../calendar";
import { type StoredVisit, type Visit } from "./visit";

export const RECENT_VISITS = 10;

/** Someone copying in an old diary carries on from the previous entry, not from today each time. */
export const dateToContinueFrom = ([last]: StoredVisit[], today: Day) =>
  last && last.date < today && toDay(new Date(last.createdAt)) === today ? last.date : undefined;

/** Which of the form's rare parts these visits use. */
export const extrasUsedBy = (visits: Pick<Visit, "date" | "title" | "starred" | "minutesServed">[]) => ({
  roughDate: visits.some(({ date }) => !isDay(date)),
  title: visits.some(({ title, starred }) => title !== "" || starred),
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

export const SUGGESTED_TITLES = [msg`My endowment`, msg`Our sealing`, msg`Family wedding`, msg`Open house`];
