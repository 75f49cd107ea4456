import { z } from "zod";
import { formatDay, type Day } from "../calendar";
import type { Category } from "../places/place";
import { countOf, formatCount } from "../wording";

export const ORDINANCE_TYPES = ["baptism", "confirmation", "initiatory", "endowment", "sealing"] as const;
export type OrdinanceType = (typeof ORDINANCE_TYPES)[number];
export type Ordinances = Record<OrdinanceType, number>;

export const ORDINANCE_NAMES: Record<OrdinanceType, { one: string; many: string }> = {
  baptism: { one: "Baptism", many: "Baptisms" },
  confirmation: { one: "Confirmation", many: "Confirmations" },
  initiatory: { one: "Initiatory", many: "Initiatories" },
  endowment: { one: "Endowment", many: "Endowments" },
  sealing: { one: "Sealing", many: "Sealings" },
};

export const MOST_PER_ORDINANCE = 999;
export const LONGEST_NOTES = 2000;
const EARLIEST_VISIT_DAY = "1830-01-01";

export const byOrdinance = <Value>(valueOf: (type: OrdinanceType) => Value) =>
  Object.fromEntries(ORDINANCE_TYPES.map((type) => [type, valueOf(type)])) as Record<OrdinanceType, Value>;

export const NO_ORDINANCES = byOrdinance(() => 0);

export interface Visit {
  id: string;
  placeId: string;
  date: Day;
  notes: string;
  /** A file name in the app's photo store. iOS moves the app's folder on update, so no path is kept. */
  photo: string | null;
  ordinances: Ordinances;
}

/** A photo already in the store, or one just picked that a save will copy in. */
export type PhotoChoice = { stored: string } | { picked: string } | null;

export type VisitInput = Omit<Visit, "photo"> & { photo: PhotoChoice };

/** Counts characters as SQLite does, so an emoji outside the basic plane is one, not two. */
export const lengthOfNotes = (notes: string) => Array.from(notes).length;

const COUNT_RULE = `Enter a whole number from 0 to ${MOST_PER_ORDINANCE}.`;
export const ordinanceCountSchema = z.int(COUNT_RULE).min(0, COUNT_RULE).max(MOST_PER_ORDINANCE, COUNT_RULE);

export const notesSchema = z
  .string()
  // SQLite would end the text at a NUL.
  .overwrite((notes) => notes.replaceAll("\0", ""))
  .refine((notes) => lengthOfNotes(notes) <= LONGEST_NOTES, {
    error: ({ input }) =>
      `Notes can hold ${formatCount(LONGEST_NOTES)} characters. Remove ${countOf(lengthOfNotes(String(input)) - LONGEST_NOTES, "character")} to save.`,
  });

export const visitDaySchema = z.iso
  .date("Enter a complete date: day, month and year.")
  .refine((day) => day >= EARLIEST_VISIT_DAY, `Check the year. The earliest date is ${formatDay(EARLIEST_VISIT_DAY)}.`);

export const visitContentSchema = z.object({
  date: visitDaySchema,
  notes: notesSchema,
  ordinances: z.object(byOrdinance(() => ordinanceCountSchema)),
});

export const FUTURE_DAY_RULE = "This date is in the future. Choose today or an earlier day.";

/** A stored date is exempt: flying east to west can turn yesterday's "today" into tomorrow. */
export const isRefusedAsFuture = (date: Day, today: Day, stored: Pick<Visit, "date"> | null) => date > today && date !== stored?.date;

/** Ordinances belong to temples, and stay with a visit whose place later stopped being one. */
export const keepsOrdinances = (place: { id: string; category: Category }, stored: Pick<Visit, "placeId"> | null) =>
  place.category === "temple" || place.id === stored?.placeId;

export const describeOrdinances = (ordinances: Ordinances) =>
  ORDINANCE_TYPES.filter((type) => ordinances[type] > 0)
    .map((type) => `${ordinances[type]} ${ORDINANCE_NAMES[type][ordinances[type] === 1 ? "one" : "many"].toLowerCase()}`)
    .join(", ");
