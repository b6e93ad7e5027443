// Confirmed writes for an event log, one a second, whose newValue is their index.
import type { WriteEvent } from '../src/runtime/runtimeSession';

export function buildWriteEvents(count: number, fields: Partial<WriteEvent> = {}): WriteEvent[] {
  return Array.from({ length: count }, (_, index) => ({
    kind: 'write',
    action: 'write',
    timeMs: Date.UTC(2026, 0, 15) + index * 1000,
    isSimulated: false,
    tagId: 'speed',
    tagName: 'Speed',
    oldValue: null,
    newValue: index,
    outcome: { result: 'Confirmed' },
    ...fields,
  }));
}
