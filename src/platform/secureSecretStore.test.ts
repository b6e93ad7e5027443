import * as SecureStore from 'expo-secure-store';
import { secureSecretStore } from './secureSecretStore';

const mockItems = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockItems.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => {
    if (Buffer.byteLength(value) > 2048) throw new Error('value exceeds 2048 bytes');
    mockItems.set(key, value.toWellFormed());
  }),
  deleteItemAsync: async (key) => void mockItems.delete(key),
}));

beforeEach(() => mockItems.clear());

test.each([
  ['empty text', ''],
  ['a 4096-bit key', 'k'.repeat(3300)],
  ['four-byte characters', `a${'🔑'.repeat(900)}`],
])('%s reads back whole', async (_name, value) => {
  await secureSecretStore.set('key', value);
  expect(await secureSecretStore.get('key')).toBe(value);
});

test('a failed save leaves the old value', async () => {
  await secureSecretStore.set('key', 'old');
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error('keychain locked'));
  await expect(secureSecretStore.set('key', 'new')).rejects.toThrow();
  expect(await secureSecretStore.get('key')).toBe('old');
});

test('nothing of a replaced and deleted secret remains', async () => {
  await secureSecretStore.set('key', 'a'.repeat(1200));
  await secureSecretStore.set('key', 'b');
  await secureSecretStore.delete('key');
  expect(mockItems.size).toBe(0);
});
