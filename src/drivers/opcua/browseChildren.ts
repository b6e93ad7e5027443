// Lists the children of a node for the tag browser, with the type and access of each variable.
import { ReasonError } from '../../domain/message';
import { MAX_DESCRIPTION_LENGTH, MAX_TAG_NAME_LENGTH } from '../../domain/tag';
import type { BrowseNode } from '../driver';
import type { SecureChannel } from './channel/SecureChannel';
import { formatNodeId, type NodeId } from './encoding/nodeId';
import { BUILT_IN_TYPES, type DataValue } from './encoding/variant';
import { ATTRIBUTE_ID, ReadPlan } from './session/attributeServices';
import {
  browseReferences,
  createBrowseCanceledError,
  NODE_CLASS,
  type Reference,
} from './session/browseServices';
import { resolveNamespace, type ServerProfile } from './session/serverProfile';
import { getDeclaredTypeId, getTypeName, resolveTagNode } from './tagValues';

const OBJECTS_FOLDER_ADDRESS = 'i=85';
const WRITE_ACCESS_FLAG = 0x02;
/** Small reads let scans and a cancellation take their turn. */
const MAX_ATTRIBUTES_PER_READ = 1000;

const VARIABLE_ATTRIBUTE_IDS = [
  ATTRIBUTE_ID.dataType,
  ATTRIBUTE_ID.valueRank,
  ATTRIBUTE_ID.userAccessLevel,
  ATTRIBUTE_ID.description,
];

interface Variable {
  nodeId: NodeId;
  /** 0 while unknown. */
  typeId: number;
  isArray: boolean;
  isReadOnly: boolean;
  description: string;
}

interface BrowseContext {
  channel: SecureChannel;
  profile: ServerProfile;
  signal?: AbortSignal;
}

async function readAttributes(
  { channel, profile, signal }: BrowseContext,
  nodeIds: readonly NodeId[],
  attributeIds: readonly number[],
): Promise<DataValue[]> {
  const attributes = nodeIds.flatMap((nodeId) =>
    attributeIds.map((attributeId) => ({ nodeId, attributeId })),
  );
  const dataValues: DataValue[] = [];
  for (let start = 0; start < attributes.length; start += MAX_ATTRIBUTES_PER_READ) {
    if (signal?.aborted) throw createBrowseCanceledError();
    const part = attributes.slice(start, start + MAX_ATTRIBUTES_PER_READ);
    const result = await new ReadPlan(part, profile.maxNodesPerRead).execute(channel);
    dataValues.push(...result.dataValues);
  }
  return dataValues;
}

async function readVariables(context: BrowseContext, nodeIds: NodeId[]): Promise<Variable[]> {
  const dataValues = await readAttributes(context, nodeIds, VARIABLE_ATTRIBUTE_IDS);
  const variables = nodeIds.map((nodeId, index): Variable => {
    const start = index * VARIABLE_ATTRIBUTE_IDS.length;
    const [rank, access, description] = [1, 2, 3].map(
      (offset) => dataValues[start + offset]!.value,
    );
    return {
      nodeId,
      typeId: getDeclaredTypeId(dataValues[start]!) ?? 0,
      isArray: typeof rank === 'number' && rank >= 0,
      isReadOnly: typeof access === 'number' && (access & WRITE_ACCESS_FLAG) === 0,
      description: typeof description === 'string' ? description : '',
    };
  });

  // An enumeration or a vendor's type, such as WORD, shows its built-in type only in a value.
  const derived = variables.filter(({ typeId, isArray }) => typeId === 0 && !isArray);
  const derivedIds = derived.map(({ nodeId }) => nodeId);
  const values = await readAttributes(context, derivedIds, [ATTRIBUTE_ID.value]);
  values.forEach(({ typeId, isArray }, index) =>
    Object.assign(derived[index]!, { typeId, isArray }),
  );
  return variables;
}

function toBrowseNode(child: Reference, profile: ServerProfile, variable?: Variable): BrowseNode {
  const { nodeId } = child;
  const address = formatNodeId(nodeId);
  const name = child.name.trim() || address;
  const namespaceUri =
    nodeId.namespaceIndex === 0 ? undefined : profile.namespaceUris[nodeId.namespaceIndex];
  const node = { id: formatNodeId({ ...nodeId, namespaceUri }), name, hasChildren: true };
  if (!variable) return node;

  const typeName = variable.typeId === 0 ? undefined : getTypeName(variable);
  const dataType = BUILT_IN_TYPES[variable.typeId]?.dataType;
  // A tag's address is stored trimmed, which would name another node.
  if (!dataType || variable.isArray || address !== address.trim()) return { ...node, typeName };
  const tag = {
    name: name.slice(0, MAX_TAG_NAME_LENGTH),
    address,
    dataType,
    namespaceUri,
    description: variable.description.slice(0, MAX_DESCRIPTION_LENGTH),
    isReadOnlyOnDevice: variable.isReadOnly,
  };
  return { ...node, hasChildren: false, typeName, tag };
}

export async function browseChildren(
  context: BrowseContext,
  parentId: string | null,
): Promise<BrowseNode[]> {
  const { channel, profile, signal } = context;
  const parent = resolveTagNode({ address: parentId ?? OBJECTS_FOLDER_ADDRESS }, profile);
  if (parent instanceof ReasonError) throw parent;

  // A child appears once per reference that leads to it.
  const childrenByAddress = new Map<string, Reference>();
  for (const reference of await browseReferences(channel, parent, signal)) {
    const nodeId = reference.isRemote ? null : resolveNamespace(reference.nodeId, profile);
    if (nodeId && Object.values(NODE_CLASS).includes(reference.nodeClass)) {
      childrenByAddress.set(formatNodeId(nodeId), { ...reference, nodeId });
    }
  }
  const children = [...childrenByAddress.values()];
  const variableIds = children
    .filter(({ nodeClass }) => nodeClass === NODE_CLASS.variable)
    .map(({ nodeId }) => nodeId);
  const variables = await readVariables(context, variableIds);
  const variablesByNodeId = new Map(variables.map((variable) => [variable.nodeId, variable]));
  return children.map((child) => toBrowseNode(child, profile, variablesByNodeId.get(child.nodeId)));
}
