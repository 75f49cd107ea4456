import { newPhone } from "./support/severalPhones";

const ID = "00000000-0000-4000-8000-000000000001";
const named = (name, ordinance = null) => ({ name, ordinance });

const listNames = async (phone, ...words) => (await phone.read((sql) => phone.selectNames(sql, words, 10))).names;

async function withKaren() {
  const phone = await newPhone();
  await phone.save({
    id: ID,
    place: "t1",
    ordinances: { baptism: 2, confirmation: 1 },
    names: [named("Karen Hansen", "baptism"), named(" Ole  Hansen; ")],
  });
  await phone.save({
    place: "t2",
    date: "2021-05-05",
    ordinances: { endowment: 1 },
    names: [named("karen hansén"), named("Karin Hanson")],
  });
  return phone;
}

test("a name lists its work, with the ordinance that it names or that its visit alone has", async () => {
  const phone = await withKaren();
  expect(await listNames(phone, "hansen")).toMatchObject([
    {
      name: "Karen Hansen",
      work: [
        { ordinance: "baptism", placeId: "t1", date: "2020-01-01" },
        { ordinance: "endowment", placeId: "t2" },
      ],
    },
    { name: "Ole Hansen", work: [{ ordinance: null }] },
  ]);
  await phone.deleteVisit(ID);
  expect((await listNames(phone)).map(({ key }) => key)).toEqual(["karen hansen", "karin hanson"]);
});

test("renaming corrects every visit, joins two spellings, and changes no count", async () => {
  const phone = await withKaren();
  await phone.renameName({ key: "karin hanson", typed: "Karen Hansen" });
  await phone.renameName({ key: "karen hansen", typed: "Karen M. Hansen" });
  expect(await phone.visits()).toMatchObject([
    { names: [named("Karen M. Hansen", "baptism"), named("Ole Hansen")] },
    { names: [named("Karen M. Hansen")], ordinances: { endowment: 1 } },
  ]);
});

test("names travel in a backup and a spreadsheet, and two phones' additions are both kept", async () => {
  const phone = await withKaren();
  const names = (await phone.visits()).map((visit) => visit.names);
  const [backup, csv] = [await phone.backUp(), await phone.exportCsv()];
  for (const file of [csv, backup]) {
    const other = await newPhone();
    await other.take(file);
    expect((await other.visits()).map((visit) => visit.names)).toEqual(names);
    if (file === csv) continue;
    await other.edit(ID, { names: [...names[0], named("Anna")] });
    const passedBack = await other.backUp();
    await phone.edit(ID, { names: [...names[0], named("Peter")] });
    await phone.take(passedBack);
  }
  expect((await phone.visit(ID)).names).toEqual([...names[0], named("Peter"), named("Anna")]);
});

test.each([
  ["For", '"Karen Hansen, Ole Hansen"', ["Karen Hansen", "Ole Hansen"]],
  ["Ancestor", '"Hansen, Karen"', ["Hansen, Karen"]],
  ["Names", "Anna; Peter (1801)", ["Anna", "Peter (1801)"]],
])("a column headed %s is read as names", async (heading, cell, names) => {
  const phone = await newPhone();
  await phone.take(`Date,Temple,${heading}\n2019-03-09,Place t1,${cell}`);
  expect((await phone.visits())[0].names).toEqual(names.map((name) => named(name)));
});

test("rows that differ only in a name are two visits, and a row imported without its name gains it", async () => {
  const phone = await newPhone();
  await phone.take("Date,Temple\n2019-03-09,Place t1");
  for (const rows of ["2019-03-09,Place t1,Ole\n2020-01-04,Place t1,Anna", "2020-01-04,Place t1,Peter"])
    await phone.take(`Date,Temple,For\n${rows}`);
  expect((await phone.visits()).map(({ names }) => names)).toEqual([[named("Ole")], [named("Anna")], [named("Peter")]]);
});
