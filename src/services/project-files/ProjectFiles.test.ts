import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import {
  calculateHash,
  createTestInstallation,
  PNG_BYTES,
  type TestInstallation,
} from '../../../test/createTestInstallation';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../../../test/documentBuilders';
import { reassignIds } from '../../domain/duplicateProject';
import { ReasonError } from '../../domain/message';
import type { ProjectDocument } from '../../domain/projectDocument';
import { readProjectArchive } from './projectArchive';

const IMAGE_HASH = calculateHash(PNG_BYTES);
const IMAGE_NAME = `images/${IMAGE_HASH}`;
const MEGABYTE = 1024 * 1024;

function listIds(document: ProjectDocument): string[] {
  return [...reassignIds(document, (id) => id).newIds.keys()];
}

async function exportProject(installation: TestInstallation, id: string): Promise<Uint8Array> {
  await installation.projectFiles.exportProject(installation.projects.getDocument(id)!);
  return installation.fileExchange.shareFile.mock.lastCall[1];
}

async function pickFile({ fileExchange, projectFiles }: TestInstallation, bytes: Uint8Array) {
  fileExchange.pickFiles.mockResolvedValue([
    { byteCount: bytes.length, readBytes: async () => bytes },
  ]);
  return (await projectFiles.pickFile())!;
}

async function addProject(installation: TestInstallation, bytes: Uint8Array) {
  return (await installation.projectFiles.addProject(await pickFile(installation, bytes)))!;
}

async function replaceProject(installation: TestInstallation, bytes: Uint8Array) {
  const file = await pickFile(installation, bytes);
  const [replaced] = installation.projectFiles.listReplaceableProjects(file);
  return installation.projectFiles.replaceProject(file, replaced!);
}

async function exportSample(tagId: string = randomUUID()) {
  const [source, target] = [await createTestInstallation(), await createTestInstallation()];
  const widgets = [
    buildWidget({ type: 'switch', bindings: { value: tagId }, props: { caption: 'Süd "1" [{\\' } }),
    buildWidget({ type: 'image', props: { imageHash: await source.images.addImage(PNG_BYTES) } }),
  ];
  const original = buildDocument({
    panels: [buildPanel({ widgets })],
    connections: [buildConnection({ tags: [buildTag({ id: tagId, access: 'ReadWrite' })] })],
  });
  await source.projects.putProject(original);
  return { source, target, original, archive: await exportProject(source, original.project.id) };
}

