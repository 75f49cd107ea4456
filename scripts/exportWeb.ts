import { runExpo } from "./expoCli";
import { WEB_BUILDS, type WebBuild } from "./webBuilds";

for (const build of process.argv.slice(2) as WebBuild[]) {
  const { folder, feedUrl } = WEB_BUILDS[build];
  runExpo(["export", "--platform", "web", "--output-dir", folder], { CATALOGUE_FEED_URL: feedUrl });
}
