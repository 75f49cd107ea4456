import { openDatabaseAsync } from "expo-sqlite";
import { createQueue } from "@/utils/queue";
import { migrate } from "./migrations";
import { inTransaction, sqlOver, type Sql } from "./sql";

const enqueue = createQueue();
let connection: Sql | undefined;

async function connect() {
  const database = await openDatabaseAsync("journal.db");
  try {
    const sql = sqlOver(database);
    // The default 2 MB cache is smaller than the pages that one re-evaluation touches in a long journal.
    await sql.exec("PRAGMA busy_timeout = 5000; PRAGMA cache_size = -16000; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL");
    await migrate(sql);
    return sql;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}

/** Reads share the writes' queue: on one connection, a read during a transaction would see uncommitted rows. */
export const read = <Result>(work: (sql: Sql) => Promise<Result>) => enqueue(async () => work((connection ??= await connect())));

export const write = <Result>(work: (sql: Sql) => Promise<Result>) => read((sql) => inTransaction(sql, work));
