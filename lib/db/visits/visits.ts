import type { Day } from "@/models/calendar";
import { RECENT_VISITS, usualVisitAmong } from "@/models/visits/habits";
import { byOrdinance, isOrdinanceType, sumOfOrdinances, type Ordinances, type StoredVisit } from "@/models/visits/visit";
import { searchTextOf } from "@/models/visits/visitSearch";
import type { Sql } from "../sql";

export type VisitRow = Omit<StoredVisit, "ordinances" | "starred"> & Ordinances & { starred: number };

/** Every column of a visit, and whether storing the visit again changes it. */
const CHANGES_ON_EDIT: Record<keyof VisitRow, boolean> = {
  seq: false,
  id: false,
  createdAt: true,
  editedAt: true,
  placeId: true,
  date: true,
  title: true,
  starred: true,
  minutesServed: true,
  notes: true,
  photo: true,
  ...byOrdinance(() => true),
};

const COLUMNS = Object.keys(CHANGES_ON_EDIT) as (keyof VisitRow)[];

export const SELECT_VISITS = `SELECT ${COLUMNS.join(", ")} FROM visits`;

export const toVisit = ({ baptism, confirmation, initiatory, endowment, sealing, starred, ...rest }: VisitRow): StoredVisit => ({
  ...rest,
  starred: starred === 1,
  ordinances: { baptism, confirmation, initiatory, endowment, sealing },
});

export const selectVisit = async (sql: Sql, id: string) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE id = ?`, id)).map(toVisit)[0] ?? null;

/** The last entered first. */
export const selectRecentlyEntered = async (sql: Sql) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} ORDER BY seq DESC LIMIT ${RECENT_VISITS}`)).map(toVisit);

export async function selectUsualVisit(sql: Sql) {
  const source = `${SELECT_VISITS} WHERE category = 'temple' ORDER BY date DESC, seq DESC LIMIT ${RECENT_VISITS}`;
  return usualVisitAmong((await sql.all<VisitRow>(source)).map(toVisit));
}

export const selectStarredVisits = async (sql: Sql) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE starred = 1 ORDER BY date`)).map(toVisit);

export const selectVisitsAt = async (sql: Sql, placeId: string) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE placeId = ?`, placeId)).map(toVisit);

/** The next page in the order of entry. */
export const selectVisitsAfter = async (sql: Sql, seq: number) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE seq > ? ORDER BY seq LIMIT 500`, seq)).map(toVisit);

export const selectVisitStamps = async (sql: Sql) =>
  new Map(
    (await sql.all<Pick<VisitRow, "id" | "createdAt" | "editedAt" | "photo">>("SELECT id, createdAt, editedAt, photo FROM visits")).map(
      (row) => [row.id, row]
    )
  );

export const hasAnyVisit = async (sql: Sql) => (await sql.all("SELECT 1 FROM visits LIMIT 1")).length > 0;

export const hasVisit = async (sql: Sql, placeId: string, date: Day) =>
  (await sql.all("SELECT 1 FROM visits WHERE placeId = ? AND date = ? LIMIT 1", placeId, date)).length > 0;

const ROW_VALUES = `((SELECT category FROM places WHERE id = ?), ?, ?, ${COLUMNS.map(() => "?").join(", ")})`;

const upsertOf = (rows: number) => `
  INSERT INTO visits (category, searchText, ordinances, ${COLUMNS.join(", ")}) VALUES ${Array(rows).fill(ROW_VALUES).join(", ")}
  ON CONFLICT (id) DO UPDATE SET category = excluded.category, searchText = excluded.searchText, ordinances = excluded.ordinances,
    ${COLUMNS.flatMap((column) => (CHANGES_ON_EDIT[column] ? `${column} = excluded.${column}` : [])).join(", ")}`;

function parametersOf(visit: VisitToStore) {
  const { ordinances, starred } = visit;
  const cellOf = (column: keyof VisitRow) =>
    isOrdinanceType(column) ? ordinances[column] : column === "starred" ? Number(starred) : (visit[column] ?? null);
  return [visit.placeId, searchTextOf(visit), sumOfOrdinances(ordinances), ...COLUMNS.map(cellOf)];
}

/** Each size is a statement that stays prepared, so there are few. */
const BATCH_SIZES = [100, 10];

/** Without a `seq`, a new visit is entered after all others. */
export type VisitToStore = Omit<StoredVisit, "seq"> & { seq?: number };

/** The one way that visits are stored. Adds them in the order given; one whose id is stored already is replaced where it stands. */
export async function storeVisits(sql: Sql, visits: VisitToStore[]) {
  for (let start = 0; start < visits.length;) {
    const size = BATCH_SIZES.find((rows) => start + rows <= visits.length) ?? 1;
    await sql.run(upsertOf(size), ...visits.slice(start, (start += size)).flatMap(parametersOf));
  }
}

export const fillSearchText = async (sql: Sql) =>
  storeVisits(sql, (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE searchText IS NULL`)).map(toVisit));

export const eraseVisits = (sql: Sql, ids: string[]) =>
  sql.all<Pick<VisitRow, "photo">>("DELETE FROM visits WHERE id IN (SELECT value FROM json_each(?)) RETURNING photo", JSON.stringify(ids));
