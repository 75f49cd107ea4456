// Joins a backup or a table to the journal. `lib/models/merge` decides, and this writes.
import { t } from "@lingui/core/macro";
import { mergeUnlocks, selectUnlockRows } from "@/db/achievements/unlocks";
import { selectAllGoals, storeMissingGoals } from "@/db/goals";
import {
  forgetLastMerge,
  storeLastMerge,
  storeMergedVisits,
  type MergeChanges,
  type MergedVisit,
  type MergeKind,
} from "@/db/merge/lastMerge";
import { storePlaceAliases } from "@/db/merge/placeAliases";
import { selectPeople, storePerson } from "@/db/people";
import { storeMissingPlaces, storeOwnPlaces } from "@/db/places";
import type { Sql } from "@/db/sql";
import { selectVisitsById, storeVisits } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import { type Snapshot } from "@/models/backup/snapshot";
import { UserFacingError } from "@/models/errors";
import { compareJournals, type Comparison } from "@/models/merge/compareJournals";
import type { Part } from "@/models/merge/destinations";
import { changesPhone } from "@/models/merge/mergeFields";
import { mergePerson } from "@/models/merge/mergePerson";
import type { IncomingVisit } from "@/models/merge/mergeVisit";
import { isUpdate, LEFT_ALONE, planMerge, type MergeChoices, type MergePlan } from "@/models/merge/planMerge";
import { belongingTo, isSameName, tidyName, toPersonalKey } from "@/models/people/person";
import { ignoreProgress, type ReportProgress } from "@/utils/progress";
import { reevaluateEveryone } from "./achievements";
import { commit } from "./commit";
import { giveFreeIds } from "./freeIds";
import { discardPhotos } from "./photos";
import { takeSnapshot } from "./snapshot";

/** A file that has been read and compared. Nothing of it is written yet. */
export interface MergePreview {
  kind: MergeKind;
  comparison: Comparison;
  /** Puts these visits' photos in the store, and tells each one's name there. */
  copyPhotos: (visits: IncomingVisit[], onCopy: (nameInFile: string, name: string) => void, report: ReportProgress) => Promise<void>;
}

/** Makes this the merge that Undo takes back, unless it changed nothing. Returns the photos that the one before was keeping. */
async function keepForUndo(sql: Sql, kind: MergeKind, plan: MergePlan, others: Omit<MergeChanges, "places">) {
  const places = plan.places.flatMap(({ phone, place, differences }) => (changesPhone(differences) ? { before: phone, after: place } : []));
  const visits: MergedVisit[] = [
    ...plan.added.map(({ id }) => ({ id, change: "added" }) as const),
    ...plan.changed.map((pair) => ({ id: pair.phone.id, change: isUpdate(pair) ? "updated" : "linked", before: pair.phone }) as const),
  ];
  if (visits.length + places.length + others.goals.length + others.people.length === 0) return [];
  const freed = await forgetLastMerge(sql);
  await storeLastMerge(sql, kind, { ...others, places });
  await storeMergedVisits(sql, visits);
  return freed;
}

/** Adds the new people, and gives the others what they lack. Returns those that this changed. */
async function storeParts(sql: Sql, parts: Part[], names: MergeChoices["names"]) {
  const changed: MergeChanges["people"] = [];
  for (const { person, personId, isUndecided } of parts) {
    if (isUndecided) throw new UserFacingError(t`Choose whose journal this goes to.`);
    const people = await selectPeople(sql);
    const before = people.find(({ id }) => id === personId);
    const name = tidyName(before ? person.name : (names[person.id] ?? person.name));
    const isTaken = people.some((other) => isSameName(other.name, name));
    const after = before ? mergePerson(before, { ...person, name: isTaken ? "" : name }) : { ...person, id: personId, name };
    if (JSON.stringify(after) === JSON.stringify(before)) continue;
    await storePerson(sql, after);
    changed.push({ before, after });
  }
  return changed;
}

