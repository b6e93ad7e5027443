import { z } from 'zod';
import { buildLinkedDocument } from '../../test/buildLinkedDocument';
import { openTestDatabase } from '../../test/openTestDatabase';
import { deletePanel, renameProject, upsertPanel } from '../domain/documentEdits';
import { createDeviceState } from './createDeviceState';
import { ProjectRepository } from './ProjectRepository';

const document = buildLinkedDocument();

async function createRepository() {
  const database = await openTestDatabase();
  const repository = new ProjectRepository(database);
  await repository.save(document);
  return { database, repository };
}

test('a saved project loads equal, whatever its texts hold', async () => {
  const { repository } = await createRepository();
  const renamed = renameProject(document, `'); DROP TABLE projects; -- \u0000 ⚙️`);
  await repository.save(renamed, document);
  expect(await repository.load(['project'])).toEqual([{ document: renamed, localRevision: 2 }]);
});

test('projects that load together keep their own parts, even with equal ids', async () => {
  const { repository } = await createRepository();
  const other = upsertPanel(
    { ...document, project: { ...document.project, id: 'other' } },
    { ...document.panels[0], name: 'Other' },
  );
  await repository.save(other);
  const storedProjects = await repository.load(['project', 'other']);
  expect(new Set(storedProjects.map((stored) => stored.document))).toEqual(
    new Set([document, other]),
  );
});

test('a save writes the project row and the changed panel only', async () => {
  const { database, repository } = await createRepository();
  const countChanges = async () => (await database.query('SELECT total_changes() AS n'))[0].n;
  const changeCountBefore = await countChanges();
  await repository.save(upsertPanel(document, { ...document.panels[1], name: 'New' }), document);
  expect((await countChanges()) - changeCountBefore).toBe(2);
});

test('the row of a deleted panel is removed', async () => {
  const { database, repository } = await createRepository();
  await repository.save(deletePanel(document, 'details'), document);
  expect(await database.query("SELECT id FROM project_parts WHERE kind = 'panel'")).toEqual([
    { id: 'overview' },
  ]);
});

test.each([
  ["UPDATE project_parts SET json = '{' WHERE id = 'plc'", 'projects.unreadable'],
  ["DELETE FROM project_parts WHERE id = 'details'", 'projects.unreadable'],
  ["UPDATE projects SET json = json_set(json, '$.schemaVersion', 99)", 'projects.newerVersion'],
])('after %s, the project is listed by name with its reason', async (sql, key) => {
  const { database, repository } = await createRepository();
  await database.run(sql);
  expect(await repository.load(['project'])).toEqual([
    {
      unreadable: { id: 'project', name: 'Test rig', reason: { key } },
    },
  ]);
});

test("deleting a project deletes its device state, and no one else's", async () => {
  const { database, repository } = await createRepository();
  const deviceState = createDeviceState(database);
  const tables = ['project', undefined].map((id) => deviceState.openTable('note', z.string(), id));
  for (const table of tables) await table.set('key', 'value');
  await repository.delete('project');
  expect(await Promise.all(tables.map((table) => table.get('key')))).toEqual([undefined, 'value']);
});
