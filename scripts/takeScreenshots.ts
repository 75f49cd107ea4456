// Takes the README's pictures from the exported web build, with a made-up journal.
import "./expandMacros";
import { chromium } from "@playwright/test";
import catalogue from "../assets/data/catalogue.json";
import { editDatabase } from "./browserStorage";
import { blockOutside, LAUNCH_OPTIONS } from "./chromium";
import { insertVisits, generateLifetime } from "./sampleJournal";
import { addressOfBuild, serveBuild } from "./webBuilds";

const SETTLE_MS = 1500;

const inUtah = catalogue.places.filter(({ region }) => region === "Utah");
const oldTemples = inUtah.filter(({ category, dedicationDate }) => category === "temple" && dedicationDate && dedicationDate < "2006");
const journal = generateLifetime(44, {
  places: [...oldTemples.slice(0, 7), ...inUtah.filter(({ category }) => category === "historic").slice(0, 2)],
  mostOrdinances: 4,
});

async function main() {
  const server = serveBuild("plain");
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  try {
    const page = await browser.newPage({
      baseURL: addressOfBuild("plain"),
      viewport: { width: 390, height: 844 },
      locale: "en-GB",
      deviceScaleFactor: 2,
    });
    await blockOutside(page.context());
    const tap = (name: string) => page.getByRole("button", { name, exact: true }).filter({ visible: true }).click();
    async function take(name: string) {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    }

    await page.goto("/");
    await page.getByTestId("quote").waitFor();
    await editDatabase(page, (database) => insertVisits(database, journal));
    await page.goto("/");
    await tap("Dismiss");
    await page.getByTestId("tab-visits").click();
    await tap("Add a visit");
    await page.getByLabel("Search places").fill("manti");
    await page.getByTestId("place-choice").filter({ hasText: "Manti Utah Temple" }).click();
    await page.getByLabel("Baptisms", { exact: true }).fill("20");
    await page.getByLabel("Notes").fill("With the grandchildren.");
    await tap("Save");
    await take("unlock");
    await tap("Dismiss");
    await page.getByTestId("tab-summary").click();
    await take("summary");
    await tap("See all achievements");
    await take("achievements");
    await page.emulateMedia({ colorScheme: "dark" });
    await page.goto("/place/manti-utah-temple");
    await take("place");
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
