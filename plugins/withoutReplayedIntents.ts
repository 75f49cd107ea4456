import { CodeGenerator, withMainActivity, type ConfigPlugin } from "expo/config-plugins";

const ADDITIONS = [
  { tag: "intent-import", anchor: /^import android\.os\.Build/, newSrc: "import android.content.Intent" },
  {
    tag: "latest-intent",
    anchor: /override fun onCreate\(/,
    newSrc: `  // React drops a link that arrives before it is ready, and then asks for the activity's intent.
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
  {
    tag: "replayed-intent",
    anchor: /super\.onCreate\(null\)/,
    newSrc: `    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      intent = Intent.makeMainActivity(componentName)
    }`,
  },
];

/**
 * Android rebuilds an activity with the intent that first started it, which would run its shortcut, link or file again.
 * No library can tell, since Expo's activity hides the saved state from them.
 */
export const withoutReplayedIntents: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const addition of ADDITIONS)
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...addition,
        src: mod.modResults.contents,
        offset: 0,
        comment: "//",
      }).contents;
    return mod;
  });
