// An .xlsx file, streamed through the zip and XML libraries. Those made for workbooks need a worker, or hold a whole sheet in memory.
import { t } from "@lingui/core/macro";
import { listZip, type ZipEntry } from "@/device/files/zip";
import { UserFacingError } from "@/models/errors";
import { isZip, refuseOver, type ReadableFile } from "@/models/files";
import { formatCount } from "@/models/wording";
import { ignoreProgress, reportStage, type ReportProgress } from "@/utils/progress";
import { checkCellCount, startCollecting, type Sheet } from "../table/sheet";
import { classifyFormat, toSerialDay, type DateSystem, type NumberKind } from "./numbers";
import { DAMAGED_WORKBOOK, readPart } from "./readPart";
import { readRun, readSheet } from "./readSheet";

const LARGEST_UNPACKED_MB = 200;
const MOST_SHEETS = 200;
/** Whichever program wrote a workbook, one of its own files comes this early. */
const FIRST_ENTRIES = 100;

export const isWorkbook = async (file: ReadableFile) =>
  (await isZip(file)) &&
  (await listZip(file, ignoreProgress, FIRST_ENTRIES)).some(({ filename }) => /^xl[/\\]work.*\.xml(\.rels)?$/i.test(filename));

/** The sheets that are not hidden, each with the id that leads to its file. */
async function readContents(entry: ZipEntry | undefined, report: ReportProgress) {
  const contents = { system: 1900 as DateSystem, sheets: [] as { name: string; id: string }[] };
  await readPart(entry, report, {
    open(tag, { date1904, name = "", id = "", state = "visible" }) {
      if (tag === "workbookPr" && (date1904 === "1" || date1904 === "true")) contents.system = 1904;
      if (tag === "sheet" && state === "visible" && contents.sheets.push({ name, id }) > MOST_SHEETS)
        throw new UserFacingError(t`This workbook has more than ${{ limit: formatCount(MOST_SHEETS) }} sheets.`);
    },
  });
  return contents;
}

/** Each file's path, by its id and by its kind. */
async function readPaths(entry: ZipEntry | undefined, report: ReportProgress) {
  const paths = new Map<string | undefined, string>();
  await readPart(entry, report, {
    open(_, { Id, Type = "", Target = "" }) {
      const path = Target.startsWith("/") ? Target.slice(1) : `xl/${Target}`;
      paths.set(Id, path).set(Type.split("/").at(-1), path);
    },
  });
  return paths;
}

async function readNumberKinds(entry: ZipEntry | undefined, report: ReportProgress) {
  const codes = new Map<string, string | undefined>();
  const kinds: NumberKind[] = [];
  await readPart(entry, report, {
    open(tag, { numFmtId = "0", formatCode }, parent) {
      if (parent === "numFmts") codes.set(numFmtId, formatCode);
      if (parent === "cellXfs" && tag === "xf") kinds.push(classifyFormat(Number(numFmtId), codes.get(numFmtId)));
    },
  });
  return kinds;
}

async function readStrings(entry: ZipEntry | undefined, report: ReportProgress) {
  const strings: string[] = [];
  let string = "";
  await readPart(entry, report, {
    close(tag, text, parent) {
      string += readRun(tag, text, parent);
      if (tag !== "si") return;
      checkCellCount(strings.push(string));
      string = "";
    },
  });
  return strings;
}

export async function readWorkbook(file: ReadableFile, report: ReportProgress) {
  const waiting = reportStage(report, 0, 0);
  const entries = new Map((await listZip(file, waiting)).map((entry) => [entry.filename.replaceAll("\\", "/").toLowerCase(), entry]));
  const [contentsPart, pathsPart] = [entries.get("xl/workbook.xml"), entries.get("xl/_rels/workbook.xml.rels")];
  if (!contentsPart || !pathsPart) throw new UserFacingError(t(DAMAGED_WORKBOOK));

  function measure(parts: (ZipEntry | undefined)[]) {
    const size = parts.reduce((sum, part) => sum + (part?.uncompressedSize ?? 0), 0);
    refuseOver(LARGEST_UNPACKED_MB, size, (limit) => t`Unpacked, this workbook is larger than ${limit} MB.`);
    return size;
  }
  measure([contentsPart, pathsPart]);
  const { system, sheets: listed } = await readContents(contentsPart, waiting);
  const paths = await readPaths(pathsPart, waiting);
  const findPart = (key: string) => entries.get(paths.get(key)?.toLowerCase() ?? "");

  const total = measure(["styles", "sharedStrings", ...listed.map(({ id }) => id)].map(findPart));
  let done = 0;
  const reportPart = (key: string) => reportStage(report, done / total, (done += measure([findPart(key)])) / total);
  const shared = {
    system,
    kinds: await readNumberKinds(findPart("styles"), reportPart("styles")),
    strings: await readStrings(findPart("sharedStrings"), reportPart("sharedStrings")),
    addLine: startCollecting(),
  };
  const sheets: Sheet[] = [];
  for (const { name, id } of listed) {
    const part = findPart(id);
    if (!part) throw new UserFacingError(t(DAMAGED_WORKBOOK));
    sheets.push({ name, lines: await readSheet(part, shared, reportPart(id)), readSerial: (serial) => toSerialDay(serial, system) });
  }
  return sheets;
}
