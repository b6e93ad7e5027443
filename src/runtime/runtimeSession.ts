// A running project. It outlives panel navigation, and every write goes through it.
import type { Message } from '../domain/message';
import type { Observable } from '../domain/observable';
import type { ProjectDocument } from '../domain/projectDocument';
import type { WriteOutcome } from '../drivers/driver';
import type { AlarmMonitor } from './alarms/alarmMonitor';
import type { ScanStatistics, SessionConnection } from './connectionStatus';
import type { DisplayValue, TagValueSource, TrendSample } from './tagValue';

export interface WriteGuards {
  /** The widget's `enable` binding as it is: absent permits, null (its tag is gone) refuses. */
  enableTagId?: string | null;
  /** For a toggle: the tag whose value it inverts, which must still be Good when the write is sent. */
  stateTagId?: string | null;
}

export interface WriteRequest extends WriteGuards {
  tagId: string;
  /** In displayed units. A Bool tag also takes 0 and 1, and a numeric tag a boolean. */
  value: DisplayValue;
  min?: number;
  max?: number;
  /** The user has seen the clamped value of checkWrite and agreed. Without it, Refused. */
  isClampAccepted?: boolean;
}

export type WriteCheck =
  | { isAllowed: false; reason: Message }
  | {
      isAllowed: true;
      /** What the tag would show after the write, in displayed units. */
      value: DisplayValue;
      adjustment: 'none' | 'rounded' | 'clamped';
    };

export interface MomentaryRequest extends WriteGuards {
  tagId: string;
}

export interface MomentaryPress {
  /** The outcome of the write that presses. */
  outcome: Promise<WriteOutcome>;
  /** Call on lift, cancellation and unmount. Safe to call twice, and after a refusal. */
  release(): void;
}

/** A momentary button whose release the device has not confirmed. */
export interface PendingRelease {
  id: string;
  projectId: string;
  projectName: string;
  connectionName: string;
  /** host:port */
  endpoint: string;
  tagName: string;
  address: string;
  /** Wall time in milliseconds. */
  pressedAtMs: number;
}

interface EventBase {
  /** Wall time in milliseconds. */
  timeMs: number;
  /** From a connection whose Simulate switch is on. */
  isSimulated: boolean;
}

export interface WriteEvent extends EventBase {
  kind: 'write';
  action: 'write' | 'press' | 'release';
  tagId: string;
  tagName: string;
  oldValue: DisplayValue | null;
  newValue: DisplayValue | null;
  outcome: WriteOutcome;
}

/** An Unconfirmed write has reached the device after all. */
export interface LateWriteEvent extends EventBase {
  kind: 'lateWrite';
  tagId: string;
  tagName: string;
  value: DisplayValue;
  message: Message;
}

export interface ConnectionEvent extends EventBase {
  kind: 'connectionLost' | 'connectionRestored';
  connectionId: string;
  connectionName: string;
  reason: Message | null;
}

export type SessionEvent = WriteEvent | LateWriteEvent | ConnectionEvent;

export interface ScanEvent extends ScanStatistics {
  connectionId: string;
  /** The clock's monotonic time. */
  startedAtMs: number;
}

export interface TagSample extends TrendSample {
  tagId: string;
}

/** The last 1,000 samples of each tag bound to series1 to series4 on any panel. */
export interface TrendSource {
  /** Oldest first. Returns the same array until a sample is added. */
  getSamples(tagId: string): readonly TrendSample[];
  subscribe(tagId: string, listener: () => void): () => void;
}

export interface RuntimeSession extends TagValueSource {
  readonly projectId: string;
  /** The connections that any widget or alarm of the project uses, in document order. */
  readonly connections: Observable<readonly SessionConnection[]>;
  readonly openPanelId: Observable<string | null>;
  readonly trends: TrendSource;
  readonly alarms: AlarmMonitor;
  /** True while events or alarm states cannot be stored. The run goes on. */
  readonly hasStorageFault: Observable<boolean>;
  /** Releases of this run that are overdue, for the banner. */
  readonly unconfirmedReleases: Observable<readonly PendingRelease[]>;
  readonly writeBlock: Observable<Message | null>;

  /** Polls the tags of that panel, and releases every held button. */
  openPanel(panelId: string): void;
  /** Applies an edited document. Changed tags become Bad until read, and lose their queued writes. */
  setDocument(document: ProjectDocument): void;
  /** Polls tagIds too, until the returned function is called. */
  watchTags(tagIds: readonly string[]): () => void;
  /** While set, writes are Refused with reason and held buttons are released. */
  setWriteBlock(reason: Message | null): void;
  /** Connects now. The only way on after a refused login or certificate. */
  retryConnection(connectionId: string): void;

  /** Why a control on tagId cannot write at this moment, or null. */
  getWriteBlockReason(tagId: string, guards?: WriteGuards): Message | null;
  /** Tells what writeTag would write, and writes nothing. */
  checkWrite(request: WriteRequest): WriteCheck;
  /** Never rejects. Every outcome, also a refusal, is emitted as an event too. */
  writeTag(request: WriteRequest): Promise<WriteOutcome>;
  /** One call per finger. The release is written when the last finger on the target lifts. */
  pressMomentary(request: MomentaryRequest): MomentaryPress;
  /** A press and its release, with the minimum hold between them. */
  pulseMomentary(request: MomentaryRequest): Promise<WriteOutcome>;
  /** True while a write to tagId has no outcome yet. The same object for the same tagId. */
  observePendingWrite(tagId: string): Observable<boolean>;

  subscribeToEvents(listener: (event: SessionEvent) => void): () => void;
  /** For trend history: the new samples of each scan. Never those of a simulating connection. */
  subscribeToSamples(listener: (samples: readonly TagSample[]) => void): () => void;
  /** Called after the values of each scan are stored. */
  subscribeToScans(listener: (scan: ScanEvent) => void): () => void;

  /** Safe at any moment, and twice. Releases held buttons, then lets go of the sockets. */
  stop(): Promise<void>;
}
