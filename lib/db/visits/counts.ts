import type { VisitDate } from "@/models/calendar";
import type { PersonId } from "@/models/people/person";
import type { YearCount } from "@/models/visits/visitList";
import { OF_ANYONE } from "../people";
import { shownName } from "../places";
import type { Sql } from "../sql";

// Hops from year to year along the date index.
const VISITS_PER_YEAR = `
  WITH RECURSIVE years (year) AS (
    SELECT substr(max(date), 1, 4) FROM visits WHERE personId = ?1
    UNION ALL
    SELECT (SELECT substr(max(date), 1, 4) FROM visits WHERE personId = ?1 AND date < year) FROM years WHERE year IS NOT NULL
  )
  SELECT CAST(year AS INTEGER) AS year,
    (SELECT count(*) FROM visits WHERE personId = ?1 AND date BETWEEN years.year AND years.year || '-12-31') AS visits
  FROM years WHERE year IS NOT NULL`;

/** Newest first. */
export const selectVisitsPerYear = (sql: Sql, personId: PersonId) => sql.all<YearCount>(VISITS_PER_YEAR, personId);

export async function selectVisitsPerPlace(sql: Sql, personId: PersonId) {
  const source = "SELECT placeId, count(*) AS visits, max(date) AS lastDate FROM visits WHERE personId = ? GROUP BY placeId";
  const rows = await sql.all<{ placeId: string; visits: number; lastDate: VisitDate }>(source, personId);
  const photos = await selectPhotoPerPlace(sql, personId);
  return new Map(rows.map((row) => [row.placeId, { ...row, photo: photos.get(row.placeId) }]));
}

const VISITED_BY_ANYONE = `SELECT id FROM places WHERE EXISTS (SELECT 1 FROM visits WHERE ${OF_ANYONE} AND placeId = places.id)`;

export const selectPlacesVisitedByAnyone = async (sql: Sql) => (await sql.all<{ id: string }>(VISITED_BY_ANYONE)).map(({ id }) => id);

const MOST_VISITED_TEMPLE = `
  SELECT id FROM (SELECT placeId, count(*) AS visits, max(date) AS lastDate FROM visits WHERE personId = ? GROUP BY placeId)
  JOIN places ON id = placeId WHERE category = 'temple' ORDER BY visits DESC, lastDate DESC LIMIT 1`;

export const selectMostVisitedTemple = async (sql: Sql, personId: PersonId) =>
  (await sql.all<{ id: string }>(MOST_VISITED_TEMPLE, personId))[0]?.id ?? null;

const FIRST_TEMPLE_VISITS = `
  SELECT visits.id, placeId, date FROM places JOIN visits ON seq = (SELECT seq FROM visits WHERE personId = ? AND placeId = places.id ORDER BY date, seq LIMIT 1)
  WHERE places.category = 'temple' ORDER BY date, seq`;

export const selectFirstTempleVisits = (sql: Sql, personId: PersonId) =>
  sql.all<{ id: string; placeId: string; date: VisitDate }>(FIRST_TEMPLE_VISITS, personId);

const LATEST_PHOTO = `
  SELECT photo FROM visits INDEXED BY visitsWithPhoto WHERE personId = ? AND photo IS NOT NULL AND placeId = ? ORDER BY date DESC, seq DESC LIMIT 1`;

export const selectLatestPhoto = async (sql: Sql, personId: PersonId, placeId: string) =>
  (await sql.all<{ photo: string }>(LATEST_PHOTO, personId, placeId))[0]?.photo;

const FROM_LAST_TEMPLE = `
  FROM visits v JOIN places p ON p.id = v.placeId
  WHERE v.personId = ? AND v.category = 'temple' ORDER BY v.date DESC, v.seq DESC LIMIT 1`;

export const selectLastTemple = async (sql: Sql, personId: PersonId) =>
  (await sql.all<{ name: string; date: VisitDate }>(`SELECT ${shownName()} AS name, v.date ${FROM_LAST_TEMPLE}`, personId))[0] ?? null;

/** By place, the photo of the latest visit that has one. */
async function selectPhotoPerPlace(sql: Sql, personId: PersonId) {
  const source =
    "SELECT placeId, photo, max(date) FROM visits INDEXED BY visitsWithPhoto WHERE personId = ? AND photo IS NOT NULL GROUP BY placeId";
  return new Map((await sql.all<{ placeId: string; photo: string }>(source, personId)).map(({ placeId, photo }) => [placeId, photo]));
}
