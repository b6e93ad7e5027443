import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { buildConnection, buildTag } from '../../../test/documentBuilders';
import { planFiles, readFixture, type FileContents } from '../../../test/importFiles';
import type { Connection } from '../../domain/connection';
import { upsertItems } from '../../domain/documentEdits';
import type { Tag } from '../../domain/tag';
import { buildImportedTags } from './applyImport';
import { formatTagCsv } from './tagdeckCsv';

async function importAll(
  files: FileContents,
  connection: Connection,
  { isWriteAccepted = false, ...answers } = {},
) {
  const plan = await planFiles(files, connection, answers);
  const selectedEntries = plan.newRows.filter((row) => row.kind === 'tag');
  const { addedTags, updatedTags } = buildImportedTags(
    plan,
    { selectedEntries, isWriteAccepted },
    connection,
    randomUUID,
  );
  return { ...connection, tags: upsertItems(connection.tags, [...updatedTags, ...addedTags]) };
}

const createBlockFile = (members: string, name = 'B') => ({
  'a.db': `DATA_BLOCK "${name}"\nSTRUCT ${members} END_STRUCT;\nBEGIN\nEND_DATA_BLOCK`,
});
const importBlock = (members: string) =>
  importAll(createBlockFile(members), buildConnection({ protocol: 'S7' }));
const listMissingNames = ({ tags }: Connection) =>
  tags.filter((tag) => tag.isMissingFromSource).map(({ name }) => name);

describe('importing again', () => {
  test('a vendor file never makes a tag writable', async () => {
    const { tags } = await importAll(
      { 'k.csv': readFixture('kepware-s7.csv') },
      buildConnection({ protocol: 'S7' }),
      { isWriteAccepted: true },
    );
    expect(tags.map(({ access }) => access)).toEqual(['Read', 'Read', 'Read', 'Read']);
  });

  test('a moved member keeps its id, name, access, scale and unit', async () => {
    const connection = await importBlock('speed : Int;');
    const tag: Tag = {
      ...connection.tags[0]!,
      name: 'Belt',
      access: 'ReadWrite',
      scaleMul: 0.1,
      unit: 'm/s',
    };
    const { tags } = await importAll(createBlockFile('added : Real; Speed : DInt;'), {
      ...connection,
      tags: [tag],
    });
    expect(tags[0]).toEqual({
      ...tag,
      address: 'DB7.DBD4',
      dataType: 'Int32',
      sourceName: 'B/Speed',
    });
  });

  test('a removed member is marked, until a later import has it again', async () => {
    const connection = await importAll(
      createBlockFile('b : Int;'),
      await importBlock('a : Int; b : Int;'),
    );
    expect(listMissingNames(connection)).toEqual(['B.a']);
    expect(
      listMissingNames(await importAll(createBlockFile('b : Int; a : Int;'), connection)),
    ).toEqual([]);
  });

  test('a member whose offset is no longer known is marked', async () => {
    const connection = await importAll(
      createBlockFile('x : "Absent"; a : Int;'),
      await importBlock('a : Int;'),
    );
    expect(listMissingNames(connection)).toEqual(['B.a']);
  });

  test('another block with the same members leaves the first one alone', async () => {
    const connection = await importBlock('a : Int;');
    const { tags } = await importAll(createBlockFile('a : Int;', 'C'), connection, {
      dbNumbers: new Map([['C', 8]]),
    } as object);
    expect(tags).toMatchObject([connection.tags[0], { name: 'C.a', address: 'DB8.DBW0' }]);
  });

  test('an element of a closed array is found', async () => {
    const tags = [buildTag({ address: 'DB7.DBW100000', sourceName: 'B/log[50000]' })];
    const plan = await planFiles(
      createBlockFile('a : Int; log : Array[0..59999] of Int;'),
      buildConnection({ protocol: 'S7', tags }),
    );
    expect(plan.updates).toMatchObject([{ after: { address: 'DB7.DBW100002' } }]);
  });

  test('a renamed file is recognized by its rows', async () => {
    const header = 'Name,Address,Type\nA,40001,U16\nB,40002,U16\n';
    const connection = await importAll({ 'map.csv': `${header}C,40003,U16` }, buildConnection());
    const { tags } = await importAll({ 'map (1).csv': `${header}C,40009,U16` }, connection);
    expect(tags.map(({ address }) => address)).toEqual(['40001', '40002', '40009']);
  });

  test('an inserted row of equal name moves no tag', async () => {
    const rows = 'P,40002,U16\nP,40003,U16';
    const connection = await importAll(
      { 'map.csv': `Name,Address,Type\n${rows}` },
      buildConnection(),
    );
    const { tags } = await importAll(
      { 'map.csv': `Name,Address,Type\nP,40001,U16\n${rows}` },
      connection,
    );
    expect(tags).toMatchObject([...connection.tags, { name: 'P 2', address: '40001' }]);
  });

  test('a Logix CSV does not mark the members that only an L5X file lists', async () => {
    const tags = [buildTag({ address: 'Motor1.Speed', sourceName: 'Controller/Motor1.Speed' })];
    const plan = await planFiles(
      { 'a.csv': readFixture('logix-tags.csv') },
      buildConnection({ protocol: 'Logix', tags }),
    );
    expect(plan.missingTags).toEqual([]);
  });
});

