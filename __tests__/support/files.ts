import { storage } from "expo-file-system";
import { getFirstPersonId } from "./asPerson";

export const noProgress = async () => undefined;

export function fileOf(content) {
  const bytes = Buffer.from(content);
  return { name: "file", size: bytes.length, read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)) };
}

/** The file functions of the app that was started last. */
export const tools = () => jest.requireActual("@/hooks/backup/fileTools");

const bytesOf = async ({ file }) => Buffer.from(await file.read(0, file.size));

export const backUp = () => tools().makeBackup(noProgress).then(bytesOf);

export const exportCsv = () => tools().makeSpreadsheet(getFirstPersonId()).then(bytesOf);

const LEFT_ALONE = { isSameVisit: {}, sides: {}, names: {} };

/** With what the preview shows when it is left alone. */
function withPlan(preview) {
  const plan = jest.requireActual("@/models/merge/planMerge").planMerge(preview.comparison, LEFT_ALONE);
  return { ...preview, plan, counts: jest.requireActual("@/models/merge/countChanges").countChanges(preview.comparison, plan) };
}

/** Asked whose a file is, the user says that it is their own. */
export async function previewAsOwner(previewWith, answers = {}) {
  const preview = await previewWith(answers, noProgress);
  const asked = preview.comparison.parts.find(({ isUndecided }) => isUndecided);
  return asked ? previewWith({ ...answers, destinations: { [asked.person.id]: getFirstPersonId() } }, noProgress) : preview;
}

export const previewOf = async (bytes) => withPlan(await previewAsOwner(await tools().openRestore(fileOf(bytes), noProgress)));

export const restoreFrom = async (bytes, report = noProgress, choices = {}) =>
  tools().restore(await previewOf(bytes), { ...LEFT_ALONE, ...choices }, report);

export const previewImport = async (content, answers = {}) =>
  withPlan(await previewAsOwner(await tools().openImport(fileOf(content), getFirstPersonId(), noProgress), answers));

export const acceptImport = (preview, choices = {}, report = noProgress) =>
  tools().importVisits(preview, { ...LEFT_ALONE, ...choices }, report);

export const importFrom = async (content, answers = {}) => acceptImport(await previewImport(content, answers));

export const addPhoto = (app, content) => app.addPhoto({ bytes: Buffer.from(content), extension: "jpg" });

/** All that the journal holds, with photos and people as any phone would know them. */
export async function wholeJournal(app) {
  const { people, visits, goals, achievements, places } = await app.takeSnapshot();
  const withName = ({ personId, ...item }) => ({ ...item, person: people.find(({ id }) => id === personId).name });
  const contentOf = (photo) => photo && storage.files.get(`${storage.document}/photos/${photo}`)?.toString("latin1");
  return {
    visits: visits.map((visit) => ({ ...visit, photo: contentOf(visit.photo) })).map(withName),
    goals: goals.map(withName),
    achievements: achievements.map(withName),
    places: places.sort((a, b) => a.id.localeCompare(b.id)),
  };
}
