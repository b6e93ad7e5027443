// Packs byte ranges into as few read requests as the PDU size allows. No I/O.
import {
  DATA_ITEM_OVERHEAD,
  READ_REQUEST_OVERHEAD,
  READ_RESPONSE_OVERHEAD,
  REQUEST_ITEM_LENGTH,
  type ByteRange,
} from './codec';

const MAX_ITEM_COUNT = 20;

export interface Span extends ByteRange {
  /** Gets an item of its own, because the PLC has refused it as part of a longer one. */
  isIsolated?: boolean;
}

export interface ReadItem<S extends Span> extends ByteRange {
  spans: S[];
}

export type ReadRequest<S extends Span> = ReadItem<S>[];

export function getMaxItemLength(pduSize: number): number {
  return pduSize - READ_RESPONSE_OVERHEAD - DATA_ITEM_OVERHEAD;
}

function compareSpans(left: Span, right: Span): number {
  if (left.area !== right.area) return left.area < right.area ? -1 : 1;
  return left.dbNumber - right.dbNumber || left.start - right.start;
}

/** The unused bytes before each of the sorted spans; Infinity where it must start an item. */
function measureGaps(spans: readonly Span[]): number[] {
  let end = 0;
  return spans.map((span, index) => {
    const previous = spans[index - 1];
    const canMerge =
      previous?.area === span.area &&
      previous.dbNumber === span.dbNumber &&
      !previous.isIsolated &&
      !span.isIsolated;
    const gap = canMerge ? span.start - end : Infinity;
    end = Math.max(canMerge ? end : 0, span.start + span.count);
    return gap;
  });
}

/** Starts items at the widest gaps and reads across the others. Null if spans cannot fit. */
function packRequest<S extends Span>(spans: S[], pduSize: number): ReadRequest<S> | null {
  const gaps = measureGaps(spans.sort(compareSpans));
  const itemLimit = Math.floor((pduSize - READ_REQUEST_OVERHEAD) / REQUEST_ITEM_LENGTH);
  const maxItemCount = Math.min(MAX_ITEM_COUNT, itemLimit);
  if (gaps.filter((gap) => gap === Infinity).length > maxItemCount) return null;
  const itemStartIndexes = new Set(
    [...gaps.keys()]
      .filter((index) => gaps[index]! > DATA_ITEM_OVERHEAD)
      .sort((left, right) => (gaps[left] === gaps[right] ? 0 : gaps[right]! - gaps[left]!))
      .slice(0, maxItemCount),
  );
  const items: ReadItem<S>[] = [];
  spans.forEach((span, index) => {
    const { area, dbNumber, start, count } = span;
    if (itemStartIndexes.has(index)) items.push({ area, dbNumber, start, count, spans: [] });
    const item = items[items.length - 1]!;
    item.count = Math.max(item.count, start + count - item.start);
    item.spans.push(span);
  });
  const responseSize = items.reduce((size, { count }, index) => {
    const padCount = index < items.length - 1 ? count % 2 : 0;
    return size + DATA_ITEM_OVERHEAD + count + padCount;
  }, READ_RESPONSE_OVERHEAD);
  return responseSize <= pduSize ? items : null;
}

/**
 * The spans of a group go into one request, unless they exceed it. No span is divided, so each
 * must be at most getMaxItemLength long.
 */
export function planReads<S extends Span>(
  groups: readonly (readonly S[])[],
  pduSize: number,
): ReadRequest<S>[] {
  let remainingGroups = groups
    .flatMap((group) =>
      group.length === 1 || packRequest([...group], pduSize)
        ? [group]
        : group.map((span) => [span]),
    )
    .sort((left, right) => compareSpans(left[0]!, right[0]!));
  const requests: ReadRequest<S>[] = [];
  while (remainingGroups.length > 0) {
    // Binary search for the most groups that fit.
    let request: ReadRequest<S> | null = null;
    let fittingCount = 0;
    let exceedingCount = remainingGroups.length + 1;
    while (exceedingCount - fittingCount > 1) {
      const groupCount = (fittingCount + exceedingCount) >> 1;
      const candidate = packRequest(remainingGroups.slice(0, groupCount).flat(), pduSize);
      if (candidate) [request, fittingCount] = [candidate, groupCount];
      else exceedingCount = groupCount;
    }
    if (!request) throw new RangeError(`a span exceeds pduSize ${pduSize}`);
    requests.push(request);
    remainingGroups = remainingGroups.slice(fittingCount);
  }
  return requests;
}
