// Import this before anything from lib/. Lingui's `t` exists only for Babel, and neither tsx nor Playwright reads babel.config.js.
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { addHook } from "pirates";

// Kept between runs, so that a benchmark's separate runs do not count Babel's memory as their own.
const CACHE = join(__dirname, "../node_modules/.cache/macros");

const OPTIONS = {
  configFile: false,
  presets: ["babel-preset-expo"],
  plugins: [["@lingui/babel-plugin-lingui-macro", { stripMessageField: false }]],
};

function expandMacros(filename: string) {
  const cached = join(CACHE, createHash("sha1").update(JSON.stringify(OPTIONS)).update(readFileSync(filename)).digest("hex"));
  if (!existsSync(cached)) {
    mkdirSync(CACHE, { recursive: true });
    // Renamed into place, since Playwright's workers start together.
    writeFileSync(`${cached}.${process.pid}`, createRequire(__filename)("@babel/core").transformFileSync(filename, OPTIONS).code);
    renameSync(`${cached}.${process.pid}`, cached);
  }
  return readFileSync(cached, "utf8");
}

const hasMacros = (filename: string) => /^import .* from "@lingui\/core\/macro"/m.test(readFileSync(filename, "utf8"));

addHook((_code, filename) => expandMacros(filename), { exts: [".ts"], matcher: hasMacros });
