import { calculateHash, PNG_BYTES } from '../../../test/createTestInstallation';
import { buildDocument, buildWidget } from '../../../test/documentBuilders';
import {
  createDevice,
  PROJECT_ID,
  shareProject,
  UNREACHABLE_ERROR,
} from '../../../test/shareProject';

async function createConflict() {
  const shared = await shareProject();
  await shared.owner.publish('Theirs');
  await shared.member.publish('Mine');
  return { ...shared, conflict: shared.member.sync.getConflict(PROJECT_ID)! };
}

function addImageWidget(device: Awaited<ReturnType<typeof createDevice>>) {
  const widget = buildWidget({ type: 'image', props: { imageHash: calculateHash(PNG_BYTES) } });
  return device.edit(PROJECT_ID, ({ panels }) => panels[0]!.widgets.push(widget));
}

describe('backup', () => {
  test('a project that was not chosen is never uploaded', async () => {
    const { server, owner } = await shareProject();
    await owner.projects.putProject(buildDocument());
    await owner.sync.syncAll();
    expect([...server.histories.keys()]).toEqual([PROJECT_ID]);
  });

  test('an unchanged project adds no revision, also after a restart', async () => {
    const { server, owner } = await shareProject();
    const restarted = await createDevice(server, 'owner', owner.database);
    await restarted.sync.syncAll();
    expect(restarted.sync.getStatus(PROJECT_ID)).toBe('Synced');
    expect(server.listNames(PROJECT_ID)).toEqual(['First']);
  });

  test('an offline edit waits, and is uploaded after a restart', async () => {
    const { server, owner } = await shareProject();
    owner.isOnline.set(false);
    await owner.publish('Offline');
    expect(owner.sync.getStatus(PROJECT_ID)).toBe('UploadWaiting');
    await (await createDevice(server, 'owner', owner.database)).sync.syncAll();
    expect(server.listNames(PROJECT_ID)).toEqual(['First', 'Offline']);
  });

  test('an upload whose response was lost is no conflict with the next edit', async () => {
    const { server, owner } = await shareProject();
    const { uploadDocument } = owner.api;
    jest.spyOn(owner.api, 'uploadDocument').mockImplementationOnce(async (...parameters) => {
      await uploadDocument(...parameters);
      throw UNREACHABLE_ERROR;
    });
    await owner.publish('Second');
    await owner.publish('Third');
    expect(server.listNames(PROJECT_ID)).toEqual(['First', 'Second', 'Third']);
  });

  test('an edit made during an upload is uploaded by the next sync', async () => {
    const { server, owner } = await shareProject();
    const { uploadDocument } = owner.api;
    jest.spyOn(owner.api, 'uploadDocument').mockImplementationOnce(async (...parameters) => {
      await owner.rename('Third');
      return uploadDocument(...parameters);
    });
    await owner.publish('Second');
    await owner.sync.syncAll();
    expect(server.listNames(PROJECT_ID)).toEqual(['First', 'Second', 'Third']);
  });

  test('a project deleted on the server stays local and is not uploaded again', async () => {
    const { server, member } = await shareProject();
    server.histories.clear();
    await member.publish('Edited');
    expect(member.sync.getStatus(PROJECT_ID)).toBe('Removed');
    expect(server.histories.size).toBe(0);
  });

  test('another account does not sync the links of the first', async () => {
    const { server, owner } = await shareProject();
    owner.session.set(server.createSession('stranger', 'owner'));
    await owner.publish('Edited');
    expect(owner.sync.getStatus(PROJECT_ID)).toBe('NotLinked');
    expect(server.listNames(PROJECT_ID)).toEqual(['First']);
  });

  test('linking an equal copy again is no conflict', async () => {
    const { member } = await shareProject();
    await member.sync.stopSync(PROJECT_ID);
    await member.sync.startBackup(PROJECT_ID);
    expect(member.sync.getStatus(PROJECT_ID)).toBe('Synced');
  });

  test('a failure of one project does not stop the others', async () => {
    const { owner } = await shareProject();
    await addImageWidget(owner);
    await owner.projects.putProject(buildDocument({ project: { id: 'other' } }));
    await owner.sync.startBackup('other');
    expect([owner.sync.getStatus(PROJECT_ID), owner.sync.getStatus('other')]).toEqual([
      'Failed',
      'Synced',
    ]);
  });
});

