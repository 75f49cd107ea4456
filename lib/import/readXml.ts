// Holy Places' XML. Some versions escape nothing, or leave a visit unclosed, so no XML parser can be given the whole file.
// Each field is cut out at its own closing tag instead, and only then parsed.
import { t } from "@lingui/core/macro";
import sax from "sax";
import { UserFacingError } from "@/models/errors";
import { CHUNK_BYTES, refuseOver, type ReadableFile } from "@/models/files";
import type { ReportProgress } from "@/utils/progress";
import { checkRowCount, createDecoder, type Field, type Row } from "./rows";

const LARGEST_FILE_MB = 20_000;
const LARGEST_VISIT_MB = 100;

type Tagged = Field | "picture" | "profile";

const FIELDS = new Map<string, Tagged>(
  Object.entries({
    holyPlace: "place",
    type: "category",
    dateVisited: "date",
    comments: "notes",
    isFavorite: "starred",
    hoursWorked: "minutesServed",
    baptisms: "baptism",
    confirmations: "confirmation",
    initiatories: "initiatory",
    endowments: "endowment",
    sealings: "sealing",
    picture: "picture",
    Profile: "profile",
  } as const)
);

const [CDATA_START, CDATA_END] = ["<![CDATA[", "]]>"];

/** Where the content is not well formed, its writer escaped nothing, so it is the text itself. */
function textOf(content: string) {
  const trimmed = content.trim();
  const inCdata = trimmed.startsWith(CDATA_START) && trimmed.endsWith(CDATA_END);
  const literal = inCdata ? trimmed.slice(CDATA_START.length, -CDATA_END.length) : content;
  if (inCdata ? !literal.includes(CDATA_END) : !/[<&]/.test(content)) return literal;
  let text = "";
  let wellFormed = true;
  let tags = 0;
  const parser = sax.parser(true);
  parser.onopentag = () => (wellFormed &&= ++tags === 1);
  parser.oncdata = (piece) => (text += piece);
  parser.ontext = (piece) => {
    wellFormed &&= !(inCdata && piece.includes(CDATA_END));
    text += piece;
  };
  try {
    parser.write(`<field>${inCdata ? trimmed : content}</field>`).close();
  } catch {
    wellFormed = false;
  }
  return wellFormed ? text : literal;
}

/** How JPEG, PNG, GIF, WebP and HEIC files start, in base64. */
const PICTURE_STARTS = Object.entries({ jpeg: /^\/9j\//, png: /^iVBOR/, gif: /^R0lGOD/, webp: /^UklGR/, heic: /^AAAA..Z0eXBoZW/ });

const pictureTypeOf = (base64: string) => PICTURE_STARTS.find(([, start]) => start.test(base64))?.[0];

export function sourceOfPicture(base64: string) {
  const mimeType = `image/${pictureTypeOf(base64)}`;
  return { mimeType, uri: `data:${mimeType};base64,${base64.replace(/\s+/g, "")}` };
}

const [LETTER_T, GREATER_THAN] = [0x74, 0x3e];

/** Each piece ends at a "t>", as `Visit` and `Document` do. So a broken tail after the document is never decoded. */
async function readPieces(file: ReadableFile, report: ReportProgress, isLast: (piece: string) => Promise<boolean>) {
  const decode = createDecoder();
  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = await file.read(offset, CHUNK_BYTES);
    for (let start = 0, end = 0; end < bytes.length;) {
      end = bytes.indexOf(GREATER_THAN, end) + 1 || bytes.length;
      if (end < bytes.length && (bytes[end - 2] ?? LETTER_T) !== LETTER_T) continue;
      await report((offset + start) / file.size);
      if (await isLast(decode(bytes.subarray(start, end)))) return;
      start = end;
    }
  }
  throw new UserFacingError(t`This file is cut off. Export it again, or copy it again.`);
}

/** How much text beside a tag is looked at, to tell whether it is within CDATA. */
const MARGIN = 200;

interface OpenField {
  field: Tagged;
  closingTag: string;
  /** The content that has been searched already. Only its first piece shows whether it is CDATA. */
  pieces: string[];
}

/** Where a field's content ends, or -1 if that has not arrived. Within CDATA, a closing tag is only text. */
function findEnd({ closingTag, pieces }: OpenField, text: string) {
  const inCdata = (pieces[0] ?? text).slice(0, MARGIN).trimStart().startsWith(CDATA_START);
  let end = text.indexOf(closingTag);
  while (inCdata && end >= 0 && !/]]>(&#\w+;|\s)*$/.test(text.slice(Math.max(0, end - MARGIN), end)))
    end = text.indexOf(closingTag, end + 1);
  return end;
}

/** Hands over one visit at a time, with its picture in base64, and keeps none. Returns the name of the profile, if the file has one. */
export async function readXml(file: ReadableFile, report: ReportProgress, onVisit: (row: Row, picture: string) => unknown) {
  refuseOver(LARGEST_FILE_MB, file.size);
  let text = "";
  let open: OpenField | null = null;
  let visitLength = 0;
  let number = 0;
  let profile = "";
  let fields: Partial<Record<Field | "picture", string>> | null = null;

  async function finishVisit() {
    visitLength = 0;
    if (!fields) return;
    const { picture: written = "", ...cells } = fields;
    const picture = written.trim();
    checkRowCount(++number);
    const photo = picture === "" ? undefined : pictureTypeOf(picture) ? "readable" : "unreadable";
    // Copied, since a piece of a string keeps the whole alive, picture and all.
    await onVisit({ number, cells: JSON.parse(JSON.stringify(cells)), photo }, picture);
  }

  await readPieces(file, report, async (piece) => {
    text += piece;
    refuseOver(LARGEST_VISIT_MB, (visitLength += piece.length), (limit) => t`One visit in this file is larger than ${limit} MB.`);
    for (;;) {
      if (open) {
        const end = findEnd(open, text);
        if (end < 0) break;
        const content = textOf(open.pieces.join("") + text.slice(0, end));
        if (open.field === "profile") profile = content;
        else if (fields) fields[open.field] = content;
        text = text.slice(end + open.closingTag.length);
        open = null;
      }
      const match = /<(\/?\w+)>/.exec(text);
      if (!match) break;
      const [tag, name = ""] = match;
      text = text.slice(match.index + tag.length);
      const field = FIELDS.get(name);
      if (field && (field === "profile") === !fields) open = { field, closingTag: `</${name}>`, pieces: [] };
      else if (["Visit", "/Visit", "/Document"].includes(name)) {
        await finishVisit();
        if (name === "/Document") return true;
        fields = name === "Visit" ? {} : null;
      }
    }
    // What has been searched is set aside, so that a field that never closes is not searched again with each piece.
    if (text.length > 3 * MARGIN) {
      open?.pieces.push(text.slice(0, -2 * MARGIN));
      text = text.slice(-2 * MARGIN);
    }
    return false;
  });
  return profile;
}
