// expo-sqlite's async interface over sql.js, a real SQLite compiled to WebAssembly.
const initSqlJs = require("sql.js");
const { storage } = require("./expo-file-system");

const fileUri = () => `${storage.document}/SQLite/journal.db`;

// On globalThis, so that it outlives jest.resetModules() as a phone's storage outlives a restart.
const disk = (globalThis.sqliteDisk ??= { engine: null, database: null, beforeStatement: null });

async function loadEngine() {
  disk.engine ??= await initSqlJs();
}

/** Starts from an empty file, or from the given bytes. */
async function replaceFile(bytes) {
  await loadEngine();
  disk.database?.close();
  disk.database = new disk.engine.Database(bytes);
  Object.assign(disk, { beforeStatement: null, closed: false });
}

function prepare(database, source) {
  const statement = database.prepare(source);
  return {
    async executeAsync(parameters) {
      if (database === disk.database) disk.beforeStatement?.(source);
      statement.bind(parameters);
      const values = [];
      while (statement.step()) values.push(statement.get());
      return {
        async getAllAsync() {
          const names = statement.getColumnNames();
          return values.map((row) => {
            const composed = {};
            for (let column = 0; column < names.length; column++) composed[names[column]] = row[column];
            return composed;
          });
        },
      };
    },
    finalizeAsync: async () => void statement.free(),
  };
}

/** One in memory, or a file other than the journal's, which is only read. */
async function openOther(bytes) {
  await loadEngine();
  const database = new disk.engine.Database(bytes && new Uint8Array(bytes));
  return {
    prepareAsync: async (source) => prepare(database, source),
    execAsync: async (source) => void database.exec(source),
    closeAsync: async () => database.close(),
  };
}

async function openDatabaseAsync(name, _options, directory) {
  if (name === ":memory:" || directory) return openOther(directory && storage.files.get(`${directory}/${name}`));
  // The file is in the file system's fake only while it is closed, which is when the app may move it.
  if (!disk.database || (disk.closed && !storage.files.delete(fileUri()))) await replaceFile();
  disk.closed = false;
  return {
    prepareAsync: async (source) => prepare(disk.database, source),
    async execAsync(source) {
      disk.beforeStatement?.(source);
      disk.database.exec(source);
    },
    async closeAsync() {
      disk.closed = true;
      storage.files.set(fileUri(), disk.database.export());
    },
  };
}

module.exports = { openDatabaseAsync, disk, replaceFile };
