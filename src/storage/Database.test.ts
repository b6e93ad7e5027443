import { openTestDatabase } from '../../test/openTestDatabase';

const CREATE_TABLE = 'CREATE TABLE items (name TEXT)';

test('a statement that arrives during a transaction survives its rollback', async () => {
  const database = await openTestDatabase([CREATE_TABLE]);
  const transaction = database.runTransaction(async (connection) => {
    await connection.run("INSERT INTO items VALUES ('rolled back')");
    throw new Error('disk full');
  });
  await database.run("INSERT INTO items VALUES ('kept')");
  await expect(transaction).rejects.toThrow('disk full');
  expect(await database.query('SELECT name FROM items')).toEqual([{ name: 'kept' }]);
});

test('only the migrations that a file has not had are applied', async () => {
  const database = await openTestDatabase([CREATE_TABLE]);
  await database.migrate([CREATE_TABLE, "INSERT INTO items VALUES ('second')"]);
  expect(await database.query('SELECT name FROM items')).toEqual([{ name: 'second' }]);
});

test('a file from a newer app is refused', async () => {
  const database = await openTestDatabase([CREATE_TABLE]);
  await expect(database.migrate([])).rejects.toThrow('version 1 is newer than 0');
});
