import {
  buildRunDocument,
  createTestRuntime,
  startTestSession,
} from '../../test/createTestRuntime';
import { ConnectionError, createClosedError } from '../drivers/ConnectionError';

const document = buildRunDocument({ speed: {}, level: {} });
const [connection] = document.connections;
const [speedTag, levelTag] = connection.tags;
const securityError = new ConnectionError('security', 'login refused', { key: 'faults.refused' });

function startWith(configure, runDocument = document) {
  const testRuntime = createTestRuntime();
  configure(testRuntime);
  return startTestSession(runDocument, testRuntime);
}

describe('the state machine', () => {
  test('an open socket is Connecting until the device answers', async () => {
    const { device, clock, getStatus } = await startWith(({ device }) => (device.isPaused = true));
    expect(getStatus().state).toBe('Connecting');
    device.resume();
    await clock.advance(0);
    expect(getStatus().state).toBe('Connected');
  });

  test('retries back off from 1 s to 30 s', async () => {
    const { clock, getStatus } = await startWith(
      ({ device }) => (device.connectError = createClosedError()),
    );
    const delays = [];
    while (delays.length < 7) {
      delays.push(getStatus().retryAtMs - clock.getMonotonicMs());
      await clock.advance(delays.at(-1));
    }
    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  test('an answer from the device resets the backoff', async () => {
    const { device, clock, getStatus } = await startWith(
      ({ device }) => (device.connectError = createClosedError()),
    );
    await clock.advance(3000);
    device.connectError = null;
    await clock.advance(4000);
    device.dropConnections();
    expect(getStatus().retryAtMs - clock.getMonotonicMs()).toBe(1000);
  });

  test('a refused login is retried only when the user asks', async () => {
    const { session, device, clock, isActive, isOnline, getStatus } = await startWith(
      ({ device }) => (device.connectError = securityError),
    );
    [isActive, isOnline].forEach((state) => [false, true].forEach(state.set));
    await clock.advance(120_000);
    expect(getStatus()).toMatchObject({ state: 'Error', retryAtMs: null });
    expect(device.drivers).toHaveLength(1);
    session.retryConnection('plc');
    expect(device.drivers).toHaveLength(2);
  });

  test('an outage is one lost and one restored event', async () => {
    const { device, clock, events } = await startTestSession(document);
    device.connectError = createClosedError();
    device.dropConnections();
    await clock.advance(5000);
    device.connectError = null;
    await clock.advance(5000);
    expect(events.map(({ kind }) => kind)).toEqual(['connectionLost', 'connectionRestored']);
  });

  test.each([false, true])(
    'stopping leaves no socket or timer (unanswered: %s)',
    async (isPaused) => {
      const { session, device, clock, getStatus } = await startWith(
        ({ device }) => (device.isPaused = isPaused),
      );
      await Promise.all([session.stop(), session.stop()]);
      expect(getStatus().state).toBe('Disconnected');
      expect([device.openSocketCount, clock.timerCount]).toEqual([0, 0]);
    },
  );

  test('a run that is stopped at once opens no socket', async () => {
    const { runtime, device, clock } = createTestRuntime();
    await runtime.startSession(document).stop();
    await clock.advance(1000);
    expect(device.drivers).toEqual([]);
  });

  test('a value listener may stop the run', async () => {
    const { session, device, clock } = await startTestSession(document);
    session.subscribe('speed', () => void session.stop());
    device.values.set('speed', 1);
    await clock.advance(500);
    expect([device.openSocketCount, clock.timerCount]).toEqual([0, 0]);
  });
});

describe('network and background', () => {
  test('with no network a connection stays Disconnected and opens nothing', async () => {
    const { device, clock, getStatus } = await startWith(({ isOnline }) => isOnline.set(false));
    await clock.advance(60_000);
    expect(getStatus()).toMatchObject({
      state: 'Disconnected',
      reason: { key: 'runtime.noNetwork' },
    });
    expect(device.drivers).toEqual([]);
  });

  test('a returning network reconnects at once, whatever the backoff', async () => {
    const { device, clock, isOnline, getStatus } = await startWith(
      ({ device }) => (device.connectError = createClosedError()),
    );
    await clock.advance(40_000);
    device.connectError = null;
    [false, true].forEach(isOnline.set);
    await clock.advance(0);
    expect(getStatus().state).toBe('Connected');
  });

  test('the Simulated protocol ignores the network', async () => {
    const simulated = buildRunDocument({ speed: {} }, { protocol: 'Simulated' });
    const { getStatus } = await startWith(({ isOnline }) => isOnline.set(false), simulated);
    expect(getStatus().state).toBe('Connected');
  });

  test('the background closes the socket with no timer, and the foreground reads again', async () => {
    const { session, device, clock, isActive } = await startTestSession(document);
    isActive.set(false);
    expect([device.openSocketCount, clock.timerCount]).toEqual([0, 0]);
    isActive.set(true);
    expect(session.getValue('speed').quality).toBe('Bad');
    await clock.advance(0);
    expect(session.getValue('speed').quality).toBe('Good');
  });
});

describe('sharing', () => {
  test('a run, a preview and Test share one socket, which the last one closes', async () => {
    const { runtime, session, device, clock } = await startTestSession(document);
    const preview = runtime.openPreview('project');
    preview.setTags([{ tag: speedTag, connection }]);
    await Promise.all([runtime.testConnection('project', connection), clock.advance(50)]);
    await session.stop();
    expect([device.drivers.length, device.openSocketCount]).toEqual([1, 1]);
    preview.close();
    expect(device.openSocketCount).toBe(0);
  });

  test('connections with their own logins share nothing', async () => {
    const { runtime, device } = createTestRuntime();
    const params = { authType: 'UserName', username: 'operator' };
    runtime.openBrowser({ ...connection, id: 'first', protocol: 'OpcUa', params });
    runtime.openBrowser({ ...connection, id: 'second', protocol: 'OpcUa', params });
    expect(device.openSocketCount).toBe(2);
  });

  test('an unsaved edit of a tag is previewed beside the saved tag', async () => {
    const { runtime, session, device, clock } = await startTestSession(document);
    device.values.set('speed', 1).set('draft', 20);
    const preview = runtime.openPreview('project');
    preview.setTags([{ tag: { ...speedTag, address: 'draft', scaleMul: 2 }, connection }]);
    await clock.advance(50);
    expect(session.getValue('speed').value).toBe(1);
    expect([preview.getRawValue('speed'), preview.getValue('speed').value]).toEqual([20, 40]);
  });

  test('a preview polls the visible rows and keeps its socket while they change', async () => {
    const { runtime, device, clock } = createTestRuntime();
    const preview = runtime.openPreview('project');
    preview.setTags([{ tag: speedTag, connection }]);
    await clock.advance(0);
    preview.setTags([]);
    preview.setTags([{ tag: levelTag, connection }]);
    await clock.advance(50);
    expect(device.scans).toEqual([['speed'], ['level']]);
    expect(device.drivers).toHaveLength(1);
    expect(preview.statuses.get().get('plc').state).toBe('Connected');
  });

  test('browsing waits for the connection', async () => {
    const { runtime, device } = createTestRuntime();
    device.nodes = [{ id: 'root', name: 'Objects', hasChildren: true }];
    await expect(runtime.openBrowser(connection).browse(null)).resolves.toEqual(device.nodes);
  });

  test('browsing rejects with the fault of the connection', async () => {
    const { runtime, device } = createTestRuntime();
    device.connectError = securityError;
    await expect(runtime.openBrowser(connection).browse(null)).rejects.toMatchObject({
      reason: securityError.reason,
    });
  });
});

describe('Test and reports', () => {
  test('Test reads the first tag and closes its socket', async () => {
    const { runtime, device } = createTestRuntime();
    const report = await runtime.testConnection('project', connection);
    expect(report).toMatchObject({ state: 'Connected', reason: null, scan: { requestCount: 1 } });
    expect([device.scans, device.openSocketCount]).toEqual([[['speed']], 0]);
  });

  test('a failed Test gives the reason and is not retried', async () => {
    const { runtime, device, clock } = createTestRuntime();
    device.connectError = createClosedError();
    const report = await runtime.testConnection('project', connection);
    expect(report).toMatchObject({ state: 'Error', reason: { key: 'faults.closed' } });
    expect(clock.timerCount).toBe(0);
  });

  test('a cancelled Test closes its socket and leaves no report', async () => {
    const { runtime, device } = createTestRuntime();
    device.isPaused = true;
    const controller = new AbortController();
    const testing = runtime.testConnection('project', connection, controller.signal);
    controller.abort();
    await testing;
    expect(device.openSocketCount).toBe(0);
    expect(runtime.getConnectionReport('project', connection)).toBeNull();
  });

  test('the report of a run survives a restart and opens no socket', async () => {
    const { session, deviceState } = await startTestSession(document);
    await session.stop();
    const { runtime, device, clock } = createTestRuntime(deviceState);
    runtime.getConnectionReport('project', connection);
    await clock.advance(0);
    expect(runtime.getConnectionReport('project', connection)).toMatchObject({
      source: 'run',
      state: 'Connected',
    });
    expect(device.drivers).toEqual([]);
  });

  test('a report does not describe another endpoint', async () => {
    const { runtime } = createTestRuntime();
    await runtime.testConnection('project', connection);
    expect(runtime.getConnectionReport('project', { ...connection, port: 503 })).toBeNull();
  });
});
