// Groups the addresses of one memory area into as few reads as its limits allow.

/** In the area's own unit: bits, bytes, registers or elements. */
export interface AddressRange {
  start: number;
  count: number;
}

export interface MergedRange<Item> extends AddressRange {
  /** Sorted by start. Each lies wholly inside the range, so no value is split between reads. */
  items: Item[];
}

export interface MergeLimits {
  maxCount: number;
  /** The most unused units to read between two items. */
  maxGap: number;
}

/** An item longer than maxCount gets a range of its own. */
export function mergeRanges<Item extends AddressRange>(
  items: readonly Item[],
  { maxCount, maxGap }: MergeLimits,
): MergedRange<Item>[] {
  const ranges: MergedRange<Item>[] = [];
  for (const item of [...items].sort((left, right) => left.start - right.start)) {
    const range = ranges[ranges.length - 1];
    if (range && item.start - (range.start + range.count) <= maxGap) {
      const mergedCount = Math.max(range.count, item.start + item.count - range.start);
      if (mergedCount <= maxCount) {
        range.count = mergedCount;
        range.items.push(item);
        continue;
      }
    }
    ranges.push({ start: item.start, count: item.count, items: [item] });
  }
  return ranges;
}

/** Halves a range that the device refused, at an item boundary. It needs two items or more. */
export function bisectRange<Item extends AddressRange>(
  range: MergedRange<Item>,
): MergedRange<Item>[] {
  const middleIndex = range.items.length >> 1;
  return [range.items.slice(0, middleIndex), range.items.slice(middleIndex)].flatMap((items) =>
    mergeRanges(items, { maxCount: Infinity, maxGap: Infinity }),
  );
}
