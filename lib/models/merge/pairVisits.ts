import { reportStage, type ReportProgress } from "../../utils/progress";
import type { SnapshotVisit } from "../backup/snapshot";
import { getFirstDay } from "../calendar";
import { writeNames } from "../names/names";
import { ORDINANCE_TYPES } from "../visits/ordinances";
import { type Visit, type VisitRecord } from "../visits/visit";
import { collapseSpaces } from "./joinTexts";
import type { Link } from "./mergeFields";
import type { IncomingVisit } from "./mergeVisit";

export interface Pair {
  phone: SnapshotVisit;
  file: IncomingVisit;
  link: Link;
  /** They are two visits unless the user says otherwise. */
  onlyResembles: boolean;
}

/** By every id that a visit is known under. */
export function indexVisits(visits: SnapshotVisit[]) {
  const byId = new Map<string, SnapshotVisit>();
  for (const visit of visits) for (const id of visit.sourceIds) byId.set(id, visit);
  for (const visit of visits) byId.set(visit.id, visit);
  return byId;
}

const cameFromFile = ({ sourceIds }: VisitRecord) => sourceIds.length > 0;

const describe = ({ placeId, date, title, notes, names, ordinances, minutesServed }: Visit) => ({
  place: placeId,
  date,
  year: date.slice(0, 4),
  text: `${title}|${collapseSpaces(notes)}|${writeNames(names)}`,
  work: `${ORDINANCE_TYPES.map((type) => ordinances[type])},${minutesServed}`,
});

interface Likeness {
  shared: (keyof ReturnType<typeof describe>)[];
  fits?: (phone: VisitRecord, file: IncomingVisit) => boolean;
  isSure?: boolean;
  /** A routine is no sign: with more stored visits than this alike, none is paired. */
  mostAlike?: number;
}

/** The strongest first. */
const LIKENESSES: Likeness[] = [
  // Two that were both typed may be two people's.
  { shared: ["place", "date", "work", "text"], fits: (phone, file) => cameFromFile(phone) || cameFromFile(file), isSure: true },
  { shared: ["place", "date", "work", "text"] },
  { shared: ["place", "date", "text"] },
  { shared: ["place", "date", "work"] },
  { shared: ["date", "work", "text"] },
  { shared: ["text"], fits: ({ title, notes }) => title !== "" || notes !== "", mostAlike: 3 },
  { shared: ["place", "date"] },
  { shared: ["place", "year", "work"], fits: (phone, file) => phone.date.startsWith(file.date) || file.date.startsWith(phone.date) },
  { shared: ["place", "work", "text"], fits: (phone, file) => cameFromFile(phone) && cameFromFile(file), mostAlike: 3 },
];

function findNearest(phone: Visit, candidates: IncomingVisit[]) {
  const measureGap = ({ date }: Visit) => Math.abs(Date.parse(getFirstDay(date)) - Date.parse(getFirstDay(phone.date)));
  return candidates.reduce((nearest, file) => (nearest && measureGap(nearest) <= measureGap(file) ? nearest : file), candidates[0]);
}

async function groupBy<Kind extends Visit>(visits: Map<Kind, ReturnType<typeof describe>>, { shared }: Likeness, pause: () => unknown) {
  const groups = new Map<string, Set<Kind>>();
  for (const [visit, traits] of visits) {
    await pause();
    const key = shared.map((trait) => traits[trait]).join("|");
    groups.set(key, (groups.get(key) ?? new Set<Kind>()).add(visit));
  }
  return groups;
}

async function pairLookalikes(stored: SnapshotVisit[], incoming: IncomingVisit[], report: ReportProgress) {
  const pairs: Pair[] = [];
  if (stored.length === 0 || incoming.length === 0) return pairs;
  async function describeAll<Kind extends Visit>(visits: Kind[]) {
    const described = new Map<Kind, ReturnType<typeof describe>>();
    for (const visit of visits) await report(0).then(() => described.set(visit, describe(visit)));
    return described;
  }
  const [ours, theirs] = [await describeAll(stored), await describeAll(incoming)];

  for (const [index, likeness] of LIKENESSES.entries()) {
    const { fits = () => true, isSure, mostAlike } = likeness;
    const pause = () => report(index / LIKENESSES.length);
    const candidatesByKey = await groupBy(theirs, likeness, pause);
    for (const [key, alike] of await groupBy(ours, likeness, pause)) {
      const candidates = candidatesByKey.get(key);
      if (!candidates || alike.size > (mostAlike ?? Infinity)) continue;
      for (const phone of alike) {
        await pause();
        const fitting: IncomingVisit[] = [];
        for (const file of candidates) if (fits(phone, file) && fitting.push(file) && !mostAlike) break;
        const file = findNearest(phone, fitting);
        if (!file) continue;
        pairs.push({ phone, file, link: "lookalike", onlyResembles: !isSure });
        ours.delete(phone);
        theirs.delete(file);
        candidates.delete(file);
      }
    }
  }
  return pairs;
}

/** Finds the stored visit that each incoming one is, or resembles. Only those that the file does not name can be resembled, each once. */
export async function pairVisits(stored: SnapshotVisit[], incoming: IncomingVisit[], report: ReportProgress) {
  const byId = indexVisits(stored);
  const pairs = new Map<IncomingVisit, Pair>();
  const unnamed = new Set(stored);
  for (const [index, file] of incoming.entries()) {
    await report((0.2 * index) / incoming.length);
    const phone = byId.get(file.id) ?? byId.get(file.sourceIds.find((id) => byId.has(id)) ?? "");
    if (!phone) continue;
    unnamed.delete(phone);
    pairs.set(file, {
      phone,
      file,
      link: file.fromOwnSpreadsheet ? "exportedRow" : file.rowId ? "importedRow" : "copy",
      onlyResembles: false,
    });
  }
  const unknown = incoming.filter((file) => !pairs.has(file));
  for (const pair of await pairLookalikes([...unnamed], unknown, reportStage(report, 0.2, 1))) pairs.set(pair.file, pair);
  return pairs;
}
