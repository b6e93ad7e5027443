// The driver of one Modbus unit.
import { isNumericType } from '../../domain/dataType';
import { ConnectionError, createClosedError } from '../ConnectionError';
import type {
  Driver,
  DriverListener,
  DriverTag,
  RawValue,
  ReadBatch,
  WriteOptions,
  WriteOutcome,
} from '../driver';
import { assertValueFits, performWrite } from '../performWrite';
import { isWritableTable, locateValue, type ModbusLocation } from './address';
import {
  encodeRead,
  encodeWriteBit,
  encodeWriteCoil,
  encodeWriteCoils,
  encodeWriteRegister,
  encodeWriteRegisters,
  isException,
  type ModbusException,
  type ModbusResponse,
} from './codec';
import type { LinkClient, ModbusLink, ModbusParams } from './ModbusLink';
import { encodeNumberRegisters, encodeTextRegisters } from './registerValues';
import { Scanner } from './Scanner';

/** The PDUs that write a value, with the function for one address and for several. */
interface WritePdus {
  single?: Uint8Array;
  multiple: Uint8Array;
}

function encodeWrite(tag: DriverTag, location: ModbusLocation, value: RawValue): WritePdus {
  const { dataType, byteOrder, stringLength = 0 } = tag;
  const { start, count, bitIndex } = location;
  assertValueFits(value, dataType);
  if (typeof value === 'boolean') {
    // Reading, changing and writing back the register would race with the PLC program.
    if (bitIndex !== undefined) return { multiple: encodeWriteBit(start, bitIndex, value) };
    return { single: encodeWriteCoil(start, value), multiple: encodeWriteCoils(start, value) };
  }
  const data = isNumericType(dataType)
    ? encodeNumberRegisters(Number(value), dataType, byteOrder)
    : encodeTextRegisters(String(value), stringLength, byteOrder);
  return {
    single: count === 1 ? encodeWriteRegister(start, data) : undefined,
    multiple: encodeWriteRegisters(start, data),
  };
}

function toWriteOutcome(response: ModbusResponse, { bitIndex }: ModbusLocation): WriteOutcome {
  if (!isException(response)) return { result: 'Confirmed' };
  if (response.kind === 'function' && bitIndex !== undefined) {
    return { result: 'Refused', reason: { key: 'modbus.noBitWrite' } };
  }
  return response.isResultUnknown
    ? { result: 'Unconfirmed', reason: { key: 'faults.notConfirmed' } }
    : { result: 'Refused', reason: response.reason };
}

export class ModbusDriver implements Driver {
  private readonly client: LinkClient;
  private readonly scanner: Scanner;
  private link: ModbusLink | null = null;
  private isConnected = false;
  private isClosed = false;
  /** Tables for which the device has refused the single write function and accepted the other. */
  private readonly multipleWriteTables = new Set<string>();
  private scanResponseCount = 0;
  private scanGatewayExceptions: ModbusException[] = [];

  constructor(
    private readonly params: ModbusParams,
    private readonly getLink: () => ModbusLink,
    listener: DriverListener,
  ) {
    const onFailure = (error: ConnectionError): void => {
      if (this.isConnected && !this.isClosed) listener.onFailure(error);
    };
    this.client = { params, onFailure };
    this.scanner = new Scanner(params, (table, range) => this.read(encodeRead(table, range)));
  }

  async connect(): Promise<void> {
    if (this.isClosed) throw createClosedError('connect() after close()');
    this.link = this.getLink();
    await this.link.attach(this.client);
    this.isConnected = true;
  }

  async readBatch(tags: readonly DriverTag[]): Promise<ReadBatch> {
    this.scanResponseCount = 0;
    this.scanGatewayExceptions = [];
    const results = await this.scanner.scan(tags);
    // Any answer to this read, even "no such address", shows that the unit is there.
    if (this.scanResponseCount === 0) await this.read(encodeRead('hr', { start: 0, count: 1 }));
    const [exception] = this.scanGatewayExceptions;
    if (exception && this.scanGatewayExceptions.length === this.scanResponseCount) {
      const message = `gateway exception on every request to unitId ${this.params.unitId}`;
      throw new ConnectionError('session', message, exception.reason);
    }
    return { results, requestCount: this.scanResponseCount };
  }

  async write(tag: DriverTag, value: RawValue, options?: WriteOptions): Promise<WriteOutcome> {
    const location = locateValue(tag.address, tag);
    if ('key' in location) return { result: 'Refused', reason: location };
    const { table } = location;
    if (!isWritableTable(table)) {
      return { result: 'Refused', reason: { key: 'modbus.readOnlyTable' } };
    }
    const { writeMode } = this.params;
    return performWrite(options, async (trackedOptions) => {
      const { single, multiple } = encodeWrite(tag, location, value);
      if (!single || writeMode === 'Multiple' || this.multipleWriteTables.has(table)) {
        return toWriteOutcome(await this.request(multiple, trackedOptions), location);
      }
      const response = await this.request(single, trackedOptions);
      if (writeMode === 'Single' || !isException(response) || response.kind !== 'function') {
        return toWriteOutcome(response, location);
      }
      // The first request changed nothing, so the second has an outcome of its own.
      const outcome = await performWrite(options, async (fallbackOptions) =>
        toWriteOutcome(await this.request(multiple, fallbackOptions), location),
      );
      if (outcome.result === 'Confirmed') this.multipleWriteTables.add(table);
      return outcome;
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.link?.detach(this.client);
  }

  private async read(pdu: Uint8Array): Promise<ModbusResponse> {
    const response = await this.request(pdu);
    this.scanResponseCount += 1;
    if (isException(response) && response.kind === 'gateway') {
      this.scanGatewayExceptions.push(response);
    }
    return response;
  }

  private request(pdu: Uint8Array, write?: WriteOptions): Promise<ModbusResponse> {
    if (!this.link) return Promise.reject(createClosedError('request before connect()'));
    return this.link.request(this.client, pdu, write);
  }
}
