// Unpacks a ZIP archive in memory, within limits that hold even if its headers are wrong.
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { ReasonError } from '../../domain/message';
import { concatBytes } from '../../drivers/binary/ByteWriter';

const MAX_ARCHIVE_BYTE_COUNT = 100 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;
/** Deflate expands at most about 1,000 times, which bounds the work between two size checks. */
const CHUNK_BYTE_COUNT = 8 * 1024;
const UNSAFE_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/** Throws if the entry may not have byteCount bytes. */
type AssertEntrySize = (name: string, byteCount: number) => void;

export function assertArchiveSize(byteCount: number, entryCount = 0): void {
  if (byteCount <= MAX_ARCHIVE_BYTE_COUNT && entryCount <= MAX_ENTRY_COUNT) return;
  throw new ReasonError(`archive is too large: ${byteCount} bytes in ${entryCount} entries`, {
    key: 'projectFiles.errors.archiveTooLarge',
  });
}

/** Reads only the central directory, so that most bad archives are refused before any unpacking. */
function listEntries(archive: Uint8Array, assertEntrySize: AssertEntrySize): Set<string> {
  const names = new Set<string>();
  const sizes: [string, number][] = [];
  let totalByteCount = 0;
  unzipSync(archive, {
    filter({ name, originalSize }) {
      if (UNSAFE_PATH.test(name)) {
        throw new ReasonError(`entry name ${name} leaves the archive`, {
          key: 'projectFiles.errors.unsafePath',
        });
      }
      names.add(name);
      sizes.push([name, originalSize]);
      totalByteCount += originalSize;
      assertArchiveSize(totalByteCount, sizes.length);
      return false;
    },
  });
  for (const [name, byteCount] of sizes) assertEntrySize(name, byteCount);
  return names;
}

function unpackEntries(
  archive: Uint8Array,
  assertEntrySize: AssertEntrySize,
): Map<string, Uint8Array> {
  const unreadNames = listEntries(archive, assertEntrySize);
  const entries = new Map<string, Uint8Array>();
  let totalByteCount = 0;
  const unzip = new Unzip((entry) => {
    if (!unreadNames.delete(entry.name)) {
      throw new Error(`entry ${entry.name} occurs twice, or not in the central directory`);
    }
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      byteCount += chunk.length;
      totalByteCount += chunk.length;
      assertArchiveSize(totalByteCount);
      assertEntrySize(entry.name, byteCount);
      chunks.push(chunk);
      if (isFinal) entries.set(entry.name, concatBytes(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
  }
  return entries;
}

/** Returns the bytes of each entry by name. Throws only ReasonErrors. */
export function readArchive(
  archive: Uint8Array,
  assertEntrySize: AssertEntrySize,
): Map<string, Uint8Array> {
  try {
    return unpackEntries(archive, assertEntrySize);
  } catch (cause) {
    if (cause instanceof ReasonError) throw cause;
    const reason = { key: 'projectFiles.errors.notProjectFile' } as const;
    throw new ReasonError('input is not a readable ZIP archive', reason, { cause });
  }
}
