// No counter is stored. Each metric reads the start of one index, so its cost stops growing at its highest threshold.
import { byMetric, highestThreshold, isYearly, METRIC_IDS, METRICS, type Measure, type Metric } from "@/models/achievements/metrics";
import { applyThresholds, SEQ_FACTOR, type Contributions } from "@/models/achievements/rules";
import type { Sql } from "../sql";

// A subquery gives one value, so a first visit's date and seq travel as one text that sorts. That spares reading its row.
const FIRST_VISITS = `
  SELECT category, country, (SELECT format('%-10s%12d', date, seq) FROM visits WHERE placeId = places.id ORDER BY date, seq LIMIT 1) AS position
  FROM places`;

const ONE_AT_POSITION = `substr(position, -12) * ${SEQ_FACTOR} + 1 AS contribution`;

const MONTHS_BEFORE_DECEMBER = Array.from({ length: 11 }, (_, index) => String(index + 1).padStart(2, "0"));

function completeYears(category: string) {
  const visits = `FROM visits WHERE category = '${category}'`;
  const inMonth = (month: string) => `${visits} AND date BETWEEN year || '-${month}' AND year || '-${month}-31'`;
  return `
    WITH RECURSIVE years (year) AS (
      SELECT substr(min(date), 1, 4) ${visits}
      UNION ALL SELECT (SELECT substr(min(date), 1, 4) ${visits} AND date > year || '-13') FROM years WHERE year IS NOT NULL
    )
    SELECT (SELECT seq ${inMonth("12")} ORDER BY date, seq LIMIT 1) * ${SEQ_FACTOR} + year AS contribution
    FROM years WHERE ${MONTHS_BEFORE_DECEMBER.map((month) => `(SELECT 1 ${inMonth(month)})`).join(" AND ")}`;
}

/** In journal order. Nulls are skipped. */
function contributionsTo(measure: Measure): string {
  switch (measure.kind) {
    case "visits":
      return `SELECT seq * ${SEQ_FACTOR} + 1 AS contribution FROM visits WHERE category = '${measure.category}' ORDER BY date, seq`;
    case "sum":
      return `SELECT seq * ${SEQ_FACTOR} + ${measure.of} AS contribution FROM visits WHERE ${measure.of} > 0 ORDER BY date, seq`;
    case "places":
      return `SELECT ${ONE_AT_POSITION} FROM firsts WHERE category = '${measure.category}' AND position IS NOT NULL ORDER BY position`;
    case "countries":
      return `SELECT ${ONE_AT_POSITION} FROM (
        SELECT min(position) AS position FROM firsts WHERE category = '${measure.category}' AND position IS NOT NULL AND country <> '' GROUP BY country
      ) ORDER BY position`;
    case "months":
      return completeYears(measure.category);
  }
}

const columnOf = (metric: Metric, limit: number | "?") =>
  `(SELECT group_concat(contribution) FROM (${contributionsTo(METRICS[metric].measure)} LIMIT ${limit})) AS ${metric}`;

const NO_LIMIT = -1;

// One row, since every statement costs three trips to SQLite's thread and every cell a conversion.
const ALL_METRICS = `WITH firsts AS MATERIALIZED (${FIRST_VISITS}) SELECT ${METRIC_IDS.map((metric) => columnOf(metric, isYearly(metric) ? NO_LIMIT : highestThreshold(metric))).join(", ")}`;

type Lists = Partial<Record<Metric, string | null>>;

const parse = ([lists]: Lists[], metric: Metric): number[] => JSON.parse(`[${lists?.[metric] ?? ""}]`);

export async function selectContributions(sql: Sql): Promise<Contributions> {
  const rows = await sql.all<Lists>(ALL_METRICS);
  const contributions = byMetric((metric) => parse(rows, metric));
  // A threshold of n is decided within n contributions, unless they add less than a unit each, as short shifts do.
  for (const metric of METRIC_IDS.filter((one) => METRICS[one].measure.kind === "sum")) {
    const fallsShort = () => applyThresholds(metric, contributions[metric]).some(({ crossingSeq }) => crossingSeq === undefined);
    for (let limit = highestThreshold(metric); contributions[metric].length === limit && fallsShort();) {
      contributions[metric] = parse(await sql.all<Lists>(`SELECT ${columnOf(metric, "?")}`, (limit *= 4)), metric);
    }
  }
  return contributions;
}