/** Returns those that it added. */
async function storeGoals(sql: Sql, goals: Comparison["goals"]) {
  const idsBefore = new Set((await selectAllGoals(sql)).map(({ id }) => id));
  for (const personId of new Set(goals.map((goal) => goal.personId))) {
    const withFreeIds = belongingTo(personId, goals).map((goal) => (idsBefore.has(goal.id) ? { ...goal, id: newId() } : goal));
    await storeMissingGoals(sql, personId, withFreeIds);
  }
  return (await selectAllGoals(sql)).filter(({ id }) => !idsBefore.has(id));
}

interface CommitTerms {
  /** Without one, the merge cannot be undone. */
  kind?: MergeKind;
  choices: MergeChoices;
  findPhoto: (nameInFile: string) => string | undefined;
}

/** One commit, with one re-evaluation. It deletes no visit. */
const commitMerge = (comparison: Comparison, { kind, choices, findPhoto }: CommitTerms) =>
  commit({ kind: "all" }, async (sql) => {
    const { newPlaces, placeAliases, goals, achievements } = comparison;
    const current = await selectVisitsById(
      sql,
      comparison.visits.map(({ phone, file }) => (phone ?? file).id)
    );
    const plan = planMerge(comparison, choices, newId(), current);
    const unlocksBefore = await selectUnlockRows(sql);
    const takePhoto = (photo: string | null, stored: string | null) => (photo && photo !== stored ? (findPhoto(photo) ?? stored) : photo);

    await storeOwnPlaces(sql, [...newPlaces.filter((place) => place.own), ...plan.places.map(({ place }) => place)]);
    await storeMissingPlaces(
      sql,
      newPlaces.filter((place) => !place.own)
    );
    await storePlaceAliases(sql, placeAliases, { replace: kind === "import" });
    const people = await storeParts(sql, comparison.parts, choices.names);
    await storeVisits(sql, [
      ...plan.changed.map(({ visit, phone }) => ({ ...visit, photo: takePhoto(visit.photo, current.get(phone.id)?.photo ?? null) })),
      ...(await giveFreeIds(sql, plan.added)).map((visit) => ({ ...visit, photo: takePhoto(visit.photo, null) })),
    ]);
    const newGoals = await storeGoals(sql, goals);
    await mergeUnlocks(sql, achievements);

    const others = { unlocksBefore, unlockKeys: achievements.map(toPersonalKey), goals: newGoals, people };
    const freed = kind ? await keepForUndo(sql, kind, plan, others) : [];
    return { plan, freed, unlocked: await reevaluateEveryone(sql) };
  });

/** All or nothing: the photos are strays until the one commit names them. */
export async function applyMerge({ kind, comparison, copyPhotos }: MergePreview, choices: MergeChoices, report: ReportProgress) {
  const { withPhoto } = planMerge(comparison, choices);
  const copied = new Map<string, string>();
  const strays: string[] = [];
  try {
    if (withPhoto.length > 0) await copyPhotos(withPhoto, (nameInFile, name) => copied.set(nameInFile, name), report);
    await report(1);
    const { plan, freed, unlocked } = await commitMerge(comparison, { kind, choices, findPhoto: (photo) => copied.get(photo) });
    for (const photo of freed) strays.push(photo);
    const withoutPhoto = withPhoto.filter(({ photo }) => !copied.has(photo ?? ""));
    return { added: plan.added.length, updated: plan.changed.filter(isUpdate).length, withoutPhoto, unlocked };
  } finally {
    await discardPhotos([...copied.values(), ...strays]);
  }
}

/** Joins an earlier journal of this phone's, whose photos are in the store already, with every question left alone. */
export async function mergeSnapshot(snapshot: Snapshot) {
  const journal = await takeSnapshot();
  const parts = snapshot.people.map((person, index): Part => {
    const namesake = journal.people.find(({ name }) => isSameName(name, person.name));
    const here = journal.people.find(({ id }) => id === person.id) ?? namesake ?? (index === 0 ? journal.people[0] : undefined);
    return { person, visits: 0, destination: here?.id ?? "new", personId: here?.id ?? person.id, isUndecided: false };
  });
  const comparison = await compareJournals(journal, snapshot, parts, ignoreProgress);
  const { plan, unlocked } = await commitMerge(comparison, { choices: LEFT_ALONE, findPhoto: (photo) => photo });
  return { added: plan.added.length, updated: plan.changed.filter(isUpdate).length, unlocked };
}
