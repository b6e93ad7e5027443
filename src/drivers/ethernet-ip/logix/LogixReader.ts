// Runs the scans of one Logix connection, and refines each read plan from the replies.
import { ReasonError, type Message } from '../../../domain/message';
import { ConnectionError, createProtocolError } from '../../ConnectionError';
import type { DriverTag, ReadBatch, ReadResult } from '../../driver';
import type { CipReply } from '../cipMessage';
import { describeStatus, isTooLarge, Status } from '../cipStatus';
import {
  getByteCount,
  getValueType,
  PACKED_BOOL_CODE,
  STRUCTURE_CODE,
  SHORT_STRING_CODE,
} from './controllerTypes';
import { decodeLogixValue } from './decodeLogixValue';
import { parseLogixAddress, replaceElementIndex } from './logixAddress';
import type { LogixConnection } from './LogixConnection';
import {
  bisectRead,
  createPacket,
  packReads,
  planReads,
  type LogixPacket,
  type LogixRead,
  type ParsedTag,
  type PlanLimits,
} from './planLogixReads';
import { MAX_VALUE_BYTE_COUNT, readFragmented, type SendRequest } from './readValue';
import type { StringTypeChecker } from './StringTypeChecker';
import { decodeBatchReplies, decodeTagData, type TagData } from './tagServices';
import { getTypeKey, isBoolElement, type TagTypeCache } from './TagTypeCache';

interface ScanPlan {
  tags: ParsedTag[];
  invalidResults: Map<string, ReadResult>;
  /** For each array that a Bool tag indexes, a read of its element 0. */
  boolProbes: ParsedTag[];
  packets: LogixPacket[];
  /** The reader's revision when packets were planned. */
  revision: number;
}

interface Scan {
  results: Map<string, ReadResult>;
  send: SendRequest;
}

/** The refusals of a range that can be caused by some of its elements. */
const RANGE_ERROR_KEYS = ['ethernetIp.tagNotFound', 'ethernetIp.indexPastEnd'];

function createScanPlan(driverTags: readonly DriverTag[]): ScanPlan {
  const tags: ParsedTag[] = [];
  const invalidResults = new Map<string, ReadResult>();
  const boolProbes = new Map<string, ParsedTag>();
  for (const tag of driverTags) {
    const parsed = parseLogixAddress(tag.address, tag.dataType);
    if (!parsed.isValid) {
      invalidResults.set(tag.id, { quality: 'Bad', reason: parsed.reason });
      continue;
    }
    const { address } = parsed;
    const typeKey = getTypeKey(address);
    tags.push({ tag, address, typeKey });
    if (isBoolElement(address, tag.dataType)) {
      const probeAddress = { segments: replaceElementIndex(address.segments, 0), bitIndex: 0 };
      boolProbes.set(typeKey, { tag: { ...tag, id: typeKey }, address: probeAddress, typeKey });
    }
  }
  return { tags, invalidResults, boolProbes: [...boolProbes.values()], packets: [], revision: -1 };
}

function setBad(read: LogixRead, reason: Message, { results }: Scan): void {
  for (const { tag } of read.items) results.set(tag.id, { quality: 'Bad', reason });
}

/** Returns the size of one element, and throws if data does not hold elementCount of them. */
function getElementByteCount({ type, bytes }: TagData, elementCount: number): number {
  const valueType = getValueType(type);
  if (!valueType || type.code === SHORT_STRING_CODE) return Math.ceil(bytes.length / elementCount);
  const byteCount = getByteCount(valueType.dataType);
  const expectedLength = byteCount * elementCount;
  if (bytes.length !== expectedLength && bytes.length !== expectedLength + (expectedLength % 2)) {
    throw createProtocolError(`data length must be ${expectedLength}, received ${bytes.length}`);
  }
  return byteCount;
}

export class LogixReader {
  private readonly plans = new WeakMap<readonly DriverTag[], ScanPlan>();
  private readonly splitIndexes = new Map<string, Set<number>>();
  private isBatchRefused = false;
  private limitsRevision = 0;

