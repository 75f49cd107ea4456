import { DamageError } from "@/models/errors";
import type { Sql } from "../sql";

/** The structure of every page. Without that, reading the visits may never end. */
export async function checkPages(sql: Sql, pragma: "quick_check" | "integrity_check" = "quick_check") {
  const [row] = await sql.all<Record<string, string>>(`PRAGMA ${pragma}(1)`);
  if (row?.[pragma] !== "ok") throw new DamageError(row?.[pragma]);
}

/** Also that every index agrees with its table, and that every link leads somewhere. */
export async function checkIntegrity(sql: Sql) {
  await checkPages(sql, "integrity_check");
  const [broken] = await sql.all<{ table: string; parent: string }>("PRAGMA foreign_key_check");
  if (broken) throw new DamageError(`A link from ${broken.table} to ${broken.parent} is broken.`);
}

/** A condition on a row. The app stores no zero byte in text, and SQLite's own checks accept one. */
export const isCutOff = (columns: string[]) => columns.map((column) => `instr(CAST(${column} AS BLOB), x'00')`).join(" OR ");

export async function checkTexts(sql: Sql) {
  const cut = await sql.all(`SELECT 1 FROM visits WHERE ${isCutOff(["title", "notes", "searchText"])} LIMIT 1`);
  if (cut.length > 0) throw new DamageError("The text of a visit is cut off.");
}
