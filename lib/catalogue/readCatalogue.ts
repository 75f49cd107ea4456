import { t } from "@lingui/core/macro";
import { parseCatalogue } from "@/models/places/catalogueSchema";
import { refuseOver } from "@/models/files";
import { UserFacingError } from "@/models/errors";

const LARGEST_CATALOGUE_MB = 10;

export const checkCatalogueSize = (bytes: number) =>
  refuseOver(LARGEST_CATALOGUE_MB, bytes, (limit) => t`The catalogue is larger than ${limit} MB.`);

function parseJson(bytes: Uint8Array): unknown {
  let text: string;
  try {
    text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError(t`The catalogue is cut off or is not UTF-8 text.`);
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    if (text.trimStart().startsWith("<"))
      throw new UserFacingError(t`A web page came instead of the catalogue. This network may want you to sign in.`);
    throw new UserFacingError(t`The catalogue is cut off or damaged.`, { cause: error });
  }
}

/** Turns a downloaded or saved file into a catalogue, or refuses it with the cause. */
export const readCatalogue = (bytes: Uint8Array) => parseCatalogue(parseJson(bytes));
