// The faults that the proxy injects, and their seeded choice.
import { createRandom } from '../servers/driverTags';

export const FAULT_KINDS = ['reset', 'silence', 'late', 'split', 'garbage'] as const;
export const PHASES = ['connect', 'read', 'write'] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];
export type Phase = (typeof PHASES)[number];
type Random = ReturnType<typeof createRandom>;

/** Beyond the 5 s timeout and the reconnect, so that a write can arrive on a closed socket. */
const MAX_DELAY_MS = 13_000;
const MAX_GARBAGE_BYTE_COUNT = 48;

export interface Fault {
  kind: FaultKind;
  /** Counts the TCP connect, which is exchange 0, and each request. */
  exchangeIndex: number;
  /** Whether the fault precedes the device. If not, the device has carried out the request. */
  isOnRequest: boolean;
  delayMs: number;
  random: Random;
}

/** phases holds the phase of each exchange of a run without a fault; null for a closing frame. */
export function chooseFault(
  { kind, phase, seed }: { kind: FaultKind; phase: Phase; seed: number },
  phases: readonly (Phase | null)[],
): Fault {
  // Consecutive seeds would start the generator with almost equal numbers.
  const random = createRandom(Math.imul(seed, 0x9e37_79b1) >>> 0);
  const altersBytes = kind === 'split' || kind === 'garbage';
  const indexes = [...phases.keys()].filter(
    (index) => phases[index] === phase && (index > 0 || kind !== 'split'),
  );
  return {
    kind,
    exchangeIndex: indexes[random(indexes.length)]!,
    isOnRequest: !altersBytes && random(2) === 0,
    delayMs: 1 + random(MAX_DELAY_MS),
    random,
  };
}

/** Cuts reply into two to four parts. */
export function splitReply(reply: Uint8Array, random: Random): Uint8Array[] {
  const cuts = Array.from({ length: 1 + random(3) }, () => 1 + random(reply.length - 1));
  const offsets = [0, ...cuts.sort((left, right) => left - right)];
  return offsets.map((offset, index) => reply.subarray(offset, offsets[index + 1]));
}

/**
 * Puts random bytes before, after or instead of reply, or changes a byte of its frame header. The
 * data of a well-formed frame stays intact: only TCP's checksum protects it in these protocols.
 */
export function addGarbage(reply: Uint8Array, headerLength: number, random: Random): Uint8Array {
  const length = 1 + random(MAX_GARBAGE_BYTE_COUNT);
  const garbage = Uint8Array.from({ length }, () => random(256));
  const damagedIndex = random(headerLength);
  const mask = 1 + random(255);
  const damagedReply = reply.map((byte, index) => (index === damagedIndex ? byte ^ mask : byte));
  const variants = [[garbage], [garbage, reply], [reply, garbage], [damagedReply]];
  return Buffer.concat(variants[random(reply.length > 0 ? variants.length : 1)]!);
}
