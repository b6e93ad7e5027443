// The driver for MicroLogix and SLC 500 processors: PCCC commands over unconnected EtherNet/IP.
import type { ConnectionOf } from '../../../domain/connection';
import type { Message } from '../../../domain/message';
import { parseCipPath } from '../../../domain/params/cipPath';
import { ConnectionError, createProtocolError } from '../../ConnectionError';
import type {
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
import type { PriorityOptions } from '../../RequestQueue';
import { createRandomId, encodeRoute, encodeUnconnectedSend } from '../cipMessage';
import { EthernetIpSession } from '../EthernetIpSession';
import { parsePcccAddress } from './pcccAddress';
import {
  decodePcccReply,
  encodeExecutePccc,
  isAddressError,
  isDeliveryUnknown,
  PcccFunction,
  startCommand,
  type PcccReply,
} from './pcccMessage';
import { decodeValue, encodeWriteCommand } from './pcccValues';
import {
  bisectRead,
  getValueOffset,
  planPcccReads,
  type PcccRead,
  type PcccReadPlan,
} from './planPcccReads';

/** Every processor has the status word S:0. */
const READ_STATUS_COMMAND = startCommand(PcccFunction.read, 2, {
  fileLetter: 'S',
  fileNumber: 2,
  element: 0,
  subElement: 0,
}).toBytes();

export class PcccDriver implements Driver {
  private readonly session: EthernetIpSession;
  private readonly route: Uint8Array;
  private readonly serialNumber = createRandomId(32);
  private readonly plans = new WeakMap<readonly DriverTag[], PcccReadPlan>();

  constructor(
    dependencies: NetworkDependencies,
    private readonly connection: ConnectionOf<'Pccc'>,
    listener: DriverListener,
  ) {
    // The connection schema has validated cipPath.
    this.route = encodeRoute(parseCipPath(connection.params.cipPath)!);
    this.session = new EthernetIpSession(dependencies, {
      onFailure: (error) => listener.onFailure(error),
      isStaleReply: (message, id) => decodePcccReply(message).transactionId !== id,
    });
  }

  connect(): Promise<void> {
    return this.session.open(this.connection);
  }

  readBatch(tags: readonly DriverTag[]): Promise<ReadBatch> {
    return this.session.run(async () => {
      const plan = this.plans.get(tags) ?? planPcccReads(tags);
      this.plans.set(tags, plan);
      const batch: ReadBatch = { results: new Map(plan.invalidResults), requestCount: 0 };
      if (plan.reads.length === 0) await this.sendRead(READ_STATUS_COMMAND, batch);
      else plan.reads = await this.executeReads(plan.reads, batch);
      return batch;
    });
  }

  write(tag: DriverTag, value: RawValue, options?: WriteOptions): Promise<WriteOutcome> {
    return performWrite(options, (write) =>
      this.session.run(() => this.sendWrite(tag, value, write)),
    );
  }

  async close(): Promise<void> {
    this.session.close();
  }

  private async sendCommand(command: Uint8Array, options?: PriorityOptions): Promise<PcccReply> {
    const encodeMessage = (transactionId: number): Uint8Array => {
      const message = encodeExecutePccc(command, this.serialNumber, transactionId);
      return this.route.length === 0 ? message : encodeUnconnectedSend(message, this.route);
    };
    return decodePcccReply(await this.session.sendUnconnected(encodeMessage, options));
  }

  private async sendRead(command: Uint8Array, batch: ReadBatch): Promise<PcccReply> {
    batch.requestCount += 1;
    const reply = await this.sendCommand(command);
    // An answer from the bridge alone does not mean that the processor is connected.
    if (reply.refusal?.key === 'pccc.status.processorMissing' || isDeliveryUnknown(reply)) {
      const message = `bridge reports no processor, status ${reply.status}`;
      throw new ConnectionError('session', message, { key: 'pccc.status.processorMissing' });
    }
    return reply;
  }

  /** Returns the reads for the next scan, in which each refused range stays split. */
  private async executeReads(reads: readonly PcccRead[], batch: ReadBatch): Promise<PcccRead[]> {
    return (await Promise.all(reads.map((read) => this.executeRead(read, batch)))).flat();
  }

  private async executeRead(read: PcccRead, batch: ReadBatch): Promise<PcccRead[]> {
    const { refusal, data } = await this.sendRead(read.command, batch);
    let reason: Message | null = refusal;
    if (refusal && isAddressError(refusal)) {
      if (read.count > 1) return this.executeReads(bisectRead(read), batch);
      if (read.isIo) reason = { key: 'pccc.copyIo' };
    } else if (!refusal && data.length !== read.byteCount) {
      reason = { key: 'pccc.wrongReplySize' };
    }
    for (const target of read.items) {
      const { tag, address } = target;
      batch.results.set(
        tag.id,
        reason
          ? { quality: 'Bad', reason }
          : decodeValue(data, getValueOffset(read, target), address.bitIndex, tag.dataType),
      );
    }
    return [read];
  }

  private async sendWrite(
    tag: DriverTag,
    value: RawValue,
    write: WriteOptions,
  ): Promise<WriteOutcome> {
    const parsed = parsePcccAddress(tag.address, tag.dataType);
    if (!parsed.isValid) return { result: 'Refused', reason: parsed.reason };
    const command = encodeWriteCommand(parsed.address, tag.dataType, value);
    const reply = await this.sendCommand(command, { write });
    if (isDeliveryUnknown(reply)) {
      return { result: 'Unconfirmed', reason: { key: 'faults.notConfirmed' } };
    }
    if (reply.refusal) return { result: 'Refused', reason: reply.refusal };
    if (reply.data.length > 0) {
      throw createProtocolError(
        `write reply must have no data, received ${reply.data.length} bytes`,
      );
    }
    return { result: 'Confirmed' };
  }
}
