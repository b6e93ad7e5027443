import { openDatabaseAsync } from 'expo-sqlite';
import { openSqliteConnection } from './openSqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('a statement without parameters binds none, not one undefined', async () => {
  const getAllAsync = jest.fn(async () => [{ n: 1 }]);
  openDatabaseAsync.mockResolvedValue({ getAllAsync });
  const connection = await openSqliteConnection('test.db');
  expect(await connection.query('SELECT 1 AS n')).toEqual([{ n: 1 }]);
  expect(getAllAsync).toHaveBeenCalledWith('SELECT 1 AS n', []);
});