describe('our own CSV', () => {
  const connection = buildConnection({
    tags: [
      buildTag({
        id: 'power',
        name: '=Power',
        access: 'ReadWrite',
        scaleMul: 1.234,
        scaleOff: -5,
        unit: '°C',
        noDataValue: -32_768,
        scaleFactorTagId: 'factor',
        sourceName: 'map/Power',
      }),
      buildTag({ id: 'factor', name: 'Factor', address: 'ir:1', isMissingFromSource: true }),
      buildTag({
        name: 'Orphan',
        address: '00001',
        dataType: 'Bool',
        isInverted: true,
        isReadOnlyOnDevice: true,
      }),
      buildTag({
        name: 'Serial',
        dataType: 'String',
        stringLength: 12,
        byteOrder: 'BADC',
        description: 'a;"b"\nc',
      }),
      buildTag({ name: 'Energy', scaleFactorTagId: null, namespaceUri: 'urn:plant' }),
    ],
  });
  const files = { 'tags.csv': formatTagCsv(connection) };

  test('keeps every field in a new connection', async () => {
    const { tags } = await importAll(files, buildConnection(), { isWriteAccepted: true });
    const expectedTags = connection.tags.map((tag, index) => ({ ...tag, id: tags[index]!.id }));
    expectedTags[0]!.scaleFactorTagId = tags[1]!.id;
    expect(tags).toEqual(expectedTags);
  });

  test('changes nothing in its own connection', async () => {
    const plan = await planFiles(files, connection);
    expect(plan.updates.filter((update) => update.isChanged || update.needsAcceptance)).toEqual([]);
    expect((await importAll(files, connection)).tags).toEqual(connection.tags);
  });

  test('a new writable tag is Read without acceptance', async () => {
    expect((await importAll(files, buildConnection())).tags[0]!.access).toBe('Read');
  });

  test('a writable tag with a changed address is Read without acceptance', async () => {
    const { tags } = await importAll(
      { 'tags.csv': files['tags.csv'].replace('40001', '40002') },
      connection,
    );
    expect(tags[0]).toMatchObject({ id: 'power', address: '40002', access: 'Read' });
  });

  test.each([
    ['gains a factor that the file adds', undefined, 'factor'],
    ['gets such a factor in place of a deleted one', null, 'factor'],
    ['loses a deleted factor', null, undefined],
  ])('a writable tag that %s is Read without acceptance', async (_name, previousId, nextId) => {
    const setpoint = buildTag({ access: 'ReadWrite', scaleFactorTagId: previousId });
    const factor = buildTag({ id: 'factor', name: 'Factor', address: 'ir:1' });
    const exportedTags = [{ ...setpoint, scaleFactorTagId: nextId }, factor];
    const csv = formatTagCsv(buildConnection({ tags: exportedTags }));
    const { tags } = await importAll({ 'tags.csv': csv }, buildConnection({ tags: [setpoint] }));
    expect(tags[0]!.access).toBe('Read');
  });

  test('an address that was edited to another namespace loses the old namespace URI', async () => {
    const tag = buildTag({ address: 'ns=2;s=Run', namespaceUri: 'urn:line1' });
    const server = buildConnection({ protocol: 'OpcUa', tags: [tag] });
    const csv = formatTagCsv(server).replace('ns=2', 'ns=3');
    expect((await importAll({ 'tags.csv': csv }, server)).tags).toMatchObject([
      { address: 'ns=3;s=Run', namespaceUri: undefined },
    ]);
  });

  test.each([
    ['keeps its name', 'Power', '40002'],
    ['is renamed', 'Power1', '40001'],
  ])('a row copied above one that %s does not take its tag', async (_case, name, address) => {
    const original = buildTag({ name: 'Power', address: '40001', sourceName: 'map/Power' });
    const rows = [
      { ...original, name: 'Power2', address: '40011' },
      { ...original, name, address },
    ];
    const csv = formatTagCsv(buildConnection({ tags: rows }));
    const { tags } = await importAll({ 'tags.csv': csv }, buildConnection({ tags: [original] }));
    expect(tags).toMatchObject([
      { id: original.id, name, address },
      { name: 'Power2', address: '40011' },
    ]);
  });

  test('keeps any text and any scale', async () => {
    const scaleArbitrary = fc
      .double({ noNaN: true, noDefaultInfinity: true })
      .filter((value) => value !== 0);
    await fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'grapheme', maxLength: 30 }),
        scaleArbitrary,
        async (description, scaleMul) => {
          const csv = formatTagCsv(
            buildConnection({ tags: [buildTag({ description, scaleMul })] }),
          );
          expect((await importAll({ 'a.csv': csv }, buildConnection())).tags).toMatchObject([
            { description, scaleMul },
          ]);
        },
      ),
    );
  });
});
