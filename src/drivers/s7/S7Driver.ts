// The driver of one S7 CPU.
import { isNumericType } from '../../domain/dataType';
import { ReasonError } from '../../domain/message';
import { encodeNumber } from '../binary/valueCodec';
import { createClosedError } from '../ConnectionError';
import type { Driver, DriverTag, RawValue, ReadBatch, WriteOptions, WriteOutcome } from '../driver';
import { assertValueFits, performWrite } from '../performWrite';
import { locateValue, type S7Location } from './address';
import {
  decodeWrite,
  encodeWrite,
  ITEM_SUCCESS,
  WRITE_REQUEST_OVERHEAD,
  type S7Job,
  type S7Response,
} from './codec';
import { describeHeaderError, describeItemError } from './errorReasons';
import { RangeReader } from './RangeReader';
import type { S7Session } from './S7Session';
import { Scanner } from './Scanner';
import { decodeStringHeader, encodeStringBody } from './stringValue';

function toWriteOutcome(response: S7Response): WriteOutcome {
  if (response.errorCode !== 0) {
    return { result: 'Refused', reason: describeHeaderError(response.errorCode) };
  }
  const returnCode = decodeWrite(response);
  return returnCode === ITEM_SUCCESS
    ? { result: 'Confirmed' }
    : { result: 'Refused', reason: describeItemError(returnCode) };
}

export class S7Driver implements Driver {
  private readonly scanner: Scanner;

  constructor(private readonly session: S7Session) {
    this.scanner = new Scanner(session);
  }

  connect(): Promise<void> {
    return this.session.open();
  }

  readBatch(tags: readonly DriverTag[]): Promise<ReadBatch> {
    return this.scanner.scan(tags);
  }

  async write(tag: DriverTag, value: RawValue, options?: WriteOptions): Promise<WriteOutcome> {
    const { address, dataType } = tag;
    const location = locateValue(address, dataType);
    if ('key' in location) return { result: 'Refused', reason: location };
    return performWrite(options, async (write) => {
      if (!this.session.isOpen) throw createClosedError('write while the session is not open');
      assertValueFits(value, dataType);
      let job: S7Job;
      if (isNumericType(dataType)) {
        job = encodeWrite(location, encodeNumber(Number(value), dataType, 'big'));
      } else if (dataType === 'Bool') {
        job = encodeWrite(location, Uint8Array.of(Number(value)), location.bitIndex);
      } else {
        job = await this.prepareStringWrite(location, String(value));
      }
      return this.session.request(job, toWriteOutcome, { write });
    });
  }

  async close(): Promise<void> {
    this.session.close();
  }

  /** Reads the capacity first, since a longer text would overwrite the next variable. */
  private async prepareStringWrite(location: S7Location, text: string): Promise<S7Job> {
    const reader = new RangeReader(this.session, true);
    await reader.readSpans([location]);
    const bytes = reader.getResult(location);
    if ('key' in bytes) throw new ReasonError('the STRING header could not be read', bytes);
    const header = decodeStringHeader(bytes);
    if (!header) throw new ReasonError(`invalid STRING header ${bytes}`, { key: 's7.notAString' });
    // A text written in two requests would be visible to the PLC program half changed.
    const maxLength = Math.min(header.capacity, this.session.pduSize - WRITE_REQUEST_OVERHEAD - 1);
    const target = { ...location, start: location.start + 1 };
    return encodeWrite(target, encodeStringBody(text, maxLength));
  }
}
