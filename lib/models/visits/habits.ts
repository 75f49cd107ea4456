// What a person's latest entries say about the next one.
import { dayOf, isDay, type Day } from "../calendar";
import type { StoredVisit, Visit } from "./visit";

export const RECENT_VISITS = 10;

/** Someone copying in an old diary carries on from the previous entry, not from today each time. */
export const dateToContinueFrom = ([last]: StoredVisit[], today: Day) =>
  last && last.date < today && dayOf(new Date(last.createdAt)) === today ? last.date : undefined;

/** Which of the form's rare parts these visits use. */
export const extrasUsedBy = (visits: Pick<Visit, "date" | "title" | "starred" | "minutesServed">[]) => ({
  roughDate: visits.some(({ date }) => !isDay(date)),
  title: visits.some(({ title, starred }) => title !== "" || starred),
  timeServed: visits.some(({ minutesServed }) => minutesServed !== 0),
});

export const SUGGESTED_TITLES = ["My endowment", "Our sealing", "Family wedding", "Open house"];
