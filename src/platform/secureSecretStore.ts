// Secrets in the Keychain or Keystore. Some iOS releases refuse values above 2,048 bytes, so a value
// is stored in chunks. Its header is written last, so an interrupted save leaves the old value whole.
import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '../services/devicePorts';

/** Counted in code points, each of which takes at most 4 bytes. */
const CHUNK_LENGTH = 500;
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

interface Header {
  generation: number;
  chunkCount: number;
}

async function readHeader(key: string): Promise<Header | null> {
  const json = await SecureStore.getItemAsync(key, OPTIONS);
  return json === null ? null : (JSON.parse(json) as Header);
}

function listChunkKeys(key: string, header: Header | null): string[] {
  if (!header) return [];
  return Array.from({ length: header.chunkCount }, (_, index) =>
    [key, header.generation, index].join('.'),
  );
}

async function deleteChunks(key: string, header: Header | null): Promise<void> {
  for (const chunkKey of listChunkKeys(key, header)) {
    await SecureStore.deleteItemAsync(chunkKey, OPTIONS);
  }
}

export const secureSecretStore: SecretStore = {
  async get(key) {
    const header = await readHeader(key);
    const chunks = await Promise.all(
      listChunkKeys(key, header).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return header && !chunks.includes(null) ? chunks.join('') : null;
  },

  async set(key, value) {
    const oldHeader = await readHeader(key);
    const codePoints = [...value];
    const header = {
      generation: (oldHeader?.generation ?? 0) + 1,
      chunkCount: Math.ceil(codePoints.length / CHUNK_LENGTH),
    };
    for (const chunkKey of listChunkKeys(key, header)) {
      await SecureStore.setItemAsync(
        chunkKey,
        codePoints.splice(0, CHUNK_LENGTH).join(''),
        OPTIONS,
      );
    }
    await SecureStore.setItemAsync(key, JSON.stringify(header), OPTIONS);
    await deleteChunks(key, oldHeader);
  },

  async delete(key) {
    await deleteChunks(key, await readHeader(key));
    await SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
