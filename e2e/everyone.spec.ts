import { expect, test } from "./support/app";
import { TOUR_TIMEOUT_MS, tourEveryScreen } from "./support/tour";

/** Runs in the page: text that is cut off or runs past the screen's edge, titles that break within a word, and controls smaller than a thumb. */
function layoutFaults() {
  const shown = (selector) => [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility({ visibilityProperty: true }));
  const cut = shown('div[dir="auto"], h1, h2')
    .filter((node) => !/^A long drive/.test(node.textContent))
    .filter((node) => node.scrollWidth > node.clientWidth + 1 || node.getBoundingClientRect().right > innerWidth + 1);
  const small = shown('button, input, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]').filter(
    (node) => Math.min(node.offsetWidth, node.offsetHeight) < 44
  );
  const broken = shown("h1, h2").flatMap(({ firstChild: text }) =>
    [...(text?.data ?? "").matchAll(/\p{L}+/gu)].filter(({ index, 0: word }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return range.getClientRects().length > 1;
    })
  );
  return [
    ...broken.map(([word]) => `broken: ${word}`),
    ...cut.map((node) => `cut: ${node.textContent}`),
    ...small.map((node) => `small: ${node.ariaLabel ?? node.textContent}`),
  ];
}

const LARGEST_TEXT = { viewport: { width: 320, height: 640 }, textScale: 2 };

const SETUPS = {
  "at 320 px": { viewport: { width: 320, height: 568 } },
  "dark, on a tablet on its side": { colorScheme: "dark", viewport: { width: 1180, height: 820 }, textScale: 1.6 },
  ...Object.fromEntries(
    ["en-GB", "es-PE", "pt-BR", "fr-FR"].map((locale) => [`${locale} at 320 px and 200% text`, { ...LARGEST_TEXT, locale }])
  ),
};

for (const [name, options] of Object.entries(SETUPS)) {
  test.describe(name, () => {
    test.use({ ...options, contextOptions: { reducedMotion: "reduce" } });

    test("every screen passes axe, clips no text and has thumb-sized controls", async ({ app, page }, { outputDir }) => {
      test.setTimeout(TOUR_TIMEOUT_MS);
      const look = (screen) =>
        test.step(screen, async () => {
          await page.waitForTimeout(150);
          if (process.env.TOUR_PICTURES) await page.screenshot({ path: `${outputDir}/${screen}.png` });
          await app.expectAccessible();
          expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
        });
      await tourEveryScreen(app, page, look, options.locale?.slice(0, 2));
    });
  });
}
