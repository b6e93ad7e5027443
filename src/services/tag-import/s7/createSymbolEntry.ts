// One symbol of an S7 tag table, which has an absolute address and an S7 type name.
import type { Message } from '../../../domain/message';
import { parseS7Address } from '../../../drivers/s7/address';
import { createListEntry, type ImportEntry, type TagDraft } from '../importModel';
import { createVariableEntry, type VariableType } from '../variableType';
import { layoutArray } from './BlockLayout';
import {
  createUnsupportedS7Type,
  findElementaryType,
  formatOffsetAddress,
  getWidth,
} from './s7Types';

export interface S7Symbol {
  block: string;
  name: string;
  address: string;
  typeName: string;
  fields: Partial<TagDraft>;
}

const SKIPPED_OPERANDS: [RegExp, Message][] = [
  [/^$/, { key: 'tagImport.skip.noAddress' }],
  [/^CONSTANT$/i, { key: 'tagImport.skip.constant' }],
  [/^%?(OB|S?FB|S?FC|S?DB|UDT|VAT)\d+$/i, { key: 'tagImport.skip.block' }],
  [/^%?P[IEQA]|:P$/i, { key: 'tagImport.skip.peripheral' }],
  [/^%?[TCZ]\d+$/i, { key: 'tagImport.skip.timer' }],
];

function findSymbolType(typeName: string): VariableType {
  const [, bounds, elementName = typeName] =
    /^array\s*\[(.*?)\]\s*of\s*(.+)$/i.exec(typeName) ?? [];
  const element = findElementaryType(elementName);
  if (!element) return createUnsupportedS7Type(typeName);
  if (bounds === undefined) return element.type;
  return layoutArray(bounds, { type: element.type, size: element.bitCount }).type;
}

export function createSymbolEntry(symbol: S7Symbol): ImportEntry {
  const { block, name, typeName, fields } = symbol;
  const addressText = symbol.address.replace(/\s/g, '').replace(/(\d),(\d)$/, '$1.$2');
  const skipReason = SKIPPED_OPERANDS.find(([pattern]) => pattern.test(addressText))?.[1];
  if (skipReason) return createListEntry(block, name, skipReason);
  const address = parseS7Address(addressText);
  if ('key' in address) return createListEntry(block, name, address);

  const type = findSymbolType(typeName);
  const valueType = type.kind === 'array' ? type.elementType : type;
  if (valueType.kind === 'value') {
    const { dataType } = valueType;
    // Arrays, strings and 64-bit values are given by the address of their first bit.
    const hasStartAddress =
      type.kind === 'array' || dataType === 'String' || dataType.endsWith('64');
    const isStartAddress = hasStartAddress && address.width === 'X' && address.bitIndex === 0;
    if (!isStartAddress && address.width !== getWidth(dataType)) {
      return createListEntry(block, name, { key: 's7.address.width', params: { dataType } });
    }
  }
  return createVariableEntry(
    {
      block,
      path: name,
      name,
      fields,
      bitOffset: address.start * 8 + address.bitIndex,
      formatAddress: ({ bitOffset }, dataType) => formatOffsetAddress(address, bitOffset, dataType),
    },
    type,
  );
}
