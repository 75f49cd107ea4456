// Twins are one visit or place under two ids: a spreadsheet holds none, so what reached this journal through one has another in a backup.
import { selectAliases } from "@/db/aliases";
import { read } from "@/db/connection";
import { toContentKey, identify, wasImported } from "@/import/importedIds";
import { startPairing } from "@/import/pairing";
import { readAllVisits } from "@/journal/snapshot";
import { getLastEdit, type Snapshot, type SnapshotVisit } from "@/models/backup/snapshot";
import type { OwnPlace } from "@/models/places/place";
import { toSortKey } from "@/models/search";

const idOf = ({ id }: { id: string }) => id;

function lackedBy<Item extends { id: string }>(others: { id: string }[], items: Item[]) {
  const ids = new Set(others.map(idOf));
  return items.filter(({ id }) => !ids.has(id));
}

function withIds(snapshot: Snapshot, aliases: Map<string, string>): Snapshot {
  if (aliases.size === 0) return snapshot;
  const here = (id: string) => aliases.get(id) ?? id;
  return {
    ...snapshot,
    places: snapshot.places.map((place) => ({ ...place, id: here(place.id) })),
    visits: snapshot.visits.map((visit) => ({ ...visit, id: here(visit.id), placeId: here(visit.placeId) })),
    achievements: snapshot.achievements.map((one) => ({ ...one, visitId: one.visitId && here(one.visitId), placeId: here(one.placeId) })),
  };
}

/** Leaves out any that would give two of the backup's visits or places one id. */
function aliasesUsedBy({ places, visits }: Snapshot, known: Map<string, string>) {
  const used = new Map<string, string>();
  if (known.size === 0) return used;
  const taken = new Set([...places, ...visits].map(idOf));
  for (const [alias, id] of known) {
    if (!taken.has(alias) || taken.has(id)) continue;
    used.set(alias, id);
    taken.add(id);
  }
  return used;
}

function pairPlaces({ places }: Snapshot, stored: OwnPlace[]) {
  const keyOf = ({ name, category }: OwnPlace) => `${category}|${toSortKey(name) || name}`;
  const { pairs, pairBy } = startPairing(
    lackedBy(
      stored,
      places.filter((place) => place.own)
    ),
    lackedBy(places, stored)
  );
  pairBy(keyOf, keyOf);
  return new Map([...pairs].map(([theirs, ours]) => [theirs.id, ours.id]));
}

/** The stored twin of each visit that has one, by the id in the backup. Two visits that were both typed are never twins. */
async function pairVisits({ visits, places }: Snapshot, storedIds: Set<string>) {
  const unknown = visits.filter(({ id }) => !storedIds.has(id));
  if (unknown.length === 0 || visits.length - unknown.length === storedIds.size) return new Map<string, SnapshotVisit>();

  const keyOf = (visit: SnapshotVisit) => `${visit.placeId}|${toContentKey(visit)}`;
  const placesById = new Map(places.map((place) => [place.id, place]));
  const asRows = identify(unknown.map((content) => ({ content, place: placesById.get(content.placeId)! })));
  const { pairs, pairBy } = startPairing(asRows, lackedBy(visits, await readAllVisits()));
  pairBy(idOf, idOf);
  pairBy(
    ({ content }) => keyOf(content),
    keyOf,
    ({ content }, stored) => wasImported(content) || wasImported(stored)
  );
  return new Map([...pairs].map(([{ content }, stored]) => [content.id, stored]));
}

/** Neither has seen the other's star or photo, so neither has removed it. */
const mergeTwins = (theirs: SnapshotVisit, ours: SnapshotVisit): SnapshotVisit => ({
  ...(getLastEdit(ours) > getLastEdit(theirs) ? ours : theirs),
  starred: theirs.starred || ours.starred,
  photo: ours.photo ? null : theirs.photo,
});

/** The snapshot under this journal's ids, and the aliases that this took. */
export async function joinTwins(original: Snapshot, storedIds: Set<string>, ownPlaces: OwnPlace[]) {
  const known = aliasesUsedBy(original, await read(selectAliases));
  let snapshot = withIds(original, known);
  const ofPlaces = pairPlaces(snapshot, ownPlaces);
  snapshot = withIds(snapshot, ofPlaces);
  const twins = await pairVisits(snapshot, storedIds);
  const ofVisits = new Map([...twins].map(([alias, { id }]) => [alias, id]));
  const visits = snapshot.visits.map((visit) => (twins.has(visit.id) ? mergeTwins(visit, twins.get(visit.id)!) : visit));
  return { snapshot: withIds({ ...snapshot, visits }, ofVisits), aliases: new Map([...known, ...ofPlaces, ...ofVisits]) };
}
