import { write } from "@/db/connection";
import { selectPeople } from "@/db/people";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";
import { UserFacingError } from "@/models/errors";
import { usePeopleStore } from "@/stores/peopleStore";
import { createEmitter } from "@/utils/emitter";

const commits = createEmitter<Change>();
const failures = createEmitter<void>();

/** Calls the listener after every committed write. */
export const onCommit = commits.subscribe;

/** For a write that knows only afterwards whether it changed anything. */
export const announceCommit = commits.emit;

/** Calls the listener after a write that failed, other than by being refused. */
export const onFailedCommit = failures.subscribe;

export async function commit<Result>(change: Change, work: (sql: Sql) => Promise<Result>) {
  const { result, people } = await write(async (sql) => ({
    result: await work(sql),
    people: "personIds" in change ? null : await selectPeople(sql),
  })).catch((error: unknown) => {
    if (!(error instanceof UserFacingError)) failures.emit();
    throw error;
  });
  if (people) usePeopleStore.setState(people, true);
  commits.emit(change);
  return result;
}
