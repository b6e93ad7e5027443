// The search of every list.

/** Keeps the items whose texts contain every word of query, in any letter case. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => readonly string[],
): readonly Item[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = getTexts(item).join('\n').toLowerCase();
    return words.every((word) => text.includes(word));
  });
}
