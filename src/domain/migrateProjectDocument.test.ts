import fc from 'fast-check';
import { buildLinkedDocument } from '../../test/buildLinkedDocument';
import { migrateProjectDocument } from './migrateProjectDocument';
import { SCHEMA_VERSION } from './projectDocument';

const document = buildLinkedDocument();
const haveReason = (key) => expect.objectContaining({ reason: { key } });

test('a current document passes through JSON unchanged', () => {
  expect(migrateProjectDocument(JSON.parse(JSON.stringify(document)))).toEqual(document);
});

test('a newer document is refused as newer, not as damaged', () => {
  expect(() => migrateProjectDocument({ schemaVersion: SCHEMA_VERSION + 1 })).toThrow(
    haveReason('projects.newerVersion'),
  );
});

test('two tags with one id are refused, since a binding could mean either', () => {
  const [connection] = document.connections;
  const connections = [connection, { ...connection, id: 'other' }];
  expect(() => migrateProjectDocument({ ...document, connections })).toThrow('occurs twice');
});

test('a binding to a tag that does not exist is cleared', () => {
  const migrated = migrateProjectDocument({ ...document, connections: [] });
  expect(migrated.panels[0].widgets[0].bindings).toEqual({ value: null, write: null });
});

test('arbitrary JSON is refused as damaged', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (project) => {
      expect(() => migrateProjectDocument({ ...document, project })).toThrow(
        haveReason('projects.unreadable'),
      );
    }),
  );
});
