import { msg, t } from "@lingui/core/macro";
import sax from "sax";
import { checkEntry, type ZipEntry } from "@/device/files/zip";
import { UserFacingError } from "@/models/errors";
import { CancelledError, type ReportProgress } from "@/utils/progress";

export const DAMAGED_WORKBOOK = msg`This workbook is damaged. Open it in your spreadsheet program, and save it again.`;

/** Tags and attributes are named without their prefixes, which differ between programs. */
export interface PartReader {
  open?: (tag: string, attributes: Record<string, string | undefined>, parent: string | undefined) => void;
  /** With the text that stood directly before the closing tag. */
  close?: (tag: string, text: string, parent: string | undefined) => void;
}

const BYTES_PER_TURN = 4096;
const DEEPEST_NESTING = 50;

const dropPrefix = (name: string) => name.slice(name.indexOf(":") + 1);

/** Streams one of a workbook's XML files, and keeps none of it. */
export async function readPart(entry: ZipEntry | undefined, report: ReportProgress, { open, close }: PartReader) {
  if (!entry) return;
  const parser = sax.parser(true);
  const path: string[] = [];
  let text = "";
  parser.ontext = parser.oncdata = (piece) => (text += piece);
  parser.onopentag = ({ name, attributes }) => {
    const tag = dropPrefix(name);
    const plain: Record<string, string> = {};
    for (const key in attributes) plain[dropPrefix(key)] = String(attributes[key]);
    open?.(tag, plain, path.at(-1));
    if (path.push(tag) > DEEPEST_NESTING) throw new UserFacingError(t(DAMAGED_WORKBOOK));
    text = "";
  };
  parser.onclosetag = () => {
    close?.(path.at(-1) ?? "", text, path.at(-2));
    path.pop();
    text = "";
  };
  parser.onerror = (error) => {
    throw error;
  };

  const decoder = new TextDecoder();
  let done = 0;
  try {
    await checkEntry(entry, async (bytes) => {
      for (let start = 0; start < bytes.length; start += BYTES_PER_TURN) {
        parser.write(decoder.decode(bytes.subarray(start, start + BYTES_PER_TURN), { stream: true }));
        await report((done + start) / entry.uncompressedSize);
      }
      if ((done += bytes.length) > entry.uncompressedSize) throw new UserFacingError(t(DAMAGED_WORKBOOK));
    });
    parser.close();
  } catch (error) {
    throw error instanceof UserFacingError || error instanceof CancelledError ? error : new UserFacingError(t(DAMAGED_WORKBOOK));
  }
}
