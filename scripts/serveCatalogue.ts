import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { resolve } from "node:path";

const [file] = process.argv.slice(2);
const path = file ? resolve(process.env.INIT_CWD ?? ".", file) : resolve("assets/data/catalogue.json");

function fail(error: Error) {
  console.error(error.message);
  process.exit(1);
}

// The file is read for each request, so edits show at the app's next check.
const server = createServer((_request, response) => {
  response.setHeader("Access-Control-Allow-Origin", "*");
  readFile(path).then(
    (bytes) => response.writeHead(200, { "Content-Type": "application/json", "Cache-Control": "no-cache" }).end(bytes),
    (error: Error) => response.writeHead(404).end(error.message)
  );
}).on("error", fail);

readFile(path).then(() => {
  server.listen(Number(process.env.PORT ?? 8788), "127.0.0.1", () => {
    console.log(`CATALOGUE_FEED_URL=http://127.0.0.1:${(server.address() as AddressInfo).port}/catalogue.json`);
  });
}, fail);
