import type { BrowserContext } from "@playwright/test";
import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
const onPath = (process.env.PATH ?? "").split(delimiter).flatMap((folder) => NAMES.map((name) => join(folder, name)));

/** Playwright's launch options for CHROMIUM_PATH, else the Chromium on PATH, else Playwright's own. Only loopback resolves. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path)),
  args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost", "--disable-quic"],
};

/** Blocks every request that leaves loopback, and adds its address to `attempts`. */
export const blockOutside = (context: BrowserContext, attempts: string[] = []) =>
  context.route(
    ({ hostname }) => hostname !== "127.0.0.1",
    (route) => attempts.push(route.request().url()) && route.abort()
  );
