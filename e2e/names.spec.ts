import { expect, LOGAN, MANTI, test } from "./support/app";

test("a name is suggested, listed with its work, and joined with another spelling", async ({ app }) => {
  const names = ["Karen Hansen", "Karin Hanson"].map((name) => ({ name, ordinance: "baptism" }));
  await app.seed([{ place: LOGAN, date: "2020-01-04", ordinances: { baptism: 2 }, names }], `/record?place=${MANTI}`);
  await app.fill({ Endowments: 1, "Name 1": "hanse" });
  await app.tap("Karen Hansen");
  await app.save();

  await app.tab("visits");
  await app.tap("Names");
  await expect(app.rows("name-row").first()).toHaveText(
    /Karen Hansen.*Baptism · 4 January 2020 · Logan\s+Endowment · 6 January 2027 · Manti/
  );
  await app.fill({ "Search names": "karin" });
  await expect(app.rows("name-row")).toHaveCount(1);
  await app.rows("name-row").click();
  await app.tap("Rename");
  await app.fill({ Name: "Karen Hansen" });
  await app.finishSheet(app.button("Save name"));
  await expect(app.text(/^For Karen Hansen/)).toHaveCount(2);
  await app.tap("Back");
  await app.tap("Clear search");
  await expect(app.rows("name-count")).toHaveText("1 name");
});
