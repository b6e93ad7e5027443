// Kepware's S7 addresses, such as DB5,INT38, IX3.1 and DB17,STRING4.40.
import { isNumericType, NUMERIC_TYPES } from '../../../domain/dataType';
import { parseS7Address } from '../../../drivers/s7/address';
import { createListEntry, type ImportEntry, type TagDraft } from '../importModel';
import { createArrayType, createVariableEntry } from '../variableType';
import { formatOffsetAddress } from './s7Types';

const ADDRESS_PATTERN =
  /^%?(?:DB(\d+)[,.](?:DB)?|(P?[IEQAMFV]))([A-Z]*)(\d+)(?:\.(\d+))?(?:\[(\d+)\])?$/;
const BYTE_COUNTS: [RegExp, number][] = [
  [/^(B|BYTE|C|CHAR)$/, 1],
  [/^(W|WORD|I|INT)$/, 2],
  [/^(D|DW|DWORD|DI|DINT|REAL)$/, 4],
  [/^(LINT|LWORD|LREAL)$/, 8],
];

function matchAddress(address: string): RegExpExecArray | null {
  return ADDRESS_PATTERN.exec(address.replace(/\s/g, '').toUpperCase());
}

export function isKepwareS7Address(address: string): boolean {
  return matchAddress(address) !== null;
}

export function createKepwareS7Entry(block: string, tag: TagDraft): ImportEntry {
  const { name, dataType } = tag;
  const [, dbNumber, areaName = '', typeName = '', start, suffix, arrayLength] =
    matchAddress(tag.address) ?? [];
  if (areaName.startsWith('P')) {
    return createListEntry(block, name, { key: 'tagImport.skip.peripheral' });
  }
  // An array of bits, such as X20[8], starts at bit 0.
  const isBit =
    dataType === 'Bool' &&
    (typeName === 'X' || (/^(B|BYTE|)$/.test(typeName) && suffix !== undefined));
  const isString = dataType === 'String' && typeName === 'STRING' && !arrayLength;
  const byteCount = BYTE_COUNTS.find(([pattern]) => pattern.test(typeName))?.[1];
  const isNumber =
    isNumericType(dataType) &&
    NUMERIC_TYPES[dataType].byteCount === byteCount &&
    !(typeName.endsWith('REAL') && NUMERIC_TYPES[dataType].isInteger) &&
    suffix === undefined;
  if (!start || !(isBit || isString || isNumber)) {
    const params = { text: tag.address, dataType };
    return createListEntry(block, name, { key: 'tagImport.skip.kepwareAddress', params });
  }

  const area = dbNumber ? `DB${dbNumber}.DB` : areaName.replace('F', 'M');
  const address = parseS7Address(`${area}X${start}.${(isBit && suffix) || 0}`);
  if ('key' in address) return createListEntry(block, name, address);
  const dimensions = arrayLength ? [{ lowerBound: 0, length: Number(arrayLength) }] : [];
  const stringLength = isString && suffix ? Number(suffix) : undefined;
  return createVariableEntry(
    {
      block,
      path: name,
      name,
      fields: tag,
      bitOffset: address.start * 8 + address.bitIndex,
      formatAddress: ({ bitOffset }) => formatOffsetAddress(address, bitOffset, dataType),
    },
    createArrayType(
      dimensions,
      { kind: 'value', dataType, stringLength },
      isNumber ? byteCount! * 8 : 1,
    ),
  );
}
