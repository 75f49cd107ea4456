import { eraseUnlock, mergeUnlocks, selectAchievements, selectUnlocks } from "@/db/achievements/unlocks";
import { storeLastImport, takeLastImport } from "@/db/lastImport";
import { storeOwnPlaces } from "@/db/places";
import { eraseVisits, storeVisits } from "@/db/visits/visits";
import { newlyKept } from "@/models/achievements/status";
import type { OwnPlace } from "@/models/places/place";
import type { Visit } from "@/models/visits/visit";
import { reevaluate } from "./achievements";
import { commit } from "./commit";
import { discardPhotos } from "./photos";

/** Adds the visits in that order, with one re-evaluation. Returns the ids of the achievements that this newly unlocks. */
export const commitImport = (visits: Visit[], ownPlaces: OwnPlace[], withNewPhoto: Visit[] = []) =>
  commit("all", async (sql) => {
    const now = new Date().toISOString();
    if (visits.length > 0)
      await storeLastImport(sql, now, { visitIds: visits.map(({ id }) => id), unlocksBefore: await selectUnlocks(sql) });
    await storeOwnPlaces(sql, ownPlaces);
    await storeVisits(
      sql,
      [...visits, ...withNewPhoto].map((visit) => ({ ...visit, createdAt: now, editedAt: now }))
    );
    return reevaluate(sql);
  });

/** Removes the last import's visits, and the achievements that only they earned. */
export async function undoImport() {
  const photos = await commit("visits", async (sql) => {
    const changes = await takeLastImport(sql);
    if (!changes) return [];
    const before = await selectAchievements(sql);
    const erased = await eraseVisits(sql, changes.visitIds);
    const unsupported = newlyKept(before, await selectAchievements(sql)).map(({ id }) => id);
    for (const id of unsupported) await eraseUnlock(sql, id);
    await mergeUnlocks(
      sql,
      changes.unlocksBefore.filter(({ id }) => unsupported.includes(id))
    );
    await reevaluate(sql);
    return erased.map(({ photo }) => photo);
  });
  await discardPhotos(photos);
}
