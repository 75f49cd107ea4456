import { read } from "@/db/connection";
import { selectPlace } from "@/db/places";
import { eraseVisit, selectPhotoNames, selectVisit, storeVisit } from "@/db/visits/visits";
import { newId } from "@/device/ids";
import { copyPhotoIn, erasePhoto, listPhotos } from "@/device/photos/photoStore";
import { today } from "@/models/calendar";
import { parseOrRefuse, UserFacingError } from "@/models/errors";
import {
  FUTURE_DAY_RULE,
  isRefusedAsFuture,
  keepsOrdinances,
  NO_ORDINANCES,
  visitContentSchema,
  type VisitInput,
} from "@/models/visits/visit";
import { reevaluate } from "./achievements";
import { commit } from "./commit";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

/** A file that cannot be erased now is left for `sweepPhotos`. */
const discardPhoto = (name: string | null | undefined) => (name ? runIgnoringErrors(() => erasePhoto(name)) : undefined);

/** Records a visit, or replaces the one with that id. Returns the ids of the achievements that this newly unlocks. */
export async function saveVisit({ id, placeId, photo: choice, ...content }: VisitInput) {
  const { date, notes, ordinances } = parseOrRefuse(visitContentSchema, content);
  const copy = choice && "picked" in choice ? { from: choice.picked, name: `${newId()}.jpg` } : null;
  try {
    const { unlocked, stored, photo } = await commit("visits", async (sql) => {
      const stored = await selectVisit(sql, id);
      const place = await selectPlace(sql, placeId);
      if (!place) throw new UserFacingError("That place is not in the catalogue. Choose another.");
      if (isRefusedAsFuture(date, today(), stored)) throw new UserFacingError(FUTURE_DAY_RULE);
      // The form may be older than the visit, so keeping a photo means keeping the one that is stored now.
      const photo = choice && (copy?.name ?? stored?.photo ?? null);
      // Copied while the queue is held, so that a sweep cannot find the file before its visit exists.
      if (copy) await copyPhotoIn(copy.from, copy.name);
      await storeVisit(sql, { id, placeId, date, notes, photo, ordinances: keepsOrdinances(place, stored) ? ordinances : NO_ORDINANCES });
      return { unlocked: await reevaluate(sql), stored, photo };
    });
    if (stored?.photo !== photo) await discardPhoto(stored?.photo);
    return unlocked;
  } catch (error) {
    await discardPhoto(copy?.name);
    throw error;
  }
}

export async function deleteVisit(id: string) {
  const { unlocked, stored } = await commit("visits", async (sql) => {
    const stored = await selectVisit(sql, id);
    await eraseVisit(sql, id);
    return { unlocked: await reevaluate(sql), stored };
  });
  await discardPhoto(stored?.photo);
  return unlocked;
}

/** Erases the photo files that no visit names, which a save or delete leaves behind if the app is killed midway. */
export const sweepPhotos = () =>
  read(async (sql) => {
    const named = new Set(await selectPhotoNames(sql));
    for (const name of await listPhotos()) if (!named.has(name)) await erasePhoto(name);
  });
