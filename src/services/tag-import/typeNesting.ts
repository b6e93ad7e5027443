// Refuses user types that contain themselves, or that nest deeply enough to overflow the stack.
import { createRefusal } from './importModel';

export const MAX_NESTING_DEPTH = 32;

export function assertNestingDepth(depth: number): void {
  if (depth <= MAX_NESTING_DEPTH) return;
  throw createRefusal({ key: 'tagImport.refusal.nesting', params: { limit: MAX_NESTING_DEPTH } });
}

/** openTypeNames holds, in lower case, the types whose members are being resolved. */
export function assertCanOpenType(typeName: string, openTypeNames: readonly string[]): void {
  if (openTypeNames.includes(typeName.toLowerCase())) {
    throw createRefusal({ key: 'tagImport.refusal.recursiveType', params: { typeName } });
  }
  assertNestingDepth(openTypeNames.length + 1);
}
