import type { Sql } from "../sql";

export const selectPlaceAliases = (sql: Sql) => sql.all<{ alias: string; placeId: string }>("SELECT alias, placeId FROM placeAliases");

const INSERT_ALIASES = `
  INSERT INTO placeAliases (alias, placeId) SELECT key, value FROM json_each(?) WHERE true
  ON CONFLICT (alias) DO UPDATE SET placeId = excluded.placeId WHERE ?`;

/** An alias for itself is none, so with `replace` it takes an earlier answer back. */
export async function storePlaceAliases(sql: Sql, aliases: Record<string, string>, { replace }: { replace: boolean }) {
  await sql.run(INSERT_ALIASES, JSON.stringify(aliases), Number(replace));
  await sql.run("DELETE FROM placeAliases WHERE alias = placeId");
}
