// Translates the ids of a project between its copies. An id in one copy is the id in another,
// XOR both project ids. That is reversible and needs no stored mapping, so an item keeps its local
// id through any sequence of exports and imports, whichever device created it.
import { reassignIds } from '../../domain/duplicateProject';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { CalculateSha256 } from '../ImageLibrary';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

function xorUuids(first: string, second: string): string {
  return first.replace(/[0-9a-f]/g, (digit, index: number) =>
    (parseInt(digit, 16) ^ parseInt(second.charAt(index), 16)).toString(16),
  );
}

/** The schema allows any text as an id, so a file from another tool need not use UUIDs. */
async function convertToUuid(id: string, calculateSha256: CalculateSha256): Promise<string> {
  if (UUID.test(id)) return id;
  const hash = await calculateSha256(new TextEncoder().encode(id));
  return hash.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** Returns document with the ids that it has in the copy whose project id is projectId. */
export async function translateIds(
  document: ProjectDocument,
  projectId: string,
  calculateSha256: CalculateSha256,
): Promise<ProjectDocument> {
  const sourceId = document.project.id;
  if (sourceId === projectId) return document;
  const mask = xorUuids(
    await convertToUuid(sourceId, calculateSha256),
    await convertToUuid(projectId, calculateSha256),
  );
  const newIds = new Map<string, string>();
  for (const id of reassignIds(document, (oldId) => oldId).newIds.keys()) {
    newIds.set(id, xorUuids(await convertToUuid(id, calculateSha256), mask));
  }
  newIds.set(sourceId, projectId);
  return reassignIds(document, (id) => newIds.get(id) ?? id).document;
}
