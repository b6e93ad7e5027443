// A FileStore in memory.
import type { FileStore } from '../src/services/devicePorts';

export function createMemoryFileStore(): FileStore {
  const files = new Map<string, Uint8Array>();
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name) ?? null,
    getUri: async (name) => (files.has(name) ? `memory:${name}` : null),
    list: async () => [...files.keys()],
    delete: async (name) => void files.delete(name),
  };
}
