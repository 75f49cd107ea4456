import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from "expo-sqlite";
import { memoize } from "@/utils/memoize";
import { createQueue } from "@/utils/queue";

export type Parameter = string | number | null;

export interface Sql {
  /** Runs one query. */
  all<Row>(source: string, ...parameters: Parameter[]): Promise<Row[]>;
  /** Runs one statement that returns no rows. */
  run(source: string, ...parameters: Parameter[]): Promise<void>;
  /** Runs a script that takes no parameters. */
  exec(source: string): Promise<void>;
}

/**
 * Keeps each statement prepared. That saves two trips to SQLite's thread per call, and keeps a failure's cause, which
 * expo-sqlite's shorthand methods replace with an error about finalizing.
 */
export function sqlOver(database: SQLiteDatabase): Sql & { close: () => Promise<void> } {
  const prepared = new Map<string, SQLiteStatement>();

  async function executeNow<Row, Result>(
    source: string,
    parameters: Parameter[],
    collect: (cursor: SQLiteExecuteAsyncResult<Row>) => Promise<Result>
  ) {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await collect(await statement.executeAsync<Row>(parameters));
    } catch (error) {
      prepared.delete(source);
      // Finalizing a failed statement reports the same failure again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  // A statement has one cursor, so reads that share it take turns.
  const getQueue = memoize((_source: string) => createQueue());
  const execute: typeof executeNow = (source, parameters, collect) => getQueue(source)(() => executeNow(source, parameters, collect));

  return {
    all: <Row>(source: string, ...parameters: Parameter[]) => execute<Row, Row[]>(source, parameters, (cursor) => cursor.getAllAsync()),
    run: (source, ...parameters) => execute(source, parameters, async () => undefined),
    exec: (source) => database.execAsync(source),
    async close() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

/** Since the connection was opened. */
export const countChangedRows = async (sql: Sql) => (await sql.all<{ count: number }>("SELECT total_changes() AS count"))[0]?.count;

const rollbackTasks = new WeakMap<Sql, (() => unknown)[]>();

/** Runs the task if the transaction in progress fails, to take back what it changed outside the database. */
export const onRollback = (sql: Sql, task: () => unknown) => void rollbackTasks.get(sql)?.push(task);

export async function inTransaction<Result>(sql: Sql, work: (sql: Sql) => Promise<Result>): Promise<Result> {
  rollbackTasks.set(sql, []);
  try {
    await sql.exec("BEGIN IMMEDIATE");
    const result = await work(sql);
    await sql.exec("COMMIT");
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has rolled back already and refuses a second time.
    await sql.exec("ROLLBACK").catch(() => undefined);
    rollbackTasks.get(sql)?.forEach((task) => task());
    throw error;
  }
}
