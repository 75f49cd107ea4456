import { expect, test } from "./support/app";
import { tourEveryScreen } from "./support/tour";

/** Runs in the page: text that is cut off or runs past the screen's edge, and controls smaller than a thumb. */
function layoutFaults() {
  const shown = (selector) => [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility({ visibilityProperty: true }));
  const cut = shown('div[dir="auto"], h1, h2')
    .filter((node) => !/^A long drive/.test(node.textContent))
    .filter((node) => node.scrollWidth > node.clientWidth + 1 || node.getBoundingClientRect().right > innerWidth + 1);
  const small = shown('button, input, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"]').filter(
    (node) => Math.min(node.offsetWidth, node.offsetHeight) < 44
  );
  return [...cut.map((node) => `cut: ${node.textContent}`), ...small.map((node) => `small: ${node.ariaLabel ?? node.textContent}`)];
}

const SETUPS = {
  light: {},
  "dark, at tablet width": { colorScheme: "dark", viewport: { width: 820, height: 1100 } },
  "at 320 px": { viewport: { width: 320, height: 568 } },
  "at 320 px and 200% text": { viewport: { width: 320, height: 640 }, textScale: 2 },
};

for (const [name, options] of Object.entries(SETUPS)) {
  test.describe(name, () => {
    test.use({ ...options, contextOptions: { reducedMotion: "reduce" } });

    test("every screen passes axe, clips no text and has thumb-sized controls", async ({ app, page }) => {
      test.slow();
      await tourEveryScreen(app, page, (screen) =>
        test.step(screen, async () => {
          await page.waitForTimeout(150);
          await app.expectAccessible();
          expect(await page.evaluate(layoutFaults)).toEqual([]);
        })
      );
    });
  });
}
