import type { StoredUnlock, CrossingUpdate, Contributions } from "@/models/achievements/crossings";
import { highestThreshold, MEASURES, METRICS, type Metric } from "@/models/achievements/rules";
import { isUnlocked, statusesOf, type NamedUnlock } from "@/models/achievements/status";
import type { Snapshot } from "@/models/backup/snapshot";
import type { Sql } from "./sql";

/** A metric's contributions in journal order. */
function contributionsTo(metric: Metric) {
  const measure = MEASURES[metric];
  if (measure.of === "ordinances") return "SELECT seq, ordinances AS amount FROM visits WHERE ordinances > 0 ORDER BY date, seq";
  if (measure.of === "visits") return `SELECT seq, 1 AS amount FROM visits WHERE category = '${measure.category}' ORDER BY date, seq`;
  // A subquery gives one value, so a first visit's date and seq travel as one text that sorts. That spares reading its row.
  return `
    WITH firsts AS MATERIALIZED (
      SELECT (SELECT format('%s%12d', date, seq) FROM visits WHERE placeId = places.id ORDER BY date, seq LIMIT 1) AS position
      FROM places WHERE category = '${measure.category}'
    )
    SELECT CAST(substr(position, -12) AS INTEGER) AS seq, 1 AS amount FROM firsts WHERE position IS NOT NULL ORDER BY position`;
}

/** Each contribution adds at least 1, so a threshold of n is decided within the first n, however long the journal. */
const runOf = (metric: Metric) =>
  `SELECT json_group_array(json_array(seq, amount)) FROM (${contributionsTo(metric)} LIMIT ${highestThreshold(metric)})`;

const UNLOCKS = `
  SELECT json_group_array(json_object(
    'achievementId', a.id, 'visitId', a.visitId, 'date', a.date, 'placeId', a.placeId, 'placeName', p.name,
    'announced', json(iif(a.announced, 'true', 'false')),
    'visit', iif(v.id IS NULL, NULL, json_object('seq', v.seq, 'date', v.date, 'placeId', v.placeId, 'category', v.category, 'ordinances', v.ordinances))
  )) FROM achievements a JOIN places p ON p.id = a.placeId LEFT JOIN visits v ON v.id = a.visitId`;

// One row of JSON, since every statement costs three trips to SQLite's thread and every cell a conversion.
const EVIDENCE = `SELECT (${UNLOCKS}) AS unlocks, ${METRICS.map((metric) => `(${runOf(metric)}) AS ${metric}`).join(", ")}`;

/** All that deciding the achievements takes: each metric's run, and the stored unlocks. */
export async function selectEvidence(sql: Sql) {
  const [row] = (await sql.all(EVIDENCE)) as [Record<Metric | "unlocks", string>];
  return {
    contributions: Object.fromEntries(METRICS.map((metric) => [metric, JSON.parse(row[metric])])) as Contributions,
    unlocks: JSON.parse(row.unlocks) as (StoredUnlock & NamedUnlock)[],
  };
}

export async function selectAchievements(sql: Sql) {
  const { contributions, unlocks } = await selectEvidence(sql);
  return statusesOf(contributions, unlocks);
}

const UPSERT_UNLOCK = `
  INSERT INTO achievements (id, visitId, date, placeId, announced) SELECT ?, id, date, placeId, 0 FROM visits WHERE seq = ?
  ON CONFLICT (id) DO UPDATE SET visitId = excluded.visitId, date = excluded.date, placeId = excluded.placeId`;

export const storeCrossing = (sql: Sql, { achievementId, seq }: CrossingUpdate) =>
  seq === null ? sql.run("UPDATE achievements SET visitId = NULL WHERE id = ?", achievementId) : sql.run(UPSERT_UNLOCK, achievementId, seq);

export const storeAnnounced = (sql: Sql, achievementIds: string[]) =>
  sql.run("UPDATE achievements SET announced = 1 WHERE id IN (SELECT value FROM json_each(?))", JSON.stringify(achievementIds));

export const eraseUnlock = (sql: Sql, achievementId: string) => sql.run("DELETE FROM achievements WHERE id = ?", achievementId);

export const selectUnlocksOfVisit = async (sql: Sql, visitId: string) =>
  (await sql.all<{ id: string }>("SELECT id FROM achievements WHERE visitId = ?", visitId)).map(({ id }) => id);

export const relinkUnlocks = (sql: Sql, achievementIds: string[], visitId: string) =>
  sql.run(
    "UPDATE achievements SET visitId = ? WHERE visitId IS NULL AND id IN (SELECT value FROM json_each(?))",
    visitId,
    JSON.stringify(achievementIds)
  );

export const moveUnlocks = (sql: Sql, from: string, to: string) =>
  sql.run("UPDATE achievements SET placeId = ? WHERE placeId = ?", to, from);

const MERGE_UNLOCKS = `
  INSERT INTO achievements (id, visitId, date, placeId, announced)
  SELECT value ->> 'id', (SELECT id FROM visits WHERE id = value ->> 'visitId'), value ->> 'date', value ->> 'placeId', value ->> 'announced'
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET announced = announced OR excluded.announced`;

/** Adds the unlocks that are not stored. One that was announced on either side stays announced. */
export const mergeUnlocks = (sql: Sql, unlocks: Snapshot["achievements"]) => sql.run(MERGE_UNLOCKS, JSON.stringify(unlocks));

export const selectUnlocks = async (sql: Sql): Promise<Snapshot["achievements"]> =>
  (await selectAchievements(sql))
    .filter(isUnlocked)
    .map(({ id, kept, unlock: { visitId, date, placeId, announced } }) => ({ id, visitId, date, placeId, announced, kept }));
