import { openDatabaseAsync } from "expo-sqlite";
import { setAside } from "@/device/files/rescueFiles";
import { isDamage } from "@/models/errors";
import { createEmitter } from "@/utils/emitter";
import { createQueue } from "@/utils/queue";
import { runIgnoringErrors } from "@/utils/runIgnoringErrors";
import { migrate, viewAsCurrent } from "./migrations";
import { inTransaction, sqlOver, type Sql } from "./sql";

const FILE_NAME = "journal.db";

const enqueue = createQueue();
const damage = createEmitter<void>();
let connection: ReturnType<typeof sqlOver> | undefined;

async function connect() {
  const sql = sqlOver(await openDatabaseAsync(FILE_NAME));
  try {
    // The default 2 MB cache is smaller than the pages that one re-evaluation touches in a long journal.
    await sql.exec("PRAGMA busy_timeout = 5000; PRAGMA cache_size = -16000; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL");
    await migrate(sql);
    return sql;
  } catch (error) {
    await runIgnoringErrors(sql.close);
    throw error;
  }
}

/** Calls the listener whenever SQLite finds its file damaged. */
export const onDamage = damage.subscribe;

/** Reads share the writes' queue: on one connection, a read during a transaction would see uncommitted rows. */
export const read = <Result>(work: (sql: Sql) => Promise<Result>) =>
  enqueue(async () => work((connection ??= await connect()))).catch((error: unknown) => {
    if (isDamage(error)) damage.emit();
    throw error;
  });

export const write = <Result>(work: (sql: Sql) => Promise<Result>) => read((sql) => inTransaction(sql, work));

/** Lets a damaged file be read though it cannot be brought up to date. The only step after that is to set it aside. */
export const openUnmigrated = () =>
  enqueue(async () => {
    if (connection) return;
    connection = sqlOver(await openDatabaseAsync(FILE_NAME));
    await viewAsCurrent(connection);
  });

/** Keeps the file under another name. The next read starts an empty one. */
export const setDatabaseAside = () =>
  enqueue(async () => {
    await connection?.close();
    connection = undefined;
    await setAside(FILE_NAME, `damaged-${Date.now()}`);
  });
