// What forms and importers know about S7.
import { DATA_TYPES } from '../../domain/dataType';
import type { ProtocolDefinition } from '../driver';
import {
  formatS7Address,
  locateValue,
  offsetS7Address,
  parseS7Address,
  TYPES_BY_WIDTH,
} from './address';

export const s7Definition: ProtocolDefinition = {
  defaultPort: 102,
  addressExample: 'DB1.DBW4',
  dataTypes: DATA_TYPES,
  hasByteOrder: false,
  hasStringLength: false,
  isBrowsable: false,
  resolveAddress(text, shape) {
    const address = shape ? locateValue(text, shape.dataType) : parseS7Address(text);
    if ('key' in address) return { isValid: false, reason: address };
    const { area, dbNumber, width, start, bitIndex } = address;
    return {
      isValid: true,
      canonicalAddress: formatS7Address(address),
      meaning: {
        key: width === 'X' ? `s7.meaning.${area}Bit` : `s7.meaning.${area}`,
        params: { dbNumber, start, bitIndex },
      },
      dataTypes: TYPES_BY_WIDTH[width],
      isWritable: true,
    };
  },
  offsetAddress: offsetS7Address,
};
