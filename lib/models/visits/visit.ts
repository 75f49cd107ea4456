import { plural, t } from "@lingui/core/macro";
import { z } from "zod";
import { getFirstDay, getYear, type Day, type VisitDate } from "../calendar";
import { problemWith } from "../errors";
import type { Edits } from "../merge/history";
import { tidyNames, visitNameSchema } from "../names/names";
import type { PersonId } from "../people/person";
import type { Place } from "../places/place";
import { formatCount } from "../wording";
import { byOrdinance, describeOrdinances, NO_ORDINANCES, ordinanceCountSchema, type Ordinances } from "./ordinances";
import { describeTimeServed } from "./timeServed";

export const LONGEST_NOTES = 2000;
export const LONGEST_TITLE = 100;
export const MOST_MINUTES_SERVED = 24 * 60;
const EARLIEST_YEAR = 1830;

const TIME_RULE = { error: () => t`Enter up to 24 hours, like 4, 4.5 or 4:30.` };
export const minutesServedSchema = z.int(TIME_RULE).min(0, TIME_RULE).max(MOST_MINUTES_SERVED, TIME_RULE);

const DATE_RULE = { error: () => t`Enter a complete date, or only a month or year.` };

export const visitDateSchema = z
  .string(DATE_RULE)
  .refine((date) => /^\d{4}(-\d\d){0,2}$/.test(date) && z.regexes.date.test(getFirstDay(date)), DATE_RULE)
  .refine((date) => getYear(date) >= EARLIEST_YEAR, { error: () => t`Check the year. The earliest is ${EARLIEST_YEAR}.` });

// SQLite would end the text at a NUL.
const textSchema = z.string().overwrite((text) => text.replaceAll("\0", ""));

/** What any stored visit satisfies. The limits on typing are apart, in `problemWithLength`, since imported text is kept whole. */
export const visitSchema = z.object({
  id: z.string().min(1),
  placeId: z.string().min(1),
  date: visitDateSchema,
  title: textSchema.trim(),
  starred: z.boolean(),
  ordinances: z.object(byOrdinance(() => ordinanceCountSchema)),
  minutesServed: minutesServedSchema,
  notes: textSchema,
  names: z.array(visitNameSchema).overwrite(tidyNames).default([]),
  /** A file name in the app's photo store. iOS moves the app's folder on update, so no path is kept. */
  photo: z.string().nullable(),
});

export type Visit = z.infer<typeof visitSchema>;

/** A visit with its past, as it travels in backups. The two times decide nothing. */
export interface VisitRecord extends Visit {
  createdAt: string;
  editedAt: string;
  edits: Edits;
  /** The ids that files give it: those of rows that it was imported from, and of visits that turned out to be this one. */
  sourceIds: string[];
}

export interface StoredVisit extends VisitRecord {
  personId: PersonId;
  /** The order of entry, which orders the visits of one date. */
  seq: number;
}

/** The version changes with every edit. */
export type VisitVersion = [id: string, version: string];

export const startRecord = (visit: Visit, now: string): VisitRecord => ({
  ...visit,
  createdAt: now,
  editedAt: now,
  edits: {},
  sourceIds: [],
});

type JournalPosition = { date: VisitDate; seq?: number | null };

export const inJournalOrder = (a: JournalPosition, b: JournalPosition) =>
  Number(a.date > b.date) - Number(a.date < b.date) || (a.seq ?? 0) - (b.seq ?? 0);

/** Everything optional about a visit, left out. */
export const NO_DETAILS: Omit<Visit, "id" | "placeId" | "date"> = {
  title: "",
  starred: false,
  ordinances: NO_ORDINANCES,
  minutesServed: 0,
  notes: "",
  names: [],
  photo: null,
};

/** An emoji outside the basic plane is one character, not two. */
export const lengthOfText = (text: string) => Array.from(text).length;

const TYPING_LIMITS = { notes: LONGEST_NOTES, title: LONGEST_TITLE };

type TextField = keyof typeof TYPING_LIMITS;

/** Text that was imported longer than the limit may stay that long. */
export const longestAllowed = (field: TextField, stored: Visit | null) =>
  Math.max(TYPING_LIMITS[field], lengthOfText(stored?.[field] ?? ""));

export function problemWithLength(field: TextField, text: string, stored: Visit | null) {
  const longest = longestAllowed(field, stored);
  const excess = lengthOfText(text) - longest;
  if (excess <= 0) return;
  const limit = formatCount(longest);
  const rule = field === "notes" ? t`Notes can hold ${limit} characters.` : t`A title can hold ${limit} characters.`;
  return `${rule} ${plural(excess, { one: "Remove # character to save.", other: "Remove # characters to save." })}`;
}

/** A stored date may lie in the future: flying east to west can turn yesterday's "today" into tomorrow. */
export const problemWithDate = (date: VisitDate, today: Day, stored: Visit | null) =>
  problemWith(visitDateSchema, date) ??
  (date > today && date !== stored?.date ? t`This date is in the future. Choose today or an earlier day.` : undefined);

/** What a visit to this place keeps of these. Ordinances belong to temples, and stay with a visit whose place later stopped being one. */
export const ordinancesAt = (place: Pick<Place, "id" | "category">, ordinances: Ordinances, stored: Pick<Visit, "placeId"> | null) =>
  place.category === "temple" || place.id === stored?.placeId ? ordinances : NO_ORDINANCES;

/** The ordinances and the time served, or nothing. */
export const describeWork = ({ ordinances, minutesServed }: Pick<Visit, "ordinances" | "minutesServed">) =>
  [describeOrdinances(ordinances), describeTimeServed(minutesServed)].filter(Boolean).join(", ");
