// The live values of one run or preview.
import { isSameMessage } from '../domain/message';
import type { RawValue } from '../drivers/driver';
import { createEmitter } from './createEmitter';
import { createBadValue } from './interpretReadResult';
import { KeyedListeners } from './KeyedListeners';
import type { TagValue, TagValueSource } from './tagValue';

export interface TagReading {
  value: TagValue;
  rawValue: RawValue | null;
}

export const UNREAD: TagReading = {
  value: createBadValue({ key: 'runtime.value.notRead' }),
  rawValue: null,
};

function isSameValue(left: TagValue, right: TagValue): boolean {
  if (left.quality === 'Good' && right.quality === 'Good') {
    return left.value === right.value && left.maxTextLength === right.maxTextLength;
  }
  if (left.quality === 'Good' || right.quality === 'Good') return false;
  return left.value === right.value && isSameMessage(left.reason, right.reason);
}

export class TagValueStore implements TagValueSource {
  /** The ids of the tags that one publish() changed. Emitted before the listeners of each tag. */
  readonly changes = createEmitter<readonly string[]>();
  private readonly readings = new Map<string, TagReading>();
  private readonly listeners = new KeyedListeners();

  getReading(tagId: string): TagReading {
    return this.readings.get(tagId) ?? UNREAD;
  }

  getValue(tagId: string): TagValue {
    return this.getReading(tagId).value;
  }

  subscribe(tagId: string, listener: () => void): () => void {
    return this.listeners.subscribe(tagId, listener);
  }

  /** Stores every reading before it calls a listener, so that none sees half a scan. */
  publish(readings: Iterable<readonly [string, TagReading]>): void {
    const changedTagIds: string[] = [];
    for (const [tagId, reading] of readings) {
      const previous = this.getReading(tagId);
      const isSame = isSameValue(previous.value, reading.value);
      if (isSame && Object.is(previous.rawValue, reading.rawValue)) continue;
      if (reading === UNREAD) this.readings.delete(tagId);
      else this.readings.set(tagId, isSame ? { ...reading, value: previous.value } : reading);
      changedTagIds.push(tagId);
    }
    if (changedTagIds.length === 0) return;
    this.changes.emit(changedTagIds);
    this.listeners.notify(changedTagIds);
  }
}
