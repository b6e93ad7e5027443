// Merges the tags of each data file into as few reads as the data limit allows.
import type { DriverTag, ReadResult } from '../../driver';
import { groupByScaleFactor } from '../../groupByScaleFactor';
import { bisectRange, mergeRanges, type AddressRange, type MergedRange } from '../../mergeRanges';
import { FILE_TYPES, isIoFile } from './fileTypes';
import { parsePcccAddress, type PcccAddress } from './pcccAddress';
import { PcccFunction, startCommand } from './pcccMessage';

const MAX_DATA_BYTE_COUNT = 200;

/** Its range counts elements, or words within a slot in an I/O file. */
interface PcccTarget extends AddressRange {
  tag: DriverTag;
  address: PcccAddress;
}

export interface PcccRead extends MergedRange<PcccTarget> {
  command: Uint8Array;
  byteCount: number;
  isIo: boolean;
}

export interface PcccReadPlan {
  reads: PcccRead[];
  /** The results of tags whose address or data type is not valid. */
  invalidResults: Map<string, ReadResult>;
}

function createRead(range: MergedRange<PcccTarget>): PcccRead {
  const { address } = range.items[0]!;
  const isIo = isIoFile(address.fileLetter);
  const byteCount = range.count * FILE_TYPES[address.fileLetter].elementByteCount;
  const location = isIo ? { subElement: range.start } : { element: range.start, subElement: 0 };
  const writer = startCommand(PcccFunction.read, byteCount, { ...address, ...location });
  return { ...range, command: writer.toBytes(), byteCount, isIo };
}

function planFileReads(targets: readonly PcccTarget[]): PcccRead[] {
  const { elementByteCount } = FILE_TYPES[targets[0]!.address.fileLetter];
  const limits = { maxCount: Math.floor(MAX_DATA_BYTE_COUNT / elementByteCount), maxGap: Infinity };
  // Linked tags merge first, so that the second merge cannot separate them.
  const linkedRanges = groupByScaleFactor(targets, ({ tag }) => [tag]).flatMap((group) =>
    mergeRanges(group, limits),
  );
  return mergeRanges(linkedRanges, limits).map((range) => {
    const items = range.items.flatMap((linkedRange) => linkedRange.items);
    return createRead({ ...range, items: items.sort((left, right) => left.start - right.start) });
  });
}

export function planPcccReads(tags: readonly DriverTag[]): PcccReadPlan {
  const invalidResults = new Map<string, ReadResult>();
  const targetsByFile = new Map<string, PcccTarget[]>();
  for (const tag of tags) {
    const parsed = parsePcccAddress(tag.address, tag.dataType);
    if (!parsed.isValid) {
      invalidResults.set(tag.id, { quality: 'Bad', reason: parsed.reason });
      continue;
    }
    const { address } = parsed;
    const isIo = isIoFile(address.fileLetter);
    const fileKey = `${address.fileLetter}${address.fileNumber}:${isIo ? address.element : ''}`;
    const targets = targetsByFile.get(fileKey) ?? [];
    targets.push({ tag, address, start: isIo ? address.subElement : address.element, count: 1 });
    targetsByFile.set(fileKey, targets);
  }
  return { reads: [...targetsByFile.values()].flatMap(planFileReads), invalidResults };
}

/** Halves a refused read of two elements or more. */
export function bisectRead(read: PcccRead): PcccRead[] {
  return bisectRange(read).map(createRead);
}

/** Where the value of target starts in the data of read. */
export function getValueOffset(read: PcccRead, { address, start }: PcccTarget): number {
  const elementOffset = (start - read.start) * FILE_TYPES[address.fileLetter].elementByteCount;
  return elementOffset + (read.isIo ? 0 : address.subElement * 2);
}
