// Transport service access points: which connection of which module a socket asks for.
import type { ConnectionOf } from '../../domain/connection';

const PG_CONNECTION = 0x0100;

export interface TsapPair {
  localTsap: number;
  remoteTsap: number;
}

/** Reads the two hexadecimal bytes that Siemens tools show, "03.00", or "0300". */
export function parseTsap(text: string): number | null {
  const match = /^([0-9a-f]{1,2})\.?([0-9a-f]{2})$/i.exec(text.trim());
  return match ? parseInt(`${match[1]}${match[2]}`, 16) : null;
}

export function formatTsap(tsap: number): string {
  const digits = tsap.toString(16).toUpperCase().padStart(4, '0');
  return `${digits.slice(0, 2)}.${digits.slice(2)}`;
}

export function resolveTsaps(params: ConnectionOf<'S7'>['params']): TsapPair {
  return {
    localTsap: params.localTsap ?? PG_CONNECTION,
    remoteTsap: params.remoteTsap ?? PG_CONNECTION + params.rack * 32 + params.slot,
  };
}
