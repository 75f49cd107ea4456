import type { Sql } from "./sql";

/** By the id that a visit or place has in a backup, the one that it has here. */
export const selectAliases = async (sql: Sql) =>
  new Map((await sql.all<{ alias: string; id: string }>("SELECT alias, id FROM aliases")).map(({ alias, id }) => [alias, id]));

export const storeAliases = (sql: Sql, aliases: Map<string, string>) =>
  sql.run("REPLACE INTO aliases (alias, id) SELECT value ->> 0, value ->> 1 FROM json_each(?)", JSON.stringify([...aliases]));
