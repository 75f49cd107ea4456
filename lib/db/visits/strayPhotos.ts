import type { Sql } from "../sql";

export const storeStrayPhotos = (sql: Sql, names: string[]) =>
  sql.run("INSERT OR IGNORE INTO strayPhotos (name) SELECT value FROM json_each(?)", JSON.stringify(names));

// A photo that the last restore replaced stays for as long as that can be undone.
const STRAYS = `
  SELECT name FROM strayPhotos
  WHERE NOT EXISTS (SELECT 1 FROM visits WHERE photo = name) AND NOT EXISTS (SELECT 1 FROM lastMergeVisits WHERE photo = name)`;

export const selectStrayPhotos = async (sql: Sql) => (await sql.all<{ name: string }>(STRAYS)).map(({ name }) => name);

export const forgetStrayPhotos = (sql: Sql, names: string[]) =>
  sql.run("DELETE FROM strayPhotos WHERE name IN (SELECT value FROM json_each(?))", JSON.stringify(names));
