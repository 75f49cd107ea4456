import { ORDINANCE_TYPES, type Ordinances } from "@/models/visits/visit";
import { OF_ANYONE } from "../people";
import type { Sql } from "../sql";

const TOTALS_AT_PLACE = `SELECT ${ORDINANCE_TYPES.map((type) => `coalesce(sum(${type}), 0) AS ${type}`).join(", ")} FROM visits WHERE ${OF_ANYONE} AND placeId = ?`;

/** Of everyone's visits. */
export const selectOrdinanceTotalsAt = async (sql: Sql, placeId: string) => (await sql.all(TOTALS_AT_PLACE, placeId))[0] as Ordinances;
