// The type of a PLC variable, and its entries. Structures and arrays are expanded on demand.
import type { DataType } from '../../domain/dataType';
import type { Message } from '../../domain/message';
import type { GroupEntry, ImportEntry, Origin, TagDraft } from './importModel';

/** A longer array is split into ranges, so that opening a group lists at most this many rows. */
const MAX_RANGE_LENGTH = 1000;

export interface Dimension {
  lowerBound: number;
  length: number;
}

export interface Member {
  name: string;
  description: string;
  type: VariableType;
  /** From the start of the structure. 0 where addresses are symbolic. */
  bitOffset: number;
  isReadOnly?: boolean;
}

interface ArrayType {
  kind: 'array';
  dimensions: Dimension[];
  elementType: VariableType;
  strideBitCount: number;
  valueCount: number;
}

export type VariableType =
  | { kind: 'value'; dataType: DataType; unit?: string; stringLength?: number }
  | { kind: 'unsupported'; reason: Message }
  | { kind: 'struct'; members: Member[]; valueCount: number }
  | ArrayType;

export interface Variable extends Origin {
  name: string;
  bitOffset: number;
  /** Inherited by members and elements. */
  fields: Partial<TagDraft>;
  formatAddress(variable: Variable, dataType: DataType): string;
  /** The comment on one member or element. */
  findComment?(path: string): string | undefined;
}

function countValues(type: VariableType): number {
  return 'valueCount' in type ? type.valueCount : 1;
}

export function countElements(dimensions: readonly Dimension[]): number {
  return dimensions.reduce((product, { length }) => product * length, 1);
}

export function createUnsupportedType(reason: Message): VariableType {
  return { kind: 'unsupported', reason };
}

export function createStructType(members: Member[]): VariableType {
  const valueCount = members.reduce((sum, { type }) => sum + countValues(type), 0);
  return { kind: 'struct', members, valueCount };
}

export function createArrayType(
  dimensions: Dimension[],
  elementType: VariableType,
  strideBitCount = 0,
): VariableType {
  if (dimensions.length === 0 || elementType.kind === 'unsupported') return elementType;
  const elementCount = countElements(dimensions);
  if (!Number.isInteger(elementCount) || elementCount < 1 || elementCount >= 2 ** 32) {
    return createUnsupportedType({ key: 'tagImport.skip.arrayBounds' });
  }
  const valueCount = elementCount * countValues(elementType);
  return { kind: 'array', dimensions, elementType, strideBitCount, valueCount };
}

/** The last dimension varies fastest. */
function formatIndexes(dimensions: readonly Dimension[], elementIndex: number): string {
  const indexes = dimensions.map(({ lowerBound, length }, index) => {
    const step = countElements(dimensions.slice(index + 1));
    return lowerBound + (Math.floor(elementIndex / step) % length);
  });
  return `[${indexes.join(',')}]`;
}

function parseElementIndex(dimensions: readonly Dimension[], suffix: string): number {
  const indexes = /^\[([-\d,]+)\]/.exec(suffix)?.[1]?.split(',') ?? [];
  return dimensions.reduce(
    (sum, { lowerBound, length }, index) => sum * length + Number(indexes[index]) - lowerBound,
    0,
  );
}

function createRangeEntry(
  variable: Variable,
  type: ArrayType,
  startIndex: number,
  endIndex: number,
): GroupEntry {
  const { dimensions, elementType } = type;
  const range = `${formatIndexes(dimensions, startIndex)}…${formatIndexes(dimensions, endIndex - 1)}`;
  const prefix = variable.path.toLowerCase();
  const length = endIndex - startIndex;
  let step = 1;
  while (length / step > MAX_RANGE_LENGTH) step *= MAX_RANGE_LENGTH;

  function createChild(index: number): ImportEntry {
    if (step > 1) return createRangeEntry(variable, type, index, Math.min(index + step, endIndex));
    const suffix = formatIndexes(dimensions, index);
    const element = {
      ...variable,
      name: variable.name + suffix,
      path: variable.path + suffix,
      bitOffset: variable.bitOffset + index * type.strideBitCount,
    };
    return createVariableEntry(element, elementType);
  }

  return {
    kind: 'group',
    block: variable.block,
    path: variable.path + range,
    name: variable.name + range,
    isArray: true,
    valueCount: length * countValues(elementType),
    containsPath(path) {
      if (!path.startsWith(prefix)) return false;
      const index = parseElementIndex(dimensions, path.slice(prefix.length));
      return index >= startIndex && index < endIndex;
    },
    listChildren: () =>
      Array.from({ length: Math.ceil(length / step) }, (_, index) =>
        createChild(startIndex + index * step),
      ),
  };
}

export function listMemberEntries(variable: Variable, members: readonly Member[]): ImportEntry[] {
  return members.map(({ name, description, type, bitOffset, isReadOnly }) => {
    const member = {
      ...variable,
      name: `${variable.name}.${name}`,
      path: variable.path ? `${variable.path}.${name}` : name,
      bitOffset: variable.bitOffset + bitOffset,
      fields: {
        ...variable.fields,
        ...(description !== '' && { description }),
        ...(isReadOnly && { isReadOnlyOnDevice: true }),
      },
    };
    return createVariableEntry(member, type);
  });
}

export function createVariableEntry(variable: Variable, type: VariableType): ImportEntry {
  const { block, path, name } = variable;
  switch (type.kind) {
    case 'unsupported':
      return { kind: 'skipped', block, path, name, reason: type.reason };
    case 'array':
      return createRangeEntry(variable, type, 0, countElements(type.dimensions));
    case 'struct':
      return {
        kind: 'group',
        block,
        path,
        name,
        isArray: false,
        valueCount: type.valueCount,
        containsPath: (candidate) => candidate.startsWith(`${path.toLowerCase()}.`),
        listChildren: () => listMemberEntries(variable, type.members),
      };
    case 'value': {
      const { dataType, unit, stringLength } = type;
      const address = variable.formatAddress(variable, dataType);
      const description = variable.findComment?.(path) ?? variable.fields.description;
      const tag = { unit, stringLength, ...variable.fields, name, address, dataType, description };
      return { kind: 'tag', block, path, tag };
    }
  }
}
