// What is imported takes its id from what the file says, so a row finds it again after any edit, and on any phone.
// With anything here changed, an old file would import again.
import { v5 as uuidFrom } from "uuid";
import type { OwnCategory } from "@/models/places/place";
import { toSortKey } from "@/models/search";
import { ORDINANCE_TYPES, type Visit } from "@/models/visits/visit";

const NAMESPACE = "6f1c0a52-7d0e-4c8b-9b57-3e2a18300406";

const idFrom = (text: string) => uuidFrom(new TextEncoder().encode(text), NAMESPACE);

export const wasImported = ({ id }: { id: string }) => id[14] === "5";

export type VisitContent = Omit<Visit, "id" | "placeId" | "photo">;

/** Leaves out the star and photo, which not every export of one journal holds. */
export const toContentKey = ({ date, title, ordinances, minutesServed, notes }: VisitContent) =>
  [date, title, ...ORDINANCE_TYPES.map((type) => ordinances[type]), minutesServed, notes.replace(/\s+/g, " ").trim()].join("|");

/** Gives each row its id. Identical rows are numbered. */
export function identify<Row extends { place: { name: string }; content: VisitContent }>(rows: Row[]) {
  const seen = new Map<string, number>();
  return rows.map((row) => {
    const key = `${toSortKey(row.place.name)}|${toContentKey(row.content)}`;
    seen.set(key, (seen.get(key) ?? 0) + 1);
    return { ...row, id: idFrom(`${seen.get(key)}|${key}`) };
  });
}

/** Where the file itself says that a place is one's own, it may hold two whose names differ only in case or category. */
export const deriveOwnPlaceId = ({ own, name, category }: { own: boolean; name: string; category: OwnCategory | null }) =>
  idFrom(`place|${own ? `${category}|${name}` : toSortKey(name) || name}`);
