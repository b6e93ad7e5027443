// One interface over the servers of all protocols, for the fault tests and the benchmark.
import type { LoopbackServer } from '../loopbackServer';

export interface DeviceTag {
  address: string;
  dataType: 'Bool' | 'Int16' | 'Int32' | 'Float32';
}

export type DeviceValue = boolean | number;

export interface TestDevice extends LoopbackServer {
  /** Reads the device's memory directly. */
  getValue(tag: DeviceTag): DeviceValue;
  setValue(tag: DeviceTag, value: DeviceValue): void;
  /** Removes and returns the address of each write that a client has made. */
  takeWrittenAddresses(): string[];
}

/** Starts a device that has at least the given tags. */
export type StartTestDevice = (tags: readonly DeviceTag[]) => Promise<TestDevice>;

export const BYTE_COUNTS = { Bool: 1, Int16: 2, Int32: 4, Float32: 4 };
const ACCESSOR_NAMES = { Int16: 'Int16', Int32: 'Int32', Float32: 'Float' } as const;

/** For a device whose memory is buffers. bytes starts at the value, and bitIndex may exceed 7. */
export function createBufferAccessors(
  byteOrder: 'BE' | 'LE',
  locateTag: (tag: DeviceTag) => { bytes: Buffer; bitIndex: number },
): Pick<TestDevice, 'getValue' | 'setValue'> {
  return {
    getValue(tag) {
      const { bytes, bitIndex } = locateTag(tag);
      if (tag.dataType === 'Bool') return ((bytes[bitIndex >> 3]! >> (bitIndex & 7)) & 1) === 1;
      return bytes[`read${ACCESSOR_NAMES[tag.dataType]}${byteOrder}`]();
    },
    setValue(tag, value) {
      const { bytes, bitIndex } = locateTag(tag);
      const mask = 1 << (bitIndex & 7);
      if (tag.dataType !== 'Bool')
        bytes[`write${ACCESSOR_NAMES[tag.dataType]}${byteOrder}`](+value);
      else bytes[bitIndex >> 3] = (bytes[bitIndex >> 3]! & ~mask) | (value ? mask : 0);
    },
  };
}
