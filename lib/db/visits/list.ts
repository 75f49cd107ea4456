import { spanOf, type Period } from "@/models/calendar";
import type { Sql } from "../sql";
import { SELECT_VISITS, toVisit, type VisitRow } from "./visits";

export async function selectNewestVisits(sql: Sql, period: Period, count: number) {
  const source = `${SELECT_VISITS} WHERE date BETWEEN ? AND ? ORDER BY date DESC, seq DESC LIMIT ?`;
  return (await sql.all<VisitRow>(source, ...spanOf(period), count)).map(toVisit);
}
