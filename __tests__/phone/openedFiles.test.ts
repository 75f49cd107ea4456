import { storage } from "expo-file-system";
import { launch, withFreshPhone } from "../support/phone";
import { system } from "../support/phoneSystem";
import { MANTI } from "../support/places";

withFreshPhone();

const tableOn = (...dates) => ["Date,Temple", ...dates.map((date) => `${date},Manti Utah Temple`)].join("\n");

const listFiles = (folder) => [...storage.files.keys()].filter((uri) => uri.startsWith(folder));

/** iOS puts a copy in the app's inbox. Android lends the original. */
function handOver(name, content) {
  const folder = system.platform === "ios" ? `${storage.document}/Inbox/` : "content://files/document/primary%3ADownload%2F";
  const link = folder + encodeURIComponent(name);
  storage.files.set(link, content);
  return link;
}

async function follow(app, url) {
  await app.act(() => Promise.all([...system.process.linkListeners].map((listener) => listener({ url }))));
  await app.act(() => undefined);
}

test("a table that launches the app leads to its preview, adds nothing unasked, and leaves no copy", async () => {
  const link = handOver("My visits.csv", tableOn("2019-03-09", "2020-01-04"));
  const app = await launch(link);
  await app.act(() => undefined);
  expect([app.router.getPathname(), app.shows(/My visits\.csv/), await app.lastEntered()]).toEqual(["/restore", true, null]);
  await app.press("Add 2 visits");
  await app.press("See your visits");
  expect(await app.lastEntered()).toMatchObject({ placeId: MANTI.id });
  expect([listFiles("file:///cache"), storage.files.has(link)]).toEqual([[], system.platform === "android"]);
});

test("a backup opened over a sheet and a half-written visit leads to its preview, and the visit is still there", async () => {
  let app = await launch("/settings");
  await app.act(() => app.save({ id: "a", place: MANTI.id }));
  await app.press(/Back up now/);
  const link = handOver("backup.zip", storage.files.get(listFiles("file:///cache/work")[0]));
  app = await launch(`/record?place=${MANTI.id}`);
  await app.type("Notes", "Half a thought");
  await app.press(/Change place/);
  await follow(app, link);
  expect([app.router.getPathname(), app.shows(/backup\.zip/), system.process.presentedModals]).toEqual(["/restore", true, 0]);
  await app.press("Back");
  expect(app.screen.getByLabelText("Notes").props.value).toBe("Half a thought");
});

test("a second file leaves the first one's preview its file", async () => {
  const app = await launch();
  await follow(app, handOver("first.csv", tableOn("2019-03-09")));
  await follow(app, handOver("1047", tableOn("2001-01-01", "2002-02-02")));
  expect(app.shows(/The file that you opened/)).toBe(true);
  await app.press("Back");
  expect(listFiles("file:///cache").map((uri) => String(storage.files.get(uri)))).toEqual([tableOn("2019-03-09")]);
});

test("a file that arrives while the app is in the background waits for it", async () => {
  system.appState = "background";
  const app = await launch();
  await follow(app, handOver("visits.tsv", tableOn("2019-03-09").replaceAll(",", "\t")));
  await app.foreground();
  await app.act(() => undefined);
  expect(app.shows("Add 1 visit")).toBe(true);
});

test("a file outside the inbox is never moved, and other links open their screens", async () => {
  const app = await launch();
  storage.files.set("file:///elsewhere/visits.csv", tableOn("2019-03-09"));
  await follow(app, "file:///elsewhere/visits.csv");
  expect([app.shows("Add 1 visit"), listFiles("file:///elsewhere").length]).toEqual([true, 1]);
  await follow(app, `templevisits://place/${MANTI.id}`);
  expect(app.router.getPathname()).toBe(`/place/${MANTI.id}`);
});
