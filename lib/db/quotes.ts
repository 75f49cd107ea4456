import type { Quote } from "@/models/quote";
import type { Sql } from "./sql";

export const selectQuotes = (sql: Sql) => sql.all<Quote>("SELECT id, text, source FROM quotes ORDER BY rowid");

export async function storeQuotes(sql: Sql, quotes: Quote[]) {
  await sql.run("DELETE FROM quotes");
  await sql.run(
    "INSERT INTO quotes (id, text, source) SELECT value ->> 'id', value ->> 'text', value ->> 'source' FROM json_each(?)",
    JSON.stringify(quotes)
  );
}
