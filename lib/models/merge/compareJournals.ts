import { forEachInTurns, mapInTurns } from "@/utils/progress";
import { reportStage, type ReportProgress } from "../../utils/progress";
import { type Snapshot, type SnapshotVisit } from "../backup/snapshot";
import type { Goal } from "../goals/goal";
import { belongingTo, toPersonalKey, type Personal, type PersonId } from "../people/person";
import type { OwnPlace } from "../places/place";
import { toSortKey } from "../search";
import type { Part } from "./destinations";
import { gainsFrom } from "./mergePerson";
import { mergeVisit, type IncomingVisit } from "./mergeVisit";
import { trackMoves } from "./movedVisits";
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

async function pairEachPerson(stored: SnapshotVisit[], incoming: IncomingVisit[], report: ReportProgress) {
  const pairs = new Map<IncomingVisit, Pair>();
  const personIds = [...new Set(incoming.map(({ personId }) => personId))];
  for (const [index, id] of personIds.entries()) {
    const stage = reportStage(report, index / personIds.length, (index + 1) / personIds.length);
    await stage(0);
    for (const [file, pair] of await pairVisits(belongingTo(id, stored), belongingTo(id, incoming), stage)) pairs.set(file, pair);
  }
  return pairs;
}

/** Sets a file beside the journal, under this journal's ids for people and places. This is the slow part of a merge. */
export async function compareJournals(ours: Snapshot, theirs: IncomingJournal, parts: Part[], report: ReportProgress) {
  const placePairs = pairPlaces(ours, theirs);
  const findIdHere = (id: string) => placePairs.get(id)?.phone.id ?? id;
  const personIds = new Map(parts.map(({ person, personId }) => [person.id, personId]));
  const withPersonHere = <Item extends { personId: PersonId }>(item: Item) => ({
    ...item,
    personId: personIds.get(item.personId) ?? item.personId,
  });
  await report(0);
  const findMove = trackMoves(ours.visits);
  const incoming = await mapInTurns(theirs.visits, reportStage(report, 0, 0.1), (visit) => {
    const file = withPersonHere(visit);
    return Object.assign(file, { placeId: findIdHere(file.placeId), personId: findMove(file) ?? file.personId });
  });
  const pairs = await pairEachPerson(ours.visits, incoming, reportStage(report, 0.1, 0.7));

  /** In the file's order, without those that bring nothing. `leftAlone` is what merging gives with no answer. */
  const visits: ((Pair & { leftAlone: ReturnType<typeof mergeVisit> }) | { file: IncomingVisit; phone?: undefined })[] = [];
  await forEachInTurns(incoming, reportStage(report, 0.7, 1), (file) => {
    const pair = pairs.get(file);
    if (!pair) return visits.push({ file });
    const leftAlone = mergeVisit(pair.phone, file, { link: pair.link, editId: "" });
    const bringsAnything = leftAlone.differences.length > 0 || hasLongerHistory(leftAlone.visit, pair.phone);
    return (pair.onlyResembles || bringsAnything) && visits.push({ ...pair, leftAlone });
  });

  const aliases = [...Object.entries(theirs.placeAliases), ...[...placePairs.keys()].map((id) => [id, id] as const)];
  const goals = theirs.goals.map(withPersonHere);
  const toGoalKey = ({ personId, year, type }: Personal<Goal>) => `${personId} ${year} ${type}`;
  const achievements = theirs.achievements.map((unlock) => ({ ...withPersonHere(unlock), placeId: findIdHere(unlock.placeId) }));
  const partsHere = parts.map(({ person, ...part }) => ({
    ...part,
    person: { ...person, templeId: person.templeId && findIdHere(person.templeId) },
  }));
  const known = new Set([...ours.goals.map(toGoalKey), ...ours.achievements.map(toPersonalKey)]);
  return {
    parts: partsHere,
    /** Those who are here, and gain a temple or a place to visit. */
    changedPeople: partsHere.filter(({ person, personId }) => ours.people.some((here) => here.id === personId && gainsFrom(here, person)))
      .length,
    visits,
    knownPairs: [...pairs.values()].filter(({ link }) => link === "copy"),
    identical: incoming.length - visits.length,
    placePairs: [...placePairs.values()],
    newPlaces: theirs.places.filter(({ id }) => !placePairs.has(id)),
    placeAliases: Object.fromEntries(aliases.map(([alias, id]) => [alias, findIdHere(id)])),
    goals,
    newGoals: goals.filter((goal) => !known.has(toGoalKey(goal))).length,
    achievements,
    newAchievements: achievements.filter((unlock) => !known.has(toPersonalKey(unlock))).length,
  };
}

export const hasLongerHistory = (merged: Pair["phone"], phone: Pair["phone"]) =>
  merged.sourceIds.length > phone.sourceIds.length || Object.keys(merged.edits).length > Object.keys(phone.edits).length;

export type Comparison = Awaited<ReturnType<typeof compareJournals>>;
