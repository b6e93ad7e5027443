import { createHash } from 'node:crypto';
import { ImageLibrary } from './ImageLibrary';

function createLibrary(pickImage = async () => Uint8Array.of(1)) {
  const files = new Map();
  const fileStore = {
    write: async (name, bytes) => void files.set(name, bytes),
    list: async () => [...files.keys()],
    delete: async (name) => void files.delete(name),
  };
  const calculateHash = async (bytes) => createHash('sha256').update(bytes).digest('hex');
  return { files, library: new ImageLibrary(fileStore, { pickImage }, calculateHash) };
}

test('the same image is stored once', async () => {
  const { files, library } = createLibrary();
  const hashes = [await library.importImage(), await library.importImage()];
  expect([...files.keys()]).toEqual([...new Set(hashes)]);
});

test('an unreadable image is refused with a reason', async () => {
  const { library } = createLibrary(() => Promise.reject(new Error('decode failed')));
  await expect(library.importImage()).rejects.toMatchObject({
    reason: { key: 'app.unreadableImage' },
  });
});

test('only unused images are deleted', async () => {
  const { files, library } = createLibrary();
  const usedHash = await library.addImage(Uint8Array.of(1));
  await library.addImage(Uint8Array.of(2));
  await library.deleteUnusedImages(async () => new Set([usedHash]));
  expect([...files.keys()]).toEqual([usedHash]);
});

test('nothing is deleted while it is unknown which images are used', async () => {
  const { files, library } = createLibrary();
  await library.addImage(Uint8Array.of(1));
  await library.deleteUnusedImages(async () => null);
  expect(files.size).toBe(1);
});
