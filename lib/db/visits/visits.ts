import type { Day, VisitDate } from "@/models/calendar";
import { findOrdinance, toNameKey, type VisitName } from "@/models/names/names";
import type { PersonId } from "@/models/people/person";
import { findOrdinanceHabits, RECENT_VISITS, usualVisitAmong } from "@/models/visits/habits";
import { byOrdinance, isOrdinanceType, sumOfOrdinances, type Ordinances } from "@/models/visits/ordinances";
import { type StoredVisit } from "@/models/visits/visit";
import { buildSearchText } from "@/models/visits/searchText";
import { memoize } from "@/utils/memoize";
import { OF_ANYONE } from "../people";
import { selectList } from "../selectList";
import type { Parameter, Sql } from "../sql";

type JsonColumn = "edits" | "sourceIds" | "names";

export type VisitRow = Omit<StoredVisit, "ordinances" | "starred" | JsonColumn> &
  Ordinances & { starred: number } & Record<JsonColumn, string>;

// As keys, so that a new field of a visit fails to compile until it is here.
const COLUMNS = Object.keys({
  seq: true,
  id: true,
  personId: true,
  createdAt: true,
  editedAt: true,
  edits: true,
  sourceIds: true,
  placeId: true,
  date: true,
  title: true,
  starred: true,
  minutesServed: true,
  notes: true,
  names: true,
  photo: true,
  ...byOrdinance(() => true),
} satisfies Record<keyof VisitRow, boolean>) as (keyof VisitRow)[];

export const SELECT_VISITS = `SELECT ${COLUMNS.join(", ")} FROM visits`;

export const toVisit = ({ baptism, confirmation, initiatory, endowment, sealing, starred, ...rest }: VisitRow): StoredVisit => ({
  ...rest,
  starred: starred === 1,
  edits: JSON.parse(rest.edits),
  sourceIds: JSON.parse(rest.sourceIds),
  names: JSON.parse(rest.names).map(({ name, ordinance }: VisitName) => ({ name, ordinance })),
  ordinances: { baptism, confirmation, initiatory, endowment, sealing },
});

export const selectVisit = async (sql: Sql, personId: PersonId, id: string) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE personId = ? AND id = ?`, personId, id)).map(toVisit)[0] ?? null;

/** The last entered first. */
export const selectRecentlyEntered = async (sql: Sql, personId: PersonId) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE personId = ? ORDER BY seq DESC LIMIT ${RECENT_VISITS}`, personId)).map(toVisit);

async function selectLatestAtTemples(sql: Sql, personId: PersonId) {
  const source = `${SELECT_VISITS} WHERE personId = ? AND category = 'temple' ORDER BY date DESC, seq DESC LIMIT ${RECENT_VISITS}`;
  return (await sql.all<VisitRow>(source, personId)).map(toVisit);
}

export const selectUsualVisit = async (sql: Sql, personId: PersonId) => usualVisitAmong(await selectLatestAtTemples(sql, personId));

export async function selectOrdinanceHabits(sql: Sql, personId: PersonId) {
  return findOrdinanceHabits(await selectLatestAtTemples(sql, personId), await selectRecentlyEntered(sql, personId));
}

export const selectStarredVisits = async (sql: Sql, personId: PersonId) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE personId = ? AND starred = 1 ORDER BY date`, personId)).map(toVisit);

export const selectPersonVisits = async (sql: Sql, personId: PersonId) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE personId = ? ORDER BY seq`, personId)).map(toVisit);

/** Everyone's. */
export const selectVisitsAt = async (sql: Sql, placeId: string) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE ${OF_ANYONE} AND placeId = ?`, placeId)).map(toVisit);

/** The next page of everyone's visits, in the order of entry. */
export const selectVisitsAfter = async (sql: Sql, seq: number) =>
  (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE seq > ? ORDER BY seq LIMIT 250`, seq)).map(toVisit);

/** Whoever they belong to. No two people have a visit with the same id. */
export async function selectVisitsById(sql: Sql, ids: string[]) {
  const rows = await sql.all<VisitRow>(`${SELECT_VISITS} WHERE id IN (SELECT value FROM json_each(?))`, JSON.stringify(ids));
  return new Map(rows.map((row) => [row.id, toVisit(row)]));
}

