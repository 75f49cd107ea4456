import { msg, t } from "@lingui/core/macro";
import { z } from "zod";
import type { Day, VisitDate } from "../calendar";
import { problemWith } from "../errors";
import { isUnbuilt, type Place } from "../places/place";
import { readWholeNumber } from "../wording";
import { readTimeServed, typeTimeServed } from "./timeServed";
import {
  byOrdinance,
  describeOrdinances,
  minutesServedSchema,
  NO_DETAILS,
  ordinanceCountSchema,
  ordinancesAt,
  problemWithDate,
  problemWithLength,
  type Visit,
} from "./visit";

/** The visit form's fields, as typed. */
export const visitDraftSchema = z
  .object({
    id: z.string(),
    placeId: z.string().nullable(),
    date: z.string(),
    title: z.string(),
    starred: z.boolean(),
    ordinances: z.object(byOrdinance(() => z.string())),
    minutesServed: z.string(),
    notes: z.string(),
    photo: z.string().nullable(),
  } satisfies Record<keyof Visit, z.ZodType>)
  .extend({
    /** More places seen on the same date. Each gets a visit with nothing but that date. */
    alsoAt: z.array(z.object({ id: z.string(), placeId: z.string() })),
  });

export type VisitDraft = z.infer<typeof visitDraftSchema>;

export const toDraft = (visit: Visit): VisitDraft =>
  visitDraftSchema.parse({
    ...visit,
    alsoAt: [],
    ordinances: byOrdinance((type) => String(visit.ordinances[type])),
    minutesServed: typeTimeServed(visit.minutesServed),
  } satisfies VisitDraft);

export const blankDraft = (id: string, placeId: string | null, date: VisitDate): VisitDraft => ({
  ...toDraft({ ...NO_DETAILS, id, placeId: "", date }),
  placeId,
});

/** The same place, ordinances and hours, on another day. */
export const draftRepeating = ({ placeId, ordinances, minutesServed }: Visit, id: string, date: Day) =>
  toDraft({ ...NO_DETAILS, id, placeId, date, ordinances, minutesServed });

/** An emptied field means none. */
export const readCount = (typed: string) => (typed.trim() === "" ? 0 : readWholeNumber(typed));

export const readDraft = (draft: VisitDraft) => ({
  ...draft,
  ordinances: byOrdinance((type) => readCount(draft.ordinances[type])),
  minutesServed: readTimeServed(draft.minutesServed),
});

export const draftsDiffer = (one: VisitDraft, other: VisitDraft) => JSON.stringify(readDraft(one)) !== JSON.stringify(readDraft(other));

const OBSTACLES = {
  date: msg`Correct the date to save.`,
  title: msg`Correct the title to save.`,
  notes: msg`Correct the notes to save.`,
  minutesServed: msg`Correct the hours served to save.`,
  ...byOrdinance(() => msg`Correct the ordinances to save.`),
};

function hintOnOrdinances(place: Place, entered: string, kept: boolean) {
  if (!kept) return t`This place is not a temple, so the visit’s ordinances (${entered}) will be cleared when you save.`;
  if (place.category !== "temple") return t`This place is not listed as a temple. The visit keeps its ${entered}.`;
  if (isUnbuilt(place) && !place.dedicationDate)
    return t`This temple is not yet listed as dedicated. If it is the one you mean, save as usual.`;
}

/** Checks a draft. `visits` is what a save would store, or null while a field has a problem or no place is chosen. */
export function reviewDraft(draft: VisitDraft, place: Place | undefined, stored: Visit | null, today: Day) {
  const { alsoAt, ...typed } = readDraft(draft);
  const ordinances = place ? ordinancesAt(place, typed.ordinances, stored) : typed.ordinances;
  const problems: Record<keyof typeof OBSTACLES, string | undefined> = {
    date: problemWithDate(draft.date, today, stored),
    ...byOrdinance((type) => problemWith(ordinanceCountSchema, ordinances[type])),
    notes: problemWithLength("notes", draft.notes, stored),
    title: problemWithLength("title", draft.title, stored),
    minutesServed: problemWith(minutesServedSchema, typed.minutesServed),
  };
  const faulty = (Object.keys(problems) as (keyof typeof problems)[]).find((field) => problems[field]);
  const obstacle = place ? faulty && t(OBSTACLES[faulty]) : t`Choose a place to save.`;
  const others = alsoAt.map((other) => ({ ...NO_DETAILS, ...other, date: draft.date }));
  const visits: Visit[] | null = place && !obstacle ? [{ ...typed, placeId: place.id, ordinances }, ...others] : null;
  const [entered, kept] = [describeOrdinances(typed.ordinances), describeOrdinances(ordinances)];
  const ordinanceHint = place && entered ? hintOnOrdinances(place, entered, kept !== "") : undefined;
  return { problems, obstacle, visits, ordinanceHint, clearedOrdinances: kept ? "" : entered };
}
