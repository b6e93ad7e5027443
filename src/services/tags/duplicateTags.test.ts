import { randomUUID } from 'node:crypto';
import { buildLinkedDocument } from '../../../test/buildLinkedDocument';
import { buildConnection, buildDocument, buildTag } from '../../../test/documentBuilders';
import { addConnectionCopy, duplicateTags } from './duplicateTags';

const document = buildLinkedDocument();
const [connection] = document.connections;

function duplicateDrive(options = {}, tags = connection.tags) {
  const defaults = {
    name: { find: 'D1', replaceWith: 'D2' },
    address: { find: '', replaceWith: '' },
    addressOffset: 10,
    copyCount: 1,
  };
  return duplicateTags(document, connection, tags, { ...defaults, ...options }, randomUUID);
}

const haveReason = (key) => expect.objectContaining({ reason: expect.objectContaining({ key }) });

test('eleven copies count up the name and repeat the offset', () => {
  const { copies } = duplicateDrive({ copyCount: 11 });
  expect(copies).toHaveLength(33);
  expect(copies[30]).toMatchObject({ name: 'D12_Speed', address: '40111' });
});

test('each copy gets its own alarm, under its own name', () => {
  const { document: edited, copies } = duplicateDrive({ copyCount: 2 });
  expect(edited.alarms.slice(1)).toMatchObject([
    { tagId: copies[0].id, message: 'D2 too fast' },
    { tagId: copies[3].id, message: 'D3 too fast' },
  ]);
});

test('a number in a description or an alarm message is not taken for the drive number', () => {
  const text = 'Drive 1 above 1500 rpm';
  const [speed] = connection.tags;
  const { document: edited, copies } = duplicateTags(
    { ...document, alarms: [{ ...document.alarms[0], message: text }] },
    connection,
    [{ ...speed, description: text }],
    {
      name: { find: '1', replaceWith: '2' },
      address: { find: '', replaceWith: '' },
      addressOffset: 10,
      copyCount: 1,
    },
    randomUUID,
  );
  const expected = 'Drive 2 above 1500 rpm';
  expect([copies[0].description, edited.alarms[1].message]).toEqual([expected, expected]);
});

test('a copy uses the copy of its scale factor', () => {
  const [speed, factor] = duplicateDrive().copies;
  expect(speed.scaleFactorTagId).toBe(factor.id);
});

test.each([
  ['no offset', { addressOffset: 0 }, 'tags.duplicate.addressInUse'],
  ['an offset into the originals', { addressOffset: 2 }, 'tags.duplicate.addressInUse'],
  ['an offset past the range', { addressOffset: 70_000 }, 'tags.duplicate.addressOutOfRange'],
  [
    'a part that a name lacks',
    { name: { find: 'Speed', replaceWith: 'X' } },
    'tags.duplicate.nameUnchanged',
  ],
  ['more than 500 tags', { copyCount: 166 }, 'validation.tagLimit'],
])('%s is refused', (_name, options, key) => {
  expect(() => duplicateDrive(options)).toThrow(haveReason(key));
});

test('a copy on the address of an unselected tag is refused', () => {
  const [speed] = connection.tags;
  expect(() => duplicateDrive({ addressOffset: 2 }, [speed])).toThrow(
    haveReason('tags.duplicate.addressInUse'),
  );
});

test.each([
  ['keeps the namespace URI within its namespace', 'D1', 'D2', 'urn:line1'],
  ['in another namespace loses the URI, which names the original', 'ns=2', 'ns=3', undefined],
])('a copy of an OPC UA tag %s', (_name, find, replaceWith, expectedUri) => {
  const tag = buildTag({ name: 'D1_Run', address: 'ns=2;s=D1.Run', namespaceUri: 'urn:line1' });
  const server = buildConnection({ protocol: 'OpcUa', tags: [tag] });
  const options = {
    name: { find: 'D1', replaceWith: 'D2' },
    address: { find, replaceWith },
    addressOffset: 0,
    copyCount: 1,
  };
  const serverDocument = buildDocument({ connections: [server] });
  const { copies } = duplicateTags(serverDocument, server, [tag], options, randomUUID);
  expect(copies[0].namespaceUri).toBe(expectedUri);
});

test('a copy of a connection refers to none of the original tags', () => {
  const copy = { ...connection, id: 'copy', name: 'Drive 2' };
  const edited = addConnectionCopy(document, connection, copy, randomUUID);
  const [speed, factor] = edited.connections[1].tags;
  expect(speed.scaleFactorTagId).toBe(factor.id);
  expect(edited.alarms[1]).toMatchObject({ tagId: speed.id, message: 'Drive 2: D1 too fast' });
});
