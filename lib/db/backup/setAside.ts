import type { Sql } from "../sql";

export async function countMissingVisits(sql: Sql, ids: string[]) {
  const source = "SELECT count(*) AS missing FROM json_each(?) WHERE value NOT IN (SELECT id FROM visits)";
  return (await sql.all<{ missing: number }>(source, JSON.stringify(ids)))[0]?.missing ?? 0;
}

const UNKNOWN_PHOTOS = `
  SELECT value AS name FROM json_each(?)
  WHERE NOT EXISTS (SELECT 1 FROM visits WHERE photo = value) AND value NOT IN (SELECT name FROM strayPhotos)`;

/** Those that the journal has no record of. A stray is known: a draft or an Undo may still want it. */
export const selectUnknownPhotos = async (sql: Sql, names: string[]) =>
  (await sql.all<{ name: string }>(UNKNOWN_PHOTOS, JSON.stringify(names))).map(({ name }) => name);
