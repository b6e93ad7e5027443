// Each statement is a call to native code, so rows are inserted many at a time.
import type { SqlConnection, SqlValue } from '../Database';

const ROWS_PER_INSERT = 150;

/** command is the statement up to VALUES, such as "INSERT INTO events". */
export async function insertRows(
  connection: SqlConnection,
  command: string,
  rows: readonly SqlValue[][],
): Promise<void> {
  for (let index = 0; index < rows.length; index += ROWS_PER_INSERT) {
    const chunk = rows.slice(index, index + ROWS_PER_INSERT);
    const placeholders = chunk.map((row) => `(${row.map(() => '?').join()})`).join();
    await connection.run(`${command} VALUES ${placeholders}`, chunk.flat());
  }
}
