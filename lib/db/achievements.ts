import type { HeldAward, Link, Runs } from "@/models/achievements/crossings";
import { highestThreshold, MEASURES, METRICS, type Metric } from "@/models/achievements/rules";
import { standingsOf, type NamedAward } from "@/models/achievements/status";
import type { Sql } from "./sql";

/** A metric's candidates in journal order. */
function candidatesFor(metric: Metric) {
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

/** Each candidate adds at least 1, so a threshold of n is decided within the first n, however long the journal. */
const runOf = (metric: Metric) =>
  `SELECT json_group_array(json_array(seq, amount)) FROM (${candidatesFor(metric)} LIMIT ${highestThreshold(metric)})`;

const AWARDS = `
  SELECT json_group_array(json_object(
    'milestoneId', a.milestoneId, 'visitId', a.visitId, 'date', a.date, 'placeId', a.placeId, 'placeName', p.name,
    'announced', json(iif(a.announced, 'true', 'false')),
    'visit', iif(v.id IS NULL, NULL, json_object('seq', v.seq, 'date', v.date, 'placeId', v.placeId, 'category', v.category, 'ordinances', v.ordinances))
  )) FROM achievements a JOIN places p ON p.id = a.placeId LEFT JOIN visits v ON v.id = a.visitId`;

// One row of JSON, since every statement costs three trips to SQLite's thread and every cell a conversion.
const EVIDENCE = `SELECT (${AWARDS}) AS awards, ${METRICS.map((metric) => `(${runOf(metric)}) AS ${metric}`).join(", ")}`;

/** All that deciding the milestones takes: each metric's run, and the stored awards. */
export async function selectEvidence(sql: Sql) {
  const [row] = (await sql.all(EVIDENCE)) as [Record<Metric | "awards", string>];
  return {
    runs: Object.fromEntries(METRICS.map((metric) => [metric, JSON.parse(row[metric])])) as Runs,
    awards: JSON.parse(row.awards) as (HeldAward & NamedAward)[],
  };
}

export async function selectStandings(sql: Sql) {
  const { runs, awards } = await selectEvidence(sql);
  return standingsOf(runs, awards);
}

const LINK_AWARD = `
  INSERT INTO achievements SELECT ?, id, date, placeId, 0 FROM visits WHERE seq = ?
  ON CONFLICT (milestoneId) DO UPDATE SET visitId = excluded.visitId, date = excluded.date, placeId = excluded.placeId`;

export const storeLink = (sql: Sql, { milestoneId, seq }: Link) =>
  seq === null
    ? sql.run("UPDATE achievements SET visitId = NULL WHERE milestoneId = ?", milestoneId)
    : sql.run(LINK_AWARD, milestoneId, seq);

export const storeAnnounced = (sql: Sql, milestoneIds: string[]) =>
  sql.run("UPDATE achievements SET announced = 1 WHERE milestoneId IN (SELECT value FROM json_each(?))", JSON.stringify(milestoneIds));

export const eraseAward = (sql: Sql, milestoneId: string) => sql.run("DELETE FROM achievements WHERE milestoneId = ?", milestoneId);
