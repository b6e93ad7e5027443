// An in-memory SQLite database under Node, for the probe command, tests and benchmarks.
import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../src/storage/Database';

export async function openSqlJsConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    execute: async (sql) => void database.exec(sql),
    run: async (sql, params) => void database.run(sql, params),
    async query<Row>(sql: string, params?: SqlValue[]) {
      const statement = database.prepare(sql, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
