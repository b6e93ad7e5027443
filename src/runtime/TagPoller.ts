// The live values of one run or preview, from any number of connections.
import type { Clock } from '../domain/clock';
import type { Connection } from '../domain/connection';
import type { Tag } from '../domain/tag';
import { ConnectionFeed, type FeedListener } from './ConnectionFeed';
import { DISCONNECTED, type ConnectionStatus } from './connectionStatus';
import type { Simulator } from './simulation/Simulator';
import type { SupervisorPool } from './SupervisorPool';
import { TagValueStore } from './TagValueStore';

export interface PollDemand {
  connection: Connection;
  tags: readonly Tag[];
}

export interface PollerDependencies {
  clock: Clock;
  pool: SupervisorPool;
  simulator: Simulator;
}

export interface PollerListener extends Partial<FeedListener> {
  /** Called before the values of feed become Bad. */
  onFeedClosing?(feed: ConnectionFeed): void;
  /** A status or the set of feeds has changed. */
  onChange(): void;
}

export class TagPoller {
  readonly store = new TagValueStore();
  private readonly feeds = new Map<string, ConnectionFeed>();
  private demands: readonly PollDemand[] = [];
  private isClosed = false;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly dependencies: PollerDependencies,
    private readonly projectId: string,
    private readonly listener: PollerListener,
  ) {
    this.unsubscribe = dependencies.simulator.subscribe(() => this.updateFeeds());
  }

  getFeed(connectionId: string): ConnectionFeed | undefined {
    return this.feeds.get(connectionId);
  }

  getStatus(connectionId: string): ConnectionStatus {
    return this.feeds.get(connectionId)?.supervisor.status.get() ?? DISCONNECTED;
  }

  setDemands(demands: readonly PollDemand[]): void {
    if (this.isClosed) return;
    this.demands = demands;
    this.updateFeeds();
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.unsubscribe();
    this.demands = [];
    this.updateFeeds();
  }

  private updateFeeds(): void {
    const { simulator } = this.dependencies;
    // No socket may open before it is known which connections are simulated.
    const demands = simulator.isLoaded(this.projectId) ? this.demands : [];
    for (const feed of [...this.feeds.values()]) {
      if (!demands.some(({ connection }) => connection.id === feed.connection.id)) {
        this.closeFeed(feed);
      }
    }
    for (const { connection, tags } of demands) {
      if (!this.isClosed) this.ensureFeed(connection).setTags(connection, tags);
    }
    this.listener.onChange();
  }

  private ensureFeed(connection: Connection): ConnectionFeed {
    const { clock, pool, simulator } = this.dependencies;
    const isSimulating = simulator.isSimulating(this.projectId, connection.id);
    const source = isSimulating
      ? simulator.getDeviceSource(this.projectId, connection.id)
      : pool.getDeviceSource(connection);
    const currentFeed = this.feeds.get(connection.id);
    if (currentFeed?.sourceKey === source.key) return currentFeed;
    if (currentFeed) this.closeFeed(currentFeed);

    const feed = new ConnectionFeed(connection, {
      clock,
      store: this.store,
      lease: pool.openLease(source),
      sourceKey: source.key,
      isSimulating,
      listener: {
        onValues: (updatedFeed, scan) => this.listener.onValues?.(updatedFeed, scan),
        onStatus: (updatedFeed) => {
          this.listener.onStatus?.(updatedFeed);
          this.listener.onChange();
        },
      },
    });
    this.feeds.set(connection.id, feed);
    this.listener.onStatus?.(feed);
    return feed;
  }

  private closeFeed(feed: ConnectionFeed): void {
    if (!this.feeds.delete(feed.connection.id)) return;
    this.listener.onFeedClosing?.(feed);
    feed.close();
  }
}
