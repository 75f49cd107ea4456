import type { SnapshotVisit } from "@/models/backup/snapshot";
import { isDay } from "@/models/calendar";
import { describeOrdinances, type Visit } from "@/models/visits/visit";
import { toContentKey, identify, wasImported } from "./importedIds";
import { startPairing } from "./pairing";
import type { ReadVisit } from "./readVisits";

export type NewVisit = ReadVisit & { id: string };

/** Whether this row could be that imported visit, after an edit to its notes or its counts in the other app. */
function isEditOf({ place: { match }, content }: NewVisit, visit: Visit) {
  const sameCounts = describeOrdinances(content.ordinances) === describeOrdinances(visit.ordinances);
  const sameOpening = visit.notes !== "" && content.notes.startsWith(visit.notes);
  return (
    wasImported(visit) &&
    (match
      ? match.id === visit.placeId && ((sameCounts && isDay(visit.date)) || sameOpening || content.notes === visit.notes)
      : sameCounts && sameOpening)
  );
}

/** Sorts the file's visits into those that the journal lacks and those that it has. */
export function findNewVisits(visits: ReadVisit[], stored: SnapshotVisit[]) {
  const rows = identify(visits);
  const { pairs, pairBy } = startPairing(rows, stored);
  pairBy(
    ({ id }) => id,
    ({ id }) => id
  );
  const isLaterExport = pairs.size > 0;
  pairBy(
    ({ place, content }) => `${place.match?.id}|${toContentKey(content)}`,
    (visit) => `${visit.placeId}|${toContentKey(visit)}`
  );
  if (isLaterExport)
    pairBy(
      ({ content }) => content.date,
      ({ date }) => date,
      isEditOf
    );
  return { added: rows.filter((row) => !pairs.has(row)), known: [...pairs].map(([{ row }, visit]) => ({ row, visit })) };
}
