// expo-sqlite's async interface over sql.js, a real SQLite compiled to WebAssembly.
const initSqlJs = require("sql.js");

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
  disk.beforeStatement = null;
}

function prepare(database, source) {
  const statement = database.prepare(source);
  return {
    async executeAsync(parameters) {
      disk.beforeStatement?.(source);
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

async function openDatabaseAsync() {
  if (!disk.database) await replaceFile();
  return {
    prepareAsync: async (source) => prepare(disk.database, source),
    async execAsync(source) {
      disk.beforeStatement?.(source);
      disk.database.exec(source);
    },
    closeAsync: async () => undefined,
  };
}

module.exports = { openDatabaseAsync, disk, replaceFile };
