import { createSettingsStore } from './createSettingsStore';

function createStorage(initialJson) {
  let json = initialJson;
  return { getItem: async () => json, setItem: async (_key, value) => void (json = value) };
}

const loadSettings = async (storage) =>
  (await createSettingsStore(storage, jest.fn())).store.getState();

test('a damaged field falls back to its default and leaves the others', async () => {
  const settings = await loadSettings(createStorage('{"theme":"dark","defaultPollMs":-1}'));
  expect(settings).toMatchObject({ theme: 'dark', defaultPollMs: 500 });
});

test.each(['{', 'null', '[1]', '"text"'])('the stored text %s gives the defaults', async (json) => {
  expect(await loadSettings(createStorage(json))).toEqual(await loadSettings(createStorage(null)));
});

test('a change is there after a restart', async () => {
  const storage = createStorage(null);
  (await createSettingsStore(storage, jest.fn())).update({ isKeepAwakeEnabled: false });
  expect((await loadSettings(storage)).isKeepAwakeEnabled).toBe(false);
});
