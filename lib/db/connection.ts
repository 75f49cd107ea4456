import { openDatabaseAsync } from "expo-sqlite";
import { DATABASE_NAME } from "@/config/fileNames";
import { setAside } from "@/device/files/rescueFiles";
import { isDamage, UserFacingError } from "@/models/errors";
import { createEmitter } from "@/utils/emitter";
import { createSharedQueue } from "@/utils/queue";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { checkIntegrity } from "./backup/integrity";
import { migrate } from "./migrations";
import { inTransaction, sqlOver, type Sql } from "./sql";

const queue = createSharedQueue();
const damage = createEmitter<void>();
let connection: ReturnType<typeof connect> | undefined;

async function connect() {
  const sql = sqlOver(await openDatabaseAsync(DATABASE_NAME));
  try {
    // The default 2 MB cache is smaller than the pages that one re-evaluation touches in a long journal.
    await sql.exec("PRAGMA busy_timeout = 5000; PRAGMA cache_size = -16000; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL");
    await migrate(sql);
    return sql;
  } catch (error) {
    // Damage can also fail a migration as a broken constraint or link.
    const finding = error instanceof UserFacingError ? null : await checkIntegrity(sql).catch((found: unknown) => found);
    await runIgnoringErrors(sql.close);
    throw isDamage(finding) && !isDamage(error) ? finding : error;
  }
}

const getConnection = () =>
  (connection ??= connect().catch((error: unknown) => {
    connection = undefined;
    throw error;
  }));

/** Calls the listener whenever the file is found damaged. */
export const onDamage = damage.subscribe;

export function reportDamageAndThrow(error: unknown): never {
  if (isDamage(error)) damage.emit();
  throw error;
}

/**
 * Reads overlap, so that a screen waits for its longest and not for their sum. None overlaps a write: on one connection, it would see
 * uncommitted rows.
 */
export const read = <Result>(work: (sql: Sql) => Promise<Result>) =>
  queue.together(() => getConnection().then(work)).catch(reportDamageAndThrow);

export const runAlone = <Result>(work: (sql: Sql) => Promise<Result>) =>
  queue.alone(() => getConnection().then(work)).catch(reportDamageAndThrow);

export const write = <Result>(work: (sql: Sql) => Promise<Result>) => runAlone((sql) => inTransaction(sql, work));

/** Reads the file in the format that it has, since a damaged one may fail to be brought up to date. */
export const readUnmigrated = <Result>(work: (sql: Sql) => Promise<Result>) =>
  queue.alone(async () => {
    if (connection) return work(await connection);
    const sql = sqlOver(await openDatabaseAsync(DATABASE_NAME));
    return work(sql).finally(sql.close);
  });

/** Keeps the file under another name. The next read starts an empty one. */
export const setDatabaseAside = () =>
  queue.alone(async () => {
    await (await connection)?.close();
    connection = undefined;
    await setAside(Date.now());
  });
