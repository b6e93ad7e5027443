import { randomUUID } from 'node:crypto';
import { buildLinkedDocument } from '../../test/buildLinkedDocument';
import { duplicateProject, reassignIds } from './duplicateProject';

const source = buildLinkedDocument();
const options = { name: 'Copy', now: '2026-02-01T00:00:00.000Z', createId: randomUUID };

test('no id of the source is left anywhere in a duplicate', () => {
  const { document, newIds } = duplicateProject(source, options);
  const json = JSON.stringify(document);
  expect([...newIds.keys()].filter((id) => json.includes(`:"${id}"`))).toEqual([]);
});

test('every reference of a duplicate points to the copy of its target', () => {
  const prefixed = reassignIds(source, (id) => `copy-${id}`).document;
  expect(reassignIds(prefixed, (id) => id.slice('copy-'.length)).document).toEqual(source);
});

test('a copy of an example is an ordinary project', () => {
  const example = { ...source, project: { ...source.project, isExample: true } };
  expect(duplicateProject(example, options).document.project.isExample).toBe(false);
});
