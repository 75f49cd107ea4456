import { expect, test } from "./support/app";
import { chooseFile, downloadBy, textFile } from "./support/files";
import { openNewPhone } from "./support/newPhone";
import { countTaps } from "./support/taps";

const toVisit = (day, work) => `<Visit><holyPlace>Manti Utah Temple</holyPlace><dateVisited>2025-03-0${day}</dateVisited>${work}</Visit>`;
const exportOf = (profile, work) =>
  textFile(`<Document><Profile>${profile}</Profile><Visits>${[1, 2, 3].map((day) => toVisit(day, work)).join("")}</Visits></Document>`);

async function switchTo(app, name) {
  await app.rows("person-switcher").click();
  await app.finishSheet(app.radio(name));
}

test.beforeEach(async ({ app, page }) => {
  await app.open("/settings");
  for (const [profile, work] of [
    ["Rosa", "<endowments>1</endowments>"],
    ["Ana", "<baptisms>4</baptisms>"],
    ["Luis", "<baptisms>4</baptisms>"],
  ]) {
    await chooseFile(app, page, exportOf(profile, work));
    if (profile !== "Rosa") await expect(app.text(`A new family member, ${profile}`)).toBeVisible();
    await app.tap("Add 3 visits");
    await expect(app.heading("3 visits added")).toBeVisible();
    await app.tap("Back");
    await app.dismissCard();
  }
});

test("three exports become three journals, and their usual outing takes five taps", async ({ app, page }) => {
  await app.open();
  const taps = await countTaps(page);
  await app.tap("Manti again: 1 endowment");
  for (const name of ["Ana", "Luis"]) await page.getByRole("checkbox", { name }).click();
  await app.save();
  expect(await taps()).toBeLessThanOrEqual(5);

  await app.tab("visits");
  await expect(app.visit("6 January 2027")).toContainText("1 endowment");
  await switchTo(app, "Luis");
  await expect(app.visit("6 January 2027")).toContainText("4 baptisms");
  await app.visit("6 January 2027").click();
  await app.tap("Copy or move");
  await app.tap("Move to Ana");
  await expect(app.rows("visit-row")).toHaveCount(3);
  await switchTo(app, "Ana");
  await expect(app.rows("visit-row")).toHaveCount(5);
  await app.tab("summary");
  await expect(page.getByTestId("year-figure")).toContainText(/^2temple visits in 2027/);
  await page.reload();
  await expect(app.rows("person-switcher")).toContainText("Ana");
});

test("a child takes her journal to her own phone, and passes it back", async ({ app, page, browser }) => {
  await app.tap("Ana");
  const backup = await downloadBy(app, page, "Back up this journal");
  await app.tap("Remove this journal");
  await expect(app.sheet).toContainText("Its 3 visits will go");
  await app.tap("Remove");
  await app.tap("Undo");
  await expect(app.button("Ana")).toBeVisible();

  const { newPhone, newPage, context } = await openNewPhone(browser);
  await chooseFile(newPhone, newPage, backup);
  await newPhone.tap("Add 3 visits");
  await newPhone.tap("See your visits");
  await newPhone.record("Logan Utah Temple", { Date: "2026-09-05", Notes: "At university" });
  await expect(newPhone.rows("person-switcher")).toHaveCount(0);
  await newPhone.tab("settings");
  await chooseFile(app, page, await downloadBy(newPhone, newPage, "Back up now"));
  await expect(app.rows("destination")).toContainText("Ana’s journal");
  await app.tap("Add 1 visit");
  await app.tap("See your visits");
  await switchTo(app, "Ana");
  await expect(app.visit("At university")).toBeVisible();
  await context.close();
});
