import { write } from "@/db/connection";
import type { Sql } from "@/db/sql";
import type { Change } from "@/models/change";

type Listener = (change: Change) => unknown;
const listeners = new Set<Listener>();

/** Calls the listener after every committed write. Returns the function that unsubscribes it. */
export function onCommit(listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Runs a side effect whose failure must not reach the caller. */
export async function attempt(effect: () => unknown) {
  try {
    await effect();
  } catch (error) {
    console.warn(error);
  }
}

export async function commit<Result>(change: Change, work: (sql: Sql) => Promise<Result>) {
  const result = await write(work);
  for (const listener of listeners) void attempt(() => listener(change));
  return result;
}
