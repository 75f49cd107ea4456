import type { PersonId } from "@/models/people/person";
import { ORDINANCE_TYPES, type Ordinances } from "@/models/visits/ordinances";
import { WHOLE_JOURNAL } from "@/models/visits/visitList";
import { OF_ANYONE } from "../people";
import type { Sql } from "../sql";
import { selectVisitRange } from "./list";

const SELECT_TOTALS = `SELECT count(*) AS visits, ${ORDINANCE_TYPES.map((type) => `coalesce(sum(${type}), 0) AS ${type}`).join(", ")} FROM visits`;

/** Of everyone's visits. */
export const selectOrdinanceTotalsAt = async (sql: Sql, placeId: string) =>
  (await sql.all(`${SELECT_TOTALS} WHERE ${OF_ANYONE} AND placeId = ?`, placeId))[0] as Ordinances & { visits: number };

const LATEST_NOTES = 2;

/** What one person has done and written at a place. */
export const selectPlaceMemories = async (sql: Sql, personId: PersonId, placeId: string) => ({
  ordinances: (await sql.all(`${SELECT_TOTALS} WHERE personId = ? AND placeId = ?`, personId, placeId))[0] as Ordinances,
  withNotes: await selectVisitRange(sql, personId, { ...WHOLE_JOURNAL, placeId, withNotes: true }, 0, LATEST_NOTES),
});
