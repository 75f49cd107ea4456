import { readFileSync } from "node:fs";
import { expect, test, yearlyVisits } from "./support/app";
import { chooseFile, downloadBy, importFile, textFile } from "./support/files";
import { openNewPhone } from "./support/newPhone";
import { choosePhoto, storedPhotos } from "./support/photos";

test("a newcomer imports, records, searches, backs up, and finds it all on a new phone", async ({ app, page, browser }) => {
  await app.open();
  await chooseFile(app, page, importFile("ios-english.xml"));
  await app.tap("Add 6 visits");
  await app.tap("See your visits");
  await app.dismissCard();
  await app.record("Manti Utah Temple", { Notes: "Zoë’s first time" });
  await app.fill({ "Search visits": "manti zoe" });
  await expect(app.rows("visit-row")).toHaveText([/Zoë’s first time/]);
  await app.tab("settings");
  const backup = await downloadBy(app, page, "Back up now");

  const { newPhone, newPage, context } = await openNewPhone(browser);
  await chooseFile(newPhone, newPage, backup);
  await newPhone.tap("Add 7 visits");
  await newPhone.tap("See your visits");
  await expect(newPhone.visit("Zoë’s first time")).toBeVisible();
  await expect(newPhone.visit("31 December 2025").locator("img")).toBeVisible();
  await expect(newPhone.card).toHaveCount(0);
  await context.close();
});

test("a reminded backup moves the journal to a new phone across the date line, once", async ({ app, page, browser }) => {
  const notes = 'Mom & Dad <3 "yes" ]]> 😊';
  await app.seed(yearlyVisits(9), "/visit/v1");
  await app.fill({ Notes: notes });
  await choosePhoto(page, 400);
  await app.save();
  await expect(page.getByTestId("backup-reminder")).toContainText("9 visits are only on this device");
  const backup = await downloadBy(app, page, "Back up now");
  await expect(app.text(/is not encrypted/)).toBeVisible();
  await expect(app.text(/Last backup: 6 January 2027.* 0 visits added or changed since/)).toBeVisible();
  await expect(page.getByTestId("backup-reminder")).toHaveCount(0);

  const { newPhone, newPage, context } = await openNewPhone(browser);
  await chooseFile(newPhone, newPage, backup);
  await newPhone.tap("Add 9 visits");
  await expect(newPhone.heading("9 visits added")).toBeVisible();
  await newPhone.open("/visit/v1");
  await expect(newPhone.field("Notes")).toHaveValue(notes);
  await expect(newPhone.field("Date")).toHaveValue("2001-03-01");
  await expect(newPage.getByAltText("Your photo of this visit")).toBeVisible();

  await newPhone.open("/settings");
  await chooseFile(newPhone, newPage, backup);
  await expect(newPhone.figure("Already here: 9")).toBeVisible();
  await chooseFile(newPhone, newPage, textFile(readFileSync(backup).subarray(0, 900)), "Choose another file");
  await expect(newPhone.text(/Nothing was changed. This zip file is cut off/)).toBeVisible();
  await context.close();
});

test("a Holy Places export comes in with its photo under one card, goes out as a spreadsheet, and can be undone", async ({ app, page }) => {
  await app.open("/settings");
  await chooseFile(app, page, importFile("ios-english.xml"));
  await app.tap("Add 6 visits");
  await app.tap("See your visits");
  await expect(app.card).toContainText("1 January 2018");
  await app.dismissCard();
  await app.rows("visit-row").filter({ hasText: "31 December 2025" }).click();
  await expect(page.getByAltText("Your photo of this visit")).toBeVisible();

  await app.open("/settings");
  await chooseFile(app, page, await downloadBy(app, page, "Export as a spreadsheet"));
  await expect(app.figure("Already here: 6")).toBeVisible();
  await app.tap("Back");
  await app.tap("Undo the last import");
  await app.finishSheet(app.button("Undo import"));
  await expect(app.text("6 visits removed.")).toBeVisible();
  expect(await storedPhotos(page)).toEqual([]);
});

test("a spreadsheet's preview asks about its dates, and lists its doubtful names, bad rows and ignored columns", async ({ app, page }) => {
  await app.open("/settings");
  await chooseFile(app, page, textFile("Temple;Date;Driver\nProvo;07/03/2025;Ruth\nManti;someday;\n"));
  await app.tap("7 March 2025");
  await expect(app.text("Row 3: Its date, “someday”, could not be read.")).toBeVisible();
  await expect(app.button("Driver: Left out")).toBeVisible();
  await app.radio("Provo City Center Temple").click();
  await app.tap("Add 1 visit");
  await app.tap("See your visits");
  await expect(app.rows("visit-row")).toContainText(/7 March 2025.*Provo City Center Temple/s);
});
