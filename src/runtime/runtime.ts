// The app's one way to its devices. Runs, previews and Test share a socket per endpoint.
import type { Clock } from '../domain/clock';
import type { Connection, Protocol } from '../domain/connection';
import type { DeviceState } from '../domain/deviceState';
import type { TagEntry } from '../domain/documentQueries';
import type { CreateId } from '../domain/fieldSchemas';
import type { Message } from '../domain/message';
import type { Observable } from '../domain/observable';
import type { ProjectDocument } from '../domain/projectDocument';
import type { Tag } from '../domain/tag';
import type {
  AddressResolution,
  BrowseNode,
  DriverFactory,
  RawValue,
  WriteOutcome,
} from '../drivers/driver';
import type { ConnectionReport, ConnectionStatus } from './connectionStatus';
import type { EventLog } from './eventLog';
import type { PendingRelease, RuntimeSession } from './runtimeSession';
import type { Simulation } from './simulation/simulation';
import type { TagValueSource } from './tagValue';

export interface RuntimeDependencies {
  clock: Clock;
  createDriver: DriverFactory;
  resolveAddress(
    protocol: Protocol,
    tag: Pick<Tag, 'address' | 'dataType' | 'stringLength'>,
  ): AddressResolution;
  isOnline: Observable<boolean>;
  /** Whether the app is in the foreground and has the focus. */
  isActive: Observable<boolean>;
  deviceState: DeviceState;
  createId: CreateId;
  /** Without one, events are emitted but not stored. */
  eventLog?: Pick<EventLog, 'appendEvents'>;
}

export interface SessionOptions {
  /** Default: the start panel. */
  panelId?: string;
  writeBlock?: Message | null;
}

/** Live values that cannot be written. */
export interface TagPreview extends TagValueSource {
  /** By connection id. A connection stays open from its first tag until close(). */
  readonly statuses: Observable<ReadonlyMap<string, ConnectionStatus>>;
  /** Replaces the polled tags, which need not be saved. Cheap when nothing has changed. */
  setTags(entries: readonly TagEntry[]): void;
  /** The value before scaling, or null. A change notifies the subscribers of tagId. */
  getRawValue(tagId: string): RawValue | null;
  retryConnection(connectionId: string): void;
  close(): void;
}

export interface DeviceBrowser {
  readonly status: Observable<ConnectionStatus>;
  /** Waits for the connection, and retries it if it has failed. Rejects with a ReasonError. */
  browse(parentId: string | null, signal?: AbortSignal): Promise<BrowseNode[]>;
  close(): void;
}

export interface Runtime {
  startSession(document: ProjectDocument, options?: SessionOptions): RuntimeSession;
  /** Opens nothing until setTags() is given a tag. */
  openPreview(projectId: string): TagPreview;
  openBrowser(connection: Connection): DeviceBrowser;
  readonly simulation: Simulation;

  /** Connects to the real device and reads the first tag, if any. Never rejects. */
  testConnection(
    projectId: string,
    connection: Connection,
    signal?: AbortSignal,
  ): Promise<ConnectionReport>;
  /**
   * Opens no socket. Null if connection was never tried with its present settings. Subscribers are
   * notified when the stored reports have loaded, and of every new one.
   */
  getConnectionReport(projectId: string, connection: Connection): ConnectionReport | null;
  subscribeToConnectionReports(listener: () => void): () => void;

  /** Releases left by a run that ended or an app that was killed. Ask: Release or Dismiss. */
  readonly orphanedReleases: Observable<readonly PendingRelease[]>;
  /** Connects and writes the release once. It stays listed unless the outcome is Confirmed. */
  sendOrphanedRelease(releaseId: string): Promise<WriteOutcome>;
  dismissOrphanedRelease(releaseId: string): Promise<void>;
}
