// Merges array elements into ranges, and packs the reads into as few messages as fit.
import type { DriverTag } from '../../driver';
import { groupByScaleFactor } from '../../groupByScaleFactor';
import { bisectRange, mergeRanges, type AddressRange, type MergedRange } from '../../mergeRanges';
import { getByteCount, SHORT_STRING_CODE, STRUCTURE_CODE } from './controllerTypes';
import {
  getElementIndex,
  replaceElementIndex,
  type LogixAddress,
  type PathSegment,
} from './logixAddress';
import {
  BATCH_OFFSET_BYTE_COUNT,
  BATCH_REPLY_OVERHEAD,
  BATCH_REQUEST_OVERHEAD,
  encodeBatch,
  encodeReadTag,
  REPLY_HEADER_BYTE_COUNT,
} from './tagServices';
import { resolveWireAddress, type TagType, type TagTypeCache } from './TagTypeCache';

/** About what a separate read of the next element would add to the request and the reply. */
const MAX_GAP_BYTE_COUNT = 40;
const MAX_SHORT_STRING_BYTE_COUNT = 256;
const READ_OVERHEAD = BATCH_OFFSET_BYTE_COUNT + REPLY_HEADER_BYTE_COUNT;

export interface ParsedTag {
  tag: DriverTag;
  address: LogixAddress;
  typeKey: string;
}

/** Its address is the one on the wire, and start is its array index there. */
type ReadTarget = ParsedTag & AddressRange;

/** One Read Tag request. */
export interface LogixRead extends MergedRange<ReadTarget> {
  path: readonly PathSegment[];
  request: Uint8Array;
  typeKey: string;
  /** The type for which the addresses were resolved, if it was known. */
  type: TagType | undefined;
  /** The expected size within a batch reply. */
  replyByteCount: number;
}

export interface LogixPacket {
  reads: LogixRead[];
  message: Uint8Array;
}

export interface PlanLimits {
  maxMessageLength: number;
  canBatch: boolean;
  canReadRanges: boolean;
  /** For each array, the indexes at which a range must start because a longer one was refused. */
  splitIndexes: ReadonlyMap<string, ReadonlySet<number>>;
}

/** Until the controller has reported a type, the tag's data type is the best estimate. */
function estimateByteCount({ tag, address }: ParsedTag, type: TagType | undefined): number {
  if (type) return type.code === SHORT_STRING_CODE ? MAX_SHORT_STRING_BYTE_COUNT : type.byteCount;
  return getByteCount(address.bitIndex === null ? tag.dataType : 'Int32');
}

function createRead(range: MergedRange<ReadTarget>, type: TagType | undefined): LogixRead {
  const target = range.items[0]!;
  const path = replaceElementIndex(target.address.segments, range.start);
  const isStructure = type ? type.code === STRUCTURE_CODE : target.tag.dataType === 'String';
  const dataByteCount = (isStructure ? 4 : 2) + range.count * estimateByteCount(target, type);
  return {
    start: range.start,
    count: range.count,
    items: range.items,
    path,
    request: encodeReadTag(path, range.count),
    typeKey: target.typeKey,
    type,
    // A reply of odd size may be padded.
    replyByteCount: READ_OVERHEAD + dataByteCount + (dataByteCount % 2),
  };
}

/** Halves a refused read of two elements or more. */
export function bisectRead(read: LogixRead): LogixRead[] {
  return bisectRange(read).map((range) => createRead(range, read.type));
}

function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Item[][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}

/** Takes the tags of one scalar or one array. */
function planTagReads(tags: readonly ParsedTag[], type: TagType | undefined, limits: PlanLimits) {
  const targets = tags.map(({ tag, typeKey, address: typedAddress }): ReadTarget => {
    const address = resolveWireAddress(typedAddress, tag.dataType, type);
    return { tag, typeKey, address, start: getElementIndex(address.segments) ?? 0, count: 1 };
  });
  const byteCount = Math.max(1, estimateByteCount(targets[0]!, type));
  const maxByteCount = limits.maxMessageLength - BATCH_REPLY_OVERHEAD - READ_OVERHEAD - 2;
  const canMerge =
    limits.canReadRanges && byteCount <= 8 && tags.every(({ tag }) => tag.dataType !== 'String');
  const mergeLimits = {
    maxCount: canMerge ? Math.floor(maxByteCount / byteCount) : 1,
    maxGap: MAX_GAP_BYTE_COUNT / byteCount,
  };
  const splitIndexes = [...(limits.splitIndexes.get(targets[0]!.typeKey) ?? [])];
  return groupBy(targets, ({ start }) => splitIndexes.filter((index) => index <= start).length)
    .flatMap((section) => mergeRanges(section, mergeLimits))
    .map((range) => createRead(range, type));
}

export function planReads(
  tags: readonly ParsedTag[],
  types: TagTypeCache,
  limits: PlanLimits,
): LogixRead[] {
  return groupBy(tags, ({ typeKey }) => typeKey).flatMap((group) =>
    planTagReads(group, types.get(group[0]!.typeKey), limits),
  );
}

export function createPacket(reads: LogixRead[]): LogixPacket {
  const requests = reads.map(({ request }) => request);
  return { reads, message: requests.length === 1 ? requests[0]! : encodeBatch(requests) };
}

/** First fit, bounding the request and the reply. A read that fits no batch is sent alone. */
export function packReads(reads: readonly LogixRead[], limits: PlanLimits): LogixPacket[] {
  if (!limits.canBatch) return reads.map((read) => createPacket([read]));
  const bins: { reads: LogixRead[]; freeRequestBytes: number; freeReplyBytes: number }[] = [];

  const addGroup = (group: LogixRead[]): void => {
    let requestBytes = 0;
    let replyBytes = 0;
    for (const read of group) {
      requestBytes += BATCH_OFFSET_BYTE_COUNT + read.request.length;
      replyBytes += read.replyByteCount;
    }
    const hasRoom = (bin: (typeof bins)[number]): boolean =>
      bin.freeRequestBytes >= requestBytes && bin.freeReplyBytes >= replyBytes;
    const bin = bins.find(hasRoom) ?? {
      reads: [],
      freeRequestBytes: limits.maxMessageLength - BATCH_REQUEST_OVERHEAD,
      freeReplyBytes: limits.maxMessageLength - BATCH_REPLY_OVERHEAD,
    };
    if (!hasRoom(bin) && group.length > 1) return group.forEach((read) => addGroup([read]));
    if (bin.reads.length === 0) bins.push(bin);
    bin.reads.push(...group);
    bin.freeRequestBytes -= requestBytes;
    bin.freeReplyBytes -= replyBytes;
  };

  groupByScaleFactor(reads, ({ items }) => items.map(({ tag }) => tag)).forEach(addGroup);
  return bins.map((bin) => createPacket(bin.reads));
}
