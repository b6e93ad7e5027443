// What forms and importers know about PCCC addresses.
import type { Message } from '../../../domain/message';
import type { ProtocolDefinition } from '../../driver';
import { ETHERNET_IP_PORT } from '../encapsulation';
import { isIoFile } from './fileTypes';
import { getDataTypes, getReadOnlyReason, parsePcccAddress, type PcccAddress } from './pcccAddress';

function describeAddress(address: PcccAddress): Message {
  const { fileLetter, fileNumber, element, subElement, bitIndex, member } = address;
  const bitParams: Message['params'] = bitIndex === null ? {} : { bitIndex };
  if (isIoFile(fileLetter)) {
    const direction = fileLetter === 'I' ? 'input' : 'output';
    const key = `pccc.meaning.${direction}${bitIndex === null ? 'Word' : 'Bit'}` as const;
    return { key, params: { element, word: subElement, ...bitParams } };
  }
  const params = { element, file: `${fileLetter}${fileNumber}` };
  if (member) return { key: 'pccc.meaning.member', params: { ...params, member } };
  const key = bitIndex === null ? 'pccc.meaning.element' : 'pccc.meaning.bit';
  return { key, params: { ...params, ...bitParams } };
}

function formatCanonicalAddress(address: PcccAddress): string {
  const { fileLetter, fileNumber, element, subElement, bitIndex, member } = address;
  const hasWord = isIoFile(fileLetter) || subElement > 0;
  const word = hasWord ? `.${member ?? subElement}` : '';
  return `${fileLetter}${fileNumber}:${element}${word}${bitIndex === null ? '' : `/${bitIndex}`}`;
}

export const pcccDefinition: ProtocolDefinition = {
  defaultPort: ETHERNET_IP_PORT,
  addressExample: 'N7:0',
  dataTypes: ['Bool', 'Int16', 'UInt16', 'Int32', 'UInt32', 'Float32', 'String'],
  hasByteOrder: false,
  hasStringLength: false,
  isBrowsable: false,

  resolveAddress(text, shape) {
    const parsed = parsePcccAddress(text, shape?.dataType);
    if (!parsed.isValid) return parsed;
    const { address } = parsed;
    return {
      isValid: true,
      canonicalAddress: formatCanonicalAddress(address),
      meaning: describeAddress(address),
      dataTypes: getDataTypes(address),
      isWritable: getReadOnlyReason(address) === null,
    };
  },

  /** Moves by elements, so B3:1/1 and its other spelling B3/17 both move by 16 bits. */
  offsetAddress(text, offset) {
    if (!parsePcccAddress(text).isValid || !Number.isInteger(offset)) return null;
    const movedText = text
      .trim()
      .replace(/([:/])(\d+)/, (_match, separator: string, digits: string) => {
        return `${separator}${Number(digits) + offset * (separator === '/' ? 16 : 1)}`;
      });
    return parsePcccAddress(movedText).isValid ? movedText : null;
  },
};
