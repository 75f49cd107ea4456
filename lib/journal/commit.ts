import { write } from "@/db/connection";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";

type Listener = (change: Change) => unknown;
const listeners = new Set<Listener>();

/** Calls the listener after every committed write. Returns the function that unsubscribes it. */
export function onCommit(listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function commit<Result>(change: Change, work: (sql: Sql) => Promise<Result>) {
  const result = await write(work);
  for (const listener of listeners) void runIgnoringErrors(() => listener(change));
  return result;
}
