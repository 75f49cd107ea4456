// Bundles for both phones, generates their native projects in a scratch folder, and checks what those declare.
import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { TRANSLATED_LANGUAGES } from "@/config/languages";
import { WIDGET_NAME } from "@/config/widgetName";
import { runExpo } from "./expoCli";

const KEYS = { GOOGLE_MAPS_IOS_KEY: "ios-test-key", GOOGLE_MAPS_ANDROID_KEY: "android-test-key" };

function checkBundles() {
  const output = ".build/phones";
  // Hermes' compiler has no build for Linux on Arm.
  const bytecode = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  runExpo(["export", "--platform", "ios", "--platform", "android", "--output-dir", output, ...bytecode], KEYS);
  const { fileMetadata } = JSON.parse(readFileSync(join(output, "metadata.json"), "utf8"));
  for (const platform of ["ios", "android"]) {
    const { bundle, assets }: { bundle: string; assets: { path: string; ext: string }[] } = fileMetadata[platform];
    const megabytes = (paths: string[]) => (paths.reduce((sum, path) => sum + statSync(join(output, path)).size, 0) / 1e6).toFixed(1);
    console.log(`${platform}: ${megabytes([bundle])} MB of code, ${megabytes(assets.map(({ path }) => path))} MB of assets`);
    assert.equal(
      assets.filter(({ ext }) => ext === "ttf").length,
      7,
      `${platform} should ship two weights of Inter, Ionicons and the book's four fonts, and no other`
    );
  }
}

function checkIos(folder: string) {
  const text = (path: string) => readFileSync(join(folder, path), "utf8");
  const info = plist.parse(text("TempleVisitTracker/Info.plist"));
  assert.deepEqual(info.UIBackgroundModes, ["location"]);
  assert.equal(info.GMSApiKey, KEYS.GOOGLE_MAPS_IOS_KEY);
  const uses = [
    "Camera",
    "LocationAlwaysAndWhenInUse",
    "LocationAlways",
    "LocationWhenInUse",
    "Motion",
    "PhotoLibrary",
    "PhotoLibraryAdd",
  ].map((use) => `NS${use}UsageDescription`);
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    uses.sort()
  );
  for (const use of uses) assert.match(info[use], / is used to /);

  for (const language of TRANSLATED_LANGUAGES)
    for (const use of uses) assert.ok(text(`TempleVisitTracker/Supporting/${language}.lproj/InfoPlist.strings`).includes(use));
  assert.ok(JSON.stringify(info.CFBundleDocumentTypes).includes("public.zip-archive"));

  const entitlements = plist.parse(text("TempleVisitTracker/TempleVisitTracker.entitlements"));
  assert.deepEqual(Object.keys(entitlements), ["com.apple.security.application-groups"]);
  assert.deepEqual(plist.parse(text("ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements")), entitlements);
  assert.match(text("TempleVisitTracker.xcodeproj/project.pbxproj"), /com\.apple\.product-type\.app-extension/);
  assert.match(text(`ExpoWidgetsTarget/${WIDGET_NAME}.swift`), /systemSmall.*systemMedium/s);
}

async function checkAndroid(folder: string) {
  const { Manifest } = AndroidConfig;
  const file = await Manifest.readAndroidManifestAsync(join(folder, "AndroidManifest.xml"));
  const application = Manifest.getMainApplicationOrThrow(file);
  assert.equal(application.$["android:allowBackup"], "false");
  assert.equal(Manifest.getMainApplicationMetaDataValue(file, "com.google.android.geo.API_KEY"), KEYS.GOOGLE_MAPS_ANDROID_KEY);

  const permissions = (removed: boolean) =>
    (file.manifest["uses-permission"] ?? [])
      .filter(({ $ }) => ($["tools:node"] === "remove") === removed)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  // The storage pair is limited to Android 12 and older, where the photo picker needs it.
  const location = ["ACCESS_BACKGROUND_LOCATION", "ACCESS_COARSE_LOCATION", "ACCESS_FINE_LOCATION"];
  assert.deepEqual(permissions(false), [...location, "INTERNET", "READ_EXTERNAL_STORAGE", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
  const services = ["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_LOCATION"];
  assert.deepEqual(permissions(true), [...services, "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "com.google.android.c2dm.permission.RECEIVE"]);

  assert.match(JSON.stringify(Manifest.getMainActivityOrThrow(file)["intent-filter"]), /application\/zip/);
  const activity = readFileSync(join(folder, "java/org/templevisittracker/app/MainActivity.kt"), "utf8");
  assert.match(activity, /makeMainActivity.*super\.onCreate\(null\)/s);

  assert.ok(application.receiver?.some(({ $ }) => $["android:name"].endsWith(`.widget.${WIDGET_NAME}`)));
  for (const values of ["values", ...TRANSLATED_LANGUAGES.map((language) => `values-b+${language}`)])
    assert.match(readFileSync(join(folder, `res/${values}/strings.xml`), "utf8"), /name="widget_label">/);
  const provider = readdirSync(join(folder, "res/xml")).find((name) => name.includes(WIDGET_NAME.toLowerCase()));
  assert.match(readFileSync(join(folder, `res/xml/${provider}`), "utf8"), /updatePeriodMillis="1800000"/);
}

async function main() {
  checkBundles();
  const scratch = mkdtempSync(join(tmpdir(), "temple-prebuild-"));
  try {
    for (const path of ["app.config.ts", "package.json", "tsconfig.json", "assets", "lib/config", "lib/locales", "plugins"])
      cpSync(path, join(scratch, path), { recursive: true });
    symlinkSync(resolve("node_modules"), join(scratch, "node_modules"));
    runExpo(["prebuild", "--no-install"], KEYS, scratch);
    checkIos(join(scratch, "ios"));
    await checkAndroid(join(scratch, "android/app/src/main"));
    console.log("The iOS and Android projects declare what they should, and nothing more.");
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

void main();
