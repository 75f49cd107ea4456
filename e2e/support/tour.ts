import { expect } from "./app";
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
  await at("empty summary", app.figure("Baptisms: 0"));
  await inSheet("Year: 2027", "year sheet");
  await app.tap("See all achievements");
  await at("empty achievements", app.heading("0 of 13 reached"));
  await app.tap("Back");
  await app.tab("visits");
  await at("empty visits", app.heading("No visits yet"));

  await app.tap("Record Visit");
  await at("picker", app.rows("place-choice"));
  await app.pickPlace("kinshasa", "Kinshasa Democratic Republic of the Congo Temple");
  await app.fill({ Confirmations: 120, Date: "2030-01-01", Notes: "A long drive and a quiet morning." });
  await choosePhoto(page, 400);
  await at("form", page.getByAltText("Your photo of this visit"));
  await app.fill({ Date: "2006-09-20" });
  await app.save();
  await at("unlock card", app.card);
  await app.button(/^View/, app.card).click();
  await at("achievements", app.heading("2 of 13 reached"));
  await app.radio("Timeline").click();
  await at("timeline", page.getByTestId("timeline"));
  await app.button(/100 ordinances/).click();
  await at("unlocked achievement", app.button("Open this visit"));
  await app.tap("Open this place");
  await at("place details", app.heading("Reached here"));
  for (let screens = 0; screens < 3; screens++) await app.tap("Back");

  await at("visits", app.rows("visit-row"));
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
  await at("settings", app.heading("About"));
}
