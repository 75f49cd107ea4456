import { storage } from "expo-file-system";
import { failEveryStatement } from "./support/journal";
import { reopen } from "./support/rescue";
import { newPhone } from "./support/severalPhones";

const toUuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
const [MINE, HERS] = [toUuid(1), toUuid(2)];

const countPhotos = () => [...storage.files.keys()].filter((uri) => uri.includes("/photos/")).length;
const listNotes = async (phone) => (await phone.visits()).map(({ person, notes }) => `${person}: ${notes}`);
const listNames = async (phone) => (await phone.read(phone.selectPeople)).map(({ name }) => name);

async function withOneOuting() {
  const phone = await newPhone();
  const ana = (await phone.addPerson("Ana")).id;
  const outing = { place: "t1", notes: "Together", photo: await phone.newPhoto("us") };
  await phone.save({ ...outing, id: MINE }, { ...outing, id: HERS, personId: ana, ordinances: { baptism: 12 } });
  await phone.as(ana).setGoal({ year: 2020, type: "baptism", target: 50 });
  return { phone, ana };
}

test("a name is tidied, and may be neither empty nor someone else's", async () => {
  const { phone } = await withOneOuting();
  await expect(phone.addPerson(" ")).rejects.toThrow("1 to 40");
  await expect(phone.addPerson("ÁNA ")).rejects.toThrow("already");
  await phone.addPerson(" José  Luis");
  expect(await listNames(phone)).toEqual(["", "Ana", "José Luis"]);
});

test("an outing is saved for everyone or for nobody", async () => {
  const { phone, ana } = await withOneOuting();
  expect(await failEveryStatement(() => phone.save({ id: "a", place: "t2" }, { id: "b", place: "t2", personId: ana }))).toBeGreaterThan(8);
});

test("a shared photo goes only with the last visit that has it", async () => {
  const { phone, ana } = await withOneOuting();
  await phone.discardPhotos([(await phone.deleteVisit(MINE)).visit.photo]);
  expect(await phone.visits()).toMatchObject([{ person: "Ana", photo: "us" }]);
  await phone.discardPhotos([(await phone.as(ana).deleteVisit(HERS)).visit.photo]);
  expect(countPhotos()).toBe(0);
});

test("removing a person takes only what is theirs, and can be undone", async () => {
  const { phone, ana } = await withOneOuting();
  const before = await phone.journal();
  const removed = await phone.removePerson(ana);
  expect([await listNotes(phone), (await phone.journal()).goals]).toEqual([[": Together"], []]);
  await expect(phone.removePerson(phone.getPersonId())).rejects.toThrow("last journal");
  await phone.undoRemovePerson(removed);
  expect(await phone.journal()).toEqual(before);
});

test("a moved visit counts for its new owner, and no backup from before or after doubles it", async () => {
  const { phone, ana } = await withOneOuting();
  const earlier = await phone.backUp();
  const spouse = await newPhone();
  await spouse.take(earlier);
  await phone.as(ana).handOverVisit({ id: HERS, to: phone.getPersonId(), how: "move" });
  expect((await phone.journal()).achievements.filter(({ id }) => id === "baptisms-10")).toMatchObject([
    { person: "", visitId: HERS, kept: false },
    { person: "Ana", visitId: null, kept: true },
  ]);
  await phone.take(earlier);
  const later = await phone.backUp();
  await spouse.take(later);
  expect([await listNotes(phone), (await spouse.visits()).length]).toEqual([[": Together", ": Together"], 2]);
});

test("a copy is a visit of its own", async () => {
  const { phone, ana } = await withOneOuting();
  await phone.handOverVisit({ id: MINE, to: ana, how: "copy" });
  await phone.edit(MINE, { notes: "Mine", photo: null });
  expect(await phone.visits()).toMatchObject([{ notes: "Mine" }, { id: HERS }, { person: "Ana", notes: "Together", photo: "us" }]);
});

test("a backup and the rescue copy hold everyone, and a shared photo once", async () => {
  const { phone } = await withOneOuting();
  const [before, people, backup] = [await phone.journal(), await phone.read(phone.selectPeople), await phone.backUp()];
  await (await reopen()).launch();
  const emptied = await reopen(Buffer.alloc(0));
  expect(await emptied.launch()).toBe(true);
  await emptied.rebuild();
  expect([await emptied.read(emptied.selectPeople), (await emptied.readAllVisits()).length]).toEqual([people, 2]);

  const next = await newPhone();
  await next.take(backup);
  expect([await next.journal(), countPhotos()]).toEqual([before, 1]);
  await next.undoMerge();
  expect(await listNames(next)).toEqual([""]);
});

test("a child's backup holds nothing of the others, becomes hers on her phone, and merges when it comes back", async () => {
  const { phone, ana } = await withOneOuting();
  await phone.save({ place: await phone.saveOwnPlace({ name: "Secret garden", category: "other" }), notes: "Secret" });
  const backup = await phone.backUp(ana);
  expect(String(backup)).not.toMatch(/Secret/);

  const hers = await newPhone();
  await hers.take(backup);
  await hers.save({ place: "t2", notes: "On my own" });
  await hers.edit(HERS, { notes: "Together, in the rain" });
  const passedBack = await hers.backUp();
  expect(await listNames(hers)).toEqual(["Ana"]);
  await phone.take(passedBack);
  expect(await listNotes(phone)).toEqual([": Together", "Ana: Together, in the rain", ": Secret", "Ana: On my own"]);
});

test("a backup that shares no visit never joins a journal unasked, even if both imported the same row", async () => {
  const row = "Date,Place\n2019-03-09,Place t1";
  const wife = await newPhone();
  await wife.take(row);
  const backup = await wife.backUp();
  const husband = await newPhone();
  await husband.take(row);
  const [part] = await (await husband.preview(backup)).asOpened();
  expect(part.isUndecided).toBe(true);
  await (await husband.preview(backup, { destinations: { [part.person.id]: "new" } })).accept({ names: { [part.person.id]: "Ruth" } });
  expect([(await husband.take(backup)).added, await listNotes(husband)]).toEqual([0, [": ", "Ruth: "]]);
});

describe("a Holy Places export with a profile", () => {
  const exportOf = (profile, days) =>
    `<Document><Profile>${profile}</Profile><Visits>${days
      .map((day) => `<Visit><holyPlace>Place t1</holyPlace><type>T</type><dateVisited>2020-01-0${day}</dateVisited></Visit>`)
      .join("")}</Visits></Document>`;

  test("names an empty journal, then adds people, whose equal rows are their own", async () => {
    const phone = await newPhone();
    for (const file of [exportOf("Mom & Dad", [1]), exportOf("Ana", [1, 2]), exportOf("Luis", [1, 2, 3]), exportOf("LUÍS", [1, 2, 3, 4])])
      await phone.take(file);
    expect((await phone.visits()).map(({ person }) => person)).toEqual(["Mom & Dad", "Ana", "Ana", "Luis", "Luis", "Luis", "Luis"]);
  });

  test("adds nothing where an earlier version imported it without its name", async () => {
    const phone = await newPhone();
    await phone.take(exportOf("", [1, 2]));
    expect([(await phone.take(exportOf("Ruth", [1, 2]))).added, await listNames(phone)]).toEqual([0, ["Ruth"]]);
  });
});

test("a spreadsheet is one person's, and finds its way back to them", async () => {
  const { phone, ana } = await withOneOuting();
  const csv = await phone.exportCsv(ana);
  expect([csv.includes(MINE), (await phone.preview(csv)).counts]).toMatchObject([false, { added: 0, same: 1 }]);
});
