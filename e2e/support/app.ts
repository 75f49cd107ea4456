import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import catalogue from "../../assets/data/catalogue.json";
import { editDatabase } from "../../scripts/browserStorage";
import { blockOutside } from "../../scripts/chromium";
import { insertVisits } from "../../scripts/sampleJournal";

export { catalogue, expect };

export const MANTI = "manti-utah-temple";
export const LOGAN = "logan-utah-temple";
export const placesIn = (category) => catalogue.places.filter((place) => place.category === category);

/** The flows' "now": a Wednesday morning in Utah. */
const NOW = "2027-01-06T10:00:00-07:00";

/** Runs in the page. Reads only the rows in view, since the list parks spare ones further down, and moves on no faster than it draws. */
function readAndScroll(rows) {
  const topOf = (row) => row.getBoundingClientRect().top;
  const inView = rows.filter((row) => topOf(row) < innerHeight).sort((a, b) => topOf(a) - topOf(b));
  const texts = inView.map((row) => row.innerText);
  inView.at(-1)?.scrollIntoView({ block: "center" });
  return texts;
}

export function appOn(page) {
  const shown = (locator) => locator.filter({ visible: true });
  // The address follows the screen a moment later, and a reload before then would reopen the form.
  const leftForm = () => expect(page).not.toHaveURL(/\/(record|visit\/)/);
  const app = {
    button: (name, within = page) => shown(within.getByRole("button", { name, exact: typeof name === "string" })),
    text: (text, within = page) => shown(within.getByText(text, { exact: typeof text === "string" })),
    heading: (name) => shown(page.getByRole("heading", { name, exact: true })),
    rows: (testId) => shown(page.getByTestId(testId)),
    visit: (text) => app.rows("visit-row").filter({ hasText: text }),
    figure: (label) => page.getByRole("group", { name: label, exact: true }),
    radio: (name) => page.getByRole("radio", { name, exact: true }),
    field: (name) => shown(page.getByLabel(name, { exact: true })),
    card: page.getByTestId("unlock-card"),
    offer: page.getByTestId("offer"),
    sheet: page.getByRole("dialog"),

    tap: (name) => app.button(name).click(),

    async tab(name) {
      await page.getByTestId(`tab-${name}`).click();
      await expect(page.getByTestId(`tab-${name}`)).toHaveAttribute("aria-selected", "true");
    },

    async open(path = "/") {
      await page.goto(path);
      await expect(shown(page.getByRole("heading")).first()).toBeVisible();
    },

    /** Taps something that closes the sheet, and waits for it to go. */
    async finishSheet(control) {
      await control.click();
      await expect(app.sheet).toHaveCount(0);
    },

    async pickPlace(search, name) {
      await app.sheet.getByLabel("Search places").fill(search);
      await expect(app.rows("place-choice").filter({ hasText: "Aba Nigeria" })).toHaveCount(0);
      await app.finishSheet(app.rows("place-choice").filter({ has: page.getByText(name, { exact: true }) }));
    },

    async fill(fields) {
      for (const [name, value] of Object.entries(fields)) await app.field(name).fill(String(value));
    },

    async save() {
      await app.tap("Save");
      await expect(app.button("Save")).toHaveCount(0);
      await leftForm();
    },

    /** Records a visit from the Visits tab. */
    async record(name, fields = {}) {
      // A tap on the current tab would return to its top.
      if ((await page.getByTestId("tab-visits").getAttribute("aria-selected")) !== "true") await app.tab("visits");
      await app.tap(/^(Add a visit|Record Visit)$/);
      await app.pickPlace(name, name);
      await app.fill(fields);
      await app.save();
    },

    async deleteOpenVisit() {
      await app.tap("Delete visit");
      await app.finishSheet(app.button("Delete"));
      await expect(app.heading("Edit Visit")).toHaveCount(0);
      await leftForm();
    },

    async dismissCard() {
      await app.button("Dismiss", app.card).click();
      await expect(app.card).toHaveCount(0);
    },

    /** Starts from a journal of these visits, with their achievements already announced. */
    async seed(visits, path = "/") {
      await app.open();
      await editDatabase(page, (database) => insertVisits(database, visits));
      await app.open();
      await app.dismissCard();
      // Its rows load after the acknowledgement, so that is stored by then.
      await app.tab("visits");
      await expect(app.rows("visit-row").first()).toBeVisible();
      await app.open(path);
    },

    /** The rows on screen from top to bottom. A recycling list does not keep them in that order in the page. */
    rowTexts: (testId) =>
      app
        .rows(testId)
        .evaluateAll((rows) =>
          rows.sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top).map((row) => row.innerText)
        ),

    /** Scrolls down until this many different rows have been seen, and returns their texts in that order. */
    async scrollThrough(testId, count) {
      const seen = new Set();
      await expect(async () => {
        for (const text of await app.rows(testId).evaluateAll(readAndScroll)) seen.add(text);
        expect(seen.size).toBe(count);
      }).toPass({ intervals: [120], timeout: 100_000 });
      return [...seen];
    },

    /** Scrolls a list down, by half a window at a time, until it has drawn the target. */
    async scrollTo(target, listId) {
      await expect(async () => {
        if (await target.isVisible()) return;
        await app.rows(listId).evaluate((list) => list.scrollBy(0, innerHeight / 2));
        throw new Error("Not drawn yet");
      }).toPass({ intervals: [200] });
      return target;
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(" | ")}`)).toEqual([]);
    },
  };
  return app;
}

export const test = base.extend({
  now: [NOW, { option: true }],
  textScale: [1, { option: true }],

  /** Every request that tried to leave loopback. All are blocked. */
  outside: [
    async ({ context }, run) => {
      const attempts = [];
      await blockOutside(context, attempts);
      await run(attempts);
    },
    { auto: true },
  ],

  app: async ({ page, now, textScale }, run) => {
    const errors = [];
    page.on("dialog", (dialog) => dialog.accept());
    page.on("pageerror", (error) => errors.push(error.message));
    await page.context().addInitScript(
      (offset) => {
        // Moves the date only. Timers and animations keep real time.
        const RealDate = Date;
        const shifted = () => RealDate.now() + offset + (globalThis.clockJump ?? 0);
        globalThis.Date = new Proxy(RealDate, {
          construct: (target, parts, kind) => Reflect.construct(target, parts.length ? parts : [shifted()], kind),
          get: (target, name) => (name === "now" ? shifted : target[name]),
        });
      },
      Date.parse(now) - Date.now()
    );
    const browser = await page.context().newCDPSession(page);
    await browser.send("Page.setFontSizes", { fontSizes: { standard: Math.round(16 * textScale) } });
    await run(appOn(page));
    expect(errors).toEqual([]);
  },
});

/** `count` visits to one temple, on 1 March of successive years from 2001. */
export const yearlyVisits = (count, place = LOGAN) =>
  Array.from({ length: count }, (_, index) => ({ id: `v${index + 1}`, place, date: `${2001 + index}-03-01` }));
