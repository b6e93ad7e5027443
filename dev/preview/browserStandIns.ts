// Browser versions of the secure store, the file system, the file picker and the share sheet.
import { getDocumentAsync } from 'expo-document-picker';
import * as indexedDb from 'idb-keyval';
import type { FileExchange, FileStore, SecretStore } from '../../src/services/devicePorts';

export const browserSecretStore: SecretStore = {
  get: async (key) => localStorage.getItem(`secret.${key}`),
  set: async (key, value) => localStorage.setItem(`secret.${key}`, value),
  delete: async (key) => localStorage.removeItem(`secret.${key}`),
};

function createObjectUrl(bytes: Uint8Array, type?: string): string {
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
}

export const browserFileStore: FileStore = {
  write: (name, bytes) => indexedDb.set(name, bytes),
  read: async (name) => (await indexedDb.get<Uint8Array>(name)) ?? null,
  async getUri(name) {
    const bytes = await indexedDb.get<Uint8Array>(name);
    return bytes ? createObjectUrl(bytes) : null;
  },
  list: () => indexedDb.keys<string>(),
  delete: (name) => indexedDb.del(name),
};

export const browserFileExchange: FileExchange = {
  async pickFiles({ isMultiple = false } = {}) {
    const { output } = await getDocumentAsync({ multiple: isMultiple, base64: false });
    return Array.from(output ?? [], (file) => ({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
  async shareFile(name, bytes, mimeType) {
    const link = document.createElement('a');
    link.href = createObjectUrl(bytes, mimeType);
    link.download = name;
    link.click();
  },
};
