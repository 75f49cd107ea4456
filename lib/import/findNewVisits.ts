import type { SnapshotVisit } from "@/models/backup/snapshot";
import { describeOrdinances, type Visit } from "@/models/visits/visit";
import { contentKeyOf, identify, wasImported } from "./importedIds";
import type { ReadVisit } from "./readVisits";
import type { Row } from "./rows";

export type NewVisit = ReadVisit & { id: string };

/** Whether this row could be that imported visit, after an edit to its notes or its counts in the other app. */
function isEditOf({ place: { match }, content }: NewVisit, visit: Visit) {
  const sameCounts = describeOrdinances(content.ordinances) === describeOrdinances(visit.ordinances);
  const sameOpening = visit.notes !== "" && content.notes.startsWith(visit.notes);
  return (
    wasImported(visit) &&
    (match ? match.id === visit.placeId && (sameCounts || sameOpening || content.notes === visit.notes) : sameCounts && sameOpening)
  );
}

/** Sorts the file's visits into those that the journal lacks and those that it has. Each stored visit answers for one row at most. */
export function findNewVisits(visits: ReadVisit[], stored: SnapshotVisit[]) {
  let added = identify(visits);
  const known: { row: Row; visit: SnapshotVisit }[] = [];
  const unclaimed = new Set(stored);

  function claim(keyOfStored: (visit: Visit) => string, keyOfRow: (row: NewVisit) => string, fits: typeof isEditOf = () => true) {
    const byKey = new Map<string, SnapshotVisit[]>();
    for (const visit of unclaimed) {
      const key = keyOfStored(visit);
      if (!byKey.get(key)?.push(visit)) byKey.set(key, [visit]);
    }
    if (byKey.size === 0) return;
    added = added.filter((incoming) => {
      const visit = byKey.get(keyOfRow(incoming))?.find((one) => unclaimed.has(one) && fits(incoming, one));
      if (visit && unclaimed.delete(visit)) known.push({ row: incoming.row, visit });
      return !visit;
    });
  }

  claim(
    ({ id }) => id,
    ({ id }) => id
  );
  const isLaterExport = known.length > 0;
  claim(
    (visit) => `${visit.placeId}|${contentKeyOf(visit)}`,
    ({ place, content }) => `${place.match?.id}|${contentKeyOf(content)}`
  );
  if (isLaterExport)
    claim(
      ({ date }) => date,
      ({ content }) => content.date,
      isEditOf
    );
  return { added, known };
}
