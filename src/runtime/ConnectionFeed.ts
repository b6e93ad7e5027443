// Keeps the polled tags of one connection up to date in a TagValueStore.
import type { CancelTimer, Clock } from '../domain/clock';
import type { Connection } from '../domain/connection';
import type { Message } from '../domain/message';
import type { Tag } from '../domain/tag';
import type { DriverTag, ReadResult } from '../drivers/driver';
import type { ScanStatistics } from './connectionStatus';
import type { ConnectionSupervisor, Lease } from './ConnectionSupervisor';
import { createDriverTag, createTagSignature, findFactorTag } from './identity';
import { createBadValue, interpretReadResult } from './interpretReadResult';
import type { Scan } from './ScanLoop';
import type { TagValue } from './tagValue';
import { UNREAD, type TagReading, type TagValueStore } from './TagValueStore';

const MIN_STALE_AGE_MS = 2000;
const NO_RESULT: ReadResult = { quality: 'Bad', reason: { key: 'runtime.value.notRead' } };

interface PolledTag {
  tag: Tag;
  factorTag: Tag | undefined;
  driverTag: DriverTag;
  signature: string;
  /** Scans up to this one started before the tag was polled as it is now. */
  staleSequence: number;
}

export interface FeedListener {
  /** Called after the values are stored. scan is null when they only lost their quality. */
  onValues(feed: ConnectionFeed, scan: Scan | null): void;
  onStatus(feed: ConnectionFeed): void;
}

export interface FeedOptions {
  clock: Clock;
  store: TagValueStore;
  lease: Lease;
  sourceKey: string;
  isSimulating: boolean;
  listener: FeedListener;
}

export class ConnectionFeed {
  readonly supervisor: ConnectionSupervisor;
  readonly sourceKey: string;
  readonly isSimulating: boolean;
  lastScan: ScanStatistics | null = null;
  private polledTags = new Map<string, PolledTag>();
  private cancelStaleTimer: CancelTimer | null = null;
  private isClosed = false;
  private readonly subscriptions: (() => void)[];

  constructor(
    public connection: Connection,
    private readonly options: FeedOptions,
  ) {
    this.supervisor = options.lease.supervisor;
    this.sourceKey = options.sourceKey;
    this.isSimulating = options.isSimulating;
    this.subscriptions = [
      this.supervisor.scans.subscribe((scan) => this.applyScan(scan)),
      this.supervisor.status.subscribe(() => this.applyStatus()),
    ];
  }

  /** Polls tags and their scale factors. A tag that is new or has changed is Bad until read. */
  setTags(connection: Connection, tags: readonly Tag[]): void {
    const previousTags = this.polledTags;
    const polledTags = new Map<string, PolledTag>();
    const resetReadings = new Map<string, TagReading>();
    const addTag = (tag: Tag): void => {
      const factorTag = findFactorTag(tag, connection);
      if (factorTag && !polledTags.has(factorTag.id)) addTag(factorTag);
      const previous = previousTags.get(tag.id);
      if (previous?.tag === tag && previous.factorTag === factorTag) {
        polledTags.set(tag.id, previous);
        return;
      }
      const signature = createTagSignature(tag, factorTag);
      const isSame = previous?.signature === signature;
      const staleSequence = isSame ? previous.staleSequence : this.supervisor.scanSequence;
      const driverTag = createDriverTag(tag, factorTag);
      polledTags.set(tag.id, { tag, factorTag, driverTag, signature, staleSequence });
      if (!isSame) resetReadings.set(tag.id, this.createUnreadReading());
    };
    tags.forEach(addTag);
    const needsScan = resetReadings.size > 0 || connection.pollMs < this.connection.pollMs;
    for (const tagId of previousTags.keys()) {
      if (!polledTags.has(tagId)) resetReadings.set(tagId, UNREAD);
    }

    this.connection = connection;
    this.polledTags = polledTags;
    const driverTags = [...polledTags.values()]
      .filter(({ tag }) => !tag.isMissingFromSource)
      .map(({ driverTag }) => driverTag);
    this.options.lease.setTags(driverTags, connection.pollMs);
    if (needsScan) this.supervisor.requestScan();
    if (resetReadings.size > 0) this.publish(resetReadings, null);
  }

  close(): void {
    this.isClosed = true;
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.cancelStaleTimer?.();
    this.options.lease.close();
    this.publishToAll(() => UNREAD);
  }

  private createUnreadReading(): TagReading {
    const { state, reason } = this.supervisor.status.get();
    if (!reason && state !== 'Disconnected') return UNREAD;
    const value = createBadValue(reason ?? { key: 'runtime.value.notConnected' });
    return { value, rawValue: null };
  }

  private applyStatus(): void {
    if (this.isClosed) return;
    if (!this.supervisor.isConnected) {
      this.cancelStaleTimer?.();
      const reading = this.createUnreadReading();
      this.publishToAll(() => reading);
    }
    this.options.listener.onStatus(this);
  }

  private applyScan(scan: Scan): void {
    const { results, sequence, durationMs, requestCount } = scan;
    if (this.isClosed || !this.supervisor.isConnected) return;
    const { clock, store } = this.options;
    const readings = new Map<string, TagReading>();
    for (const [tagId, { tag, factorTag, driverTag, staleSequence }] of this.polledTags) {
      if (sequence <= staleSequence) continue;
      const result = results.get(driverTag.id) ?? NO_RESULT;
      const rawValue = result.quality === 'Bad' ? null : result.value;
      const previous = store.getReading(tagId);
      const isStillGood = result.quality === 'Good' && previous.value.quality === 'Good';
      if (isStillGood && !factorTag && previous.rawValue === rawValue) continue;
      // The factor comes from this same scan, never from the store.
      const factor = factorTag && {
        tag: factorTag,
        value: interpretReadResult(
          factorTag,
          results.get(driverTag.scaleFactorTagId!) ?? NO_RESULT,
        ),
      };
      readings.set(tagId, { value: interpretReadResult(tag, result, factor), rawValue });
    }

    const staleAgeMs = Math.max(3 * this.connection.pollMs, 2 * durationMs, MIN_STALE_AGE_MS);
    this.cancelStaleTimer?.();
    this.cancelStaleTimer = clock.setTimer(staleAgeMs, () => this.markStale());
    this.lastScan = { durationMs, requestCount };
    this.publish(readings, scan);
  }

  private markStale(): void {
    const reason: Message = { key: 'runtime.value.stale' };
    this.publishToAll(({ tag, factorTag }) => {
      const reading = this.options.store.getReading(tag.id);
      if (reading.value.quality !== 'Good') return reading;
      const value: TagValue = factorTag
        ? createBadValue(reason)
        : { quality: 'Uncertain', value: reading.value.value, reason };
      return { ...reading, value };
    });
  }

  private publishToAll(getReading: (polledTag: PolledTag) => TagReading): void {
    const entries = [...this.polledTags];
    this.publish(
      new Map(entries.map(([tagId, polledTag]) => [tagId, getReading(polledTag)])),
      null,
    );
  }

  private publish(readings: ReadonlyMap<string, TagReading>, scan: Scan | null): void {
    this.options.store.publish(readings);
    this.options.listener.onValues(this, scan);
  }
}
