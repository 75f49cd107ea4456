import { msg, t } from "@lingui/core/macro";
import { deriveId } from "@/utils/deriveId";
import { formatDate, type Day, type VisitDate } from "../calendar";
import { problemWith } from "../errors";
import type { Personal } from "../people/person";
import { isUnbuilt, type Place } from "../places/place";
import { byOrdinance, describeOrdinances, ordinanceCountSchema } from "./ordinances";
import { minutesServedSchema, NO_DETAILS, ordinancesAt, problemWithDate, problemWithLength, type Visit } from "./visit";
import { readDraft, readOrdinances, type VisitDraft } from "./visitDraft";
import type { Visitor } from "./visitors";

const OBSTACLES = {
  date: msg`Correct the date to save.`,
  title: msg`Correct the title to save.`,
  notes: msg`Correct the notes to save.`,
  minutesServed: msg`Correct the hours served to save.`,
  ordinances: msg`Correct the ordinances to save.`,
};

function hintOnOrdinances(place: Place, entered: string, kept: boolean) {
  if (!kept) return t`This place is not a temple, so the visit’s ordinances (${entered}) will be cleared when you save.`;
  if (place.category !== "temple") return t`This place is not listed as a temple. The visit keeps its ${entered}.`;
  if (isUnbuilt(place) && !place.dedicationDate)
    return t`This temple is not yet listed as dedicated. If it is the one you mean, save as usual.`;
}

export function hintOnDate(place: Place, date: VisitDate) {
  const announced = !place.own && place.announcedDate;
  if (announced && date < announced.slice(0, date.length))
    return t`This temple was not announced until ${{ date: formatDate(announced.slice(0, 7)) }}. If the date is right, save as usual.`;
}

/** Checks a draft. `visits` is what a save would store, or null while a field has a problem or no place is chosen. */
export function reviewDraft(draft: VisitDraft, visitors: Visitor[], place: Place | undefined, stored: Visit | null, today: Day) {
  const { alsoAt, companions, visitorId, ...typed } = readDraft(draft);
  const entered = visitors.map((visitor) => ({ ...visitor, ordinances: readOrdinances(visitor.ordinances) }));
  const kept = entered.map((visitor) => (place ? { ...visitor, ordinances: ordinancesAt(place, visitor.ordinances, stored) } : visitor));
  const problems: Record<keyof typeof OBSTACLES, string | undefined> = {
    date: problemWithDate(draft.date, today, stored),
    ordinances: kept
      .flatMap(({ ordinances }) => Object.values(ordinances).map((count) => problemWith(ordinanceCountSchema, count)))
      .find(Boolean),
    notes: problemWithLength("notes", draft.notes, stored),
    title: problemWithLength("title", draft.title, stored),
    minutesServed: problemWith(minutesServedSchema, typed.minutesServed),
  };
  const faulty = (Object.keys(problems) as (keyof typeof problems)[]).find((field) => problems[field]);
  const obstacle = place ? faulty && t(OBSTACLES[faulty]) : t`Choose a place to save.`;

  const listVisits = (placeId: string) =>
    kept.flatMap(({ personId, ...visitor }, index): Personal<Visit>[] => [
      { ...typed, ...visitor, personId, placeId, ...(index > 0 && { minutesServed: 0, names: [] }) },
      ...alsoAt.map((other) => ({
        ...NO_DETAILS,
        ...other,
        id: index > 0 ? deriveId(other.id + personId) : other.id,
        personId,
        date: draft.date,
      })),
    ]);
  const describeAll = (all: typeof kept) =>
    describeOrdinances(byOrdinance((type) => all.reduce((sum, { ordinances }) => sum + ordinances[type], 0)));
  const [enteredText, keptText] = [describeAll(entered), describeAll(kept)];
  return {
    problems,
    obstacle,
    visits: place && !obstacle ? listVisits(place.id) : null,
    ordinanceHint: place && enteredText ? hintOnOrdinances(place, enteredText, keptText !== "") : undefined,
    clearedOrdinances: keptText ? "" : enteredText,
  };
}
