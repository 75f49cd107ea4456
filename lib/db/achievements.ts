import type { Award, Candidate, HeldAward, Runs } from "@/models/awards";
import { highestThreshold, MEASURES, METRICS, type Metric } from "@/models/milestones";
import { standingsOf, type NamedAward } from "@/models/standings";
import type { Sql } from "./sql";

const EARLIEST_VISITS = `
  SELECT id AS visitId, date, placeId, 1 AS amount FROM visits WHERE category = ? ORDER BY date, seq LIMIT ?`;

const FIRST_VISIT_TO_EACH_PLACE = `
  SELECT v.id AS visitId, v.date, v.placeId, 1 AS amount
  FROM places p CROSS JOIN visits v ON v.seq = (SELECT seq FROM visits WHERE placeId = p.id ORDER BY date, seq LIMIT 1)
  WHERE p.category = ? ORDER BY v.date, v.seq LIMIT ?`;

const EARLIEST_WITH_ORDINANCES = `
  SELECT id AS visitId, date, placeId, ordinances AS amount FROM visits WHERE ordinances > 0 ORDER BY date, seq LIMIT ?`;

/** Each candidate adds at least 1, so a threshold of n is decided within the first n, however long the journal. */
function selectRun(sql: Sql, metric: Metric) {
  const measure = MEASURES[metric];
  const limit = highestThreshold(metric);
  if (measure.of === "ordinances") return sql.all<Candidate>(EARLIEST_WITH_ORDINANCES, limit);
  return sql.all<Candidate>(measure.of === "visits" ? EARLIEST_VISITS : FIRST_VISIT_TO_EACH_PLACE, measure.category, limit);
}

export async function selectRuns(sql: Sql) {
  const runs: Partial<Runs> = {};
  for (const metric of METRICS) runs[metric] = await selectRun(sql, metric);
  return runs as Runs;
}

type AwardRow = Omit<NamedAward, "announced"> & { announced: number; visit: string | null };

const SELECT_AWARDS = `
  SELECT a.*, p.name AS placeName,
    (SELECT json_object('date', date, 'placeId', placeId, 'category', category, 'ordinances', ordinances)
     FROM visits WHERE id = a.visitId) AS visit
  FROM achievements a JOIN places p ON p.id = a.placeId`;

export const selectAwards = async (sql: Sql): Promise<(HeldAward & NamedAward)[]> =>
  (await sql.all<AwardRow>(SELECT_AWARDS)).map((row) => ({
    ...row,
    announced: row.announced === 1,
    visit: row.visit === null ? null : JSON.parse(row.visit),
  }));

export const selectStandings = async (sql: Sql) => standingsOf(await selectRuns(sql), await selectAwards(sql));

export const storeAward = (sql: Sql, { milestoneId, visitId, date, placeId, announced }: Award) =>
  sql.run("REPLACE INTO achievements VALUES (?, ?, ?, ?, ?)", milestoneId, visitId, date, placeId, Number(announced));

export const storeAnnounced = (sql: Sql, milestoneIds: string[]) =>
  sql.run("UPDATE achievements SET announced = 1 WHERE milestoneId IN (SELECT value FROM json_each(?))", JSON.stringify(milestoneIds));

export const eraseAward = (sql: Sql, milestoneId: string) => sql.run("DELETE FROM achievements WHERE milestoneId = ?", milestoneId);
