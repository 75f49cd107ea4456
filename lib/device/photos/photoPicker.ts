import { t } from "@lingui/core/macro";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { isOutOfSpace, UserFacingError } from "@/models/errors";
import { PHOTO_PIXELS } from "@/models/visits/photo";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { scalePhoto } from "./scalePhoto";

export type PhotoOrigin = "camera" | "library";

export class PhotoPermissionError extends UserFacingError {
  constructor(origin: PhotoOrigin) {
    const refusal = origin === "camera" ? t`This app is not allowed to use your camera.` : t`This app is not allowed to use your photos.`;
    super(`${refusal} ${t`You can still save the visit without a photo.`}`);
  }
}

/** The picker hands over a copy of its own making, which still has its GPS tags. */
const eraseCopy = (uri: string) => (uri.startsWith("blob:") ? URL.revokeObjectURL(uri) : new File(uri).delete());

async function prepare({ assets }: ImagePicker.ImagePickerResult) {
  const picked = assets?.[0];
  if (!picked) return null;
  try {
    return await scalePhoto(picked, PHOTO_PIXELS);
  } catch (error) {
    if (isOutOfSpace(error)) throw error;
    throw new UserFacingError(t`That file could not be read as a photo, or there is no room to copy it. Try another.`);
  } finally {
    await runIgnoringErrors(() => eraseCopy(picked.uri));
  }
}

/** The photo that the user picks, ready to store, or null if they cancel. */
export async function pickPhoto(origin: PhotoOrigin) {
  // The system's library picker needs no permission, though a restricted phone can still refuse it.
  if (origin === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new PhotoPermissionError(origin);
  const launch = origin === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const result = await launch({ mediaTypes: ["images"] }).catch((error: unknown) => {
    throw /permission/i.test(String(error)) ? new PhotoPermissionError(origin) : error;
  });
  return prepare(result);
}

/** The photo picked while Android had destroyed the app's activity, if any. */
export async function recoverPickedPhoto() {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? prepare(result) : null;
}
