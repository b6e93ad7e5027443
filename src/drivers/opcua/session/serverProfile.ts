// What a session must know about its server: the namespaces and the read limit.
import type { SecureChannel } from '../channel/SecureChannel';
import { createNumericNodeId, type NodeId } from '../encoding/nodeId';
import { ATTRIBUTE_ID, ReadPlan } from './attributeServices';

const NAMESPACE_ARRAY_ID = 2255;
const MAX_NODES_PER_READ_ID = 11_705;
const DEFAULT_MAX_NODES_PER_READ = 100;

export interface ServerProfile {
  namespaceUris: readonly string[];
  maxNodesPerRead: number;
}

/** What a client may assume of a server that has not answered yet. */
export const UNKNOWN_PROFILE: ServerProfile = {
  namespaceUris: [],
  maxNodesPerRead: DEFAULT_MAX_NODES_PER_READ,
};

export async function readServerProfile(channel: SecureChannel): Promise<ServerProfile> {
  const attributes = [NAMESPACE_ARRAY_ID, MAX_NODES_PER_READ_ID].map((identifier) => ({
    nodeId: createNumericNodeId(identifier),
    attributeId: ATTRIBUTE_ID.value,
  }));
  const { dataValues } = await new ReadPlan(attributes, attributes.length).execute(channel);
  const [namespaceUris, limit] = dataValues.map(({ value }) => value);
  return {
    namespaceUris: Array.isArray(namespaceUris) ? namespaceUris : [],
    maxNodesPerRead:
      typeof limit === 'number' && limit >= 1 ? Math.floor(limit) : DEFAULT_MAX_NODES_PER_READ,
  };
}

/** Returns null if the server lacks the namespace: its old index may now belong to another one. */
export function resolveNamespace(nodeId: NodeId, profile: ServerProfile): NodeId | null {
  if (nodeId.namespaceUri === undefined) return nodeId;
  const namespaceIndex = profile.namespaceUris.indexOf(nodeId.namespaceUri);
  return namespaceIndex < 0 ? null : { ...nodeId, namespaceIndex, namespaceUri: undefined };
}
