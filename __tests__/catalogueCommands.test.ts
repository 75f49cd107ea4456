import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { bundledPlaces, placesIn } from "./support/places";

const command = (script, ...args) => [process.execPath, ["--import", "tsx", `scripts/${script}.ts`, ...args]];
const check = (file) => spawnSync(...command("checkCatalogue", file), { encoding: "utf8" });

test("catalogue:check counts a good file by category", () => {
  expect(check("assets/data/catalogue.json")).toMatchObject({
    status: 0,
    stdout: expect.stringContaining(`Temples: ${placesIn("temple").length}\nHistorical sites: ${placesIn("historic").length}\n`),
    stderr: "",
  });
});

test("catalogue:check warns of an id that the app has and the file lacks", () => {
  const file = `${mkdtempSync(`${tmpdir()}/catalogue-`)}/changed.json`;
  const [first, ...rest] = bundledPlaces;
  writeFileSync(file, JSON.stringify({ version: "next", places: [{ ...first, id: "changed" }, ...rest] }));
  expect(check(file)).toMatchObject({ status: 0, stderr: expect.stringMatching(`lacks 1 id.*\n  ${first.id}\n$`) });
});

test.each([
  ["package.json", '"places" is missing'],
  ["absent.json", "no such file"],
])("catalogue:check fails on %s with the cause", (file, cause) => {
  expect(check(file)).toMatchObject({ status: 1, stderr: expect.stringContaining(cause) });
});

test("catalogue:serve gives the app a feed on loopback", async () => {
  const server = spawn(...command("serveCatalogue"), { env: { ...process.env, PORT: "0" } });
  try {
    const [url] = String(await once(server.stdout, "data")).match(/http:\/\/127\.0\.0\.1\S+/);
    expect((await jest.requireActual("@/catalogue/fetchCatalogue").fetchCatalogue(url)).places).toHaveLength(bundledPlaces.length);
  } finally {
    server.kill();
  }
});
