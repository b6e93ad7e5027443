// The Driver interface over one OPC UA session.
import type { ConnectionOf } from '../../domain/connection';
import { createClosedError } from '../ConnectionError';
import type {
  BrowseNode,
  Driver,
  DriverListener,
  DriverTag,
  RawValue,
  ReadBatch,
  WriteOptions,
  WriteOutcome,
} from '../driver';
import { performWrite } from '../performWrite';
import { browseChildren } from './browseChildren';
import { toChannelError, type SecureChannel } from './channel/SecureChannel';
import { readServerProfile, type ServerProfile } from './session/serverProfile';
import { SessionConnector, type OpcUaDependencies } from './session/SessionConnector';
import { TagAccess } from './TagAccess';

interface Session {
  channel: SecureChannel;
  pendingProfile: Promise<ServerProfile>;
  access: TagAccess;
}

export class OpcUaDriver implements Driver {
  private readonly connector: SessionConnector;
  private session: Session | null = null;

  constructor(
    dependencies: OpcUaDependencies,
    connection: ConnectionOf<'OpcUa'>,
    private readonly listener: DriverListener,
  ) {
    this.connector = new SessionConnector(dependencies, connection);
  }

  async connect(): Promise<void> {
    const channel = await this.connector.connect();
    channel.onFailure = (error) => this.listener.onFailure(error);
    // Not awaited, so that the first scan shares its round trip.
    const pendingProfile = readServerProfile(channel);
    pendingProfile.catch((error) => channel.close(toChannelError(error)));
    this.session = { channel, pendingProfile, access: new TagAccess(channel, pendingProfile) };
  }

  async readBatch(tags: readonly DriverTag[]): Promise<ReadBatch> {
    return this.getSession().access.read(tags);
  }

  write(tag: DriverTag, value: RawValue, options?: WriteOptions): Promise<WriteOutcome> {
    return performWrite(options, async (trackedOptions) =>
      this.getSession().access.write(tag, value, trackedOptions),
    );
  }

  async browse(parentId: string | null, signal?: AbortSignal): Promise<BrowseNode[]> {
    const { channel, pendingProfile } = this.getSession();
    return browseChildren({ channel, profile: await pendingProfile, signal }, parentId);
  }

  async close(): Promise<void> {
    this.connector.close();
  }

  private getSession(): Session {
    if (!this.session) throw createClosedError('no session: connect() has not resolved');
    return this.session;
  }
}
