// French and Spanish select the plural category `many` for whole millions. A catalog typed against
// English cannot hold that key, and i18next would fall back to the English text.
export interface TextTree {
  [key: string]: string | TextTree;
}

/** Returns a copy of tree in which each `_other` entry is also present as `_many`. */
export function addManyPlurals(tree: TextTree): TextTree {
  const result: TextTree = {};
  for (const [key, value] of Object.entries(tree)) {
    result[key] = typeof value === 'string' ? value : addManyPlurals(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}
