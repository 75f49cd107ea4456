import { t } from "@lingui/core/macro";
import { UserFacingError } from "@/models/errors";
import { inTransaction, type Sql } from "../sql";
import { FORMAT_1 } from "./format1";
import { FORMAT_2 } from "./format2";
import { FORMAT_3 } from "./format3";

/** Entry n is the scripts that take the database from format n to n + 1. A released one never changes; add a file. */
export const MIGRATIONS = [FORMAT_1, FORMAT_2, FORMAT_3];

export const selectFormat = async (sql: Sql) => (await sql.all<{ user_version: number }>("PRAGMA user_version"))[0]?.user_version ?? 0;

/** Foreign keys are off meanwhile: rebuilding a table would fire their `ON DELETE`, and a transaction cannot switch them. */
export async function migrate(sql: Sql) {
  const format = await selectFormat(sql);
  if (format > MIGRATIONS.length) {
    throw new UserFacingError(t`This journal was saved by a newer version of the app. Update the app to open it.`);
  }
  for (const [index, scripts] of [...MIGRATIONS.entries()].slice(format)) {
    await sql.exec("PRAGMA foreign_keys = OFF");
    await inTransaction(sql, async () => {
      for (const script of scripts) await sql.exec(script);
      const [broken] = await sql.all<{ table: string; parent: string }>("PRAGMA foreign_key_check");
      if (broken) throw new Error(`Format ${index + 1} would break a link from ${broken.table} to ${broken.parent}.`);
      await sql.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
  await sql.exec("PRAGMA foreign_keys = ON");
}
