// What forms and importers know about Logix addresses.
import { DATA_TYPES, type DataType } from '../../../domain/dataType';
import type { Message } from '../../../domain/message';
import type { ProtocolDefinition } from '../../driver';
import { ETHERNET_IP_PORT } from '../encapsulation';
import {
  formatLogixAddress,
  formatSegments,
  isProgramName,
  MAX_ARRAY_INDEX,
  parseLogixAddress,
  PROGRAM_PREFIX,
  type LogixAddress,
} from './logixAddress';

/** A name implies no type, and DINT is the default type of a Logix tag. */
const NAME_DATA_TYPES: readonly DataType[] = [
  'Int32',
  ...DATA_TYPES.filter((dataType) => dataType !== 'Int32'),
];

function describeAddress({ segments, bitIndex }: LogixAddress): Message {
  const rootName = segments[0]!.name;
  if (!isProgramName(rootName)) {
    const name = formatSegments(segments);
    return bitIndex === null
      ? { key: 'logix.meaning.controllerTag', params: { name } }
      : { key: 'logix.meaning.controllerBit', params: { name, bitIndex } };
  }
  const params = {
    name: formatSegments(segments.slice(1)),
    program: rootName.slice(PROGRAM_PREFIX.length),
  };
  return bitIndex === null
    ? { key: 'logix.meaning.programTag', params }
    : { key: 'logix.meaning.programBit', params: { ...params, bitIndex } };
}

export const logixDefinition: ProtocolDefinition = {
  defaultPort: ETHERNET_IP_PORT,
  addressExample: 'Motor_Speed',
  dataTypes: DATA_TYPES,
  hasByteOrder: false,
  hasStringLength: false,
  isBrowsable: true,

  resolveAddress(text, shape) {
    const parsed = parseLogixAddress(text, shape?.dataType);
    if (!parsed.isValid) return parsed;
    const { address } = parsed;
    return {
      isValid: true,
      canonicalAddress: formatLogixAddress(address).toLowerCase(),
      meaning: describeAddress(address),
      dataTypes: address.bitIndex === null ? NAME_DATA_TYPES : ['Bool'],
      isWritable: true,
    };
  },

  /** Moves the last array index: Tank[2].Level becomes Tank[3].Level. */
  offsetAddress(text, offset) {
    if (!parseLogixAddress(text).isValid) return null;
    const [, prefix, indexText, suffix] = /^(.*[[,]\s*)(\d+)(\s*\][^[]*)$/.exec(text.trim()) ?? [];
    const index = Number(indexText) + offset;
    const isInRange = Number.isInteger(index) && index >= 0 && index <= MAX_ARRAY_INDEX;
    return isInRange ? `${prefix}${index}${suffix}` : null;
  },
};
