import { catalogue, expect } from "./app";
import { chooseFile, downloadBy, textFile } from "./files";
import { choosePhoto } from "./photos";
import { wordsIn } from "./words";

export const TOUR_TIMEOUT_MS = 900_000;

const KINSHASA = catalogue.places.find(({ name }) => name === "Kinshasa Democratic Republic of the Congo Temple");

/** Walks from a fresh install through every screen and sheet, calling `look` with the name of each once it has settled. */
export async function tourEveryScreen(app, page, look, language = "en") {
  const say = wordsIn(language);
  const button = (message, values) => app.button(say(message, values));
  const startingWith = (message, values) => new RegExp(`^${say(message, values).trim()}`);
  const heading = (message, values) => app.heading(say(message, values));
  const tap = (message, values) => button(message, values).click();
  const fill = (message, value) => app.fill({ [say(message, { number: 1 })]: value });
  const choose = (message) => app.radio(say(message)).click();
  const footerButton = app.rows("footer").getByRole("button");
  async function goBack(screens = 1) {
    for (let left = screens; left > 0; left--) await tap("Back");
  }
  async function at(name, ready) {
    await expect(ready.first()).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await look(name);
  }
  async function inSheet(opener, name) {
    await opener.click();
    await at(name, app.sheet);
    await app.finishSheet(button("Close"));
  }

  await app.open();
  await at("empty summary", page.getByTestId("temple-question"));
  await inSheet(button("Year: {year}", { year: "2027" }), "year sheet");
  await tap("See all achievements");
  await tap("Show other achievements");
  await at("empty achievements", await app.scrollTo(heading("Every month"), "grid"));
  await goBack();
  await app.tab("visits");
  await at("empty visits", heading("No visits yet"));

  await tap("Record Visit");
  await at("picker", app.rows("place-choice"));
  await fill("Search places", KINSHASA.name);
  await app.finishSheet(app.rows("place-choice").filter({ hasText: "Kinshasa" }).first());
  await fill("Confirmations", 120);
  await fill("Baptisms", 1);
  await fill("Date", "2030-01-01");
  await fill("Notes", "A long drive and a quiet morning. 神殿");
  await choosePhoto(page, 400, say("Choose photo"));
  await app.tap(startingWith("More: {parts}", { parts: "" }));
  await fill("Name {number}", "Ane Olsen");
  await page.getByRole("switch", { name: say("Star this visit") }).click();
  await at("form", page.getByAltText(say("Your photo of this visit")));
  await inSheet(button("Enlarge the photo"), "photo");
  await tap("Not sure of the day?");
  await choose("Month");
  await at("rough date", app.field(say("In the year")));
  await choose("Day");
  await fill("Date", "2026-01-06");
  await tap("Save");
  await at("unlock card", app.card);
  await app.button(startingWith("View"), app.card).click();
  await at("achievements", page.getByTestId("tile-visits-1"));
  await choose("Timeline");
  await at("timeline", page.getByTestId("timeline"));
  await app.tap(startingWith("First temple visit"));
  await at("unlocked achievement", button("Open this visit"));
  await inSheet(button("Share"), "share sheet");
  await tap("Open this place");
  await at("place details", heading("Your visits"));
  await goBack(3);

  await at("visits", app.rows("visit-row"));
  await inSheet(button("Filter"), "visit filter sheet");
  await tap("Names");
  await at("names", app.rows("name-row"));
  await app.rows("name-row").click();
  await at("one name", app.heading("Ane Olsen"));
  await goBack(2);
  await tap("Read");
  await at("reading", app.rows("visit-page"));
  await tap("Edit");
  await at("edit visit", button("Delete visit"));
  await inSheet(button("Delete visit"), "delete sheet");
  await goBack(2);

  await app.tab("summary");
  await app.button(startingWith("Next")).last().click();
  await at("locked achievement", heading("What counts"));
  await goBack();
  await tap("Set a goal");
  await tap("Add a goal");
  await at("goal sheet", app.sheet);
  await fill("Target", 12);
  await app.finishSheet(button("Save goal"));
  await at("goals", button("Remove {name}", { name: say("Temple visits") }));
  await goBack();
  await at("summary", button("Edit goals"));
  await tap("Your temples");
  await at("your temples", app.rows("temple-tile"));
  await goBack();
  await tap("A look back at {year}", { year: "2026" });
  await at("look back", app.rows("temple-tile"));
  await footerButton.click();
  await at("book", app.rows("unprintable"));
  await downloadBy(app, page, say("Make the PDF"));
  await at("book made", app.text(/\.pdf$/));
  await app.finishSheet(button("Close"));
  await goBack(2);

  await app.tab("places");
  await at("places", app.rows("place-row"));
  await inSheet(button("Filter"), "filter sheet");
  await inSheet(button("Sort"), "sort sheet");
  await tap("New and coming");
  await at("new and coming", heading("Coming"));
  await app.rows("place-row").first().click();
  await tap("On the way");
  await at("on the way", app.radio(say("From my temple")));
  await goBack(3);
  await app.tab("map");
  await at("map", page.locator(".leaflet-marker-icon"));

  await app.tab("settings");
  await tap("Add a family member");
  await fill("Name", "Lucía");
  await at("new person sheet", app.sheet);
  await app.finishSheet(button("Add"));
  await app.tap("Lucía");
  await at("person", button("Rename"));
  await inSheet(button("Remove this journal"), "remove person sheet");
  await goBack();
  const backup = await downloadBy(app, page, say("Back up now"));
  await at("settings", app.text(/\.zip /));
  await chooseFile(app, page, backup, say("Restore or import"));
  await at("backup preview", app.text(say("Already here")));
  await chooseFile(app, page, textFile(""), say("Choose another file"));
  await at("refused file", app.text(new RegExp(say("This file is empty."))));
  const sheet = "Temple,Date,Notes,Driver\nZion,7/3/2025,,Ruth\nManti,someday\nKinshasa,2026-01-06,In the evening";
  await chooseFile(app, page, textFile(sheet), say("Choose a file"));
  await at("date question", app.button(/\b7\b.* 2025$/));
  await app.tap(/\b7\b.* 2025$/);
  await at("import preview", app.rows("lookalike"));
  await footerButton.click();
  await at("imported", button("See your visits"));
  await tap("See your visits");
  await inSheet(app.rows("person-switcher"), "person sheet");
  await app.open(`/record?place=${KINSHASA.id}`);
  await page.getByRole("checkbox", { name: "Lucía" }).click();
  await at("family form", app.figure("Lucía"));
}
