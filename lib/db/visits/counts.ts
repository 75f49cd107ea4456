import type { VisitDate } from "@/models/calendar";
import type { YearCount } from "@/models/visits/visitList";
import type { Sql } from "../sql";

// Hops from year to year along the date index.
const VISITS_PER_YEAR = `
  WITH RECURSIVE years (year) AS (
    SELECT substr(max(date), 1, 4) FROM visits
    UNION ALL
    SELECT (SELECT substr(max(date), 1, 4) FROM visits WHERE date < year) FROM years WHERE year IS NOT NULL
  )
  SELECT CAST(year AS INTEGER) AS year,
    (SELECT count(*) FROM visits WHERE date BETWEEN years.year AND years.year || '-12-31') AS visits
  FROM years WHERE year IS NOT NULL`;

/** Newest first. */
export const selectVisitsPerYear = (sql: Sql) => sql.all<YearCount>(VISITS_PER_YEAR);

export async function selectVisitsPerPlace(sql: Sql) {
  const source = "SELECT placeId, count(*) AS visits, max(date) AS lastDate FROM visits GROUP BY placeId";
  const rows = await sql.all<{ placeId: string; visits: number; lastDate: VisitDate }>(source);
  const photos = await selectPhotoPerPlace(sql);
  return new Map(rows.map((row) => [row.placeId, { ...row, photo: photos.get(row.placeId) }]));
}

const LAST_TEMPLE = `
  SELECT p.name, v.date FROM visits v JOIN places p ON p.id = v.placeId
  WHERE v.category = 'temple' ORDER BY v.date DESC, v.seq DESC LIMIT 1`;

export const selectLastTemple = async (sql: Sql) => (await sql.all<{ name: string; date: VisitDate }>(LAST_TEMPLE))[0] ?? null;

/** By place, the photo of the latest visit that has one. */
async function selectPhotoPerPlace(sql: Sql) {
  const source = "SELECT placeId, photo, max(date) FROM visits INDEXED BY visitsByPhoto WHERE photo IS NOT NULL GROUP BY placeId";
  return new Map((await sql.all<{ placeId: string; photo: string }>(source)).map(({ placeId, photo }) => [placeId, photo]));
}
