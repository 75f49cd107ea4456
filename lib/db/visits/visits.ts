import { spanOf, type Day, type Period } from "@/models/calendar";
import { byOrdinance, ORDINANCE_TYPES, type Ordinances, type Visit } from "@/models/visits/visit";
import type { Sql } from "../sql";

type StoredVisit = Visit & { createdAt: string };
type VisitRow = Omit<StoredVisit, "ordinances"> & Ordinances;

const SELECT_VISITS = `SELECT id, placeId, date, notes, photo, createdAt, ${ORDINANCE_TYPES.join(", ")} FROM visits`;

function toVisit(row: VisitRow): StoredVisit {
  const { id, placeId, date, notes, photo, createdAt } = row;
  return { id, placeId, date, notes, photo, createdAt, ordinances: byOrdinance((type) => row[type]) };
}

export const selectVisit = async (sql: Sql, id: string) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE id = ?`, id)).map(toVisit)[0] ?? null;

export const selectLastEntered = async (sql: Sql) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} ORDER BY seq DESC LIMIT 1`)).map(toVisit)[0] ?? null;

export async function selectNewestVisits(sql: Sql, period: Period, count: number) {
  const source = `${SELECT_VISITS} WHERE date BETWEEN ? AND ? ORDER BY date DESC, seq DESC LIMIT ?`;
  return (await sql.all<VisitRow>(source, ...spanOf(period), count)).map(toVisit);
}

export const hasVisit = async (sql: Sql, placeId: string, date: Day) =>
  (await sql.all("SELECT 1 FROM visits WHERE placeId = ? AND date = ? LIMIT 1", placeId, date)).length > 0;

export const selectPhotoNames = async (sql: Sql) =>
  (await sql.all<{ photo: string }>("SELECT photo FROM visits WHERE photo IS NOT NULL")).map(({ photo }) => photo);

const EDITABLE = ["placeId", "category", "date", "notes", "photo", ...ORDINANCE_TYPES];

const UPSERT_VISIT = `
  INSERT INTO visits (id, createdAt, ${EDITABLE.join(", ")})
  VALUES (?1, ?2, ?3, (SELECT category FROM places WHERE id = ?3), ?, ?, ?, ${ORDINANCE_TYPES.map(() => "?").join(", ")})
  ON CONFLICT (id) DO UPDATE SET ${EDITABLE.map((column) => `${column} = excluded.${column}`).join(", ")}`;

/** An edit keeps the visit's `seq` and `createdAt`. */
export const storeVisit = (sql: Sql, { id, placeId, date, notes, photo, ordinances }: Visit) =>
  sql.run(UPSERT_VISIT, id, new Date().toISOString(), placeId, date, notes, photo, ...ORDINANCE_TYPES.map((type) => ordinances[type]));

export const eraseVisit = (sql: Sql, id: string) => sql.run("DELETE FROM visits WHERE id = ?", id);
