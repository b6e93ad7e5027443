// What each release stored must open, whole. The fixtures of a release never change.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openSqlJsConnection } from '../../dev/openSqlJsConnection';
import { migrateProjectDocument } from '../../src/domain/migrateProjectDocument';
import { SCHEMA_VERSION } from '../../src/domain/projectDocument';
import { readProjectArchive } from '../../src/services/project-files/projectArchive';
import { Database } from '../../src/storage/Database';
import { PROJECT_MIGRATIONS } from '../../src/storage/projectMigrations';
import { ProjectRepository } from '../../src/storage/ProjectRepository';

const RELEASES_DIRECTORY = path.join(__dirname, '../fixtures/releases');
const releases = readdirSync(RELEASES_DIRECTORY);

const readFixture = (release, name) => readFileSync(path.join(RELEASES_DIRECTORY, release, name));
const readDocument = (release) => JSON.parse(readFixture(release, 'document.json').toString());
const calculateHash = async (bytes) => createHash('sha256').update(bytes).digest('hex');

describe.each(releases)('release %s', (release) => {
  const expectedDocument = { ...readDocument(release), schemaVersion: SCHEMA_VERSION };

  test('its database opens', async () => {
    const connection = await openSqlJsConnection();
    await connection.execute(readFixture(release, 'projects.sql').toString());
    const database = new Database(connection);
    await database.migrate(PROJECT_MIGRATIONS);
    const [stored] = await new ProjectRepository(database).load([expectedDocument.project.id]);
    expect(stored.document).toMatchObject(expectedDocument);
  });

  test('its project file opens', async () => {
    const archive = new Uint8Array(readFixture(release, 'project.tagdeck'));
    const { document } = await readProjectArchive(archive, { calculateHash });
    expect(document).toMatchObject(expectedDocument);
  });
});

test('no field with a default was added without raising SCHEMA_VERSION', () => {
  const current = releases.map(readDocument).find((item) => item.schemaVersion === SCHEMA_VERSION);
  expect(migrateProjectDocument(current)).toEqual(current);
});