/** Those of these titles that no visit has. */
export async function selectUnusedTitles(sql: Sql, personId: PersonId, titles: string[]) {
  const used = await selectList<string>(sql, "DISTINCT title", "visits WHERE personId = ? AND title <> ''", personId);
  return titles.filter((title) => !used.some((other) => other.toLowerCase() === title.toLowerCase()));
}

export const selectPlacesOnDate = (sql: Sql, personId: PersonId, date: VisitDate) =>
  selectList<string>(sql, "placeId", "visits WHERE personId = ? AND date = ?", personId, date);

export const hasAnyVisit = async (sql: Sql) => (await sql.all("SELECT 1 FROM visits LIMIT 1")).length > 0;

/** Anyone's. */
export const hasVisit = async (sql: Sql, placeId: string, date: Day) =>
  (await sql.all(`SELECT 1 FROM visits WHERE ${OF_ANYONE} AND placeId = ? AND date = ? LIMIT 1`, placeId, date)).length > 0;

/** With what the list of names needs, and SQLite cannot work out. */
const serializeNames = ({ names, ordinances }: VisitToStore) =>
  JSON.stringify(names.map((one) => ({ ...one, key: toNameKey(one.name), done: findOrdinance(one, ordinances) })));

function makeCellReader(column: keyof VisitRow): (visit: VisitToStore) => Parameter {
  if (isOrdinanceType(column)) return ({ ordinances }) => ordinances[column];
  if (column === "names") return serializeNames;
  if (column === "edits" || column === "sourceIds") return (visit) => JSON.stringify(visit[column]);
  return column === "starred" ? ({ starred }) => Number(starred) : (visit) => visit[column] ?? null;
}

const DERIVED = { searchText: buildSearchText, ordinances: ({ ordinances }: VisitToStore) => sumOfOrdinances(ordinances) };
const WRITTEN = [...COLUMNS, ...Object.keys(DERIVED), "category"];
const CELL_READERS = [...COLUMNS.map(makeCellReader), ...Object.values(DERIVED)];

const buildUpsert = memoize(
  (rows: number) => `
    INSERT INTO visits (${WRITTEN.join(", ")})
    SELECT *, (SELECT category FROM places WHERE id = column${WRITTEN.indexOf("placeId") + 1})
    FROM (VALUES ${Array(rows)
      .fill(`(${CELL_READERS.map(() => "?").join()})`)
      .join()}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${WRITTEN.flatMap((column) => (["seq", "id"].includes(column) ? [] : `${column} = excluded.${column}`)).join(", ")}`
);

function listParameters(visits: VisitToStore[]) {
  const parameters: Parameter[] = [];
  for (const visit of visits) for (const readCell of CELL_READERS) parameters.push(readCell(visit));
  return parameters;
}

/** Each size is a statement that stays prepared, so there are few. */
const BATCH_SIZES = [1000, 100, 10];

/** Without a `seq`, a new visit is entered after all others. */
export type VisitToStore = Omit<StoredVisit, "seq"> & { seq?: number };

/** The one way that visits are stored. Adds them in the order given; one whose id is stored already is replaced where it stands, person and all. */
export async function storeVisits(sql: Sql, visits: VisitToStore[]) {
  for (let start = 0; start < visits.length;) {
    const size = BATCH_SIZES.find((rows) => start + rows <= visits.length) ?? 1;
    await sql.run(buildUpsert(size), ...listParameters(visits.slice(start, (start += size))));
  }
}

export const fillSearchText = async (sql: Sql) =>
  storeVisits(sql, (await sql.all<VisitRow>(`${SELECT_VISITS} WHERE searchText IS NULL`)).map(toVisit));

export const eraseVisits = (sql: Sql, ids: string[]) =>
  sql.all<Pick<VisitRow, "photo">>("DELETE FROM visits WHERE id IN (SELECT value FROM json_each(?)) RETURNING photo", JSON.stringify(ids));
