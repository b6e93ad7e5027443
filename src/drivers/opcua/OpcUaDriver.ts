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
import { areProfilesEqual, readServerProfile, type ServerProfile } from './session/serverProfile';
import { SessionConnector, type OpcUaDependencies } from './session/SessionConnector';
import { TagAccess } from './TagAccess';

/** The profile that this server had in its previous session. */
export interface ProfileCache {
  profile?: ServerProfile;
}

interface Session {
  channel: SecureChannel;
  /** Built on the previous profile. Its results count only once that profile is confirmed. */
  assumedAccess: TagAccess | null;
  confirmedAccess: Promise<TagAccess>;
}

export class OpcUaDriver implements Driver {
  private readonly connector: SessionConnector;
  private session: Session | null = null;

  constructor(
    dependencies: OpcUaDependencies,
    connection: ConnectionOf<'OpcUa'>,
    private readonly listener: DriverListener,
    private readonly profileCache: ProfileCache,
  ) {
    this.connector = new SessionConnector(dependencies, connection);
  }

  async connect(): Promise<void> {
    const channel = await this.connector.connect();
    channel.onFailure = (error) => this.listener.onFailure(error);
    const previousProfile = this.profileCache.profile;
    const assumedAccess = previousProfile ? new TagAccess(channel, previousProfile) : null;
    const confirmedAccess = readServerProfile(channel).then((profile) => {
      this.profileCache.profile = profile;
      if (assumedAccess && areProfilesEqual(assumedAccess.profile, profile)) return assumedAccess;
      session.assumedAccess = null;
      return new TagAccess(channel, profile);
    });
    const session = { channel, assumedAccess, confirmedAccess };
    this.session = session;
    // With a known profile, the first scan shares a round trip with the profile's confirmation.
    if (assumedAccess) confirmedAccess.catch((error) => channel.close(toChannelError(error)));
    else await confirmedAccess;
  }

  async readBatch(tags: readonly DriverTag[]): Promise<ReadBatch> {
    const { assumedAccess, confirmedAccess } = this.getSession();
    const [batch, access] = await Promise.all([assumedAccess?.read(tags), confirmedAccess]);
    return batch && access === assumedAccess ? batch : access.read(tags);
  }

  write(tag: DriverTag, value: RawValue, options?: WriteOptions): Promise<WriteOutcome> {
    return performWrite(options, async (trackedOptions) => {
      const access = await this.getSession().confirmedAccess;
      return access.write(tag, value, trackedOptions);
    });
  }

  async browse(parentId: string | null, signal?: AbortSignal): Promise<BrowseNode[]> {
    const { channel, confirmedAccess } = this.getSession();
    const { profile } = await confirmedAccess;
    return browseChildren({ channel, profile, signal }, parentId);
  }

  async close(): Promise<void> {
    this.connector.close();
  }

  private getSession(): Session {
    if (!this.session) throw createClosedError('no session: connect() has not resolved');
    return this.session;
  }
}
