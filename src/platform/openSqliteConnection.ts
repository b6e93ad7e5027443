// A SQLite file, through expo-sqlite.
import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../storage/Database';

export async function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, params = []) => void (await database.runAsync(sql, params)),
    query: (sql, params = []) => database.getAllAsync(sql, params),
  };
}
