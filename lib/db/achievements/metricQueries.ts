// No counter is stored. Each metric reads the start of one index, so its cost stops growing at its highest threshold.
import { highestThreshold, METRIC_IDS, METRICS, type Measure, type Metric } from "@/models/achievements/metrics";
import { MONTH_NUMBERS } from "@/models/calendar";
import { CATEGORIES } from "@/models/places/place";

// A subquery gives one value, so a first visit's date and seq travel as one text that sorts. That spares reading its row.
const firstVisitsTo = (category: string) => `
  SELECT country, (SELECT format('%-10s%12d', date, seq) FROM visits WHERE placeId = places.id ORDER BY date, seq LIMIT 1) AS position
  FROM places WHERE category = '${category}' AND id BETWEEN (SELECT min(placeId) FROM visits) AND (SELECT max(placeId) FROM visits)`;

const SEQ_AT_POSITION = "CAST(substr(position, -12) AS INTEGER) AS item";

function completeYears(category: string) {
  const visits = `FROM visits WHERE category = '${category}'`;
  const inMonth = (month: string) => `${visits} AND date BETWEEN year || '-${month}' AND year || '-${month}-31'`;
  return `
    WITH RECURSIVE years (year) AS (
      SELECT substr(min(date), 1, 4) ${visits}
      UNION ALL SELECT (SELECT substr(min(date), 1, 4) ${visits} AND date > year || '-13') FROM years WHERE year IS NOT NULL
    )
    SELECT year || ',' || (SELECT seq ${inMonth("12")} ORDER BY date, seq LIMIT 1) AS item
    FROM years WHERE (?1 = '' OR instr(?1, year)) AND ${MONTH_NUMBERS.map((month) => `(SELECT 1 ${inMonth(month)})`).join(" AND ")}`;
}

/** The visits that contribute, in journal order. Those of later categories follow, since an upper bound would cost a comparison at each step. */
const contributing = (measure: Measure) =>
  measure.kind === "sum"
    ? `FROM visits WHERE ${measure.of} > 0 AND category <> 'other' ORDER BY date, seq`
    : `FROM visits WHERE category >= '${measure.category}' ORDER BY category, date, seq`;

function itemsOf(metric: Metric): string {
  const { measure } = METRICS[metric];
  const most = highestThreshold(metric);
  switch (measure.kind) {
    case "visits":
      return `SELECT iif((SELECT category ${contributing(measure)} LIMIT 1 OFFSET ${most - 1}) = '${measure.category}',
        ${most}, (SELECT count(*) FROM visits WHERE category = '${measure.category}')) AS item`;
    case "sum":
      return `SELECT ${measure.of} AS item ${contributing(measure)}`;
    case "places":
      return `SELECT ${SEQ_AT_POSITION} FROM firsts_${measure.category} WHERE position IS NOT NULL ORDER BY position`;
    case "countries":
      return `SELECT ${SEQ_AT_POSITION} FROM (
        SELECT min(position) AS position FROM firsts_${measure.category} WHERE position IS NOT NULL AND country <> '' GROUP BY country
      ) ORDER BY position`;
    case "months":
      return completeYears(measure.category);
  }
}

// Each query is one row, since every statement costs three trips to SQLite's thread and every cell a conversion.
// "+ 0" keeps SQLite from compiling a statement anew for each limit.

/**
 * A list of numbers for each metric: its count of visits, each visit's amount, each first visit's seq, or each complete year and its
 * crossing's seq. Takes the years to look at, then each metric's limit.
 */
export const METRIC_LISTS = `
  WITH ${CATEGORIES.map((category) => `firsts_${category} AS MATERIALIZED (${firstVisitsTo(category)})`).join(", ")}
  SELECT ${METRIC_IDS.map((metric, index) => `(SELECT group_concat(item) FROM (${itemsOf(metric)} LIMIT ?${index + 2} + 0)) AS ${metric}`).join(", ")}`;

/** The metrics whose lists name no visit. Theirs run to thousands, and stepping over an index entry costs a tenth of reading it. */
export const FOUND_BY_OFFSET = METRIC_IDS.filter((metric) => ["visits", "sum"].includes(METRICS[metric].measure.kind));

const seqsByOffset = (metric: Metric) =>
  METRICS[metric].thresholds.map(() => `(SELECT seq ${contributing(METRICS[metric].measure)} LIMIT ? + 0 OFFSET ? + 0)`);

/** For each of those, a JSON list of seqs. Takes a limit of 0 or 1 and an offset for each of their thresholds. */
export const SEQS_BY_OFFSET = `SELECT ${FOUND_BY_OFFSET.map((metric) => `json_array(${seqsByOffset(metric).join(", ")}) AS ${metric}`).join(", ")}`;
