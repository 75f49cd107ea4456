// Triggers keep `visitsToBackUp` in line with `backedUpVisits`, so that counting what a backup lacks reads no visit.
import type { ChangedVisits } from "@/models/backup/reminder";
import type { VisitRecord, VisitVersion } from "@/models/visits/visit";
import type { Sql } from "../sql";

export const toVisitVersion = ({ id, edits, starred, photo }: VisitRecord): VisitVersion => [
  id,
  `${JSON.stringify(edits)}${Number(starred)}${Number(photo !== null)}`,
];

const VERSION = "edits || starred || (photo IS NOT NULL)";

export async function storeBackedUp(sql: Sql, versions: VisitVersion[]) {
  await sql.exec("DELETE FROM backedUpVisits; DELETE FROM visitsToBackUp");
  await sql.run("INSERT INTO backedUpVisits SELECT value ->> 0, value ->> 1 FROM json_each(?)", JSON.stringify(versions));
  await sql.run(
    `INSERT INTO visitsToBackUp SELECT id, editedAt FROM visits LEFT JOIN backedUpVisits USING (id) WHERE version IS NOT ${VERSION}`
  );
}

const CHANGED = `
  SELECT (SELECT count(*) FROM visitsToBackUp) AS count, (SELECT min(since) FROM visitsToBackUp) AS earliest,
    EXISTS (SELECT 1 FROM backedUpVisits) AS knowsBackup`;

/** A journal that was rebuilt or upgraded since its last backup does not know what that holds. */
export const selectChangedSinceBackup = async (sql: Sql) => (await sql.all(CHANGED))[0] as ChangedVisits & { knowsBackup: number };

const OUTDATED = `SELECT 1 FROM json_each(?) WHERE value ->> 1 IS NOT (SELECT ${VERSION} FROM visits WHERE visits.id = value ->> 0) LIMIT 1`;

/** Whether any of these visits has been edited or deleted. */
export const hasAnyChanged = async (sql: Sql, versions: VisitVersion[]) => (await sql.all(OUTDATED, JSON.stringify(versions))).length > 0;
