import { randomUUID } from 'node:crypto';
import {
  createTestInstallation,
  type TestInstallation,
} from '../../../test/createTestInstallation';
import { buildRunDocument } from '../../../test/createTestRuntime';
import { FakeDevice } from '../../../test/FakeDriver';
import { duplicateProject } from '../../domain/duplicateProject';
import type { ProjectDocument } from '../../domain/projectDocument';
import { resolveTagAddress } from '../../drivers/registry';
import { ProjectBusyError } from './AcceptanceService';
import { createGuardedRuntime } from './createGuardedRuntime';

const DOCUMENT = buildRunDocument({ speed: { address: '40001' } });
const MOVED_TAG_DOCUMENT = buildRunDocument({ speed: { address: '40002' } });
const CONNECTION = DOCUMENT.connections[0]!;
const WRITE = { tagId: 'speed', value: 5 };

function addRuntime(installation: TestInstallation) {
  const device = new FakeDevice();
  const runtime = createGuardedRuntime(installation.acceptance, {
    ...installation,
    createDriver: device.createDriver,
    createId: randomUUID,
    resolveAddress: resolveTagAddress,
  });
  async function run(document = installation.projects.getDocument('project')!) {
    const session = runtime.startSession(document);
    await installation.clock.advance(0);
    return session;
  }
  return { ...installation, device, runtime, run };
}

/** incoming arrives from a file or the server, in place of the user's own project. */
async function receiveDocument(incoming: ProjectDocument, own?: ProjectDocument) {
  const installation = await createTestInstallation();
  if (own) await installation.projects.putProject(own);
  await installation.acceptance.applyDocument(incoming, own);
  return addRuntime(installation);
}

test('a run, a preview, a Test and a browser create no driver for an unaccepted host', async () => {
  const { clock, device, runtime, run } = await receiveDocument(DOCUMENT);
  (await run()).retryConnection('plc');
  runtime.openPreview('project').setTags([{ connection: CONNECTION, tag: CONNECTION.tags[0]! }]);
  runtime.openBrowser(CONNECTION);
  const report = await runtime.testConnection('project', CONNECTION);
  await clock.advance(60_000);
  expect(report.reason).toEqual({ key: 'projectFiles.review.hostBlocked' });
  expect(device.drivers).toEqual([]);
});

test('accepting connects the waiting run and lets it write', async () => {
  const { acceptance, clock, device, run } = await receiveDocument(DOCUMENT);
  const session = await run();
  await acceptance.accept(DOCUMENT);
  await clock.advance(0);
  await session.writeTag(WRITE);
  expect(device.writes).toEqual([['40001', 5]]);
});

test('a host that is accepted without a network connects when the network returns', async () => {
  const { acceptance, clock, isOnline, run } = await receiveDocument(DOCUMENT);
  const session = await run();
  isOnline.set(false);
  await acceptance.accept(DOCUMENT);
  isOnline.set(true);
  await clock.advance(0);
  expect(session.connections.get()[0].state).toBe('Connected');
});

test('a changed write target on an accepted host is read but not written', async () => {
  const { device, run } = await receiveDocument(MOVED_TAG_DOCUMENT, DOCUMENT);
  const session = await run();
  await session.writeTag(WRITE);
  expect(session.getValue('speed').quality).toBe('Good');
  expect(device.writes).toEqual([]);
});

test("clearing the caller's own write block does not clear that of a review", async () => {
  const session = await (await receiveDocument(MOVED_TAG_DOCUMENT, DOCUMENT)).run();
  session.setWriteBlock(null);
  expect(await session.writeTag(WRITE)).toMatchObject({ result: 'Refused' });
});

test("accepting does not clear the caller's own write block", async () => {
  const { acceptance, run } = await receiveDocument(MOVED_TAG_DOCUMENT, DOCUMENT);
  const session = await run();
  session.setWriteBlock({ key: 'runtime.cancelled' });
  await acceptance.accept(MOVED_TAG_DOCUMENT);
  expect(session.writeBlock.get()).toEqual({ key: 'runtime.cancelled' });
});

test('a restart does not accept anything', async () => {
  const { database } = await receiveDocument(DOCUMENT);
  const { device, run } = addRuntime(await createTestInstallation(database));
  await run();
  expect(device.drivers).toEqual([]);
});

test('a later revision without changes does not accept anything', async () => {
  const { acceptance, device, run } = await receiveDocument(DOCUMENT);
  await acceptance.applyDocument({ ...DOCUMENT }, DOCUMENT);
  await run();
  expect(device.drivers).toEqual([]);
});

test('a duplicate is unaccepted even after its source is accepted', async () => {
  const { acceptance, device, run } = await receiveDocument(DOCUMENT);
  const copy = duplicateProject(DOCUMENT, { name: 'Copy', now: '', createId: randomUUID });
  await acceptance.copyForDuplicate(copy.newIds);
  await acceptance.accept(DOCUMENT);
  const session = await run(copy.document);
  expect(session.writeBlock.get()).not.toBeNull();
  expect(device.drivers).toEqual([]);
});

test("the user's own edits need no acceptance", async () => {
  const { acceptance, device, edit, run } = await receiveDocument(DOCUMENT);
  await acceptance.accept(DOCUMENT);
  await edit('project', ({ connections }) => {
    connections[0]!.host = '127.0.0.2';
    connections[0]!.tags[0]!.address = '40007';
  });
  await (await run()).writeTag(WRITE);
  expect(device.writes).toEqual([['40007', 5]]);
});

test('the endpoint from before a change stays reachable, for a pending release', async () => {
  const { acceptance } = await receiveDocument(
    buildRunDocument({}, { params: { unitId: 2 } }),
    DOCUMENT,
  );
  expect(acceptance.findBlockingProjectId(CONNECTION)).toBeUndefined();
});

test('the review of an earlier version accepts nothing', async () => {
  const { acceptance } = await receiveDocument(DOCUMENT);
  await acceptance.applyDocument(MOVED_TAG_DOCUMENT, DOCUMENT);
  await expect(acceptance.accept(DOCUMENT)).rejects.toThrow('changed during its review');
});

test('a running project is replaced only after its run has stopped', async () => {
  const { acceptance, run } = await receiveDocument(DOCUMENT);
  const session = await run();
  const replace = () => acceptance.applyDocument(MOVED_TAG_DOCUMENT, DOCUMENT);
  await expect(replace()).rejects.toThrow(ProjectBusyError);
  await session.stop();
  await expect(replace()).resolves.toBe(2);
});

test('a project with unsaved edits is not replaced', async () => {
  const { acceptance, projects } = await receiveDocument(DOCUMENT);
  projects.editProject('project', (document) => ({ ...document, panels: [] }));
  await expect(
    acceptance.applyDocument(MOVED_TAG_DOCUMENT, projects.getDocument('project')),
  ).rejects.toThrow('unsaved edits');
});
