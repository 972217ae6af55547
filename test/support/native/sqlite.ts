// expo-sqlite's calls, run on real SQLite in memory.
import initSql from 'sql.js/dist/sql-wasm-inline.js';

export const databases = new Map();

export async function openDatabaseAsync(name) {
  const { Database } = await initSql();
  if (!databases.has(name)) databases.set(name, new Database());
  const db = databases.get(name);
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, ...values) => db.run(sql, values),
    async getAllAsync(sql, ...values) {
      const [found] = db.exec(sql, values);
      return (
        found?.values.map((row) => Object.fromEntries(found.columns.map((column, index) => [column, row[index]]))) ?? []
      );
    },
    async withTransactionAsync(work) {
      db.run('begin');
      try {
        await work();
        db.run('commit');
      } catch (error) {
        db.run('rollback');
        throw error;
      }
    },
    closeAsync: async () => undefined,
  };
}

export const deleteDatabaseAsync = async (name) => void databases.delete(name);
