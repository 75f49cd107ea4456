// What undoing the last restore or import takes.
import type { Snapshot, SnapshotVisit } from "@/models/backup/snapshot";
import type { Person } from "@/models/people/person";
import type { OwnPlace } from "@/models/places/place";
import type { Sql } from "../sql";

export type MergeKind = "restore" | "import";

export interface MergeChanges {
  unlocksBefore: Snapshot["achievements"];
  /** Those that the file held. */
  unlockKeys: string[];
  /** Those that it added. */
  goals: { id: string; target: number }[];
  places: { before: OwnPlace; after: OwnPlace }[];
  /** One that it added has no `before`. */
  people: { before?: Person; after: Person }[];
}

/** One that is only linked gained an id or an edit, and looks as it did. */
export interface MergedVisit {
  id: string;
  change: "added" | "updated" | "linked";
  before?: SnapshotVisit;
}

const INSERT_VISITS = `
  INSERT OR IGNORE INTO lastMergeVisits (id, change, photo, before)
  SELECT value ->> 'id', value ->> 'change', value ->> '$.before.photo', value ->> 'before' FROM json_each(?)`;

export const storeMergedVisits = (sql: Sql, visits: MergedVisit[]) => sql.run(INSERT_VISITS, JSON.stringify(visits));

export const storeLastMerge = (sql: Sql, kind: MergeKind, changes: MergeChanges) =>
  sql.run(
    "INSERT INTO lastMerge (single, kind, mergedAt, changes) VALUES (1, ?, ?, ?)",
    kind,
    new Date().toISOString(),
    JSON.stringify(changes)
  );

/** Returns the photos that were kept only for it. */
export async function forgetLastMerge(sql: Sql) {
  const kept = await sql.all<{ photo: string }>("SELECT photo FROM lastMergeVisits WHERE photo IS NOT NULL");
  await sql.exec("DELETE FROM lastMerge; DELETE FROM lastMergeVisits");
  return kept.map(({ photo }) => photo);
}

export async function selectMergeChanges(sql: Sql) {
  const [merge] = await sql.all<{ changes: string }>("SELECT changes FROM lastMerge");
  type Row = Omit<MergedVisit, "before"> & { editedSince: number; before: string | null };
  const rows = await sql.all<Row>("SELECT id, change, editedSince, before FROM lastMergeVisits");
  return (
    merge && {
      ...(JSON.parse(merge.changes) as MergeChanges),
      added: rows.filter(({ change }) => change === "added"),
      /** Those that were edited since have no earlier state to go back to. */
      earlierVisits: rows.flatMap(({ before }): SnapshotVisit[] => (before ? [JSON.parse(before)] : [])),
    }
  );
}

const LAST_MERGE = `
  SELECT kind, mergedAt, counts.*,
    json_array_length(changes, '$.goals') + json_array_length(changes, '$.places') + json_array_length(changes, '$.people') AS others
  FROM lastMerge, (
    SELECT total(change = 'added') AS added, total(change = 'added' AND editedSince) AS addedAndEdited,
      total(change = 'updated' AND NOT editedSince) AS updated, total(change = 'updated' AND editedSince) AS updatedAndEdited
    FROM lastMergeVisits WHERE EXISTS (SELECT 1 FROM visits WHERE id = lastMergeVisits.id)
  ) AS counts WHERE added + updated + others > 0`;

type Count = "added" | "addedAndEdited" | "updated" | "updatedAndEdited";

/** Counts its visits that are still here. Null if there is nothing to undo. */
export const selectLastMerge = async (sql: Sql) =>
  (await sql.all<{ kind: MergeKind; mergedAt: string } & Record<Count, number>>(LAST_MERGE))[0] ?? null;
