// An S7 TestDevice with PDU 240 and 3 jobs, like an S7-1200.
import { startS7TestServer } from '../s7Server';
import { createBufferAccessors, type StartTestDevice } from './testDevice';

const AREA_BYTE_COUNT = 2000;

export interface S7Position {
  /** "M", or a data block such as "DB1". */
  areaName: string;
  start: number;
  bitIndex: number;
}

/** A byteCount of 1 addresses a bit. */
export function formatS7Address({ areaName, start, bitIndex }: S7Position, byteCount: number) {
  const prefix = areaName === 'M' ? 'M' : `${areaName}.DB`;
  if (byteCount === 1) return `${prefix}${areaName === 'M' ? '' : 'X'}${start}.${bitIndex}`;
  return `${prefix}${byteCount === 2 ? 'W' : 'D'}${start}`;
}

export function splitS7Address(address: string): S7Position {
  const [, areaName, start, bitIndex = 0] = /^(M|DB\d+)\D*(\d+)(?:\.(\d))?$/.exec(address)!;
  return { areaName: areaName!, start: Number(start), bitIndex: Number(bitIndex) };
}

export const startS7Device: StartTestDevice = async (tags) => {
  const { device, ...server } = await startS7TestServer();
  for (const { address } of tags) {
    device.areas.set(splitS7Address(address).areaName, Buffer.alloc(AREA_BYTE_COUNT));
  }
  return {
    ...server,
    ...createBufferAccessors('BE', ({ address }) => {
      const { areaName, start, bitIndex } = splitS7Address(address);
      return { bytes: device.areas.get(areaName)!.subarray(start), bitIndex };
    }),
    takeWrittenAddresses: () =>
      device.writes.splice(0).map((write) => formatS7Address(write, write.count)),
  };
};
