// A visit that was moved to another person remembers whose it was. So a file from before the move, or after, does not double it.
import { deriveId } from "../../utils/deriveId";
import type { SnapshotVisit } from "../backup/snapshot";
import type { PersonId } from "../people/person";
import { hasChanged } from "./history";
import { indexVisits } from "./pairVisits";

const markMove = (from: PersonId, id: string) => deriveId(`moved|${from}|${id}`);

export const moveToPerson = <Stored extends SnapshotVisit>(visit: Stored, personId: PersonId, editId: string): Stored => ({
  ...visit,
  personId,
  edits: { ...visit.edits, [editId]: ["personId"] },
  sourceIds: [...new Set([...visit.sourceIds, markMove(visit.personId, visit.id)])],
});

const wasMoved = ({ edits }: SnapshotVisit) => hasChanged(edits, "personId");

/** Returns the function that tells whose journal holds a file's visit here, if that is not the one that the file says. */
export function trackMoves(stored: SnapshotVisit[]) {
  const byId = new Map(stored.map((visit) => [visit.id, visit]));
  const movedHere = indexVisits(stored.filter(wasMoved));
  return (file: SnapshotVisit) => {
    const moved = movedHere.get(file.id);
    if (moved?.sourceIds.includes(markMove(file.personId, moved.id))) return moved.personId;
    const left = wasMoved(file) ? byId.get(file.id) : undefined;
    return left && file.sourceIds.includes(markMove(left.personId, file.id)) ? left.personId : undefined;
  };
}
