import { write } from "@/db/connection";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";
import { createEmitter } from "@/utils/emitter";

const commits = createEmitter<Change>();

/** Calls the listener after every committed write. */
export const onCommit = commits.subscribe;

export async function commit<Result>(change: Change, work: (sql: Sql) => Promise<Result>) {
  const result = await write(work);
  commits.emit(change);
  return result;
}
