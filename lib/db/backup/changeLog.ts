// Triggers fill the log, in the transaction that writes. So no kill can leave the rescue copy stale and the log empty.
import type { ChangeLog } from "@/models/backup/rescue";
import type { Sql } from "../sql";

/** Zero if nothing has changed since the rescue copy. */
export const selectLastChange = async (sql: Sql) =>
  (await sql.all<{ seq: number | null }>("SELECT max(seq) AS seq FROM changeLog"))[0]?.seq ?? 0;

export async function selectChangeLog(sql: Sql): Promise<ChangeLog> {
  const rows = await sql.all<{ id: string | null; deleted: number }>("SELECT id, deleted FROM changeLog ORDER BY seq");
  const changes = new Map(rows.map(({ id, deleted }) => [id, deleted === 1 ? "deleted" : "written"] as const));
  return { changes, isComplete: !changes.has(null) };
}

export const forgetChanges = (sql: Sql, lastChange: number) => sql.run("DELETE FROM changeLog WHERE seq <= ?", lastChange);
