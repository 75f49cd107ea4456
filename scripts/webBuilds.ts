import { createServer } from "node:http";
import sirv from "sirv";

/** Set TEST_PORT to run two checkouts side by side. Each uses three ports, from that one up. */
const FIRST_PORT = Number(process.env.TEST_PORT ?? 8791);

export const TEST_FEED_PORT = FIRST_PORT + 2;

/** The exported web builds that the browser flows and the benchmark drive. */
export const WEB_BUILDS = {
  plain: { folder: ".build/web", port: FIRST_PORT, feedUrl: "" },
  "with-feed": { folder: ".build/web-with-feed", port: FIRST_PORT + 1, feedUrl: `http://127.0.0.1:${TEST_FEED_PORT}/catalogue.json` },
};

export type WebBuild = keyof typeof WEB_BUILDS;

export const addressOfBuild = (build: WebBuild) => `http://127.0.0.1:${WEB_BUILDS[build].port}`;

export const serveFolder = ({ folder, port }: { folder: string; port: number }) =>
  createServer(sirv(folder, { single: true, dev: true })).listen(port, "127.0.0.1");

export const serveBuild = (build: WebBuild) => serveFolder(WEB_BUILDS[build]);
