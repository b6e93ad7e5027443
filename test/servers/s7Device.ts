// A simulated S7 CPU that enforces its PDU size. It shares no code with the driver.
const AREA_NAMES: Record<number, string> = { 0x81: 'I', 0x82: 'Q', 0x83: 'M' };
const HEADER_LENGTH = 10;
const COTP_DATA_OFFSET = 7;

export interface S7DeviceOptions {
  pduSize?: number;
  jobCount?: number;
}

export interface S7Item {
  /** "DB1", "M", "I" or "Q". */
  areaName: string;
  start: number;
  bitIndex: number;
  count: number;
  isBit: boolean;
}

function toUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function wrapTpkt(tpdu: readonly number[]): Uint8Array {
  return Uint8Array.from([3, 0, ...toUint16(4 + tpdu.length), ...tpdu]);
}

/** The response frame to a request frame. */
export function createS7Response(
  request: Uint8Array,
  parameters: Iterable<number>,
  data: Iterable<number>,
  errorCode = 0,
): Uint8Array {
  const reference = request.subarray(COTP_DATA_OFFSET + 4, COTP_DATA_OFFSET + 6);
  const lengths = [parameters, data].flatMap((part) => toUint16([...part].length));
  const header = [0x32, errorCode ? 2 : 3, 0, 0, ...reference, ...lengths, ...toUint16(errorCode)];
  return wrapTpkt([2, 0xf0, 0x80, ...header, ...parameters, ...data]);
}

/** The items of a read or write request frame. */
export function parseS7Items(frame: Uint8Array): S7Item[] {
  const parameters = Buffer.from(frame.subarray(COTP_DATA_OFFSET + HEADER_LENGTH));
  return Array.from({ length: parameters[1]! }, (_, index) => {
    const item = parameters.subarray(2 + index * 12);
    const bitAddress = item.readUIntBE(9, 3);
    return {
      areaName: AREA_NAMES[item[8]!] ?? `DB${item.readUInt16BE(6)}`,
      start: bitAddress >> 3,
      bitIndex: bitAddress & 7,
      count: item.readUInt16BE(4),
      isBit: item[3] === 1,
    };
  });
}

export class S7Device {
  /** By area name. A data block that is not here does not exist. */
  readonly areas = new Map(['DB1', 'M', 'I', 'Q'].map((name) => [name, Buffer.alloc(1000)]));
  /** Every write that was carried out, in order. */
  readonly writes: (S7Item & { bytes: Uint8Array })[] = [];
  isPutGetPermitted = true;
  readonly pduSize: number;
  readonly jobCount: number;

  constructor({ pduSize = 240, jobCount = 3 }: S7DeviceOptions = {}) {
    this.pduSize = pduSize;
    this.jobCount = jobCount;
  }

  createResponse(frame: Uint8Array): Uint8Array {
    if (frame[5] === 0xe0) return wrapTpkt([frame[4]!, 0xd0, 0, 1, 0, 1, ...frame.subarray(10)]);
    const functionCode = frame[COTP_DATA_OFFSET + HEADER_LENGTH]!;
    if (functionCode === 0xf0) {
      const limits = [this.jobCount, this.jobCount, this.pduSize].flatMap(toUint16);
      return createS7Response(frame, [0xf0, 0, ...limits], []);
    }
    if (!this.isPutGetPermitted) return createS7Response(frame, [], [], 0x8104);
    const items = parseS7Items(frame);
    const tooLarge = createS7Response(frame, [], [], 0x8500);
    if (frame.length - COTP_DATA_OFFSET > this.pduSize || items.length > 20) return tooLarge;
    const data =
      functionCode === 4
        ? items.flatMap((item, index) => this.read(item, index === items.length - 1))
        : [this.write(items[0]!, frame.slice(-items[0]!.count))];
    const response = createS7Response(frame, [functionCode, items.length], data);
    return response.length - COTP_DATA_OFFSET > this.pduSize ? tooLarge : response;
  }

  /** Returns the item's memory, or the return code that refuses it. */
  private findMemory({ areaName, start, count }: S7Item): Buffer | number {
    const area = this.areas.get(areaName);
    if (!area) return 0x0a;
    return start + count > area.length ? 0x05 : area.subarray(start, start + count);
  }

  private read(item: S7Item, isLast: boolean): number[] {
    const memory = this.findMemory(item);
    if (typeof memory === 'number') return [memory, 0, 0, 0];
    const padding = item.count % 2 === 1 && !isLast ? [0] : [];
    return [0xff, 4, ...toUint16(item.count * 8), ...memory, ...padding];
  }

  private write(item: S7Item, bytes: Uint8Array): number {
    const memory = this.findMemory(item);
    if (typeof memory === 'number') return memory;
    const mask = 1 << item.bitIndex;
    memory.set(item.isBit ? [bytes[0] ? memory[0]! | mask : memory[0]! & ~mask] : bytes);
    this.writes.push({ ...item, bytes });
    return 0xff;
  }
}
