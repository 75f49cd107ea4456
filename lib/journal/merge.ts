// Joins a backup or a table to the journal. `lib/models/merge` decides, and this writes.
import { mergeUnlocks, selectUnlockRows } from "@/db/achievements/unlocks";
import { selectAllGoals, storeMissingGoals } from "@/db/goals";
import { forgetLastMerge, storeLastMerge, storeMergedVisits, type MergedVisit, type MergeKind } from "@/db/merge/lastMerge";
import { storePlaceAliases } from "@/db/merge/placeAliases";
import { selectFirstPersonId } from "@/db/people";
import { storeMissingPlaces, storeOwnPlaces } from "@/db/places";
import type { Sql } from "@/db/sql";
import { selectVisitsById, storeVisits } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import type { Snapshot } from "@/models/backup/snapshot";
import { compareJournals, type Comparison } from "@/models/merge/compareJournals";
import { changesPhone } from "@/models/merge/mergeFields";
import type { IncomingVisit } from "@/models/merge/mergeVisit";
import { isUpdate, LEFT_ALONE, planMerge, type MergeChoices, type MergePlan } from "@/models/merge/planMerge";
import { ignoreProgress, type ReportProgress } from "@/utils/progress";
import { reevaluateEveryone } from "./achievements";
import { commit } from "./commit";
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
async function keepForUndo(sql: Sql, kind: MergeKind, plan: MergePlan, others: Omit<Parameters<typeof storeLastMerge>[2], "places">) {
  const places = plan.places.flatMap(({ phone, place, differences }) => (changesPhone(differences) ? { before: phone, after: place } : []));
  const visits: MergedVisit[] = [
    ...plan.added.map(({ id }) => ({ id, change: "added" }) as const),
    ...plan.changed.map((pair) => ({ id: pair.phone.id, change: isUpdate(pair) ? "updated" : "linked", before: pair.phone }) as const),
  ];
  if (visits.length + places.length + others.goals.length === 0) return [];
  const freed = await forgetLastMerge(sql);
  await storeLastMerge(sql, kind, { ...others, places });
  await storeMergedVisits(sql, visits);
  return freed;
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
    const personId = await selectFirstPersonId(sql);
    const current = await selectVisitsById(
      sql,
      comparison.visits.map(({ phone, file }) => (phone ?? file).id)
    );
    const plan = planMerge(comparison, choices, newId(), current);
    const [unlocksBefore, goalsBefore] = [await selectUnlockRows(sql), await selectAllGoals(sql)];
    const takePhoto = (photo: string | null, stored: string | null) => (photo && photo !== stored ? (findPhoto(photo) ?? stored) : photo);

    await storeOwnPlaces(sql, [...newPlaces.filter((place) => place.own), ...plan.places.map(({ place }) => place)]);
    await storeMissingPlaces(
      sql,
      newPlaces.filter((place) => !place.own)
    );
    await storePlaceAliases(sql, placeAliases, { replace: kind === "import" });
    await storeVisits(sql, [
      ...plan.changed.map(({ visit, phone }) => ({
        ...visit,
        personId,
        photo: takePhoto(visit.photo, current.get(phone.id)?.photo ?? null),
      })),
      ...plan.added.map((visit) => ({ ...visit, personId, photo: takePhoto(visit.photo, null) })),
    ]);
    await storeMissingGoals(sql, personId, goals);
    await mergeUnlocks(sql, personId, achievements);

    const newGoals = (await selectAllGoals(sql)).filter(({ id }) => !goalsBefore.some((goal) => goal.id === id));
    const freed = kind
      ? await keepForUndo(sql, kind, plan, { unlocksBefore, unlockIds: achievements.map(({ id }) => id), goals: newGoals })
      : [];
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

/** Joins a journal whose photos are in the store already, with every question left alone. */
export async function mergeSnapshot(snapshot: Snapshot) {
  const comparison = await compareJournals(await takeSnapshot(), snapshot, ignoreProgress);
  const { plan, unlocked } = await commitMerge(comparison, { choices: LEFT_ALONE, findPhoto: (photo) => photo });
  return { added: plan.added.length, updated: plan.changed.filter(isUpdate).length, unlocked };
}
