// What is imported takes its id from what the file says, so a row finds it again after any edit, and on any phone.
// With anything here changed, an old file would import again.
import { collapseSpaces } from "@/models/merge/joinTexts";
import type { OwnCategory } from "@/models/places/place";
import { toSortKey } from "@/models/search";
import { ORDINANCE_TYPES } from "@/models/visits/ordinances";
import { type Visit } from "@/models/visits/visit";
import { deriveId } from "@/utils/deriveId";
import { forEachInTurns, mapInTurns, reportStage, type ReportProgress } from "@/utils/progress";

export type VisitContent = Omit<Visit, "id" | "placeId" | "photo">;

/** Leaves out the star and photo, which not every export of one journal holds. */
const toContentKey = ({ date, title, ordinances, minutesServed, notes, names }: VisitContent) =>
  [
    date,
    title,
    ...ORDINANCE_TYPES.map((type) => ordinances[type]),
    minutesServed,
    collapseSpaces(notes),
    ...names.map(({ name }) => name),
  ].join("|");

/** What a row's id is derived from. */
export interface Wording {
  name: string;
  content: VisitContent;
}

const toRowKey = ({ name, content }: Wording) => `${toSortKey(name)}|${toContentKey(content)}`;

/** Returns the function that gives each row's id in turn. Identical rows are numbered. */
function startNumbering() {
  const seen = new Map<string, number>();
  return (key: string) => {
    seen.set(key, (seen.get(key) ?? 0) + 1);
    return deriveId(`${seen.get(key)}|${key}`);
  };
}

/** Gives each row its id. One that the journal holds only as it was formerly read keeps the id that it got then. */
export async function identify<Row extends { wording: Wording; formerWording: Wording | null }>(
  rows: Row[],
  stored: ReadonlyMap<string, unknown>,
  report: ReportProgress
) {
  const deriveRowId = startNumbering();
  const identified = await mapInTurns(rows, reportStage(report, 0, 0.7), (row) => ({ ...row, rowId: deriveRowId(toRowKey(row.wording)) }));
  const unknown = identified.filter(({ rowId }) => !stored.has(rowId));
  if (stored.size === 0 || unknown.every(({ wording, formerWording }) => (formerWording ?? wording) === wording)) return identified;

  // Rows that were identical then may differ now, so any of them can take any of their ids.
  const taken = new Set(identified.map(({ rowId }) => rowId));
  const spareIds = new Map<string, string[]>();
  const deriveFormerId = startNumbering();
  await forEachInTurns(rows, reportStage(report, 0.7, 0.9), ({ formerWording }) => {
    if (!formerWording) return;
    const key = toRowKey(formerWording);
    const id = deriveFormerId(key);
    if (stored.has(id) && !taken.has(id) && !spareIds.get(key)?.push(id)) spareIds.set(key, [id]);
  });
  await forEachInTurns(unknown, reportStage(report, 0.9, 1), (row) => {
    if (row.formerWording) row.rowId = spareIds.get(toRowKey(row.formerWording))?.shift() ?? row.rowId;
  });
  return identified;
}

/** Where the file itself says that a place is one's own, it may hold two whose names differ only in case or category. */
export const deriveOwnPlaceId = ({ own, name, category }: { own: boolean; name: string; category: OwnCategory | null }) =>
  deriveId(`place|${own ? `${category}|${name}` : toSortKey(name) || name}`);
