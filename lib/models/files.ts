import { msg, t } from "@lingui/core/macro";
import { lightFormat } from "date-fns/lightFormat";
import { UserFacingError } from "./errors";
import { toSortKey } from "./search";
import type { Visit, VisitVersion } from "./visits/visit";
import { formatCount } from "./wording";

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file of any size, read a piece at a time. */
export interface ReadableFile {
  name: string;
  size: number;
  read: (offset: number, length: number) => Promise<Bytes>;
}

/** A file that the user has brought in. `forget` erases the app's own copy of it. */
export type IncomingFile = ReadableFile & { forget: () => Promise<void> };

/** A work file that is ready for the user to keep. */
export interface MadeFile {
  file: ReadableFile;
  savedAt: string;
  visits: VisitVersion[];
  /** The visits whose photo is missing from the device. */
  withoutPhoto: Visit[];
}

export const CHUNK_BYTES = 1 << 20;

export function refuseOver(megabytes: number, bytes: number, word = (limit: string) => t`This file is larger than ${limit} MB.`) {
  if (bytes > megabytes * 1e6) throw new UserFacingError(word(formatCount(megabytes)));
}

export const SAVE_AS_CSV = msg`In your spreadsheet program, choose Save As or Export, then “CSV UTF-8”, and pick that file here.`;

export const UNREADABLE_WORKBOOK = msg`This kind of workbook cannot be read. In your spreadsheet program, save it without a password as an Excel workbook (.xlsx) or as “CSV UTF-8”.`;

export const isZip = async (file: ReadableFile) => ["80,75,3,4", "80,75,5,6"].includes(String(await file.read(0, 4)));

/** To the second, since Android cannot safely write over a file in a chosen folder. Of the subject, only plain letters and digits are used. */
export function nameFile(subject: string, extension: string) {
  const words = toSortKey(subject).match(/[a-z\d]+/g) ?? [];
  return `${["temple-visits", ...words, lightFormat(Date.now(), "yyyy-MM-dd-HHmmss")].join("-")}.${extension}`;
}
