import { z } from "zod";
import type { Day } from "../calendar";
import { problemWith } from "../errors";
import type { Place } from "../places/place";
import {
  byOrdinance,
  FUTURE_DAY_RULE,
  isRefusedAsFuture,
  keepsOrdinances,
  NO_ORDINANCES,
  notesSchema,
  ordinanceCountSchema,
  visitDaySchema,
  type Visit,
  type VisitInput,
} from "./visit";
import { readWholeNumber } from "../wording";

/** The visit form's fields, as typed. */
export const visitDraftSchema = z.object({
  id: z.string(),
  placeId: z.string().nullable(),
  date: z.string(),
  counts: z.object(byOrdinance(() => z.string())),
  notes: z.string(),
  photo: z.union([z.object({ stored: z.string() }), z.object({ picked: z.string() })]).nullable(),
});

export type VisitDraft = z.infer<typeof visitDraftSchema>;

export const blankDraft = (id: string, placeId: string | null, date: Day): VisitDraft => ({
  id,
  placeId,
  date,
  counts: byOrdinance(() => "0"),
  notes: "",
  photo: null,
});

export const draftOf = ({ id, placeId, date, ordinances, notes, photo }: Visit): VisitDraft => ({
  ...blankDraft(id, placeId, date),
  counts: byOrdinance((type) => String(ordinances[type])),
  notes,
  photo: photo === null ? null : { stored: photo },
});

/** An emptied field means none. */
export const readCount = (typed: string) => (typed.trim() === "" ? 0 : readWholeNumber(typed));

export const typedOrdinances = ({ counts }: VisitDraft) => byOrdinance((type) => readCount(counts[type]));

const contentOf = (draft: VisitDraft) => JSON.stringify([draft.placeId, draft.date, typedOrdinances(draft), draft.notes, draft.photo]);

export const draftsDiffer = (one: VisitDraft, other: VisitDraft) => contentOf(one) !== contentOf(other);

/** Checks a draft. `input` is what a save would store, or null while a field has a problem or no place is chosen. */
export function reviewDraft(draft: VisitDraft, place: Place | undefined, stored: Visit | null, today: Day) {
  const { id, date, notes, photo } = draft;
  const untouchable = place && stored && keepsOrdinances(place, stored) ? stored.ordinances : NO_ORDINANCES;
  const ordinances = place?.category === "temple" ? typedOrdinances(draft) : untouchable;
  const problems = {
    date: problemWith(visitDaySchema, date) ?? (isRefusedAsFuture(date, today, stored) ? FUTURE_DAY_RULE : undefined),
    ...byOrdinance((type) => problemWith(ordinanceCountSchema, ordinances[type])),
    notes: problemWith(notesSchema, notes),
  };
  const faulty = Object.entries(problems).find(([, problem]) => problem)?.[0];
  const obstacle = place
    ? faulty && `Correct the ${faulty in draft.counts ? `${faulty} count` : faulty} to save.`
    : "Choose a place to save.";
  const input: VisitInput | null = place && !obstacle ? { id, placeId: place.id, date, ordinances, notes, photo } : null;
  return { problems, obstacle, input };
}
