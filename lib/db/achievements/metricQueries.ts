// What each kind of metric reads. Visits come in journal order (date, then seq) from an index, and only as far as they are needed.
// A category or limit is written into the query, since SQLite would compile it anew at each run if that were a parameter.
import type { Amount } from "@/models/achievements/metrics";
import { MONTH_NUMBERS } from "@/models/calendar";
import type { PersonId } from "@/models/people/person";
import type { Category } from "@/models/places/place";
import type { Sql } from "../sql";
import { selectList } from "../selectList";

/** The seqs of the category's earliest visits. */
export const selectEarliestSeqs = (sql: Sql, personId: PersonId, category: Category, limit: number) =>
  selectList<number>(
    sql,
    "seq",
    `(SELECT seq FROM visits WHERE personId = ? AND category = '${category}' ORDER BY date, seq LIMIT ${limit})`,
    personId
  );

export interface FirstVisit {
  seq: number;
  country: string;
}

/** The first visit to each place of the category. */
export function selectFirstVisits(sql: Sql, personId: PersonId, category: Category) {
  const firstVisits = `
    SELECT seq, country
    FROM places JOIN visits ON seq = (SELECT seq FROM visits WHERE personId = ? AND placeId = places.id ORDER BY date, seq LIMIT 1)
    WHERE places.category = '${category}' ORDER BY date, seq`;
  return selectList<FirstVisit>(sql, "json_object('seq', seq, 'country', country)", `(${firstVisits})`, personId);
}

const fromVisitsThatAdd = (amount: Amount, comparison: "=" | ">=" = "=") =>
  `FROM visits WHERE personId ${comparison} ?1 AND ${amount} > 0 AND category <> 'other' ORDER BY personId, date, seq`;

/** What each visit adds to a sum, for the page that starts at this offset. Reading each seq too would nearly double the cost. */
export const selectAmountsPage = (sql: Sql, personId: PersonId, amount: Amount, size: number, offset: number) =>
  selectList<number>(sql, amount, `(SELECT ${amount} ${fromVisitsThatAdd(amount)} LIMIT ${size} OFFSET ?)`, personId, offset);

/** The seqs of the visits whose amounts stand at these offsets. */
export async function selectSeqsAtOffsets(sql: Sql, personId: PersonId, amount: Amount, offsets: number[]) {
  if (offsets.length === 0) return [];
  // No offset lies past this person's last visit, so SQLite need not check whose each skipped row is. That is five times quicker.
  const seqAtOffset = `SELECT (SELECT seq ${fromVisitsThatAdd(amount, ">=")} LIMIT 1 OFFSET ?) AS seq`;
  return selectList<number>(sql, "seq", `(${offsets.map(() => seqAtOffset).join(" UNION ALL ")})`, personId, ...offsets);
}

/** Those of these years that have a visit of the category in every month. December's first visit is the one that completes a year. */
export function selectCompleteYears(sql: Sql, personId: PersonId, category: Category, years: number[]) {
  const firstSeqIn = (month: string) => `(
    SELECT seq FROM visits
    WHERE personId = ?1 AND category = '${category}' AND date BETWEEN year || '-${month}' AND year || '-${month}-31'
    ORDER BY date, seq LIMIT 1
  )`;
  const completeYears = `
    SELECT year, ${firstSeqIn("12")} AS seq FROM (SELECT value AS year FROM json_each(?2))
    WHERE ${MONTH_NUMBERS.map((month) => `${firstSeqIn(month)} IS NOT NULL`).join(" AND ")}`;
  return sql.all<{ year: number; seq: number }>(completeYears, personId, JSON.stringify(years));
}
