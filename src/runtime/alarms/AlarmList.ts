// The alarms that are not Normal. Changes are collected, then published and stored as one batch.
import type { Clock } from '../../domain/clock';
import type { RecordTable } from '../../domain/deviceState';
import { createObservable } from '../../domain/observable';
import { createEmitter } from '../createEmitter';
import type { AlarmEntry, AlarmEvent, AlarmSubject } from './alarmMonitor';
import { getNextAlarmState, needsAcknowledgement, type AlarmTransition } from './alarmStateMachine';

export const PRIORITY_RANKS = { high: 0, medium: 1, low: 2 } as const;

/** A simulated alarm is another entry, so a simulation never clears or acknowledges a real one. */
export function createEntryId({ source, sourceId, isSimulated }: AlarmSubject): string {
  return `${isSimulated ? 'simulated' : 'device'}/${source}/${sourceId}`;
}

function getStateRank({ state }: AlarmEntry): number {
  if (needsAcknowledgement(state)) return 0;
  return state === 'Shelved' ? 2 : 1;
}

function compareEntries(left: AlarmEntry, right: AlarmEntry): number {
  return (
    getStateRank(left) - getStateRank(right) ||
    PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority] ||
    right.raisedAtMs - left.raisedAtMs
  );
}

/** A marker shows how serious the condition is, whether or not it is acknowledged. */
function compareMarkers(left: AlarmEntry, right: AlarmEntry): number {
  return PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority];
}

export class AlarmList {
  readonly entries = createObservable<readonly AlarmEntry[]>([]);
  readonly events = createEmitter<readonly AlarmEvent[]>();
  private readonly entriesById = new Map<string, AlarmEntry>();
  private firstEntryByTagId = new Map<string, AlarmEntry>();
  private readonly unstoredIds = new Set<string>();
  private readonly pendingEvents: AlarmEvent[] = [];
  private hasChanged = false;

  constructor(
    private readonly clock: Clock,
    private readonly table: RecordTable<AlarmEntry>,
    private readonly onStored: (isSuccess: boolean) => void,
  ) {}

  async load(): Promise<void> {
    try {
      for (const [id, entry] of await this.table.list()) this.entriesById.set(id, entry);
      this.hasChanged = this.entriesById.size > 0;
    } catch {
      this.onStored(false);
    }
  }

  getEntry(id: string): AlarmEntry | undefined {
    return this.entriesById.get(id);
  }

  listEntries(): AlarmEntry[] {
    return [...this.entriesById.values()];
  }

  findEntryForTags(tagIds: readonly string[]): AlarmEntry | null {
    const entries = tagIds.flatMap((tagId) => this.firstEntryByTagId.get(tagId) ?? []);
    return entries.sort(compareMarkers)[0] ?? null;
  }

  setActive(subject: AlarmSubject, isActive: boolean, value: AlarmEntry['value'] = null): void {
    const id = createEntryId(subject);
    const previous = this.entriesById.get(id);
    if ((previous?.isActive ?? false) === isActive) return;
    const entry: AlarmEntry =
      previous && !isActive
        ? { ...previous, isActive }
        : {
            state: 'Normal',
            shelf: null,
            ...previous,
            ...subject,
            id,
            isActive,
            value,
            raisedAtMs: this.clock.getWallMs(),
          };
    this.putEntry(entry);
    this.applyTransition(entry, isActive ? 'raise' : 'clear', value);
  }

  /** Returns false, and changes nothing, if transition has no effect in the state of entry. */
  applyTransition(
    entry: AlarmEntry,
    transition: AlarmTransition,
    value: AlarmEntry['value'] = null,
  ): boolean {
    const state = getNextAlarmState(entry.state, transition, entry.isActive);
    if (!state) return false;
    if (state === 'Normal') this.removeEntry(entry);
    else this.putEntry({ ...entry, state, shelf: state === 'Shelved' ? entry.shelf : null });
    const { source, sourceId, text, priority, tag, isSimulated } = entry;
    const subject = { source, sourceId, text, priority, tag, isSimulated };
    const timeMs = this.clock.getWallMs();
    this.pendingEvents.push({ kind: 'alarm', ...subject, timeMs, transition, state, value });
    return true;
  }

  putEntry(entry: AlarmEntry): void {
    this.entriesById.set(entry.id, entry);
    this.markChanged(entry);
  }

  removeEntry(entry: AlarmEntry): void {
    this.entriesById.delete(entry.id);
    this.markChanged(entry);
  }

  commit(): void {
    if (!this.hasChanged) return;
    this.hasChanged = false;
    const entries = this.listEntries().sort(compareEntries);
    this.firstEntryByTagId = new Map();
    for (const entry of [...entries].sort(compareMarkers)) {
      if (!entry.tag || entry.state === 'Shelved') continue;
      if (!this.firstEntryByTagId.has(entry.tag.id))
        this.firstEntryByTagId.set(entry.tag.id, entry);
    }
    void this.storeChanges();
    const events = this.pendingEvents.splice(0);
    if (events.length > 0) this.events.emit(events);
    this.entries.set(entries);
  }

  private markChanged({ id, isSimulated }: AlarmEntry): void {
    this.hasChanged = true;
    if (!isSimulated) this.unstoredIds.add(id);
  }

  /** What fails to be stored goes with the next batch. */
  private async storeChanges(): Promise<void> {
    const ids = [...this.unstoredIds];
    if (ids.length === 0) return;
    this.unstoredIds.clear();
    try {
      await this.table.update(new Map(ids.map((id) => [id, this.entriesById.get(id)])));
      this.onStored(true);
    } catch {
      ids.forEach((id) => this.unstoredIds.add(id));
      this.onStored(false);
    }
  }
}
