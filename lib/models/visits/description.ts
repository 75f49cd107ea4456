import { formatDateWithWeekday } from "../calendar";
import { describeNames } from "../names/names";
import { describeWork, type Visit } from "./visit";

/** A visit in words, as its page on screen and the book both give it. What it lacks is empty. */
export const describeVisit = (visit: Visit, placeName: string) => ({
  date: formatDateWithWeekday(visit.date),
  heading: visit.title || placeName,
  subheading: visit.title ? placeName : "",
  notes: visit.notes.trim(),
  names: describeNames(visit.names),
  work: describeWork(visit),
});

export type VisitDescription = ReturnType<typeof describeVisit>;
