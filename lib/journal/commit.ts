import { write } from "@/db/connection";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";
import { UserFacingError } from "@/models/errors";
import { createEmitter } from "@/utils/emitter";

const commits = createEmitter<Change>();
const failures = createEmitter<void>();

/** Calls the listener after every committed write. */
export const onCommit = commits.subscribe;

/** Calls the listener after a write that failed, other than by being refused. */
export const onFailedCommit = failures.subscribe;

export async function commit<Result>(change: Change, work: (sql: Sql) => Promise<Result>) {
  const result = await write(work).catch((error: unknown) => {
    if (!(error instanceof UserFacingError)) failures.emit();
    throw error;
  });
  commits.emit(change);
  return result;
}