  constructor(
    private readonly connection: LogixConnection,
    private readonly types: TagTypeCache,
    private readonly stringChecker: StringTypeChecker,
    /** Sends a request once no write is pending. */
    private readonly send: SendRequest,
  ) {}

  async readBatch(tags: readonly DriverTag[]): Promise<ReadBatch> {
    const plan = this.plans.get(tags) ?? createScanPlan(tags);
    this.plans.set(tags, plan);
    const results = new Map(plan.invalidResults);
    if (plan.tags.length === 0) {
      await this.connection.ping();
      return { results, requestCount: 1 };
    }
    let requestCount = 0;
    const send: SendRequest = (message) => {
      requestCount += 1;
      return this.send(message);
    };

    const unreadableArrays = await this.probeBoolArrays(plan, send);
    let readableTags = plan.tags;
    if (unreadableArrays.size > 0) {
      readableTags = plan.tags.filter(({ tag, typeKey }) => {
        const result = unreadableArrays.get(typeKey);
        if (result) results.set(tag.id, result);
        return !result;
      });
    }
    const revision = this.types.revision + this.limitsRevision;
    if (plan.revision !== revision) {
      plan.packets = this.planPackets(readableTags);
      plan.revision = revision;
    }
    await this.executePackets(plan.packets, { results, send });
    return { results, requestCount };
  }

  private get limits(): PlanLimits {
    const { maxMessageLength, isMicro800 } = this.connection;
    const canBatch = !isMicro800 && !this.isBatchRefused;
    return {
      maxMessageLength,
      canBatch,
      canReadRanges: !isMicro800,
      splitIndexes: this.splitIndexes,
    };
  }

  private planPackets(tags: readonly ParsedTag[]): LogixPacket[] {
    return packReads(planReads(tags, this.types, this.limits), this.limits);
  }

  /** Returns, by type key, the result of each array whose type is still unknown. */
  private async probeBoolArrays(plan: ScanPlan, send: SendRequest) {
    const results = new Map<string, ReadResult>();
    // A Micro800 array need not have an element 0; there, the type of the reply decides.
    if (this.connection.isMicro800) return results;
    const probes = plan.boolProbes.filter(({ typeKey }) => !this.types.get(typeKey));
    await this.executePackets(this.planPackets(probes), { results, send });
    for (const { typeKey } of probes) if (this.types.get(typeKey)) results.delete(typeKey);
    return results;
  }

  private async executePackets(packets: readonly LogixPacket[], scan: Scan): Promise<void> {
    const retries: LogixRead[] = [];
    for (const packet of packets) {
      const replies = await this.sendPacket(packet, scan);
      const isAlone = packet.reads.length === 1;
      for (let index = 0; index < replies.length; index += 1) {
        const read = packet.reads[index]!;
        const reply = replies[index]!;
        const data = reply.status === Status.success ? decodeTagData(reply.data) : null;
        // Most replies need no further request, and an await for each would dominate the scan.
        if (data && data.type.code !== STRUCTURE_CODE) this.decodeRead(read, data, scan);
        else if (data) await this.decodeStructure(read, data, scan);
        else retries.push(...(await this.handleRefusal(read, reply, isAlone, scan)));
      }
    }
    if (retries.length > 0) await this.executePackets(packReads(retries, this.limits), scan);
  }

  /** Returns one reply per read, or none if it has read them again in smaller packets. */
  private async sendPacket({ reads, message }: LogixPacket, scan: Scan): Promise<CipReply[]> {
    const reply = await this.sendOrRefuse(reads, scan, () => scan.send(message));
    if (!reply) return [];
    if (reads.length === 1) return [reply];
    if (reply.status === Status.success || reply.status === Status.embeddedError) {
      return decodeBatchReplies(reply.data, reads.length);
    }
    if (reply.status === Status.serviceUnsupported) {
      this.isBatchRefused = true;
      this.limitsRevision += 1;
      await this.executePackets(packReads(reads, this.limits), scan);
    } else if (isTooLarge(reply) || RANGE_ERROR_KEYS.includes(describeStatus(reply).key)) {
      const halves = [reads.slice(0, reads.length >> 1), reads.slice(reads.length >> 1)];
      await this.executePackets(halves.map(createPacket), scan);
    } else {
      for (const read of reads) setBad(read, describeStatus(reply), scan);
    }
    return [];
  }

