// Default names that do not collide.
import { MAX_NAME_LENGTH } from './fieldSchemas';

/** Returns name, or "name 2", "name 3" and so on, shortened to fit maxLength. */
export function createUniqueName(
  name: string,
  usedNames: readonly string[],
  maxLength = MAX_NAME_LENGTH,
): string {
  const usedKeys = new Set(usedNames.map((usedName) => usedName.toLowerCase()));
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const candidate = name.slice(0, maxLength - suffix.length).trimEnd() + suffix;
    if (!usedKeys.has(candidate.toLowerCase())) return candidate;
  }
}
