import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { UserFacingError } from "@/models/errors";

export type PhotoSource = "camera" | "library";

const LONGEST_SIDE = 2048;

export class PhotoPermissionError extends UserFacingError {
  constructor(source: PhotoSource) {
    super(
      `This app is not allowed to use your ${source === "camera" ? "camera" : "photos"}. You can still save the visit without a photo.`
    );
  }
}

/** Re-encoding turns the photo upright, bounds its size and drops its GPS tags. */
async function prepare({ assets }: ImagePicker.ImagePickerResult) {
  if (!assets?.[0]) return null;
  try {
    let image = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      const size = image.width > image.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
      image = await ImageManipulator.manipulate(image).resize(size).renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
  } catch {
    throw new UserFacingError("That file could not be read as a photo, or there is no room to copy it. Try another.");
  }
}

/** The address of a temporary copy of the photo that the user picks, or null if they cancel. */
export async function pickPhoto(source: PhotoSource) {
  // The system's library picker needs no permission, though a restricted phone can still refuse it.
  if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new PhotoPermissionError(source);
  const launch = source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const result = await launch({ mediaTypes: ["images"] }).catch((error: unknown) => {
    throw /permission/i.test(String(error)) ? new PhotoPermissionError(source) : error;
  });
  return prepare(result);
}

/** The photo picked while Android had destroyed the app's activity, if any. */
export async function recoverPickedPhoto() {
  const result = await ImagePicker.getPendingResultAsync();
  return result && "assets" in result ? prepare(result) : null;
}
