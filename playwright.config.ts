import "./scripts/expandMacros";
import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./scripts/chromium";
import { addressOfBuild } from "./scripts/webBuilds";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/servers.ts",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: true,
  timeout: 150_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: addressOfBuild("plain"),
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "America/Denver",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
