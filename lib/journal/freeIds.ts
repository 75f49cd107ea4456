import type { Sql } from "@/db/sql";
import { selectVisitsById } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import type { SnapshotVisit } from "@/models/backup/snapshot";

/**
 * Two people's copies of one imported row or restored visit come with one id. This gives another to each that someone else has taken,
 * and keeps the first among its sources.
 */
export async function giveFreeIds<Incoming extends SnapshotVisit>(sql: Sql, visits: Incoming[]) {
  const stored = await selectVisitsById(
    sql,
    visits.map(({ id }) => id)
  );
  return visits.map((visit): Incoming => {
    if ((stored.get(visit.id) ?? visit).personId === visit.personId) return visit;
    const id = newId();
    return { ...visit, id, sourceIds: [...visit.sourceIds, visit.sourceIds.includes(visit.id) ? id : visit.id] };
  });
}
