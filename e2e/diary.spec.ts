import { catalogue, expect, MANTI, placesIn, test } from "./support/app";

test("a visit known only by its year or month is shown just so, counts in its year, and comes before the days within it", async ({
  app,
}) => {
  await app.seed([{ place: MANTI, date: "1974-01-01" }], "/record?place=salt-lake-temple");
  await app.tap("Not sure of the day?");
  await app.radio("Year").click();
  await app.radio("Day").click();
  await expect(app.field("Date")).toHaveValue("2027-01-06");
  await app.radio("Year").click();
  await app.fill({ "In the year": " 1974" });
  await app.save();
  await expect(app.button(/First temple visit 1974 · Salt Lake Temple/)).toBeVisible();

  await app.open(`/record?place=${MANTI}`);
  await app.radio("Month").click();
  await app.fill({ "In the year": "1974" });
  await app.radio("June").click();
  await app.save();
  await app.tab("visits");
  await expect.poll(async () => (await app.rowTexts("visit-row")).join()).toMatch(/June 1974.*1 January 1974.*Salt Lake/s);
  await expect(app.text("3 visits")).toBeVisible();
});

test("a title, star and hours wait behind More, show in the journal, and then stay open", async ({ app, page }) => {
  await app.open(`/record?place=${MANTI}`);
  await expect(app.field("Title")).toHaveCount(0);
  await app.tap(/^More: /);
  await app.tap("Our sealing");
  await page.getByRole("switch", { name: "Star this visit" }).click();
  await app.fill({ "Hours served": "25" });
  await expect(app.button("Save")).toBeDisabled();
  await app.fill({ "Hours served": "4,5" });
  await app.save();
  await app.open("/visits");
  await expect(app.rows("visit-row")).toContainText(/Our sealing.*4 hours 30 minutes served/);
  await expect(app.rows("visit-row").getByLabel("Starred")).toBeVisible();

  await app.open(`/record?place=${MANTI}`);
  await expect(app.field("Hours served")).toHaveValue("");
});

test("a place of one's own counts in its category, can be renamed, and can hand its visits to a catalogue place", async ({ app }) => {
  await app.open("/record");
  await app.sheet.getByLabel("Search places").fill("Grandma’s temple");
  await app.tap("Add a place of your own");
  await app.radio("Temple").click();
  await app.finishSheet(app.button("Save place"));
  await app.fill({ Sealings: 2 });
  await app.save();
  await app.dismissCard();
  await expect(app.figure(`Temples: 1 / ${placesIn("temple").length + 1}`)).toBeVisible();

  await app.open("/achievement/visits-1");
  await app.tap("Open this place");
  await expect(app.button("Map")).toHaveCount(0);
  await app.tap("Edit name or kind");
  await app.fill({ Name: "On the hill" });
  await app.finishSheet(app.button("Save place"));
  await expect(app.heading("On the hill")).toBeVisible();
  await app.tap("Move its visits");
  await app.sheet.getByLabel("Search places").fill("manti");
  await app.button(/^Manti Utah Temple/).click();
  await app.finishSheet(app.button("Move"));
  await expect(app.heading("Manti Utah Temple")).toBeVisible();
  await app.open("/visits");
  await expect(app.rows("visit-row")).toContainText(/Manti Utah Temple.*2 sealings/);
});

test("a note longer than the limit can be edited so long as it does not grow", async ({ app }) => {
  const notes = "x".repeat(2500);
  await app.seed([{ id: "a", place: MANTI, date: "2020-01-01", notes }], "/visit/a");
  await app.fill({ Notes: `${notes}!` });
  await expect(app.text(/Remove 1 character/)).toBeVisible();
  await app.fill({ Notes: notes.replace("x", "y") });
  await app.save();
});

test("ordinances at a temple that is not yet dedicated get a hint, and still save", async ({ app }) => {
  await app.open(`/record?place=${catalogue.places.find(({ status }) => status === "announced").id}`);
  await app.tap("More endowments");
  await expect(app.text(/not yet listed as dedicated/)).toBeVisible();
  await app.save();
});
