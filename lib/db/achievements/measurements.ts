// No counter is stored. Each metric reads the start of one index, so its cost stops growing at its highest threshold.
import { EVERYTHING, type Scope } from "@/models/achievements/crossings";
import { byMetric, highestThreshold, isYearly, METRIC_IDS, METRICS, type Measure, type Metric } from "@/models/achievements/metrics";
import { countNeeded, SEQ_FACTOR, type Contributions } from "@/models/achievements/rules";
import { MONTH_NUMBERS } from "@/models/calendar";
import { CATEGORIES } from "@/models/places/place";
import type { Sql } from "../sql";

// A subquery gives one value, so a first visit's date and seq travel as one text that sorts. That spares reading its row.
const firstVisitsTo = (category: string) => `
  SELECT country, (SELECT format('%-10s%12d', date, seq) FROM visits WHERE placeId = places.id ORDER BY date, seq LIMIT 1) AS position
  FROM places WHERE category = '${category}'`;

const ONE_AT_POSITION = "CAST(substr(position, -12) AS INTEGER) AS contribution";

function completeYears(category: string) {
  const visits = `FROM visits WHERE category = '${category}'`;
  const inMonth = (month: string) => `${visits} AND date BETWEEN year || '-${month}' AND year || '-${month}-31'`;
  return `
    WITH RECURSIVE years (year) AS (
      SELECT substr(min(date), 1, 4) ${visits}
      UNION ALL SELECT (SELECT substr(min(date), 1, 4) ${visits} AND date > year || '-13') FROM years WHERE year IS NOT NULL
    )
    SELECT (SELECT seq ${inMonth("12")} ORDER BY date, seq LIMIT 1) * -${SEQ_FACTOR} - year AS contribution
    FROM years WHERE (?1 = '' OR instr(?1, year)) AND ${MONTH_NUMBERS.map((month) => `(SELECT 1 ${inMonth(month)})`).join(" AND ")}`;
}

/** In journal order. */
function contributionsTo(measure: Measure): string {
  switch (measure.kind) {
    case "visits":
      return `SELECT seq AS contribution FROM visits WHERE category = '${measure.category}' ORDER BY date, seq`;
    case "sum":
      return `SELECT iif(${measure.of} = 1, seq, seq * -${SEQ_FACTOR} - ${measure.of}) AS contribution
        FROM visits WHERE ${measure.of} > 0 ORDER BY date, seq`;
    case "places":
      return `SELECT ${ONE_AT_POSITION} FROM firsts_${measure.category} WHERE position IS NOT NULL ORDER BY position`;
    case "countries":
      return `SELECT ${ONE_AT_POSITION} FROM (
        SELECT min(position) AS position FROM firsts_${measure.category} WHERE position IS NOT NULL AND country <> '' GROUP BY country
      ) ORDER BY position`;
    case "months":
      return completeYears(measure.category);
  }
}

// One row, since every statement costs three trips to SQLite's thread and every cell a conversion.
// "+ 0" keeps SQLite from compiling the statement anew for each limit.
const ALL_METRICS = `
  WITH ${CATEGORIES.map((category) => `firsts_${category} AS MATERIALIZED (${firstVisitsTo(category)})`).join(", ")}
  SELECT ${METRIC_IDS.map((metric, index) => `(SELECT group_concat(contribution) FROM (${contributionsTo(METRICS[metric].measure)} LIMIT ?${index + 2} + 0)) AS ${metric}`).join(", ")}`;

const MARGIN = 50;

/** How many contributions each metric needed last time. Only a guess: a read that falls short is repeated, further. */
const guesses = byMetric(highestThreshold);

/** What is out of scope is left empty. */
export async function selectContributions(sql: Sql, { metrics, years }: Scope = EVERYTHING): Promise<Contributions> {
  const contributions = byMetric((): number[] => []);
  for (let wanted = metrics; wanted.length > 0;) {
    const limits = byMetric((metric) => (!wanted.includes(metric) ? 0 : isYearly(metric) ? -1 : guesses[metric] + MARGIN));
    const [lists] = await sql.all<Record<Metric, string | null>>(ALL_METRICS, years.join(), ...Object.values(limits));
    wanted = wanted.filter((metric) => {
      contributions[metric] = JSON.parse(`[${lists?.[metric] ?? ""}]`);
      const needed = countNeeded(metric, contributions[metric]);
      const fellShort = needed === 0 && contributions[metric].length === limits[metric];
      guesses[metric] = needed || guesses[metric] * (fellShort ? 4 : 1);
      return fellShort;
    });
  }
  return contributions;
}
