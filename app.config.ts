// Lets this file import the app's own TypeScript.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import type { BuildSettings } from "./lib/config/build";
import { isSafeFeedAddress } from "./lib/config/feedAddress";
import { OPENABLE_FILE_TYPES } from "./lib/config/fileTypes";
import { LANGUAGES, TRANSLATED_LANGUAGES } from "./lib/config/languages";
import { PALETTES } from "./lib/config/palette";
import { WIDGET_NAME } from "./lib/config/widgetName";
import { version } from "./package.json";
import { withWidgetLabel } from "./plugins/withWidgetLabel";
import { withoutReplayedIntents } from "./plugins/withoutReplayedIntents";
import { withoutUnusedAbilities } from "./plugins/withoutUnusedAbilities";

const setting = (name: string) => process.env[name]?.trim() || undefined;

const feedUrl = setting("CATALOGUE_FEED_URL");
const iosGoogleMapsApiKey = setting("GOOGLE_MAPS_IOS_KEY");
const androidGoogleMapsApiKey = setting("GOOGLE_MAPS_ANDROID_KEY");
const appId = setting("APP_ID") ?? "org.templevisittracker.app";

if (feedUrl && !(URL.canParse(feedUrl) && isSafeFeedAddress(new URL(feedUrl)))) {
  throw new Error(`CATALOGUE_FEED_URL must be an https:// address, or http:// on loopback, but is "${feedUrl}".`);
}

const REMINDER_LOCATION = "Your location is used to remind you to record a visit after you leave a temple or site. It stays on this phone.";
const WIDGET_LABEL = "Temple goal";
const WIDGET_TEXTS = { name: WIDGET_NAME, description: "Progress toward your goal, and the last temple you visited." };

const config: ExpoConfig = {
  name: "Temple Visit Tracker",
  slug: "temple-visit-tracker",
  scheme: "templevisits",
  version,
  icon: "./assets/images/icon.png",
  // On its side, a phone has no room for a form above the keyboard. iPads still turn.
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: "Your library is used to keep a picture of an achievement, when you choose to save one.",
      CFBundleDocumentTypes: OPENABLE_FILE_TYPES.map(({ name, uti }) => ({
        CFBundleTypeName: name,
        LSItemContentTypes: [uti],
        LSHandlerRank: "Alternate",
      })),
      // The app gets a copy, so it needs no lasting access to the original.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/icon-foreground.png",
      monochromeImage: "./assets/images/icon-foreground.png",
      backgroundColor: PALETTES.light.emphasis,
    },
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT"],
        data: OPENABLE_FILE_TYPES.flatMap(({ mimeTypes }) => mimeTypes.map((mimeType) => ({ scheme: "content", mimeType }))),
      },
    ],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_LOCATION",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  locales: Object.fromEntries(TRANSLATED_LANGUAGES.map((language) => [language, `./lib/locales/${language}/native.json`])),
  experiments: { reactCompiler: true, typedRoutes: true },
  web: { output: "single", favicon: "./assets/images/favicon.png" },
  plugins: [
    "expo-router",
    "expo-sqlite",
    ["expo-localization", { supportedLocales: [...LANGUAGES] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 180,
        backgroundColor: PALETTES.light.band,
        dark: { backgroundColor: PALETTES.dark.ground },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "The camera is used to add a photo to a visit. The photo stays on this phone.",
        photosPermission: "Your library is used to add a photo to a visit. The photo stays on this phone.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location is used to show the nearest places and where you are on the map.",
        locationAlwaysAndWhenInUsePermission: REMINDER_LOCATION,
        locationAlwaysPermission: REMINDER_LOCATION,
        // The app never asks, but expo-location links CoreMotion, and Apple refuses an upload without this text.
        motionUsagePermission: "Motion is used to tell when you leave a temple or site. It stays on this phone.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/images/notification.png", color: PALETTES.light.emphasis }],
    ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
    [
      "expo-widgets",
      { widgets: [{ ...WIDGET_TEXTS, displayName: WIDGET_LABEL, ios: { supportedFamilies: ["systemSmall", "systemMedium"] } }] },
    ],
    [
      "react-native-android-widget",
      {
        widgets: [
          {
            ...WIDGET_TEXTS,
            label: "@string/widget_label",
            minWidth: "180dp",
            minHeight: "110dp",
            targetCellWidth: 3,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
            // Android's shortest period. It is what turns the year while the app is closed.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ],
  extra: { feedUrl, hasMapKey: { ios: !!iosGoogleMapsApiKey, android: !!androidGoogleMapsApiKey } } satisfies BuildSettings,
};

// Mods run in the reverse of the order they were added, so these have the last word.
export default withWidgetLabel(withoutReplayedIntents(withoutUnusedAbilities(config)), WIDGET_LABEL);
