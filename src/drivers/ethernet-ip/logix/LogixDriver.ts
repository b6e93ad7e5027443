// The driver for ControlLogix, CompactLogix and Micro800 controllers.
import type { ConnectionOf } from '../../../domain/connection';
import { ReasonError } from '../../../domain/message';
import type {
  BrowseNode,
  Driver,
  DriverListener,
  DriverTag,
  NetworkDependencies,
  RawValue,
  ReadBatch,
  WriteOptions,
  WriteOutcome,
} from '../../driver';
import { performWrite } from '../../performWrite';
import { LogixBrowser } from './LogixBrowser';
import { LogixConnection } from './LogixConnection';
import { LogixReader } from './LogixReader';
import { LogixWriter } from './LogixWriter';
import type { SendRequest } from './readValue';
import { StringTypeChecker } from './StringTypeChecker';
import { TagTypeCache } from './TagTypeCache';

export class LogixDriver implements Driver {
  private readonly connection: LogixConnection;
  private readonly reader: LogixReader;
  private readonly writer: LogixWriter;
  private readonly browser: LogixBrowser;
  private readonly pendingWrites = new Set<Promise<WriteOutcome>>();

  constructor(
    dependencies: NetworkDependencies,
    settings: ConnectionOf<'Logix'>,
    listener: DriverListener,
  ) {
    const types = new TagTypeCache();
    const stringChecker = new StringTypeChecker();
    this.connection = new LogixConnection(dependencies, settings, listener);
    this.reader = new LogixReader(this.connection, types, stringChecker, this.sendAfterWrites);
    this.writer = new LogixWriter(this.connection, types, stringChecker);
    this.browser = new LogixBrowser(() => !this.connection.isMicro800);
  }

  connect(): Promise<void> {
    return this.connection.open();
  }

  readBatch(tags: readonly DriverTag[]): Promise<ReadBatch> {
    return this.connection.session.run(() => this.reader.readBatch(tags));
  }

  async write(tag: DriverTag, value: RawValue, options?: WriteOptions): Promise<WriteOutcome> {
    const pendingWrite = performWrite(options, (write) =>
      this.connection.session.run(() => this.writer.write(tag, value, write)),
    );
    this.pendingWrites.add(pendingWrite);
    const outcome = await pendingWrite;
    this.pendingWrites.delete(pendingWrite);
    return outcome;
  }

  /** A listing that cannot be decoded rejects, but does not stop a panel on the same socket. */
  browse(parentId: string | null, signal?: AbortSignal): Promise<BrowseNode[]> {
    return this.browser.browse(parentId, async (message) => {
      if (signal?.aborted)
        throw new ReasonError('browse aborted', { key: 'logix.browseCancelled' });
      return this.connection.session.run(() => this.sendAfterWrites(message));
    });
  }

  async close(): Promise<void> {
    this.connection.session.close();
  }

  /** A write can take several requests. Queue priority alone would let a read in between them. */
  private readonly sendAfterWrites: SendRequest = async (message) => {
    if (this.pendingWrites.size > 0) await Promise.all(this.pendingWrites);
    return this.connection.send(message);
  };
}
