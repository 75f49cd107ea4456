// What is imported takes its id from what the file says, so a row finds it again after any edit, and on any phone.
// With anything here changed, an old file would import again.
import type { OwnCategory } from "@/models/places/place";
import { toSortKey } from "@/models/search";
import { ORDINANCE_TYPES, type Visit } from "@/models/visits/visit";
import { deriveId } from "@/utils/deriveId";
import type { ReportProgress } from "@/utils/progress";

export type VisitContent = Omit<Visit, "id" | "placeId" | "photo">;

/** Leaves out the star and photo, which not every export of one journal holds. */
const toContentKey = ({ date, title, ordinances, minutesServed, notes }: VisitContent) =>
  [date, title, ...ORDINANCE_TYPES.map((type) => ordinances[type]), minutesServed, notes.replace(/\s+/g, " ").trim()].join("|");

/** Gives each row its id. Identical rows are numbered. */
export async function identify<Row extends { place: { name: string }; content: VisitContent }>(rows: Row[], report: ReportProgress) {
  const seen = new Map<string, number>();
  const identified: (Row & { rowId: string })[] = [];
  for (const row of rows) {
    await report(identified.length / rows.length);
    const key = `${toSortKey(row.place.name)}|${toContentKey(row.content)}`;
    seen.set(key, (seen.get(key) ?? 0) + 1);
    identified.push({ ...row, rowId: deriveId(`${seen.get(key)}|${key}`) });
  }
  return identified;
}

/** Where the file itself says that a place is one's own, it may hold two whose names differ only in case or category. */
export const deriveOwnPlaceId = ({ own, name, category }: { own: boolean; name: string; category: OwnCategory | null }) =>
  deriveId(`place|${own ? `${category}|${name}` : toSortKey(name) || name}`);
