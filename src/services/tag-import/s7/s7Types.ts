// The elementary types of S7 with their sizes, and addresses at a bit offset.
import type { DataType } from '../../../domain/dataType';
import {
  formatS7Address,
  MAX_STRING_CAPACITY,
  STRING_HEADER_LENGTH,
  TYPES_BY_WIDTH,
  type S7Address,
  type S7Width,
} from '../../../drivers/s7/address';
import { createUnsupportedType, type VariableType } from '../variableType';

export interface SizedType {
  type: VariableType;
  bitCount: number;
}

/** Type names, their size in bits, and the data type and unit that show them. */
const TYPE_TABLE: [names: string, bitCount: number, dataType?: DataType, unit?: string][] = [
  ['BOOL', 1, 'Bool'],
  ['BYTE USINT CHAR', 8, 'UInt8'],
  ['SINT', 8, 'Int8'],
  ['INT', 16, 'Int16'],
  ['WORD UINT WCHAR', 16, 'UInt16'],
  ['DINT', 32, 'Int32'],
  ['DWORD UDINT', 32, 'UInt32'],
  ['REAL', 32, 'Float32'],
  ['TIME', 32, 'Int32', 'ms'],
  ['TIME_OF_DAY TOD', 32, 'UInt32', 'ms'],
  ['LINT', 64, 'Int64'],
  ['LWORD ULINT', 64, 'UInt64'],
  ['LREAL', 64, 'Float64'],
  ['LTIME', 64, 'Int64', 'ns'],
  ['S5TIME DATE HW_ANY HW_IO HW_DEVICE HW_INTERFACE HW_SUBMODULE CONN_OUC DB_ANY', 16],
  ['DATE_AND_TIME DT LDT LTIME_OF_DAY LTOD', 64],
  ['DTL', 96],
  ['IEC_TIMER', 128],
];

const TYPES_BY_NAME = new Map(
  TYPE_TABLE.flatMap(([names, ...details]) =>
    names.split(' ').map((name) => [name, details] as const),
  ),
);

export function createUnsupportedS7Type(typeName: string): VariableType {
  return createUnsupportedType({ key: 'tagImport.skip.type', params: { typeName } });
}

/** Undefined for a type whose size is not known. */
export function findElementaryType(typeName: string): SizedType | undefined {
  const name = typeName.toUpperCase().replace(/\s/g, '');
  const stringMatch = /^(W?)STRING(?:\[(\d+)\])?$/.exec(name);
  if (stringMatch) {
    const stringLength = Number(stringMatch[2] ?? MAX_STRING_CAPACITY);
    const bitCount = (stringLength + STRING_HEADER_LENGTH) * 8;
    if (stringMatch[1]) return { type: createUnsupportedS7Type(typeName), bitCount: bitCount * 2 };
    if (stringLength > MAX_STRING_CAPACITY) return undefined;
    return { type: { kind: 'value', dataType: 'String', stringLength }, bitCount };
  }
  const [bitCount, dataType, unit] = TYPES_BY_NAME.get(name) ?? [];
  if (bitCount === undefined) return undefined;
  const type: VariableType = dataType
    ? { kind: 'value', dataType, unit }
    : createUnsupportedS7Type(typeName);
  return { type, bitCount };
}

export function getWidth(dataType: DataType): S7Width {
  return (['X', 'B', 'W', 'D'] as const).find((width) => TYPES_BY_WIDTH[width].includes(dataType))!;
}

export function formatOffsetAddress(
  { area, dbNumber }: Pick<S7Address, 'area' | 'dbNumber'>,
  bitOffset: number,
  dataType: DataType,
): string {
  const start = Math.floor(bitOffset / 8);
  const width = getWidth(dataType);
  return formatS7Address({ area, dbNumber, width, start, bitIndex: bitOffset % 8 });
}

export function alignOffset(bitOffset: number, alignmentBitCount: number): number {
  return Math.ceil(bitOffset / alignmentBitCount) * alignmentBitCount;
}

/** Bits pack, bytes start on a byte, and everything wider starts on an even byte. */
export function getAlignment(bitCount: number): number {
  return Math.min(bitCount, 16);
}
