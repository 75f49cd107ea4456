import { createServer } from "node:http";
import sirv from "sirv";

export const TEST_FEED_PORT = 8793;

/** The exported web builds that the browser flows and the benchmark drive. */
export const WEB_BUILDS = {
  plain: { folder: ".build/web", port: 8791, feedUrl: "" },
  "with-feed": { folder: ".build/web-with-feed", port: 8792, feedUrl: `http://127.0.0.1:${TEST_FEED_PORT}/catalogue.json` },
};

export type WebBuild = keyof typeof WEB_BUILDS;

export const addressOfBuild = (build: WebBuild) => `http://127.0.0.1:${WEB_BUILDS[build].port}`;

export function serveBuild(build: WebBuild) {
  const { folder, port } = WEB_BUILDS[build];
  return createServer(sirv(folder, { single: true, dev: true })).listen(port, "127.0.0.1");
}
