import { execFileSync } from "node:child_process";

const NO_SETTINGS = { CATALOGUE_FEED_URL: "", GOOGLE_MAPS_IOS_KEY: "", GOOGLE_MAPS_ANDROID_KEY: "", APP_ID: "" };

/** Runs Expo's command line with no network, no telemetry, and only the build settings given. */
export function runExpo(args: string[], settings: Partial<typeof NO_SETTINGS> = {}, cwd = ".") {
  const quiet = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1", EXPO_UNSTABLE_HEADLESS: "1" };
  const env = { ...process.env, ...quiet, ...NO_SETTINGS, ...settings };
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], { cwd, env, stdio: "inherit" });
}
