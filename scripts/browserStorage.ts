// Reads and replaces the app's SQLite file in a browser, from outside the app.
import type { Page } from "@playwright/test";
import initSqlJs, { type Database } from "sql.js";

/** Runs in the page. expo-sqlite keeps a pool of files, each starting with 4,096 bytes that name what it holds. */
async function exchangeFile(replacement: string | null) {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const entry of (pool as unknown as { values(): AsyncIterable<FileSystemFileHandle> }).values()) {
    const file = await entry.getFile();
    if (!/journal\.db\0/.test(await file.slice(0, 512).text())) continue;
    if (replacement === null) return new Uint8Array(await file.slice(4096).arrayBuffer()).toBase64();
    const header = await file.slice(0, 4096).arrayBuffer();
    const writer = await entry.createWritable();
    await writer.write(new Blob([header, Uint8Array.fromBase64(replacement)]));
    await writer.close();
    return "";
  }
  throw new Error("The app has not created its database in this browser.");
}

/** Closes the app, hands its database's bytes to `edit`, and stores what that returns. The app must have been opened once. */
export async function editDatabaseFile(page: Page, edit: (bytes: Buffer) => Uint8Array) {
  await page.route("**/no-app", (route) => route.fulfill({ contentType: "text/html", body: "<title>Closed</title>" }));
  await page.goto(new URL("/no-app", page.url()).href);
  const bytes = Buffer.from(edit(Buffer.from(await page.evaluate(exchangeFile, null), "base64"))).toString("base64");
  // The app's worker releases the file a moment after its page is gone.
  for (let tries = 1; ; tries++) {
    try {
      await page.evaluate(exchangeFile, bytes);
      return;
    } catch (error) {
      if (tries === 50) throw error;
      await page.waitForTimeout(200);
    }
  }
}

export async function editDatabase<Result>(page: Page, edit: (database: Database) => Result) {
  const engine = await initSqlJs();
  let result: Result | undefined;
  await editDatabaseFile(page, (bytes) => {
    const database = new engine.Database(bytes);
    result = edit(database);
    const edited = database.export();
    database.close();
    return edited;
  });
  return result as Result;
}
