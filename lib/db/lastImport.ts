import type { Snapshot } from "@/models/backup/snapshot";
import type { Sql } from "./sql";

interface ImportChanges {
  visitIds: string[];
  unlocksBefore: Snapshot["achievements"];
}

export const storeLastImport = (sql: Sql, importedAt: string, changes: ImportChanges) =>
  sql.run("REPLACE INTO lastImport (single, importedAt, changes) VALUES (1, ?, ?)", importedAt, JSON.stringify(changes));

/** Returns the changes and forgets them. */
export async function takeLastImport(sql: Sql): Promise<ImportChanges | null> {
  const [row] = await sql.all<{ changes: string }>("SELECT changes FROM lastImport");
  await sql.run("DELETE FROM lastImport");
  return row ? JSON.parse(row.changes) : null;
}

const SPARE_VISITS = `
  UPDATE lastImport SET changes = json_set(changes, '$.visitIds', json(
    (SELECT json_group_array(value) FROM json_each(changes, '$.visitIds') WHERE value NOT IN (SELECT value FROM json_each(?)))
  ))`;

/** Undoing the last import will leave these visits. */
export const spareFromUndo = (sql: Sql, visitIds: string[]) => sql.run(SPARE_VISITS, JSON.stringify(visitIds));

const LAST_IMPORT = `
  SELECT importedAt, count(*) AS visits, sum(editedAt > importedAt) AS edited
  FROM lastImport, json_each(changes, '$.visitIds') AS imported CROSS JOIN visits ON visits.id = imported.value GROUP BY importedAt`;

/** Counts the last import's visits that are still here, and those of them that were edited since. */
export const selectLastImport = async (sql: Sql) =>
  (await sql.all<{ importedAt: string; visits: number; edited: number }>(LAST_IMPORT))[0] ?? null;
