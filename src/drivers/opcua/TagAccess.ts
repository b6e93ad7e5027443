// Reads and writes tags in one session.
import { ReasonError } from '../../domain/message';
import type {
  DriverTag,
  RawValue,
  ReadBatch,
  ReadResult,
  WriteOptions,
  WriteOutcome,
} from '../driver';
import { assertValueFits } from '../performWrite';
import type { SecureChannel } from './channel/SecureChannel';
import { createNumericNodeId, formatNodeId, type NodeId } from './encoding/nodeId';
import {
  describeStatus,
  getStatusClass,
  getStatusQuality,
  StatusError,
} from './encoding/statusCode';
import { BUILT_IN_TYPES, type DataValue } from './encoding/variant';
import { ATTRIBUTE_ID, createWriteRequest, ReadPlan } from './session/attributeServices';
import { UNKNOWN_PROFILE, type ServerProfile } from './session/serverProfile';
import { getDeclaredTypeId, getTypeName, resolveTagNode, toReadResult } from './tagValues';

const SERVER_STATE_ID = 2259;

type NodeType = Pick<DataValue, 'typeId' | 'isArray'>;

interface TagPlan {
  readPlan: ReadPlan;
  /** The distinct nodes, in the order of readPlan. */
  nodes: { key: string; tags: DriverTag[] }[];
  unresolvedResults: [string, ReadResult][];
}

function planTags(tags: readonly DriverTag[], profile: ServerProfile): TagPlan {
  const nodesByKey = new Map<string, { key: string; nodeId: NodeId; tags: DriverTag[] }>();
  const unresolvedResults: TagPlan['unresolvedResults'] = [];
  for (const tag of tags) {
    const nodeId = resolveTagNode(tag, profile);
    if (nodeId instanceof ReasonError) {
      unresolvedResults.push([tag.id, { quality: 'Bad', reason: nodeId.reason }]);
      continue;
    }
    const key = formatNodeId(nodeId);
    const node = nodesByKey.get(key) ?? { key, nodeId, tags: [] };
    node.tags.push(tag);
    nodesByKey.set(key, node);
  }
  const nodes = [...nodesByKey.values()];
  // With nothing to read, the server's state proves the connection and keeps the session alive.
  const nodeIds =
    nodes.length > 0 ? nodes.map(({ nodeId }) => nodeId) : [createNumericNodeId(SERVER_STATE_ID)];
  const attributes = nodeIds.map((nodeId) => ({ nodeId, attributeId: ATTRIBUTE_ID.value }));
  return { readPlan: new ReadPlan(attributes, profile.maxNodesPerRead), nodes, unresolvedResults };
}

function listTagNodes({ nodes }: TagPlan): string {
  return JSON.stringify(nodes.map(({ key, tags }) => [key, tags.map(({ id }) => id)]));
}

function toWriteOutcome(statusCode: number): WriteOutcome {
  const quality = getStatusQuality(statusCode);
  if (quality === 'Uncertain' || getStatusClass(statusCode) === 'unknownResult') {
    return { result: 'Unconfirmed', reason: { key: 'faults.notConfirmed' } };
  }
  return quality === 'Good'
    ? { result: 'Confirmed' }
    : { result: 'Refused', reason: describeStatus(statusCode) };
}

export class TagAccess {
  private readonly plans = new WeakMap<readonly DriverTag[], TagPlan>();
  /** Servers refuse a write whose Variant type differs from the node's, even if the value fits. */
  private readonly lastReadTypes = new Map<string, NodeType>();
  private hasScanned = false;

  constructor(
    private readonly channel: SecureChannel,
    private readonly pendingProfile: Promise<ServerProfile>,
  ) {}

  async read(tags: readonly DriverTag[]): Promise<ReadBatch> {
    if (this.hasScanned) return this.execute(await this.getPlan(tags));
    this.hasScanned = true;
    // The first scan does not wait for the profile. It uses the namespace index in each address,
    // and its results count only if the profile then resolves every tag to that same node.
    const indexedTags = tags.map((tag) => ({ ...tag, namespaceUri: undefined }));
    const assumedPlan = planTags(indexedTags, UNKNOWN_PROFILE);
    const [batch, plan] = await Promise.all([this.execute(assumedPlan), this.getPlan(tags)]);
    return listTagNodes(assumedPlan) === listTagNodes(plan) ? batch : this.execute(plan);
  }

  private async getPlan(tags: readonly DriverTag[]): Promise<TagPlan> {
    const plan = this.plans.get(tags) ?? planTags(tags, await this.pendingProfile);
    this.plans.set(tags, plan);
    return plan;
  }

  private async execute(plan: TagPlan): Promise<ReadBatch> {
    const { dataValues, requestCount } = await plan.readPlan.execute(this.channel);
    const results = new Map(plan.unresolvedResults);
    plan.nodes.forEach((node, index) => {
      const dataValue = dataValues[index]!;
      if (dataValue.typeId !== 0) this.lastReadTypes.set(node.key, dataValue);
      for (const tag of node.tags) results.set(tag.id, toReadResult(dataValue, tag.dataType));
    });
    return { results, requestCount };
  }

  /** Runs inside performWrite, which turns a thrown error into an outcome. */
  async write(tag: DriverTag, value: RawValue, options: WriteOptions): Promise<WriteOutcome> {
    const nodeId = resolveTagNode(tag, await this.pendingProfile);
    if (nodeId instanceof ReasonError) throw nodeId;
    const nodeType = this.lastReadTypes.get(formatNodeId(nodeId)) ?? (await this.readType(nodeId));
    const dataType = BUILT_IN_TYPES[nodeType.typeId]?.dataType;
    if (!dataType || nodeType.isArray) {
      const params = { serverType: getTypeName(nodeType), dataType: tag.dataType };
      return { result: 'Refused', reason: { key: 'opcUa.value.wrongType', params } };
    }
    assertValueFits(value, dataType);
    const request = createWriteRequest(nodeId, nodeType.typeId, value);
    const statusCode = await this.channel.send(request, { write: options }).catch((error) => {
      // An aborted response says nothing about the request.
      if (!(error instanceof StatusError) || error.isResponseAborted) throw error;
      return error.statusCode;
    });
    const outcome = toWriteOutcome(statusCode);
    // The type may have changed on a node that no scan reads, such as the target of a release.
    if (outcome.result === 'Refused') this.lastReadTypes.delete(formatNodeId(nodeId));
    return outcome;
  }

  /** A node that is write-only or has no value yet still declares its type. */
  private async readType(nodeId: NodeId): Promise<NodeType> {
    const attributes = [ATTRIBUTE_ID.value, ATTRIBUTE_ID.dataType].map((attributeId) => ({
      nodeId,
      attributeId,
    }));
    const plan = new ReadPlan(attributes, (await this.pendingProfile).maxNodesPerRead);
    const { dataValues } = await plan.execute(this.channel, { isPriority: true });
    const [current, declared] = dataValues as [DataValue, DataValue];
    const typeId = current.typeId || getDeclaredTypeId(declared);
    if (!typeId && getStatusQuality(current.statusCode) === 'Bad') {
      throw new StatusError(current.statusCode, `type of ${formatNodeId(nodeId)} is unknown`);
    }
    const nodeType = { typeId: typeId ?? 0, isArray: current.isArray };
    if (typeId) this.lastReadTypes.set(formatNodeId(nodeId), nodeType);
    return nodeType;
  }
}
