import type { MessageDescriptor } from "@lingui/core";
import { msg, t } from "@lingui/core/macro";
import { z } from "zod";
import { formatDate } from "../calendar";
import { personIdSchema } from "../people/person";
import { formatQuoted } from "../wording";
import { describeOrdinances } from "./ordinances";
import { readDraft, visitDraftSchema, type VisitDraft } from "./visitDraft";

/** What a form held when it was last changed. Each opening of a form has a key of its own, so no draft is written over by another. */
export const storedDraftSchema = visitDraftSchema
  .extend({
    key: z.string().optional(),
    /** Without one, it is the first person's. */
    personId: personIdSchema.optional(),
    /** The visit as it was when its edit began. */
    original: visitDraftSchema.nullable().default(null),
  })
  .transform((draft) => ({ ...draft, key: draft.key ?? draft.id }));

export type StoredDraft = z.infer<typeof storedDraftSchema>;

const CHANGE_NAMES = {
  photo: msg`Photo changed`,
  notes: msg`Notes changed`,
  names: msg`Names changed`,
  title: msg`Title changed`,
  placeId: msg`Place changed`,
  date: msg`Date changed`,
  ordinances: msg`Ordinances changed`,
  minutesServed: msg`Hours changed`,
  starred: msg`Star changed`,
} satisfies Record<Exclude<keyof VisitDraft, "id" | "alsoAt" | "companions" | "visitorId">, MessageDescriptor>;

type Field = keyof typeof CHANGE_NAMES;

export function findChangedFields(one: VisitDraft, other: VisitDraft) {
  const [first, second] = [readDraft(one), readDraft(other)];
  return (Object.keys(CHANGE_NAMES) as Field[]).filter((field) => JSON.stringify(first[field]) !== JSON.stringify(second[field]));
}

function joinNotes(current: string, drafted: string) {
  if (current.includes(drafted)) return current;
  return drafted.includes(current) ? drafted : `${current}\n\n${drafted}`;
}

/**
 * Makes an unfinished edit's changes, and only those, to its visit as it is now. Notes that were changed since then keep both texts.
 * `overwrites` says that another field would lose its later value.
 */
export function applyEdit(edit: StoredDraft, current: VisitDraft) {
  const original = edit.original ?? current;
  const differing = findChangedFields(edit, current);
  const fields = findChangedFields(edit, original).filter((field) => differing.includes(field));
  const contested = findChangedFields(current, original).filter((field) => fields.includes(field));
  const draft: VisitDraft = { ...current, ...Object.fromEntries(fields.map((field) => [field, edit[field]])) };
  if (contested.includes("notes")) draft.notes = joinNotes(current.notes, edit.notes);
  return { draft, overwrites: contested.some((field) => field !== "notes") };
}

const QUOTED_LENGTH = 48;

/** Of an edit that carries on a note, the first that it adds. */
function quoteFirstWords({ title, notes, original }: StoredDraft) {
  const added = original && notes.startsWith(original.notes) ? notes.slice(original.notes.length).trim() : "";
  const letters = [...(added || notes.trim() || title.trim()).replace(/\s+/g, " ")];
  const words = letters.slice(0, QUOTED_LENGTH).join("");
  return words && formatQuoted(letters.length > QUOTED_LENGTH ? `${words.replace(/ \S*$/, "")}…` : words);
}

/** What tells one draft from another: its date, its first words, and its ordinances or what it changes. */
export function describeDraft(draft: StoredDraft) {
  const contents = draft.original
    ? findChangedFields(draft, draft.original).map((field) =>
        field === "photo" && !draft.photo ? t`Photo removed` : t(CHANGE_NAMES[field])
      )
    : [describeOrdinances(readDraft(draft).ordinances)];
  return [formatDate(draft.date), quoteFirstWords(draft), ...contents].filter(Boolean).join(" · ");
}

export function formatDraftOffer({ original }: StoredDraft, placeName: string | undefined) {
  if (!placeName) return t`You were writing a visit.`;
  return original ? t`You were editing a visit to ${placeName}.` : t`You were writing a visit to ${placeName}.`;
}
