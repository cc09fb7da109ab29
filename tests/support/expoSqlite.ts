import sqlite from 'node-sqlite3-wasm';

/**
 * expo-sqlite's calls over a real SQLite, whose statements also repeat their last failure. Each
 * statement first awaits `onExecute`.
 */
export function expoSqlite({ onPrepare = (_source) => {}, onExecute = (_source) => {} } = {}) {
  return {
    async openDatabaseAsync() {
      const database = new sqlite.Database();
      // This build starts with foreign keys on. A phone's does not.
      database.exec('PRAGMA foreign_keys = OFF');
      return {
        execAsync: async (statements) => database.exec(statements),
        async prepareAsync(source) {
          onPrepare(source);
          const statement = database.prepare(source);
          return {
            async executeAsync(values) {
              await onExecute(source);
              const rows = statement.all(values);
              return {
                ...database.get('SELECT changes() AS changes'),
                getAllAsync: async () => rows,
              };
            },
            finalizeAsync: async () => statement.finalize(),
          };
        },
      };
    },
  };
}