describe('updates', () => {
  test('a download keeps every id and awaits acceptance', async () => {
    const { owner, member } = await shareProject();
    const document = member.projects.getDocument(PROJECT_ID)!;
    expect(document).toEqual(owner.projects.getDocument(PROJECT_ID));
    expect(member.acceptance.getReview(document)?.connections).toHaveLength(1);
  });

  test.each([
    ['owner', true],
    ['editor', false],
  ] as const)('at the tier limit, the download by an %s returns %s', async (role, expected) => {
    const device = await createDevice((await shareProject()).server, role);
    device.entitlements.requestAccess.mockResolvedValue(false);
    expect(await device.sync.downloadProject(PROJECT_ID)).toBe(expected);
    expect(device.projects.listDocuments()).toHaveLength(Number(expected));
  });

  test('a project in use is replaced only after it is released', async () => {
    const { owner, member } = await shareProject();
    const release = member.acceptance.usage.acquire(PROJECT_ID);
    await owner.publish('Second');
    await member.sync.syncAll();
    expect([member.getName(), member.sync.getStatus(PROJECT_ID)]).toEqual([
      'First',
      'UpdateAvailable',
    ]);
    release();
    await member.sync.syncAll();
    expect([member.getName(), member.sync.getStatus(PROJECT_ID)]).toEqual(['Second', 'Synced']);
  });

  test('an edit saved during a download is not overwritten', async () => {
    const { owner, member } = await shareProject();
    const { downloadDocument } = member.api;
    jest.spyOn(member.api, 'downloadDocument').mockImplementationOnce(async (...parameters) => {
      await member.rename('Mine');
      return downloadDocument(...parameters);
    });
    await owner.publish('Theirs');
    await member.sync.syncAll();
    await member.sync.syncAll();
    expect([member.getName(), member.sync.getStatus(PROJECT_ID)]).toEqual(['Mine', 'Conflict']);
  });

  test('a revision whose image cannot be downloaded is not applied', async () => {
    const { owner, member } = await shareProject();
    await owner.images.addImage(PNG_BYTES);
    await addImageWidget(owner);
    await owner.publish('Second');
    jest.spyOn(member.api, 'downloadImage').mockRejectedValue(UNREACHABLE_ERROR);
    await member.sync.syncAll();
    expect(member.getName()).toBe('First');
  });

  test('a revision from a newer app is reported and not applied', async () => {
    const { server, member } = await shareProject();
    server.histories.get(PROJECT_ID)!.push(new TextEncoder().encode('{"schemaVersion":99}'));
    await member.sync.syncAll();
    expect(member.sync.server.get().failures.get(PROJECT_ID)).toEqual({
      key: 'projects.newerVersion',
    });
    expect(member.getName()).toBe('First');
  });

  test("a viewer's edits stay local until they are discarded", async () => {
    const { server, member } = await shareProject('viewer');
    await member.publish('Mine');
    expect(member.sync.getStatus(PROJECT_ID)).toBe('ViewerEdits');
    await member.sync.discardLocalEdits(PROJECT_ID);
    expect([member.getName(), ...server.listNames(PROJECT_ID)]).toEqual(['First', 'First']);
  });

  test('a restore uploads the local edits first', async () => {
    const { server, owner } = await shareProject();
    await owner.rename('Second');
    await owner.sync.restoreRevision(PROJECT_ID, 1);
    expect(server.listNames(PROJECT_ID)).toEqual(['First', 'Second', 'First']);
    expect(owner.getName()).toBe('First');
  });
});

describe('conflicts', () => {
  test('both versions survive a restart', async () => {
    const { server, member } = await createConflict();
    const restarted = await createDevice(server, 'editor', member.database);
    expect(restarted.getName()).toBe('Mine');
    expect(restarted.sync.getConflict(PROJECT_ID)?.document.project.name).toBe('Theirs');
  });

  test('the stored version follows the server, and its images count as used', async () => {
    const { owner, member } = await createConflict();
    const hash = await owner.images.addImage(PNG_BYTES);
    await addImageWidget(owner);
    await owner.sync.syncAll();
    await member.sync.syncAll();
    expect(member.records.listConflictImageHashes()).toEqual([hash]);
    expect(await member.images.readImage(hash)).toEqual(PNG_BYTES);
  });

  test('keeping the local version leaves the other in the history', async () => {
    const { server, member, conflict } = await createConflict();
    await member.sync.resolveConflict(PROJECT_ID, conflict, 'local');
    expect(server.listNames(PROJECT_ID)).toEqual(['First', 'Theirs', 'Mine']);
  });

  test("the server's version can be chosen offline", async () => {
    const { member, conflict } = await createConflict();
    member.isOnline.set(false);
    await member.sync.resolveConflict(PROJECT_ID, conflict, 'server');
    expect([member.getName(), member.sync.getConflict(PROJECT_ID)]).toEqual(['Theirs', undefined]);
  });

  test('keeping the local version never overwrites a revision that was not shown', async () => {
    const { owner, member, conflict } = await createConflict();
    await owner.publish('Later');
    await member.sync.resolveConflict(PROJECT_ID, conflict, 'local');
    expect(member.sync.getConflict(PROJECT_ID)?.document.project.name).toBe('Later');
  });

  test('of two simultaneous uploads, one wins and the other becomes a conflict', async () => {
    const { owner, member } = await shareProject();
    await Promise.all([owner.rename('Theirs'), member.rename('Mine')]);
    await Promise.all([owner.sync.syncAll(), member.sync.syncAll()]);
    const statuses = [owner.sync.getStatus(PROJECT_ID), member.sync.getStatus(PROJECT_ID)];
    expect(statuses.sort()).toEqual(['Conflict', 'Synced']);
  });

  test('a server restored to an older state does not overwrite newer work', async () => {
    const { server, owner } = await shareProject();
    await owner.publish('Second');
    server.histories.get(PROJECT_ID)!.pop();
    await owner.sync.syncAll();
    expect([owner.getName(), owner.sync.getStatus(PROJECT_ID)]).toEqual(['Second', 'Conflict']);
  });
});
