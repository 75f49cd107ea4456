import { expect } from "./app";
import { chooseFile, downloadBy, textFile } from "./files";
import { choosePhoto } from "./photos";

/** Walks from a fresh install through every screen and sheet, calling `look` with the name of each once it has settled. */
export async function tourEveryScreen(app, page, look) {
  async function at(name, ready) {
    await expect(ready.first()).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await look(name);
  }
  const inSheet = async (opener, name) => {
    await app.tap(opener);
    await at(name, app.sheet);
    await app.finishSheet(app.button("Close"));
  };

  await app.open();
  await at("empty summary", page.getByTestId("year-figure"));
  await inSheet("Year: 2027", "year sheet");
  await app.tap("See all achievements");
  await app.tap("Show other achievements");
  await at("empty achievements", app.heading("Every month"));
  await app.tap("Back");
  await app.tab("visits");
  await at("empty visits", app.heading("No visits yet"));

  await app.tap("Record Visit");
  await at("picker", app.rows("place-choice"));
  await app.pickPlace("kinshasa", "Kinshasa Democratic Republic of the Congo Temple");
  await app.fill({ Confirmations: 120, Date: "2030-01-01", Notes: "A long drive and a quiet morning." });
  await choosePhoto(page, 400);
  await app.tap(/^More: /);
  await page.getByRole("switch", { name: "Star this visit" }).click();
  await at("form", page.getByAltText("Your photo of this visit"));
  await inSheet("Enlarge the photo", "photo");
  await app.tap("Not sure of the day?");
  await app.radio("Month").click();
  await at("rough date", app.radio("September"));
  await app.radio("Day").click();
  await app.fill({ Date: "2006-01-06" });
  await app.save();
  await at("unlock card", app.card);
  await app.button(/^View/, app.card).click();
  await at("achievements", app.heading("5 reached"));
  await app.radio("Timeline").click();
  await at("timeline", page.getByTestId("timeline"));
  await app.button(/^First temple visit/).click();
  await at("unlocked achievement", app.button("Open this visit"));
  await inSheet("Share", "share sheet");
  await app.tap("Open this place");
  await at("place details", app.heading("Reached here"));
  for (let screens = 0; screens < 3; screens++) await app.tap("Back");

  await at("visits", app.rows("visit-row"));
  await inSheet("Filter", "visit filter sheet");
  await app.tap("Read");
  await at("reading", page.getByTestId("visit-page"));
  await app.tap("Back");
  await app.rows("visit-row").click();
  await at("edit visit", app.button("Delete visit"));
  await inSheet("Delete visit", "delete sheet");
  await app.tap("Back");

  await app.tab("summary");
  await app.button(/^Next/).click();
  await at("locked achievement", app.text(/to go$/));
  await app.tap("Back");
  await app.tap("Set a goal");
  await app.tap("Add a goal");
  await at("goal sheet", app.sheet);
  await app.fill({ Target: 12 });
  await app.finishSheet(app.button("Save goal"));
  await at("goals", app.button("Remove Temple visits"));
  await app.tap("Back");
  await at("summary", app.button("Edit goals"));

  await app.tab("places");
  await at("places", app.rows("place-row"));
  await inSheet("Filter", "filter sheet");
  await inSheet("Sort", "sort sheet");
  await app.tab("map");
  await at("map", page.locator(".leaflet-marker-icon"));
  await app.tab("settings");
  const backup = await downloadBy(app, page, "Back up now");
  await at("settings", app.text(/is saved/));
  await chooseFile(app, page, backup);
  await at("backup preview", app.figure("Already here: 1"));
  await chooseFile(app, page, textFile(""), "Choose another file");
  await at("refused file", app.text(/is empty/));
  await chooseFile(app, page, textFile("Temple,Date,Driver\nProvo,7/3/2025,Ruth\nManti,someday"), "Choose a file");
  await at("date question", app.button("7 March 2025"));
  await app.tap("7 March 2025");
  await at("import preview", app.heading("1 name to check"));
  await app.tap("Add 1 visit");
  await at("imported", app.heading("1 visit added"));
}
