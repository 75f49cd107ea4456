import { t } from "@lingui/core/macro";
import { relinkUnlocks, selectUnlocksOfVisit, unlinkUnlocks } from "@/db/achievements/unlocks";
import { requirePerson } from "@/db/people";
import { selectCategory } from "@/db/places";
import type { Sql } from "@/db/sql";
import { selectStrayPhotos } from "@/db/visits/strayPhotos";
import { eraseVisits, selectVisit, selectVisitsById, storeVisits, type VisitToStore } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import { findScope } from "@/models/achievements/crossings";
import { today } from "@/models/calendar";
import { parseOrRefuse, UserFacingError } from "@/models/errors";
import { editVisit, mergeVisit } from "@/models/merge/mergeVisit";
import { moveToPerson } from "@/models/merge/movedVisits";
import type { Personal, PersonId } from "@/models/people/person";
import {
  ordinancesAt,
  problemWithDate,
  problemWithLength,
  startRecord,
  visitSchema,
  type StoredVisit,
  type Visit,
} from "@/models/visits/visit";
import { memoize } from "@/utils/memoize";
import { reevaluate } from "./achievements";
import { commit } from "./commit";
import { giveFreeIds } from "./freeIds";
import { discardPhotos } from "./photos";

const rememberCategories = (sql: Sql) => memoize((placeId: string) => selectCategory(sql, placeId));

/** `changed` holds each changed visit as it was and as it is. */
async function reevaluateFor(sql: Sql, personId: PersonId, changed: (Personal<Visit> | null)[], findCategory = rememberCategories(sql)) {
  const visits = changed.flatMap((visit) => (visit?.personId === personId ? visit : []));
  const categories = await Promise.all(visits.map(({ placeId }) => findCategory(placeId)));
  return reevaluate(sql, personId, findScope(visits, categories));
}

/**
 * Records typed visits, or replaces those with their ids, in one commit. They may be several people's, and share a photo. Returns the
 * ids of the achievements that this newly unlocks.
 */
export async function saveVisits(typed: Personal<Visit>[]) {
  const visits = typed.map((visit) => ({ ...parseOrRefuse(visitSchema, visit), personId: visit.personId }));
  const personIds = [...new Set(visits.map(({ personId }) => personId))];
  const replaced: (StoredVisit | null)[] = [];
  const unlocked = await commit({ kind: "visits", personIds }, async (sql) => {
    const storedById = await selectVisitsById(
      sql,
      visits.map(({ id }) => id)
    );
    const now = new Date().toISOString();
    const checked: VisitToStore[] = [];
    const findCategory = rememberCategories(sql);
    for (const visit of visits) {
      const stored = storedById.get(visit.id) ?? null;
      if (stored && stored.personId !== visit.personId) throw new UserFacingError(t`It has been moved to someone else’s journal.`);
      const category = await findCategory(visit.placeId);
      if (!category) throw new UserFacingError(t`That place is not in the catalogue. Choose another.`);
      const problem =
        problemWithDate(visit.date, today(), stored) ??
        problemWithLength("notes", visit.notes, stored) ??
        problemWithLength("title", visit.title, stored);
      if (problem) throw new UserFacingError(problem);
      // A form that is older than its visit may name a photo that has since been replaced. Then the stored one stays.
      const isGone = visit.photo !== null && visit.photo !== stored?.photo && !(await selectStrayPhotos(sql)).includes(visit.photo);
      const photo = isGone ? (stored?.photo ?? null) : visit.photo;
      replaced.push(stored);
      const saved = { ...visit, photo, ordinances: ordinancesAt({ id: visit.placeId, category }, visit.ordinances, stored) };
      const record = stored ? editVisit(stored, saved, { id: newId(), at: now }) : startRecord(saved, now);
      checked.push({ ...record, personId: visit.personId });
    }
    await storeVisits(sql, checked);
    const reached: string[] = [];
    for (const personId of personIds) reached.push(...(await reevaluateFor(sql, personId, [...replaced, ...checked], findCategory)));
    return reached;
  });
  await discardPhotos(replaced.map((visit) => visit?.photo));
  return unlocked;
}

/** Returns what `undoDelete` needs, or null if the visit was gone already. Its photo stays, as a stray, until it is discarded. */
export const deleteVisit = (personId: PersonId, id: string) =>
  commit({ kind: "visits", personIds: [personId] }, async (sql) => {
    const visit = await selectVisit(sql, personId, id);
    if (!visit) return null;
    const achievementIds = await selectUnlocksOfVisit(sql, personId, id);
    await eraseVisits(sql, [id]);
    await reevaluateFor(sql, personId, [visit]);
    return { visit, achievementIds };
  });

/** A file may have brought a deleted visit back meanwhile. Then the two are merged, so that nothing written on either is lost. */
export async function putVisitsBack(sql: Sql, deleted: StoredVisit[]) {
  const visits = await giveFreeIds(sql, deleted);
  const backById = await selectVisitsById(
    sql,
    visits.map(({ id }) => id)
  );
  const merge = (visit: StoredVisit, back = backById.get(visit.id)) =>
    back ? mergeVisit(back, visit, { link: "copy", editId: newId() }).visit : visit;
  await storeVisits(
    sql,
    visits.map((visit) => merge(visit))
  );
  return [...backById.values()];
}

export async function undoDelete({ visit, achievementIds }: { visit: StoredVisit; achievementIds: string[] }) {
  const { personId } = visit;
  const photos = await commit({ kind: "visits", personIds: [personId] }, async (sql) => {
    await requirePerson(sql, personId);
    const [back] = await putVisitsBack(sql, [visit]);
    // Re-evaluation would find the supported ones again, but not the kept.
    if (await selectVisit(sql, personId, visit.id)) await relinkUnlocks(sql, personId, achievementIds, visit.id);
    await reevaluate(sql, personId);
    return back ? [back.photo, visit.photo] : [];
  });
  await discardPhotos(photos);
}

export interface Handover {
  id: string;
  to: PersonId;
  how: "copy" | "move";
}

/** Gives a visit to another person. A copy is a visit of its own, which shares only the photo's file. */
export const handOverVisit = (personId: PersonId, { id, to, how }: Handover) =>
  commit({ kind: "visits", personIds: [personId, to] }, async (sql) => {
    const visit = await selectVisit(sql, personId, id);
    if (!visit) throw new UserFacingError(t`That visit is no longer in this journal.`);
    const copy = { ...startRecord({ ...visitSchema.parse(visit), id: newId() }, new Date().toISOString()), personId: to };
    await storeVisits(sql, [how === "copy" ? copy : moveToPerson(visit, to, newId())]);
    if (how === "move") await unlinkUnlocks(sql, personId, id);
    for (const one of [personId, to]) await reevaluate(sql, one);
  });