  /** Returns the smaller reads that replace read, if there are any. */
  private async handleRefusal(read: LogixRead, reply: CipReply, isAlone: boolean, scan: Scan) {
    const reason = describeStatus(reply);
    if (isTooLarge(reply) && !isAlone) {
      await this.executePackets([createPacket([read])], scan);
    } else if (read.count > 1 && (isTooLarge(reply) || RANGE_ERROR_KEYS.includes(reason.key))) {
      const halves = bisectRead(read);
      const splitIndexes = this.splitIndexes.get(read.typeKey) ?? new Set();
      this.splitIndexes.set(read.typeKey, splitIndexes.add(halves[1]!.start));
      this.limitsRevision += 1;
      return halves;
    } else if (isTooLarge(reply)) {
      await this.readLargeValue(read, reply, scan);
    } else {
      setBad(read, reason, scan);
    }
    return [];
  }

  private async readLargeValue(read: LogixRead, reply: CipReply, scan: Scan): Promise<void> {
    const hasString = read.items.some(({ tag }) => tag.dataType === 'String');
    if (!hasString) {
      // Only a structure is this large. Its size keeps it out of later batches.
      if (reply.data.length > 0) {
        this.types.set(read.typeKey, decodeTagData(reply.data).type, MAX_VALUE_BYTE_COUNT);
      }
      return setBad(read, { key: 'logix.structure' }, scan);
    }
    const data = await this.sendOrRefuse([read], scan, () => readFragmented(read.path, scan.send));
    if (data?.type.code === STRUCTURE_CODE) await this.decodeStructure(read, data, scan);
    else if (data) this.decodeRead(read, data, scan);
  }

  /** Makes the tags of reads Bad, and returns null, if operation fails for these tags only. */
  private async sendOrRefuse<Result>(
    reads: readonly LogixRead[],
    scan: Scan,
    operation: () => Promise<Result>,
  ): Promise<Result | null> {
    try {
      return await operation();
    } catch (error) {
      if (error instanceof ConnectionError || !(error instanceof ReasonError)) throw error;
      for (const read of reads) setBad(read, error.reason, scan);
      return null;
    }
  }

  private async decodeStructure(read: LogixRead, data: TagData, scan: Scan): Promise<void> {
    if (read.items.some(({ tag }) => tag.dataType === 'String')) {
      const type = { ...data.type, byteCount: data.bytes.length };
      const isString = await this.sendOrRefuse([read], scan, () =>
        this.stringChecker.isStringType(read.path, type, scan.send),
      );
      if (!isString) {
        this.types.set(read.typeKey, type, type.byteCount);
        return setBad(read, { key: 'logix.structure' }, scan);
      }
    }
    this.decodeRead(read, data, scan);
  }

  private decodeRead(read: LogixRead, data: TagData, scan: Scan): void {
    const byteCount = getElementByteCount(data, read.count);
    this.types.set(read.typeKey, data.type, byteCount);
    const isPacked = data.type.code === PACKED_BOOL_CODE;
    const wasPacked = read.type?.code === PACKED_BOOL_CODE;
    for (const { tag, address, start } of read.items) {
      // A BOOL array index that was resolved for another type has read the wrong element.
      const isMisaddressed = wasPacked
        ? !isPacked
        : isPacked && isBoolElement(address, tag.dataType);
      scan.results.set(
        tag.id,
        isMisaddressed
          ? { quality: 'Bad', reason: { key: 'logix.typeChanged' } }
          : decodeLogixValue(
              data,
              (start - read.start) * byteCount,
              tag.dataType,
              address.bitIndex,
            ),
      );
    }
  }
}
