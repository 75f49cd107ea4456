import type { Parameter, Sql } from "./sql";

/** The expression's value for each row. They travel as one cell of JSON, since a phone converts every cell on its own. */
export async function selectList<Item>(sql: Sql, expression: string, from: string, ...parameters: Parameter[]): Promise<Item[]> {
  const [row] = await sql.all<{ list: string }>(`SELECT json_group_array(${expression}) AS list FROM ${from}`, ...parameters);
  return JSON.parse(row?.list ?? "[]");
}
