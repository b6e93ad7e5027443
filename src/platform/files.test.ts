import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createDocumentFileStore } from './createDocumentFileStore';
import { systemFileExchange } from './systemFileExchange';

const mockEntries = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// As the native module does, it throws on a file or directory that does not exist.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').pop();
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    get size() {
      return this.read().length;
    }
    read(uri = this.uri) {
      if (!mockEntries.has(uri)) throw new Error(`${uri} does not exist`);
      return mockEntries.get(uri);
    }
    async bytes() {
      return this.read();
    }
    create() {
      mockEntries.set(this.uri, null);
    }
    write(bytes) {
      this.read(this.uri.slice(0, this.uri.lastIndexOf('/')));
      mockEntries.set(this.uri, bytes);
    }
    delete() {
      this.read();
      mockEntries.delete(this.uri);
    }
    list() {
      this.read();
      const uris = [...mockEntries.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return uris.map((uri) => new Entry(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents', cache: 'cache' } };
});

beforeEach(() => {
  mockEntries.clear();
  mockEntries.set('cache', null);
});

test('a store whose directory does not exist yet is empty', async () => {
  const store = createDocumentFileStore('images');
  await store.delete('a');
  expect([await store.list(), await store.read('a'), await store.getUri('a')]).toEqual([
    [],
    null,
    null,
  ]);
});

test('a written file is listed and read', async () => {
  const store = createDocumentFileStore('images');
  await store.write('a', Uint8Array.of(7));
  expect([await store.list(), await store.read('a')]).toEqual([['a'], Uint8Array.of(7)]);
});

test('a cancelled pick gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await systemFileExchange.pickFiles()).toEqual([]);
});

test('a picked file has its size before it is read', async () => {
  mockEntries.set('cache/1', Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'tags.csv', uri: 'cache/1' }] });
  expect(await systemFileExchange.pickFiles()).toMatchObject([{ name: 'tags.csv', byteCount: 3 }]);
});

test('a shared name cannot leave the cache directory', async () => {
  await systemFileExchange.shareFile('../a/b.csv', Uint8Array.of(1), 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('cache/.._a_b.csv', { mimeType: 'text/csv' });
});
