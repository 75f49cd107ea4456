// Several phones in one test. Each has its own modules, database, files and settings, which are swapped in whenever it is used.
import { storage } from "expo-file-system";
import { disk } from "expo-sqlite";
import { getFirstPersonId } from "./asPerson";
import { fileOf, noProgress, previewAsOwner, tools, wholeJournal } from "./files";
import { emptyJournal } from "./journal";

const readWhole = async ({ file }) => Buffer.from(await file.read(0, file.size));

export async function newPhone(places = undefined) {
  Object.assign(disk, { database: null });
  Object.assign(storage, { files: new Map(), folders: new Set() });
  const app = await emptyJournal(places);
  const device = { database: disk.database, files: storage.files, folders: storage.folders };
  const { makeBackup, makeSpreadsheet, openRestore, restore, openImport, importVisits } = tools();
  const { planMerge, LEFT_ALONE } = jest.requireActual("@/models/merge/planMerge");
  const { countChanges } = jest.requireActual("@/models/merge/countChanges");

  /** A backup or a table, as its preview stands when it is left alone. */
  async function preview(content, answers = {}) {
    const file = fileOf(content);
    const isBackup = String(content).startsWith("PK");
    const previewWith = await (isBackup ? openRestore(file, noProgress) : openImport(file, getFirstPersonId(), noProgress));
    const found = await previewAsOwner(previewWith, answers);
    const plan = planMerge(found.comparison, LEFT_ALONE);
    const lookalikes = found.comparison.visits.filter(({ onlyResembles }) => onlyResembles);
    return {
      ...found,
      counts: countChanges(found.comparison, plan),
      questions: [...plan.merged, ...plan.places].flatMap(({ differences }) => differences.filter(({ doubtful }) => doubtful)),
      lookalikes,
      asOpened: async () => (await previewWith({}, noProgress)).comparison.parts,
      allTheSame: Object.fromEntries(lookalikes.map((pair) => [pair.file.id, true])),
      accept: (choices = {}) => (isBackup ? restore : importVisits)(found, { ...LEFT_ALONE, ...choices }, noProgress),
    };
  }

  const phone = {
    ...app,
    preview,
    take: async (content, answers = {}) => (await preview(content, answers)).accept(),
    backUp: (personId = undefined) => makeBackup(noProgress, personId).then(readWhole),
    backUpAndKeep: () => makeBackup(noProgress).then(app.recordBackup),
    exportCsv: (personId = getFirstPersonId()) => makeSpreadsheet(personId).then(readWhole).then(String),
    edit: async (id, change) => app.saveVisits([{ ...(await app.visit(id)), ...change }]),
    newPhoto: (content) => app.addPhoto({ bytes: Buffer.from(content), extension: "jpg" }),
    journal: () => wholeJournal(app),
    visits: async () => (await wholeJournal(app)).visits,
    changedSinceBackup: async () => (await app.read(app.selectChangedSinceBackup)).count,
  };
  return new Proxy(phone, {
    get(target, name) {
      disk.database = device.database;
      Object.assign(storage, { files: device.files, folders: device.folders });
      return target[name];
    },
  });
}
