// Queues all access to one SQLite file, so that no statement joins another caller's transaction.
import { createTaskQueue } from '../domain/createTaskQueue';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs several statements that take no parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export class Database {
  private readonly enqueue = createTaskQueue();

  constructor(private readonly connection: SqlConnection) {}

  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
    return this.enqueue(() => this.connection.query<Row>(sql, params));
  }

  run(sql: string, params?: SqlValue[]): Promise<void> {
    return this.enqueue(() => this.connection.run(sql, params));
  }

  /** task must use the connection that it is given: a call to this Database would wait forever. */
  runTransaction<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      await this.connection.execute('BEGIN');
      try {
        const result = await task(this.connection);
        await this.connection.execute('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back by itself, and that error must not hide this one.
        await Promise.allSettled([this.connection.execute('ROLLBACK')]);
        throw error;
      }
    });
  }

  /** Applies the migrations that the file has not had yet. Index n leads to version n + 1. */
  migrate(migrations: readonly string[]): Promise<void> {
    return this.runTransaction(async (connection) => {
      const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
      const version = row?.user_version ?? 0;
      if (version > migrations.length) {
        throw new Error(`database version ${version} is newer than ${migrations.length}`);
      }
      if (version === migrations.length) return;
      for (const sql of migrations.slice(version)) await connection.execute(sql);
      await connection.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  }
}
