/** Returns the function that tells how many controls have been tapped, and fields entered, since. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = new Set();
    addEventListener("pointerdown", (tap) => window.taps.add(tap), true);
    addEventListener("focusin", ({ target }) => target.matches("input, textarea") && window.taps.add(target));
  });
  return () => page.evaluate("window.taps.size");
}
