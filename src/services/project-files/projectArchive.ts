// The project file format, which docs/project-files.md describes.
import { zipSync, type Zippable } from 'fflate';
import { z } from 'zod';
import { idSchema } from '../../domain/fieldSchemas';
import { ReasonError } from '../../domain/message';
import type { ProjectDocument } from '../../domain/projectDocument';
import { collectReferences } from '../../domain/references';
import type { ImageLibrary } from '../ImageLibrary';
import {
  assertDocumentSize,
  assertImageSize,
  decodeDocument,
  decodeJson,
  encodeDocument,
  readStoredImage,
  verifyImage,
} from './documentBytes';
import { assertArchiveSize, readArchive } from './readArchive';
import { translateIds } from './translateIds';

const FORMAT_NAME = 'tagdeck-project';
const FORMAT_VERSION = 1;
const MANIFEST_NAME = 'manifest.json';
const DOCUMENT_NAME = 'project.json';
const IMAGE_DIRECTORY = 'images/';

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });
const manifestSchema = headerSchema.extend({
  originProjectId: idSchema,
  documentSha256: z.string(),
});

export interface ProjectFile {
  /** With the ids of the origin project, so project.id is the originProjectId. */
  document: ProjectDocument;
  images: Uint8Array[];
}

export function getOriginProjectId({ project }: ProjectDocument): string {
  return project.originProjectId ?? project.id;
}

export async function writeProjectArchive(
  source: ProjectDocument,
  images: ImageLibrary,
): Promise<Uint8Array> {
  const originProjectId = getOriginProjectId(source);
  const document = await translateIds(source, originProjectId, images.calculateHash);
  const project = { ...document.project, originProjectId: undefined };
  const documentBytes = encodeDocument({ ...document, project });
  const manifest: z.infer<typeof manifestSchema> = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    originProjectId,
    documentSha256: await images.calculateHash(documentBytes),
  };
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest, null, 2));
  const entries: Zippable = { [MANIFEST_NAME]: manifestBytes, [DOCUMENT_NAME]: documentBytes };
  let byteCount = manifestBytes.length + documentBytes.length;
  for (const hash of collectReferences(document).imageHashes) {
    const bytes = await readStoredImage(images, hash);
    // PNG and JPEG are compressed already.
    entries[IMAGE_DIRECTORY + hash] = [bytes, { level: 0 }];
    byteCount += bytes.length;
    assertArchiveSize(byteCount, Object.keys(entries).length);
  }
  return zipSync(entries);
}

function assertEntrySize(name: string, byteCount: number): void {
  if (name.startsWith(IMAGE_DIRECTORY)) assertImageSize(byteCount);
  else assertDocumentSize(byteCount);
}

function createDamagedError(message: string): ReasonError {
  return new ReasonError(message, { key: 'projectFiles.errors.damaged' });
}

function parseManifest(bytes: Uint8Array | undefined): z.infer<typeof manifestSchema> {
  const json = bytes && decodeJson(bytes);
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new ReasonError(`${MANIFEST_NAME} is absent or has another format`, {
      key: 'projectFiles.errors.notProjectFile',
    });
  }
  if (header.formatVersion > FORMAT_VERSION) {
    throw new ReasonError(`formatVersion ${header.formatVersion} is over ${FORMAT_VERSION}`, {
      key: 'projects.newerVersion',
    });
  }
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) throw createDamagedError(z.prettifyError(manifest.error));
  return manifest.data;
}

/** Validates the whole archive and stores nothing. Rejects with a ReasonError. */
export async function readProjectArchive(
  archive: Uint8Array,
  imageLibrary: Pick<ImageLibrary, 'calculateHash'>,
): Promise<ProjectFile> {
  const entries = readArchive(archive, assertEntrySize);
  const { originProjectId, documentSha256 } = parseManifest(entries.get(MANIFEST_NAME));
  const documentBytes = entries.get(DOCUMENT_NAME);
  // fflate checks no CRC, and one flipped bit can turn an address into another valid one.
  if (!documentBytes || (await imageLibrary.calculateHash(documentBytes)) !== documentSha256) {
    throw createDamagedError(`${DOCUMENT_NAME} is absent or does not match documentSha256`);
  }
  const document = decodeDocument(documentBytes);
  if (document.project.id !== originProjectId) {
    throw createDamagedError(`project.id must be ${originProjectId}`);
  }
  const images = [];
  for (const hash of collectReferences(document).imageHashes) {
    images.push(await verifyImage(imageLibrary, hash, entries.get(IMAGE_DIRECTORY + hash)));
  }
  return { document, images };
}
