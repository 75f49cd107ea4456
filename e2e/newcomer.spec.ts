import { readFileSync } from "node:fs";
import { readPdf } from "../__tests__/support/pdf";
import { expect, test } from "./support/app";
import { chooseFile, downloadBy } from "./support/files";
import { openNewPhone } from "./support/newPhone";
import { wordsIn } from "./support/words";

for (const locale of ["en-US", "es-PE"]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("a newcomer goes from choosing a temple to a new phone, and thinks again on the way", async ({ app, page, browser }) => {
      test.slow();
      const say = wordsIn(locale.slice(0, 2));
      async function bringIn(phone, onPage, file) {
        await chooseFile(phone, onPage, file, say("Restore or import"));
        await phone.rows("footer").getByRole("button", { name: /\d/ }).click();
        await phone.tap(say("See your visits"));
      }

      await app.open();
      await app.tap(say("Choose your temple"));
      await app.fill({ [say("Search places")]: "arequipa" });
      await expect(app.rows("place-choice")).toHaveCount(1);
      await app.finishSheet(app.rows("place-choice").filter({ hasText: "Arequipa" }));

      await bringIn(app, page, "__tests__/fixtures/workbooks/openpyxl.xlsx");
      await app.tap(say("Dismiss"));
      await app.open("/settings");
      await app.tap(say("Undo the last import"));
      await app.finishSheet(app.button(say("Undo import")));
      await app.tab("visits");
      await expect(app.heading(say("No visits yet"))).toBeVisible();
      await bringIn(app, page, "__tests__/fixtures/workbooks/openpyxl.xlsx");
      await app.tap(say("Dismiss"));

      await app.tab("settings");
      await app.tap(say("Add a family member"));
      await app.fill({ [say("Name")]: "Lucía" });
      await app.finishSheet(app.button(say("Add")));
      await app.tab("summary");
      await app.tap(say("Record Visit"));
      await app.finishSheet(app.rows("place-choice").filter({ hasText: "Arequipa" }));
      await page.getByRole("checkbox", { name: "Lucía" }).click();
      await app.fill({ [say("Notes")]: "¡Juntas!" });
      await expect.poll(() => page.evaluate("localStorage.drafts")).toContain("¡Juntas!");
      await app.open();
      await app.tap(say("Continue"));
      await expect(page.getByRole("checkbox", { name: "Lucía" })).toBeChecked();
      await app.tap(say("Save"));
      await expect(app.card).toContainText("Lucía");
      await app.tap(say("Dismiss"));

      await app.tab("settings");
      await app.tap(say("Make a book"));
      await app.rows("person-switcher").click();
      await app.finishSheet(app.radio("Lucía"));
      const { text } = readPdf(readFileSync(await downloadBy(app, page, say("Make the PDF"))));
      expect(text).toMatch(new RegExp(`${say("Contents")}.*¡Juntas!`));
      expect(text).not.toContain("Logan");
      await app.open("/settings");
      const backup = await downloadBy(app, page, say("Back up now"));

      const { newPhone, newPage, context } = await openNewPhone(browser);
      await bringIn(newPhone, newPage, backup);
      await expect(newPhone.rows("visit-row")).toHaveCount(6);
      await newPhone.tab("summary");
      await expect(newPhone.rows("own-temple")).toContainText("Arequipa");
      await newPhone.rows("person-switcher").click();
      await newPhone.finishSheet(newPhone.radio("Lucía"));
      await newPhone.tab("visits");
      await expect(newPhone.rows("visit-row")).toHaveText([/¡Juntas!/]);
      await context.close();
    });
  });
}
