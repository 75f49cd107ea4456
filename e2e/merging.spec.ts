import { expect, test, yearlyVisits } from "./support/app";
import { chooseFile, downloadBy, textFile } from "./support/files";
import { openNewPhone } from "./support/newPhone";

test("a note written on two phones is shown from both and kept whole, and the restore can be undone", async ({ app, page, browser }) => {
  await app.seed(yearlyVisits(2), "/settings");
  const { newPhone, newPage, context } = await openNewPhone(browser);
  await chooseFile(newPhone, newPage, await downloadBy(app, page, "Back up now"));
  await newPhone.tap("Add 2 visits");
  await expect(newPhone.heading("2 visits added")).toBeVisible();
  for (const [phone, Notes] of [
    [app, "Written here"],
    [newPhone, "Written there"],
  ]) {
    await phone.open("/visit/v1");
    await phone.fill({ Notes });
    await phone.save();
    await phone.tab("settings");
  }

  await chooseFile(app, page, await downloadBy(newPhone, newPage, "Back up now"));
  await expect(app.rows("change")).toContainText(/Written here.*Written there/);
  await expect(app.radio("Keep both")).toBeChecked();
  await app.tap("Update my journal");
  await app.tap("See your visits");
  await expect(app.visit("2001")).toContainText("Written here Written there");
  await app.tab("settings");
  await app.tap("Undo the last restore");
  await app.finishSheet(app.button("Undo restore"));
  await app.tab("visits");
  await expect(app.visit("2001")).toHaveText(/Written here(?! Written)/);
  await context.close();
});

test("a row that resembles a visit is added, unless it is marked as the same", async ({ app, page }) => {
  await app.seed(
    yearlyVisits(2).map((visit) => ({ ...visit, notes: "Morning" })),
    "/settings"
  );
  const sheet = textFile("Date,Place,Notes\n2001-03-01,Logan,Evening\n2002-03-01,Logan,Evening");
  await chooseFile(app, page, sheet);
  await expect(app.button("Add 2 visits")).toBeVisible();
  await app.rows("lookalike").filter({ hasText: "2001" }).getByRole("radio", { name: "The same visit" }).click();
  await app.tap("Add 1 visit");
  await app.tap("See your visits");
  await expect(app.visit("2001")).toContainText("Morning Evening");
  await expect(app.visit("2002")).toHaveCount(2);
  await app.tab("settings");
  await chooseFile(app, page, sheet);
  await expect(app.text("There is nothing to add from this file.")).toBeVisible();
});

for (const program of ["libreoffice", "xlsxwriter"]) {
  test(`a workbook from ${program} comes in, with its sheet and a column chosen in the preview`, async ({ app, page }) => {
    await app.open();
    await chooseFile(app, page, `__tests__/fixtures/workbooks/${program}.xlsx`);
    await app.radio("Sam (1 visit)").click();
    await expect(app.button("Add 1 visit")).toBeEnabled();
    await app.radio("Ruth (5 visits)").click();
    await app.tap("Who: Left out");
    await app.finishSheet(app.radio("Added to the notes"));
    await app.tap("Add 5 visits");
    await app.tap("See your visits");
    await expect(app.visit("9 March 2019")).toContainText(/Logan Utah Temple.*Snow & sun all day.*1 endowment/);
    await expect(app.visit("Who: ").first()).toBeVisible();
  });
}
