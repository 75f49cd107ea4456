// Reads what it can of a damaged database, of any format, without writing to it.
import { openDatabaseAsync } from "expo-sqlite";
import { openSetAsideDatabase } from "@/device/files/rescueFiles";
import { NO_CHANGE_LOG, NOTHING_SALVAGED, type Salvage } from "@/models/backup/rescue";
import { placeIdsIn } from "@/models/backup/snapshot";
import { selectUnlockRows } from "../achievements/unlocks";
import { readUnmigrated } from "../connection";
import { selectAllGoals } from "../goals";
import { selectPlaceAliases } from "../merge/placeAliases";
import { MIGRATIONS, selectFormat } from "../migrations";
import { selectPeople } from "../people";
import { selectPlace } from "../places";
import { sqlOver, type Sql } from "../sql";
import { SELECT_VISITS, toVisit, type VisitRow } from "../visits/visits";
import { selectChangeLog } from "./changeLog";
import { isCutOff } from "./integrity";

/** What a snapshot is made from, in any format. */
const TABLES = ["people", "places", "visits", "goals", "achievements", "aliases", "placeAliases"];

const FORMAT_WITH_PEOPLE = 3;

const ROWS_AT_ONCE = 100;
const MOST_FAILURES_IN_A_ROW = 500;

interface Row {
  position: number;
  id: string;
  isCut?: number;
}

/** A scan stops at the first bad page. This steps over it, by asking for one later position after another. */
async function selectAroundDamage(sql: Sql, table: string, columns: string) {
  const source = `SELECT rowid AS position, ${columns} FROM ${table} WHERE rowid >= ? ORDER BY rowid LIMIT ?`;
  const found: Row[] = [];
  for (let next = 1, count = ROWS_AT_ONCE, failures = 0; failures < MOST_FAILURES_IN_A_ROW;) {
    const rows = await sql.all<Row>(source, next, count).catch(() => null);
    if (rows?.length === 0) break;
    const last = rows?.findLast(({ position }) => position >= next && position < Number.MAX_SAFE_INTEGER);
    if (rows && last) {
      found.push(...rows);
      next = last.position + 1;
      count = Math.min(2 * count, ROWS_AT_ONCE);
      failures = 0;
    } else if (count > 1) count = 1;
    else {
      next++;
      failures++;
    }
  }
  return found;
}

/** The table's own constraints turn away the rows that are garbled. */
async function insertSoundRows(sql: Sql, table: string, columns: string[], rows: Row[]) {
  const source = `INSERT OR IGNORE INTO ${table} (${columns.join()}) SELECT ${columns.map((name) => `value ->> '${name}'`).join()} FROM json_each(?)`;
  const insert = (some: Row[]) => sql.run(source, JSON.stringify(some));
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    const batch = rows.slice(start, start + ROWS_AT_ONCE);
    // A value of the wrong type fails the whole statement.
    await insert(batch).catch(async () => {
      for (const row of batch) await insert([row]).catch(() => undefined);
    });
  }
}

/** Returns the ids of the rows whose text is cut off. */
async function copyTable(damaged: Sql, scratch: Sql, table: string) {
  const columns = (await scratch.all<{ name: string }>("SELECT name FROM pragma_table_info(?)", table)).map(({ name }) => name);
  if (columns.length === 0) return [];
  const texts = columns.filter((name) => name === "title" || name === "notes");
  const selected = texts.length > 0 ? `*, ${isCutOff(texts)} AS isCut` : "*";
  const rows = await damaged
    .all<Row>(`SELECT ${selected} FROM ${table} NOT INDEXED`)
    .catch(() => selectAroundDamage(damaged, table, selected));
  await insertSoundRows(scratch, table, columns, rows);
  return rows.flatMap(({ id, isCut }) => (isCut ? id : []));
}

const CLEAR_GARBLED_HISTORY = `
  UPDATE visits SET edits = '{}' WHERE NOT json_valid(edits);
  UPDATE visits SET sourceIds = '[]' WHERE NOT json_valid(sourceIds)`;

/** The readable rows go into a database in memory, of the file's own format. The usual migrations then bring that up to date. */
async function salvage(damaged: Sql): Promise<Salvage> {
  // SQLite then skips the tables and indexes whose definitions it cannot read, and opens a file that is cut short.
  await damaged.exec("PRAGMA writable_schema = ON");
  const format = await selectFormat(damaged);
  const scratch = sqlOver(await openDatabaseAsync(":memory:", { useNewConnection: true }));
  try {
    await scratch.exec("PRAGMA foreign_keys = OFF; PRAGMA temp_store = MEMORY");
    for (const script of MIGRATIONS.slice(0, format).flat()) await scratch.exec(script);
    // A migration adds the first person, whom this file has already.
    if (format >= FORMAT_WITH_PEOPLE) await scratch.exec("DELETE FROM people");
    const cutIds = new Set<string>();
    for (const table of TABLES) for (const id of await copyTable(damaged, scratch, table)) cutIds.add(id);
    for (const script of [...MIGRATIONS.slice(format).flat(), CLEAR_GARBLED_HISTORY]) await scratch.exec(script);

    const visits = (await scratch.all<VisitRow>(`${SELECT_VISITS} ORDER BY seq`)).map(toVisit);
    const achievements = await selectUnlockRows(scratch);
    const people = await selectPeople(scratch).catch(() => []);
    const places: Salvage["places"] = [];
    for (const id of placeIdsIn({ people, visits, achievements })) {
      const place = await selectPlace(scratch, id).catch(() => null);
      if (place) places.push(place);
    }
    const placeAliases = Object.fromEntries((await selectPlaceAliases(scratch)).map(({ alias, placeId }) => [alias, placeId]));
    const changeLog = await selectChangeLog(damaged).catch(() => NO_CHANGE_LOG);
    return { people, visits, goals: await selectAllGoals(scratch), achievements, places, placeAliases, cutIds, changeLog };
  } finally {
    await scratch.close();
  }
}

async function salvageSetAside(setAsideAt: number) {
  const database = await openSetAsideDatabase(setAsideAt);
  if (!database) return NOTHING_SALVAGED;
  const sql = sqlOver(database);
  return salvage(sql).finally(sql.close);
}

/** The journal's database, or that of one that was set aside. */
export const salvageDatabase = (setAsideAt?: number) =>
  (setAsideAt === undefined ? readUnmigrated(salvage) : salvageSetAside(setAsideAt)).catch(() => NOTHING_SALVAGED);