describe('import', () => {
  test.each([randomUUID(), 'not-a-uuid'])('is equal except for its ids', async (tagId) => {
    const { target, original, archive } = await exportSample(tagId);
    const imported = await addProject(target, archive);
    const [oldIds, newIds] = [listIds(original), listIds(imported)];
    const expected = reassignIds(original, (id) => newIds[oldIds.indexOf(id)]!).document;
    expected.project.originProjectId = original.project.id;
    expect(imported).toEqual(expected);
    expect(new Set([...oldIds, ...newIds]).size).toBe(2 * oldIds.length);
    expect(await target.images.readImage(IMAGE_HASH)).toEqual(PNG_BYTES);
  });

  test('Keep both shares no id and no name with the first import', async () => {
    const { target, archive } = await exportSample();
    const first = await addProject(target, archive);
    const second = await addProject(target, archive);
    expect(listIds(second).filter((id) => listIds(first).includes(id))).toEqual([]);
    expect(second.project.name).toBe('Test rig 2');
  });

  test('Replace keeps the local ids', async () => {
    const { source, target, original, archive } = await exportSample();
    const imported = await addProject(target, archive);
    await source.edit(original.project.id, ({ panels }) => (panels[0]!.name = 'Newer'));
    const replaced = await replaceProject(target, await exportProject(source, original.project.id));
    expect(listIds(replaced)).toEqual(listIds(imported));
    expect(replaced.panels[0]!.name).toBe('Newer');
  });

  test('Replace on the exporting device restores the same document', async () => {
    const { source, original, archive } = await exportSample();
    expect(await replaceProject(source, archive)).toEqual(original);
  });

  test('ids survive a round trip, also those that the other device created', async () => {
    const { source, target, original, archive } = await exportSample();
    const { id } = (await addProject(target, archive)).project;
    await target.edit(id, ({ connections }) => connections[0]!.tags.push(buildTag()));
    const targetIds = listIds(target.projects.getDocument(id)!);

    const atSource = await replaceProject(source, await exportProject(target, id));
    const atTarget = await replaceProject(target, await exportProject(source, original.project.id));

    expect(listIds(atSource)).toEqual(expect.arrayContaining(listIds(original)));
    expect(listIds(atTarget)).toEqual(targetIds);
  });

  test('at the tier limit, a new project is not stored', async () => {
    const { target, archive } = await exportSample();
    target.entitlements.requestAccess.mockResolvedValue(false);
    expect(await addProject(target, archive)).toBeNull();
    expect([target.projects.listDocuments(), await target.imageFiles.list()]).toEqual([[], []]);
  });

  test('Replace asks nothing of the tier', async () => {
    const { source, archive } = await exportSample();
    await replaceProject(source, archive);
    expect(source.entitlements.requestAccess).not.toHaveBeenCalled();
  });

  test('a file over 100 MB is refused unread', async () => {
    const { fileExchange, projectFiles } = await createTestInstallation();
    const readBytes = jest.fn();
    fileExchange.pickFiles.mockResolvedValue([{ byteCount: 101 * MEGABYTE, readBytes }]);
    await expect(projectFiles.pickFile()).rejects.toThrow('archive is too large');
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('bad archives', () => {
  const hasher = { calculateHash: async (bytes: Uint8Array) => calculateHash(bytes) };
  let archive: Uint8Array;
  beforeAll(async () => ({ archive } = await exportSample()));

  function changeManifest(entries: Unzipped, fields: object): void {
    const manifest = JSON.parse(strFromU8(entries['manifest.json']!));
    entries['manifest.json'] = strToU8(JSON.stringify({ ...manifest, ...fields }));
  }

  function setDocument(entries: Unzipped, text: string): void {
    entries['project.json'] = strToU8(text);
    changeManifest(entries, { documentSha256: calculateHash(entries['project.json']) });
  }

  /** Overwrites the unpacked size of every entry in the central directory. */
  function declareSizes(zip: Uint8Array, byteCount: number): Uint8Array {
    const buffer = Buffer.from(zip);
    const signature = 'PK\x01\x02';
    for (
      let index = buffer.indexOf(signature);
      index >= 0;
      index = buffer.indexOf(signature, index + 1)
    ) {
      buffer.writeUInt32LE(byteCount, index + 24);
    }
    return buffer;
  }

  async function readReasonKey(bytes: Uint8Array): Promise<string> {
    const error = await readProjectArchive(bytes, hasher).catch((cause) => cause);
    return error.reason.key.split('.').at(-1);
  }

  test.each<[string, (entries: Unzipped) => unknown, string]>([
    ['no manifest', (entries) => delete entries['manifest.json'], 'notProjectFile'],
    ['a newer format', (entries) => changeManifest(entries, { formatVersion: 2 }), 'newerVersion'],
    ['another origin', (entries) => changeManifest(entries, { originProjectId: 'x' }), 'damaged'],
    ['a changed byte', (entries) => (entries['project.json']![40]! ^= 1), 'damaged'],
    ['a newer schema', (entries) => setDocument(entries, '{"schemaVersion":99}'), 'newerVersion'],
    ['an invalid document', (entries) => setDocument(entries, '{"schemaVersion":1}'), 'unreadable'],
    ['deep nesting', (entries) => setDocument(entries, '['.repeat(100_000)), 'tooDeep'],
    ['a parent path', (entries) => (entries['images/../../x'] = PNG_BYTES), 'unsafePath'],
    ['an absolute path', (entries) => (entries['/x'] = PNG_BYTES), 'unsafePath'],
    ['no image', (entries) => delete entries[IMAGE_NAME], 'damagedImage'],
    ['another image', (entries) => (entries[IMAGE_NAME] = PNG_BYTES.slice(0, 5)), 'damagedImage'],
    [
      'a large image',
      (entries) => (entries[IMAGE_NAME] = new Uint8Array(5 * MEGABYTE + 1)),
      'imageTooLarge',
    ],
    [
      'a large document',
      (entries) => (entries['project.json'] = new Uint8Array(10 * MEGABYTE + 1)),
      'documentTooLarge',
    ],
  ])('%s is refused', async (_name, change, expectedKey) => {
    const entries = unzipSync(archive);
    change(entries);
    expect(await readReasonKey(zipSync(entries, { level: 0 }))).toBe(expectedKey);
  });

  test('declared sizes over 100 MB in total are refused', async () => {
    const zip = zipSync(unzipSync(archive), { level: 0 });
    expect(await readReasonKey(declareSizes(zip, 40 * MEGABYTE))).toBe('archiveTooLarge');
  });

  test('an entry that expands past its limit is refused whatever size it declares', async () => {
    const zip = zipSync({ [IMAGE_NAME]: new Uint8Array(6 * MEGABYTE) }, { level: 1 });
    expect(await readReasonKey(declareSizes(zip, 10))).toBe('imageTooLarge');
  });

  test('a damaged or truncated archive gives the same project or a reason', async () => {
    const expected = await readProjectArchive(archive, hasher);
    const offset = fc.nat(archive.length - 1);
    await fc.assert(
      fc.asyncProperty(offset, fc.nat(255), fc.boolean(), async (index, byte, isTruncated) => {
        const bytes = archive
          .slice(0, isTruncated ? index : undefined)
          .fill(byte, index, index + 1);
        const result = await readProjectArchive(bytes, hasher).catch((error) => error);
        if (!(result instanceof ReasonError)) expect(result).toEqual(expected);
      }),
      { numRuns: 300 },
    );
  });
});
