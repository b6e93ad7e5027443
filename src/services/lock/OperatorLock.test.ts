import { createMemoryDeviceState } from '../../../dev/createMemoryDeviceState';
import { FakeClock } from '../../../test/FakeClock';
import { loadOperatorServices } from './loadOperatorServices';

/** A phone whose stores outlast launchApp(). */
function createPhone() {
  const clock = new FakeClock();
  const deviceState = createMemoryDeviceState();
  const secretValues = new Map();
  const secrets = {
    get: async (key) => secretValues.get(key) ?? null,
    set: async (key, value) => void secretValues.set(key, value),
    delete: async (key) => void secretValues.delete(key),
  };
  const projects = { loaded: Promise.resolve(), subscribeToDeletions: jest.fn() };
  const onStorageError = jest.fn();
  const launchApp = () =>
    loadOperatorServices({ clock, deviceState, projects, secrets, onStorageError });
  return { clock, deviceState, launchApp, onStorageError, projects, secretValues };
}

async function createLockedPhone(failureCount = 0) {
  const phone = createPhone();
  const services = await phone.launchApp();
  const lock = services.operatorLock;
  await lock.lock('a', '2580');
  for (let index = 0; index < failureCount; index += 1) {
    await phone.clock.advance(lock.getRemainingDelayMs());
    await lock.verifyPin('a', '0000');
  }
  return { ...phone, ...services, lock };
}

test('nothing asks for a PIN while unlocked', async () => {
  const { operatorLock } = await createPhone().launchApp();
  expect(await operatorLock.authorize('trustCertificate')).toBe(true);
});

test('the lock survives a restart', async () => {
  const { launchApp } = await createLockedPhone();
  expect((await launchApp()).operatorLock.lockedProjectId.get()).toBe('a');
});

test.each([
  ['unlock', true, null],
  ['unlock', false, 'a'],
  ['changeOption', true, 'a'],
])('%s answered with %s leaves lockedProjectId %s', async (purpose, answer, expectedId) => {
  const { launchApp, lock } = await createLockedPhone();
  const authorization = lock.authorize(purpose);
  lock.request.get().answer(answer);
  expect(await authorization).toBe(answer);
  expect((await launchApp()).operatorLock.lockedProjectId.get()).toBe(expectedId);
});

test('a second request denies the first', async () => {
  const { lock } = await createLockedPhone();
  const first = lock.authorize('unlock');
  void lock.authorize('changeOption');
  expect([await first, lock.request.get().purpose]).toEqual([false, 'changeOption']);
});

test.each([
  [2, 0],
  [3, 5000],
  [4, 10_000],
  [12, 300_000],
])('%i failures delay the next attempt by %i ms', async (failureCount, expectedMs) => {
  const { lock } = await createLockedPhone(failureCount);
  expect(lock.getRemainingDelayMs()).toBe(expectedMs);
});

test('the right PIN is accepted only after the delay, and resets it', async () => {
  const { clock, lock } = await createLockedPhone(3);
  expect(await lock.verifyPin('a', '2580')).toBe('throttled');
  await clock.advance(5000);
  expect(await lock.verifyPin('a', '2580')).toBe('accepted');
  await lock.verifyPin('a', '0000');
  expect(lock.getRemainingDelayMs()).toBe(0);
});

test('simultaneous attempts do not bypass the delay', async () => {
  const { lock } = await createLockedPhone(2);
  const results = await Promise.all(['1111', '2580'].map((pin) => lock.verifyPin('a', pin)));
  expect(results).toEqual(['rejected', 'throttled']);
});

test('a restart with a later date starts the delay over', async () => {
  const { clock, launchApp } = await createLockedPhone(4);
  await clock.advance(9000);
  clock.wallOffsetMs += 86_400_000;
  expect((await launchApp()).operatorLock.getRemainingDelayMs()).toBe(10_000);
});

test.each(['123', '123456789', '12a4'])('the PIN %s is refused', async (pin) => {
  const { operatorLock } = await createPhone().launchApp();
  await expect(operatorLock.lock('a', pin)).rejects.toThrow('4..8 digits');
});

test('a PIN cannot be replaced while locked', async () => {
  const { lock } = await createLockedPhone();
  await expect(lock.lock('a', '1111')).rejects.toThrow('already locked');
});

test('the secret key is valid for any project id', async () => {
  const { launchApp, secretValues } = createPhone();
  await (await launchApp()).operatorLock.lock('a/ü 😀', '2580');
  expect([...secretValues.keys()]).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
});

test('a lock whose PIN is gone does not apply', async () => {
  const { launchApp, secretValues } = await createLockedPhone();
  secretValues.clear();
  expect((await launchApp()).operatorLock.lockedProjectId.get()).toBeNull();
});

test('a full database still accepts the right PIN', async () => {
  const { deviceState, launchApp, onStorageError } = await createLockedPhone();
  const { openTable } = deviceState;
  deviceState.openTable = (...args) => ({
    ...openTable(...args),
    set: () => Promise.reject(new Error('disk full')),
  });
  expect(await (await launchApp()).operatorLock.verifyPin('a', '2580')).toBe('accepted');
  expect(onStorageError).toHaveBeenCalled();
});

test('deleting a project deletes its PIN and its view-only switch', async () => {
  const { clock, launchApp, projects, secretValues, viewOnly } = await createLockedPhone();
  await viewOnly.setViewOnly('a', true);
  await viewOnly.setViewOnly('b', true);
  projects.subscribeToDeletions.mock.calls[0][0]('a');
  await clock.advance(0);
  expect(secretValues.size).toBe(0);
  expect([...(await launchApp()).viewOnly.projectIds.get()]).toEqual(['b']);
});
