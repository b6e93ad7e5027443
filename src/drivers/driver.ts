// The interface that every protocol implements.
import type { Clock } from '../domain/clock';
import type { Connection } from '../domain/connection';
import type { DataType } from '../domain/dataType';
import type { Message } from '../domain/message';
import type { Tag } from '../domain/tag';
import type { ConnectionError } from './ConnectionError';
import type { TcpTransport } from './transport';

export const DEFAULT_TIMEOUT_MS = 5000;

/** An unscaled value. A 64-bit integer that a number cannot hold exactly is a bigint. */
export type RawValue = boolean | number | bigint | string;

export type DriverTag = Pick<
  Tag,
  'id' | 'address' | 'dataType' | 'byteOrder' | 'stringLength' | 'namespaceUri' | 'scaleFactorTagId'
>;

export type ReadResult =
  /** maxTextLength: the capacity of a String, if the device defines it. */
  | { quality: 'Good'; value: RawValue; maxTextLength?: number }
  | { quality: 'Uncertain'; value: RawValue; reason: Message }
  | { quality: 'Bad'; reason: Message };

export interface ReadBatch {
  /** One result per tag id. */
  results: Map<string, ReadResult>;
  requestCount: number;
}

export type WriteOutcome =
  { result: 'Confirmed' } | { result: 'Refused' | 'Unconfirmed'; reason: Message };

export interface WriteOptions {
  /** Asked immediately before a request that changes the device is sent. A reason refuses it. */
  getBlockReason?: () => Message | null;
  /** Called when a request that changes the device is handed to the socket. */
  onSent?: () => void;
  /** A momentary release: goes ahead of other writes and waits for no timer. */
  isUrgent?: boolean;
}

export interface BrowseNode {
  /** Passed to browse() to list the children. */
  id: string;
  name: string;
  hasChildren: boolean;
  /** The device's own name for the type, for display. */
  typeName?: string;
  /** Present if the node can become a tag. */
  tag?: Pick<Tag, 'name' | 'address' | 'dataType'> &
    Partial<Pick<Tag, 'unit' | 'description' | 'namespaceUri' | 'isReadOnlyOnDevice'>>;
}

/** One instance serves one connect attempt. After a ConnectionError it is closed and replaced. */
export interface Driver {
  /** Opens the socket and the session. Rejects with a ConnectionError. */
  connect(): Promise<void>;
  /**
   * Reads tags. A refused address makes that tag Bad; only a transport, session or framing failure
   * rejects, with a ConnectionError. With no tags it still gets one response from the device.
   * The caller passes the same array until the tags change, so a read plan can be cached on it.
   */
  readBatch(tags: readonly DriverTag[]): Promise<ReadBatch>;
  /** Never rejects and never retransmits. Goes ahead of the queued requests of a scan. */
  write(tag: DriverTag, value: RawValue, options?: WriteOptions): Promise<WriteOutcome>;
  /** Safe at any time, also during connect(). Closes the socket without waiting for a timer. */
  close(): Promise<void>;
  /** Lists the children of parentId, or the root for null. Rejects with a ReasonError. */
  browse?(parentId: string | null, signal?: AbortSignal): Promise<BrowseNode[]>;
}

export interface DriverListener {
  /** The connection failed, perhaps between two scans. Not called after close(). */
  onFailure(error: ConnectionError): void;
}

export type DriverFactory<C extends Connection = Connection> = (
  connection: C,
  listener: DriverListener,
) => Driver;

export interface NetworkDependencies {
  transport: TcpTransport;
  clock: Clock;
}

export type AddressResolution =
  | {
      isValid: true;
      /** Equal for every spelling of one address. */
      canonicalAddress: string;
      /** What the address means on the device, in words. */
      meaning: Message;
      /** The types that fit the address, the likeliest first. */
      dataTypes: readonly DataType[];
      isWritable: boolean;
    }
  | { isValid: false; reason: Message };

/** What forms and importers need to know about a protocol. None of it does I/O. */
export interface ProtocolDefinition {
  defaultPort: number;
  addressExample: string;
  dataTypes: readonly DataType[];
  hasByteOrder: boolean;
  /** Whether a String tag needs stringLength. */
  hasStringLength: boolean;
  isBrowsable: boolean;
  /** With a shape, also checks that a value of that type fits at the address. */
  resolveAddress(
    address: string,
    shape?: Pick<Tag, 'dataType' | 'stringLength'>,
  ): AddressResolution;
  /** Moves a numbered address by offset, keeping its notation. Null past the address range. */
  offsetAddress?(address: string, offset: number): string | null;
}
