// A value and its scale factor must come from one request, or a change between two reads skews it.
import type { DriverTag } from './driver';

/** Groups the items whose tags are linked by scaleFactorTagId. Any other item is a group of one. */
export function groupByScaleFactor<Item>(
  items: readonly Item[],
  getTags: (item: Item) => readonly DriverTag[],
): Item[][] {
  const groupsByItem = new Map(items.map((item) => [item, [item]]));
  const itemsByTagId = new Map<string, Item>();
  for (const item of items) for (const tag of getTags(item)) itemsByTagId.set(tag.id, item);

  for (const item of items) {
    for (const { scaleFactorTagId } of getTags(item)) {
      const factorItem = scaleFactorTagId ? itemsByTagId.get(scaleFactorTagId) : undefined;
      const factorGroup = factorItem && groupsByItem.get(factorItem);
      const group = groupsByItem.get(item)!;
      if (!factorGroup || factorGroup === group) continue;
      factorGroup.push(...group);
      for (const member of group) groupsByItem.set(member, factorGroup);
    }
  }
  return [...new Set(groupsByItem.values())];
}
