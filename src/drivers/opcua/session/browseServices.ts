// The Browse and BrowseNext services.
import { ReasonError } from '../../../domain/message';
import type { SecureChannel } from '../channel/SecureChannel';
import { createNumericNodeId, type NodeId } from '../encoding/nodeId';
import type { ServiceRequest } from '../encoding/serviceMessage';
import { getStatusQuality, StatusError } from '../encoding/statusCode';
import type { UaReader } from '../encoding/UaReader';
import { UaWriter } from '../encoding/UaWriter';
import { readResults } from './attributeServices';

const BROWSE_TYPE_ID = 527;
const BROWSE_NEXT_TYPE_ID = 533;
const HIERARCHICAL_REFERENCES_ID = 33;
const ALL_RESULT_FIELDS = 63;
const MAX_REFERENCES_PER_PAGE = 1000;
const MAX_CHILD_COUNT = 20_000;
const MAX_PAGE_COUNT = 2000;

export const NODE_CLASS = { object: 1, variable: 2 };

export interface Reference {
  nodeId: NodeId;
  isRemote: boolean;
  name: string;
  nodeClass: number;
}

interface BrowsePage {
  statusCode: number;
  continuationPoint: Uint8Array;
  references: Reference[];
}

function readReference(reader: UaReader): Reference {
  reader.readNodeId(); // Reference type.
  reader.skip(1); // Direction.
  const { nodeId, serverIndex } = reader.readExpandedNodeId();
  const browseName = reader.readQualifiedName();
  const name = reader.readLocalizedText() || browseName;
  const nodeClass = reader.readUint32();
  reader.readNodeId(); // Type definition.
  return { nodeId, isRemote: serverIndex !== 0, name, nodeClass };
}

function readPage(reader: UaReader): BrowsePage {
  return readResults(reader, 1, () => ({
    statusCode: reader.readUint32(),
    continuationPoint: reader.readByteString(),
    references: reader.readArray(() => readReference(reader)),
  }))[0]!;
}

function createBrowseRequest(nodeId: NodeId): ServiceRequest<BrowsePage> {
  const body = new UaWriter()
    .writeZeros(14) // The default view.
    .writeUint32(MAX_REFERENCES_PER_PAGE)
    .writeUint32(1)
    .writeNodeId(nodeId)
    .writeUint32(0) // Forward.
    .writeNodeId(createNumericNodeId(HIERARCHICAL_REFERENCES_ID))
    .writeUint8(1) // With subtypes.
    .writeUint32(0) // Every node class.
    .writeUint32(ALL_RESULT_FIELDS)
    .toBytes();
  return { typeId: BROWSE_TYPE_ID, body, readResult: readPage };
}

function encodeBrowseNext(continuationPoint: Uint8Array, isRelease: boolean): Uint8Array {
  const writer = new UaWriter().writeUint8(Number(isRelease)).writeUint32(1);
  return writer.writeByteString(continuationPoint).toBytes();
}

export function createBrowseCanceledError(): ReasonError {
  return new ReasonError('browse aborted by its signal', { key: 'opcUa.browse.canceled' });
}

/** Lists all hierarchical references of a node. Rejects with a ReasonError. */
export async function browseReferences(
  channel: SecureChannel,
  nodeId: NodeId,
  signal?: AbortSignal,
): Promise<Reference[]> {
  const references: Reference[] = [];
  let request = createBrowseRequest(nodeId);
  for (let pageCount = 1; ; pageCount += 1) {
    const {
      statusCode,
      continuationPoint,
      references: pageReferences,
    } = await channel.send(request);
    if (getStatusQuality(statusCode) === 'Bad') throw new StatusError(statusCode, 'Browse failed');
    for (const reference of pageReferences) references.push(reference);

    const hasMore = continuationPoint.length > 0;
    const isOverLimit = references.length > MAX_CHILD_COUNT || pageCount > MAX_PAGE_COUNT;
    if (signal?.aborted || isOverLimit) {
      // A session has few continuation points, and an unreleased one blocks later browsing.
      if (hasMore) {
        const body = encodeBrowseNext(continuationPoint, true);
        await channel.send({ typeId: BROWSE_NEXT_TYPE_ID, body, readResult: () => null });
      }
      if (!isOverLimit) throw createBrowseCanceledError();
      throw new ReasonError(`browse exceeds ${MAX_CHILD_COUNT} nodes or ${MAX_PAGE_COUNT} pages`, {
        key: 'opcUa.browse.tooManyChildren',
        params: { limit: MAX_CHILD_COUNT },
      });
    }
    if (!hasMore) return references;
    const body = encodeBrowseNext(continuationPoint, false);
    request = { typeId: BROWSE_NEXT_TYPE_ID, body, readResult: readPage };
  }
}
