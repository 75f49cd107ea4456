import { contentKeyOf, identify, wasImported } from "@/import/importedIds";
import { startPairing } from "@/import/pairing";
import { readAllVisits } from "@/journal/snapshot";
import type { Snapshot } from "@/models/backup/snapshot";
import type { Visit } from "@/models/visits/visit";

const keyOf = (visit: Visit) => `${visit.placeId}|${contentKeyOf(visit)}`;

/** A spreadsheet holds no ids, so a visit that reached this journal through one is here under another. Gives the backup's visits those. */
export async function withIdsOfTwins(snapshot: Snapshot, storedIds: Set<string>): Promise<Snapshot> {
  const unknown = snapshot.visits.filter(({ id }) => !storedIds.has(id));
  const shared = snapshot.visits.length - unknown.length;
  if (unknown.length === 0 || shared === storedIds.size) return snapshot;

  const inBackup = new Set(snapshot.visits.map(({ id }) => id));
  const places = new Map(snapshot.places.map((place) => [place.id, place]));
  const asRows = identify(unknown.map((content) => ({ content, place: places.get(content.placeId)! })));
  const { pairs, pairBy } = startPairing(
    asRows,
    (await readAllVisits()).filter(({ id }) => !inBackup.has(id))
  );
  pairBy(
    ({ id }) => id,
    ({ id }) => id
  );
  pairBy(
    ({ content }) => keyOf(content),
    keyOf,
    ({ content }, stored) => wasImported(content) || wasImported(stored)
  );

  const twinIds = new Map([...pairs].map(([{ content }, { id }]) => [content.id, id]));
  return {
    ...snapshot,
    visits: snapshot.visits.map((visit) => ({ ...visit, id: twinIds.get(visit.id) ?? visit.id })),
    achievements: snapshot.achievements.map((unlock) => ({ ...unlock, visitId: twinIds.get(unlock.visitId ?? "") ?? unlock.visitId })),
  };
}
