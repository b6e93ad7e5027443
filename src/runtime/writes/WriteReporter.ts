// Tells the screens and the event log about writes: which are pending, and how each ended.
import type { Clock } from '../../domain/clock';
import type { MessageKey } from '../../domain/message';
import { createObservable, type MutableObservable, type Observable } from '../../domain/observable';
import type { WriteOutcome } from '../../drivers/driver';
import type { SessionEvent, WriteEvent } from '../runtimeSession';
import type { DisplayValue } from '../tagValue';
import type { WriteTarget } from './WriteGate';

type WriteSubject = Pick<WriteEvent, 'tagId' | 'tagName' | 'oldValue' | 'isSimulated'>;

export class WriteReporter {
  private readonly pendingWrites = new Map<
    string,
    { count: number; isPending: MutableObservable<boolean> }
  >();

  constructor(
    private readonly clock: Clock,
    private readonly describeTag: (tagId: string) => WriteSubject,
    private readonly emit: (event: SessionEvent) => void,
  ) {}

  observePendingWrite(tagId: string): Observable<boolean> {
    return this.getPendingWrites(tagId).isPending;
  }

  /** Marks tagId as pending until outcome is known, then emits it with the value from before. */
  async trackWrite(
    tagId: string,
    action: WriteEvent['action'],
    newValue: DisplayValue,
    outcome: WriteOutcome | Promise<WriteOutcome>,
  ): Promise<WriteOutcome> {
    const subject = this.describeTag(tagId);
    if (!('result' in outcome)) this.countPendingWrite(tagId, 1);
    const settledOutcome = await outcome;
    if (!('result' in outcome)) this.countPendingWrite(tagId, -1);
    const timeMs = this.clock.getWallMs();
    this.emit({ kind: 'write', ...subject, timeMs, action, newValue, outcome: settledOutcome });
    return settledOutcome;
  }

  /** Describes target as it was when pressed, since the project may have changed since. */
  reportRelease(target: WriteTarget, outcome: WriteOutcome): void {
    const isBool = target.tag.dataType === 'Bool';
    this.emit({
      kind: 'write',
      ...this.describeTarget(target),
      action: 'release',
      oldValue: isBool ? true : 1,
      newValue: isBool ? false : 0,
      outcome,
    });
  }

  reportLateWrite(target: WriteTarget, value: DisplayValue, key: MessageKey): void {
    const message = { key, params: { name: target.tag.name } };
    this.emit({ kind: 'lateWrite', ...this.describeTarget(target), value, message });
  }

  private describeTarget({
    tag,
    feed,
  }: WriteTarget): Omit<WriteSubject, 'oldValue'> & { timeMs: number } {
    const timeMs = this.clock.getWallMs();
    return { tagId: tag.id, tagName: tag.name, isSimulated: feed.isSimulating, timeMs };
  }

  private countPendingWrite(tagId: string, change: number): void {
    const pendingWrites = this.getPendingWrites(tagId);
    pendingWrites.count += change;
    pendingWrites.isPending.set(pendingWrites.count > 0);
  }

  private getPendingWrites(tagId: string): {
    count: number;
    isPending: MutableObservable<boolean>;
  } {
    const entry = this.pendingWrites.get(tagId) ?? { count: 0, isPending: createObservable(false) };
    this.pendingWrites.set(tagId, entry);
    return entry;
  }
}
