// A project document and its images as bytes, for project files and the server alike.
import { ReasonError } from '../../domain/message';
import { migrateProjectDocument } from '../../domain/migrateProjectDocument';
import { parseJson } from '../../domain/parseJson';
import type { ProjectDocument } from '../../domain/projectDocument';
import { MAX_IMAGE_BYTE_COUNT, type ImageLibrary } from '../ImageLibrary';

const MAX_DOCUMENT_BYTE_COUNT = 10 * 1024 * 1024;
const MAX_NESTING_DEPTH = 32;
const IMAGE_SIGNATURES = [
  [0x89, 0x50, 0x4e, 0x47],
  [0xff, 0xd8, 0xff],
];
const [QUOTE, BACKSLASH, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] = Array.from(
  '"\\[]{}',
  (character) => character.charCodeAt(0),
);

export function assertDocumentSize(byteCount: number): void {
  if (byteCount <= MAX_DOCUMENT_BYTE_COUNT) return;
  throw new ReasonError(`document has ${byteCount} bytes, over ${MAX_DOCUMENT_BYTE_COUNT}`, {
    key: 'projectFiles.errors.documentTooLarge',
  });
}

export function assertImageSize(byteCount: number): void {
  if (byteCount <= MAX_IMAGE_BYTE_COUNT) return;
  throw new ReasonError(`image has ${byteCount} bytes, over ${MAX_IMAGE_BYTE_COUNT}`, {
    key: 'projectFiles.errors.imageTooLarge',
  });
}

/** Counts the brackets outside strings, so that no parser recurses into a deep input. */
function assertNestingDepth(json: Uint8Array): void {
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (isInString) index += byte === BACKSLASH ? 1 : 0;
    else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) depth += 1;
    else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) depth -= 1;
    if (depth > MAX_NESTING_DEPTH) {
      throw new ReasonError(`JSON nests deeper than ${MAX_NESTING_DEPTH} levels`, {
        key: 'projectFiles.errors.tooDeep',
      });
    }
  }
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}

/** Keys are sorted, so equal documents have equal bytes on every device and after a restart. */
export function encodeDocument(document: ProjectDocument): Uint8Array {
  const bytes = new TextEncoder().encode(JSON.stringify(document, sortKeys));
  assertDocumentSize(bytes.length);
  return bytes;
}

/** Undefined if bytes are not JSON. */
export function decodeJson(bytes: Uint8Array): unknown {
  assertNestingDepth(bytes);
  return parseJson(new TextDecoder().decode(bytes));
}

export function decodeDocument(bytes: Uint8Array): ProjectDocument {
  assertDocumentSize(bytes.length);
  const document = migrateProjectDocument(decodeJson(bytes));
  return { ...document, project: { ...document.project, isExample: false } };
}

/** Throws unless bytes are a PNG or JPEG image within the size limit, whose SHA-256 is hash. */
export async function verifyImage(
  images: Pick<ImageLibrary, 'calculateHash'>,
  hash: string,
  bytes: Uint8Array | undefined,
): Promise<Uint8Array> {
  assertImageSize(bytes?.length ?? 0);
  const hasSignature = IMAGE_SIGNATURES.some((signature) =>
    signature.every((byte, index) => bytes?.[index] === byte),
  );
  if (bytes && hasSignature && (await images.calculateHash(bytes)) === hash) return bytes;
  throw new ReasonError(`image ${hash} is absent, of another type or has another hash`, {
    key: 'projectFiles.errors.damagedImage',
  });
}

export async function readStoredImage(images: ImageLibrary, hash: string): Promise<Uint8Array> {
  const bytes = await images.readImage(hash);
  if (bytes) return bytes;
  throw new ReasonError(`image ${hash} is not stored`, { key: 'projectFiles.errors.missingImage' });
}
