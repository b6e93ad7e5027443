// The images of all projects, each stored once under its SHA-256.
import { ReasonError } from '../domain/message';
import type { FileStore, ImagePicker } from './devicePorts';

const MAX_IMAGE_SIDE_PX = 2048;
export const MAX_IMAGE_BYTE_COUNT = 5 * 1024 * 1024;

export type CalculateSha256 = (bytes: Uint8Array) => Promise<string>;

export class ImageLibrary {
  constructor(
    private readonly files: FileStore,
    private readonly picker: ImagePicker,
    /** Returns lower-case hex. */
    readonly calculateHash: CalculateSha256,
  ) {}

  /** Lets the user pick an image and returns its hash, or null if they cancel. */
  async importImage(): Promise<string | null> {
    const limits = { maxSidePx: MAX_IMAGE_SIDE_PX, maxByteCount: MAX_IMAGE_BYTE_COUNT };
    const bytes = await this.picker.pickImage(limits).catch((cause: unknown) => {
      throw new ReasonError('image decoding failed', { key: 'app.unreadableImage' }, { cause });
    });
    return bytes && this.addImage(bytes);
  }

  async addImage(bytes: Uint8Array): Promise<string> {
    const hash = await this.calculateHash(bytes);
    await this.files.write(hash, bytes);
    return hash;
  }

  readImage(hash: string): Promise<Uint8Array | null> {
    return this.files.read(hash);
  }

  getImageUri(hash: string): Promise<string | null> {
    return this.files.getUri(hash);
  }

  /**
   * For app start only: later, an undo history may hold an image that no document refers to.
   * Images added while getUsedHashes runs are kept. If it returns null, nothing is deleted.
   */
  async deleteUnusedImages(
    getUsedHashes: () => Promise<ReadonlySet<string> | null>,
  ): Promise<void> {
    const storedHashes = await this.files.list();
    const usedHashes = await getUsedHashes();
    if (!usedHashes) return;
    for (const hash of storedHashes) {
      if (!usedHashes.has(hash)) await this.files.delete(hash);
    }
  }
}
