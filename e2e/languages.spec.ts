import { expect, test } from "./support/app";

test.describe("on a phone in Peru", () => {
  test.use({ locale: "es-PE" });

  test("the app is in Spanish until another language is chosen, and keeps that choice", async ({ app, page }) => {
    await app.open("/");
    await app.tab("settings");
    await expect(page.getByRole("heading", { name: "Idioma" })).toBeVisible();
    await page.getByRole("radio", { name: "Français" }).click();
    await expect(page.getByRole("heading", { name: "Langue" })).toBeVisible();
    await expect(page.locator("html")).toHaveAttribute("lang", "fr-PE");
    await page.reload();
    await expect(page.getByRole("heading", { name: "Langue" })).toBeVisible();
  });
});
