import { flushPromises } from '../../../test/FakeClock';
import { PROJECT_ID, shareProject, UNREACHABLE_ERROR } from '../../../test/shareProject';
import { scheduleSync } from './scheduleSync';

async function scheduleOwner() {
  const shared = await shareProject();
  const { owner } = shared;
  const sockets: Record<string, jest.Mock>[] = [];
  scheduleSync(owner.sync, {
    ...owner,
    usage: owner.acceptance.usage,
    createSocket() {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1) as unknown as WebSocket;
    },
  });
  await flushPromises();
  return { ...shared, sockets };
}

test('a server event applies the update', async () => {
  const { owner, member, sockets } = await scheduleOwner();
  await member.publish('Second');
  sockets[0]!.onmessage!({ data: '{"type":"revisionCreated"}' });
  await flushPromises();
  expect(owner.getName()).toBe('Second');
});

test('the edits of an open project become one revision when it is closed', async () => {
  const { server, owner } = await scheduleOwner();
  const release = owner.acceptance.usage.acquire(PROJECT_ID);
  for (const name of ['Second', 'Third']) {
    await owner.rename(name);
    await owner.clock.advance(5000);
  }
  release();
  await flushPromises();
  expect(server.listNames(PROJECT_ID)).toEqual(['First', 'Third']);
});

test('an outage is retried until the server answers', async () => {
  const { server, owner } = await scheduleOwner();
  const listProjects = jest.spyOn(owner.api, 'listProjects').mockRejectedValue(UNREACHABLE_ERROR);
  await owner.rename('Second');
  await owner.clock.advance(10_000);
  listProjects.mockRestore();
  await owner.clock.advance(30_000);
  expect(server.listNames(PROJECT_ID)).toEqual(['First', 'Second']);
});

test('a silent socket is replaced', async () => {
  const { owner, sockets } = await scheduleOwner();
  await owner.clock.advance(61_000);
  expect(sockets.map(({ close }) => close!.mock.calls.length)).toEqual([1, 0]);
});

test('after signing out, the socket is closed and nothing is sent', async () => {
  const { owner, sockets } = await scheduleOwner();
  const listProjects = jest.spyOn(owner.api, 'listProjects');
  owner.session.set(null);
  await owner.rename('Second');
  await owner.clock.advance(120_000);
  expect(sockets.map(({ close }) => close!.mock.calls.length)).toEqual([1]);
  expect(listProjects).not.toHaveBeenCalled();
});
