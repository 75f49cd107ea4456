import { storage } from "expo-file-system";

export const noProgress = async () => undefined;

export function fileOf(content) {
  const bytes = Buffer.from(content);
  return { name: "file", size: bytes.length, read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)) };
}

/** The file functions of the app that was started last. */
export const tools = () => jest.requireActual("@/hooks/backup/fileTools");

const bytesOf = async ({ file }) => Buffer.from(await file.read(0, file.size));

export const backUp = () => tools().makeBackup(noProgress).then(bytesOf);

export const exportCsv = () => tools().makeSpreadsheet().then(bytesOf);

export const previewOf = (bytes) => tools().previewRestore(fileOf(bytes), noProgress);

export const restoreFrom = async (bytes, report = noProgress) => tools().restore(await previewOf(bytes), report);

export const previewImport = async (content, order = undefined) => (await tools().openImport(fileOf(content), noProgress))(order);

export const importFrom = async (content, choices = {}) => tools().importVisits(await previewImport(content), choices, noProgress);

export const addPhoto = (app, content) => app.addPhoto({ bytes: Buffer.from(content), extension: "jpg" });

/** All that the journal holds, with each photo's content in place of its name. */
export async function wholeJournal(app) {
  const { visits, goals, achievements, places } = await app.takeSnapshot();
  const contentOf = (photo) => photo && storage.files.get(`${storage.document}/photos/${photo}`)?.toString("latin1");
  return {
    visits: visits.map((visit) => ({ ...visit, photo: contentOf(visit.photo) })),
    goals,
    achievements,
    places: places.sort((a, b) => a.id.localeCompare(b.id)),
  };
}
