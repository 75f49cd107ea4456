import { reportStage, type ReportProgress } from "../../utils/progress";
import type { Snapshot } from "../backup/snapshot";
import type { OwnPlace } from "../places/place";
import { toSortKey } from "../search";
import { mergeVisit, type IncomingVisit } from "./mergeVisit";
import { pairVisits, type Pair } from "./pairVisits";

/** What a backup or a table brings. */
export type IncomingJournal = Omit<Snapshot, "savedAt" | "visits"> & { visits: IncomingVisit[] };

const toPlaceKey = ({ name, category }: OwnPlace) => `${category}|${toSortKey(name) || name}`;

/** A place of one's own is one that is here if either journal says so, or if it has the same name and category. */
function pairPlaces(ours: Snapshot, theirs: IncomingJournal) {
  const unpaired = new Map(ours.places.flatMap((place) => (place.own ? [[place.id, place] as const] : [])));
  const aliasesThere = new Map(Object.entries(theirs.placeAliases).flatMap(([alias, id]) => (unpaired.has(alias) ? [[id, alias]] : [])));
  const idsByKey = new Map([...unpaired].map(([id, place]) => [toPlaceKey(place), id]));
  const pairs = new Map<string, { phone: OwnPlace; file: OwnPlace }>();
  const ways: ((file: OwnPlace) => string | undefined)[] = [
    ({ id }) => id,
    ({ id }) => ours.placeAliases[id] ?? aliasesThere.get(id),
    (file) => idsByKey.get(toPlaceKey(file)),
  ];
  for (const findId of ways)
    for (const file of theirs.places) {
      const phone = file.own && !pairs.has(file.id) && unpaired.get(findId(file) ?? "");
      if (phone && unpaired.delete(phone.id)) pairs.set(file.id, { phone, file });
    }
  return pairs;
}

/** Sets a file beside the journal, under this journal's ids for places. This is the slow part of a merge, and needs no answers. */
export async function compareJournals(ours: Snapshot, theirs: IncomingJournal, report: ReportProgress) {
  const placePairs = pairPlaces(ours, theirs);
  const findIdHere = (id: string) => placePairs.get(id)?.phone.id ?? id;
  const withPlaceHere = <Item extends { placeId: string }>(item: Item) =>
    placePairs.has(item.placeId) ? { ...item, placeId: findIdHere(item.placeId) } : item;
  const incoming = theirs.visits.map(withPlaceHere);
  const pairs = await pairVisits(ours.visits, incoming, reportStage(report, 0, 0.7));

  /** In the file's order, without those that bring nothing. */
  const visits: (Pair | { file: IncomingVisit; phone?: undefined })[] = [];
  for (const [index, file] of incoming.entries()) {
    await report(0.7 + (0.3 * index) / incoming.length);
    const pair = pairs.get(file);
    if (!pair || pair.onlyResembles || bringsAnything(pair)) visits.push(pair ?? { file });
  }

  const aliases = [...Object.entries(theirs.placeAliases), ...[...placePairs.keys()].map((id) => [id, id] as const)];
  return {
    visits,
    knownPairs: [...pairs.values()].filter(({ link }) => link === "copy"),
    identical: incoming.length - visits.length,
    placePairs: [...placePairs.values()],
    newPlaces: theirs.places.filter(({ id }) => !placePairs.has(id)),
    placeAliases: Object.fromEntries(aliases.map(([alias, id]) => [alias, findIdHere(id)])),
    goals: theirs.goals,
    newGoals: theirs.goals.filter(({ year, type }) => !ours.goals.some((goal) => goal.year === year && goal.type === type)).length,
    achievements: theirs.achievements.map(withPlaceHere),
    newAchievements: theirs.achievements.filter(({ id }) => !ours.achievements.some((unlock) => unlock.id === id)).length,
  };
}

function bringsAnything({ phone, file, link }: Pair) {
  const { visit, differences } = mergeVisit(phone, file, { link, editId: "" });
  return differences.length > 0 || hasLongerHistory(visit, phone);
}

export const hasLongerHistory = (merged: Pair["phone"], phone: Pair["phone"]) =>
  merged.sourceIds.length > phone.sourceIds.length || Object.keys(merged.edits).length > Object.keys(phone.edits).length;

export type Comparison = Awaited<ReturnType<typeof compareJournals>>;
