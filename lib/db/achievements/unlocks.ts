import type { CrossingUpdate, StoredCrossing, Unlock } from "@/models/achievements/crossings";
import { METRICS } from "@/models/achievements/metrics";
import type { Measurements } from "@/models/achievements/rules";
import { isUnlocked, buildStatuses } from "@/models/achievements/status";
import type { SnapshotUnlock } from "@/models/backup/snapshot";
import type { PersonId } from "@/models/people/person";
import type { OwnCategory } from "@/models/places/place";
import { selectPeople } from "../people";
import { shownName } from "../places";
import type { Sql } from "../sql";
import { loadMeasurements, measureEverything } from "./measurements";
import { selectList } from "../selectList";

const WITH_VISITS = "achievements a LEFT JOIN visits v ON v.id = a.visitId";

const METRIC = "substr(a.id, 1, instr(a.id, '-') - 1)";

const AMOUNT = `CASE ${METRIC}
  ${Object.entries(METRICS)
    .map(([metric, { measure }]) => (measure.kind === "sum" ? `WHEN '${metric}' THEN v.${measure.of} ` : ""))
    .join("")} END`;

export async function selectCrossings(sql: Sql, personId: PersonId) {
  type Tuple = [string, string, string, number | null, string, string, OwnCategory, number];
  const tuples = await selectList<Tuple>(
    sql,
    `json_array(a.id, a.date, a.placeId, v.seq, v.date, v.placeId, v.category, ${AMOUNT})`,
    `${WITH_VISITS} WHERE a.personId = ?`,
    personId
  );
  return new Map<string, StoredCrossing>(
    tuples.map(([id, storedDate, storedPlaceId, seq, date, placeId, category, amount]) => [
      id,
      { date: storedDate, placeId: storedPlaceId, visit: seq === null ? null : { seq, date, placeId, category, amount } },
    ])
  );
}

async function selectStatuses(sql: Sql, personId: PersonId, measurements: Measurements) {
  type Tuple = [string, string | null, string, string, string, number, number | null];
  const tuples = await selectList<Tuple>(
    sql,
    `json_array(a.id, a.visitId, a.date, a.placeId, ${shownName()}, a.announced, v.seq)`,
    `${WITH_VISITS} JOIN places p ON p.id = a.placeId WHERE a.personId = ?`,
    personId
  );
  const unlocks = new Map<string, Unlock>(
    tuples.map(([id, visitId, date, placeId, placeName, announced, seq]) => [
      id,
      { visitId, date, placeId, placeName, announced: announced === 1, seq },
    ])
  );
  return buildStatuses(measurements, unlocks);
}

/** As the last re-evaluation left them, without measuring again. This is what the screens read. */
export const selectEvaluatedAchievements = async (sql: Sql, personId: PersonId) =>
  selectStatuses(sql, personId, await loadMeasurements(sql, personId));

/** Measures the journal anew, so it is also right halfway through a write. */
export const selectAchievements = async (sql: Sql, personId: PersonId) =>
  selectStatuses(sql, personId, await measureEverything(sql, personId));

const UPSERT_UNLOCKS = `
  INSERT INTO achievements (personId, id, visitId, date, placeId, announced)
  SELECT personId, key, visits.id, date, placeId, 0 FROM json_each(?) CROSS JOIN visits WHERE seq = value
  ON CONFLICT (personId, id) DO UPDATE SET visitId = excluded.visitId, date = excluded.date, placeId = excluded.placeId`;

export async function storeCrossings(sql: Sql, personId: PersonId, updates: CrossingUpdate[]) {
  if (updates.length === 0) return;
  await sql.run(UPSERT_UNLOCKS, JSON.stringify(Object.fromEntries(updates.map(({ achievementId, seq }) => [achievementId, seq]))));
  for (const { achievementId, seq } of updates)
    if (seq === null) await sql.run("UPDATE achievements SET visitId = NULL WHERE personId = ? AND id = ?", personId, achievementId);
}

export const storeAnnounced = (sql: Sql, personId: PersonId, achievementIds: string[]) =>
  sql.run(
    "UPDATE achievements SET announced = 1 WHERE personId = ? AND id IN (SELECT value FROM json_each(?))",
    personId,
    JSON.stringify(achievementIds)
  );

export const eraseUnlock = (sql: Sql, personId: PersonId, achievementId: string) =>
  sql.run("DELETE FROM achievements WHERE personId = ? AND id = ?", personId, achievementId);

export const selectUnlocksOfVisit = async (sql: Sql, personId: PersonId, visitId: string) =>
  (await sql.all<{ id: string }>("SELECT id FROM achievements WHERE personId = ? AND visitId = ?", personId, visitId)).map(({ id }) => id);

export const relinkUnlocks = (sql: Sql, personId: PersonId, achievementIds: string[], visitId: string) =>
  sql.run(
    "UPDATE achievements SET visitId = ? WHERE personId = ? AND visitId IS NULL AND id IN (SELECT value FROM json_each(?))",
    visitId,
    personId,
    JSON.stringify(achievementIds)
  );

export const unlinkUnlocks = (sql: Sql, personId: PersonId, visitId: string) =>
  sql.run("UPDATE achievements SET visitId = NULL WHERE personId = ? AND visitId = ?", personId, visitId);

/** Everyone's. */
export const moveUnlocks = (sql: Sql, from: string, to: string) =>
  sql.run("UPDATE achievements SET placeId = ? WHERE placeId = ?", to, from);

const MERGE_UNLOCKS = `
  INSERT INTO achievements (personId, id, visitId, date, placeId, announced)
  SELECT value ->> 'personId', value ->> 'id', (SELECT id FROM visits WHERE id = value ->> 'visitId' AND +personId = value ->> 'personId'),
    value ->> 'date', value ->> 'placeId', value ->> 'announced'
  FROM json_each(?) WHERE true
  ON CONFLICT (personId, id) DO UPDATE SET announced = announced OR excluded.announced`;

/** Adds the unlocks that are not stored. One that was announced on either side stays announced. */
export const mergeUnlocks = (sql: Sql, unlocks: SnapshotUnlock[]) => sql.run(MERGE_UNLOCKS, JSON.stringify(unlocks));

export const selectUnlocks = async (sql: Sql, personId: PersonId): Promise<SnapshotUnlock[]> =>
  (await selectAchievements(sql, personId))
    .filter(isUnlocked)
    .map(({ id, kept, unlock: { visitId, date, placeId, announced } }) => ({ id, visitId, date, placeId, announced, kept, personId }));

/** Everyone's. */
export async function selectAllUnlocks(sql: Sql) {
  const unlocks: SnapshotUnlock[] = [];
  for (const { id } of await selectPeople(sql)) unlocks.push(...(await selectUnlocks(sql, id)));
  return unlocks;
}

/** Everyone's. Reads no other table, so it cannot tell which are kept. Re-evaluation will. */
export async function selectUnlockRows(sql: Sql): Promise<SnapshotUnlock[]> {
  const rows = await sql.all<SnapshotUnlock>("SELECT id, visitId, date, placeId, announced, personId FROM achievements");
  return rows.map((row) => ({ ...row, announced: Boolean(row.announced), kept: false }));
}
