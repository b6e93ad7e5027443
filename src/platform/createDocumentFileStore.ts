// A directory among the app's documents, through expo-file-system.
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../services/devicePorts';

export function createDocumentFileStore(directoryName: string): FileStore {
  const directory = new Directory(Paths.document, directoryName);
  const findFile = (name: string): File | null => {
    const file = new File(directory, name);
    return file.exists ? file : null;
  };
  return {
    async write(name, bytes) {
      directory.create({ idempotent: true });
      new File(directory, name).write(bytes);
    },
    read: async (name) => findFile(name)?.bytes() ?? null,
    getUri: async (name) => findFile(name)?.uri ?? null,
    list: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    delete: async (name) => findFile(name)?.delete(),
  };
}
