// Takes the README's pictures from the exported web build, with a made-up journal.
import "./expandMacros";
import { execFileSync } from "node:child_process";
import { chromium } from "@playwright/test";
import { editDatabase } from "./browserStorage";
import { blockOutside, LAUNCH_OPTIONS } from "./chromium";
import { tellFiftyYears } from "./sampleStories";
import { insertVisits } from "./sampleJournal";
import { addressOfBuild, serveBuild } from "./webBuilds";

const SETTLE_MS = 1500;

const SPREAD = ["4", "5"];

/** Two facing pages of the sample book that `pnpm books` makes. */
function showSpread() {
  const pages = SPREAD.map((page) =>
    execFileSync("pdftoppm", ["-png", "-r", "100", "-f", page, "-l", page, ".build/books/fifty-years.pdf"])
  );
  const images = pages.map((png) => `<img width="400" src="data:image/png;base64,${png.toString("base64")}">`);
  return `<div style="display:flex;gap:1px;padding:1px;width:max-content;background:#74839E">${images.join("")}</div>`;
}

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
    await editDatabase(page, (database) => insertVisits(database, tellFiftyYears()));
    await page.goto("/");
    await tap("Dismiss");
    await page.getByTestId("tab-visits").click();
    await tap("Add a visit");
    await page.getByRole("dialog").getByLabel("Search places").fill("manti");
    await page.getByTestId("place-choice").filter({ hasText: "Manti Utah Temple" }).click();
    await page.waitForTimeout(SETTLE_MS);
    await tap("Add ordinances");
    await page.getByLabel("Baptisms", { exact: true }).fill("40");
    await page.getByLabel("Notes", { exact: true }).fill("With the grandchildren.");
    await tap("Save");
    await take("unlock");
    await tap("Dismiss");
    await page.getByTestId("tab-summary").click();
    for (const name of ["Not now", "No, thank you", "Twice a month"]) await tap(name).then(() => page.waitForTimeout(SETTLE_MS));
    await page.getByTestId("tab-summary").click();
    await take("summary");
    await tap("Your temples");
    await page
      .getByTestId("temple-tile")
      .first()
      .evaluate((tile) => tile.scrollIntoView());
    await take("temples");
    await tap("Back");
    await tap("See all achievements");
    await take("achievements");
    await page.emulateMedia({ colorScheme: "dark" });
    await page.goto("/place/salt-lake-temple");
    await page.getByRole("button", { name: "On the way" }).waitFor();
    await take("place");
    await page.goto("about:blank");
    await page.setContent(showSpread());
    await page.locator("div").screenshot({ path: "docs/screenshots/book.png" });
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
