// The tags and data types of a Logix export, and their entries.
import type { Message } from '../../../domain/message';
import { ATOMIC_TYPES } from '../../../drivers/ethernet-ip/logix/controllerTypes';
import { PROGRAM_PREFIX } from '../../../drivers/ethernet-ip/logix/logixAddress';
import type { ImportEntry } from '../importModel';
import { assertCanOpenType, MAX_NESTING_DEPTH } from '../typeNesting';
import {
  createArrayType,
  createStructType,
  createUnsupportedType,
  createVariableEntry,
  type VariableType,
} from '../variableType';

export interface LogixVariable {
  name: string;
  description: string;
  typeName: string;
  dimensionLengths: number[];
  externalAccess: string;
}

export interface LogixTag extends LogixVariable {
  /** Empty for the controller scope. */
  program: string;
  aliasFor?: string;
  isConstant: boolean;
  /** By operand in lower case, such as "[0]" or ".speed". */
  comments: Map<string, string>;
}

/** The members of a structure, or 'string' for a string type. */
export type LogixUserType = LogixVariable[] | 'string';

const PREDEFINED_STRUCTURES: [name: string, dintMembers: string, boolMembers: string][] = [
  ['timer', 'PRE ACC', 'EN TT DN'],
  ['counter', 'PRE ACC', 'CU CD DN OV UN'],
  ['control', 'LEN POS', 'EN EU DN EM ER UL IN FD'],
];

function listPredefinedTypes(): [string, VariableType][] {
  const createMembers = (names: string, dataType: 'Int32' | 'Bool') =>
    names.split(' ').map((name) => {
      return { name, description: '', bitOffset: 0, type: { kind: 'value', dataType } as const };
    });
  return [
    ['bit', { kind: 'value', dataType: 'Bool' }],
    ...Object.values(ATOMIC_TYPES).map((type): [string, VariableType] => [
      type!.name.toLowerCase(),
      { kind: 'value', dataType: type!.dataType },
    ]),
    ...PREDEFINED_STRUCTURES.map(([name, dintMembers, boolMembers]): [string, VariableType] => [
      name,
      createStructType([
        ...createMembers(dintMembers, 'Int32'),
        ...createMembers(boolMembers, 'Bool'),
      ]),
    ]),
  ];
}

export function formatScope(program: string): string {
  return program ? PROGRAM_PREFIX + program : 'Controller';
}

export function formatTagKey(program: string, name: string): string {
  return `${program}/${name}`.toLowerCase();
}

function isReadOnly({ externalAccess }: LogixVariable): boolean {
  return /^read ?only$/i.test(externalAccess);
}

function hasNoAccess({ externalAccess }: LogixVariable): boolean {
  return /^none$/i.test(externalAccess);
}

/** Follows one member name or one list of indexes. */
function findChildType(type: VariableType | undefined, segment: string): VariableType | undefined {
  if (type?.kind === 'array' && segment.startsWith('[')) return type.elementType;
  if (type?.kind !== 'struct') return undefined;
  return type.members.find(({ name }) => name.toLowerCase() === segment.toLowerCase())?.type;
}

export class LogixProject {
  private readonly types = new Map(listPredefinedTypes());
  private readonly openTypeNames: string[] = [];
  private readonly tagsByKey: Map<string, LogixTag>;

  /** userTypes is keyed by name in lower case. */
  constructor(
    tags: readonly LogixTag[],
    private readonly userTypes: ReadonlyMap<string, LogixUserType>,
    private readonly unknownTypeKey: Message['key'],
  ) {
    this.tagsByKey = new Map(tags.map((tag) => [formatTagKey(tag.program, tag.name), tag]));
    // A recursive type is refused even if no tag uses it.
    for (const typeName of userTypes.keys()) this.resolveType(typeName);
  }

  private resolveType(typeName: string): VariableType {
    const key = typeName.toLowerCase();
    const knownType = this.types.get(key);
    if (knownType) return knownType;
    const userType = this.userTypes.get(key);
    if (!userType) return createUnsupportedType({ key: this.unknownTypeKey, params: { typeName } });
    if (userType === 'string') return { kind: 'value', dataType: 'String' };
    assertCanOpenType(typeName, this.openTypeNames);
    this.openTypeNames.push(key);
    const type = createStructType(
      userType.map((member) => ({
        name: member.name,
        description: member.description,
        type: this.resolveVariableType(member),
        bitOffset: 0,
        isReadOnly: isReadOnly(member),
      })),
    );
    this.openTypeNames.pop();
    this.types.set(key, type);
    return type;
  }

  private resolveVariableType(variable: LogixVariable): VariableType {
    if (hasNoAccess(variable)) return createUnsupportedType({ key: 'tagImport.skip.noAccess' });
    const dimensions = variable.dimensionLengths.map((length) => ({ lowerBound: 0, length }));
    return createArrayType(dimensions, this.resolveType(variable.typeName));
  }

  /** The controller resolves an alias by its own name, so only its type is looked up here. */
  private resolveTagType(tag: LogixTag, depth = 0): VariableType {
    const { aliasFor } = tag;
    if (!aliasFor || hasNoAccess(tag)) return this.resolveVariableType(tag);
    if (/\.\d+$/.test(aliasFor)) return { kind: 'value', dataType: 'Bool' };
    const [rootName = '', ...segments] = aliasFor.match(/\[[^\]]*\]|[^.[]+/g) ?? [];
    const target = [tag.program, '']
      .map((program) => this.tagsByKey.get(formatTagKey(program, rootName)))
      .find((candidate) => candidate && candidate !== tag);
    const rootType =
      target && depth < MAX_NESTING_DEPTH ? this.resolveTagType(target, depth + 1) : undefined;
    const type = segments.reduce(findChildType, rootType);
    if (type) return type;
    if (tag.typeName) return this.resolveVariableType(tag);
    return createUnsupportedType({ key: 'tagImport.skip.alias', params: { target: aliasFor } });
  }

  createEntry(tag: LogixTag): ImportEntry {
    const block = formatScope(tag.program);
    const name = tag.program ? `${block}.${tag.name}` : tag.name;
    const isReadOnlyOnDevice = isReadOnly(tag) || tag.isConstant || undefined;
    const entry = createVariableEntry(
      {
        block,
        path: tag.name,
        name,
        bitOffset: 0,
        fields: { description: tag.description, isReadOnlyOnDevice },
        formatAddress: (variable) => variable.name,
        findComment: (path) => tag.comments.get(path.slice(tag.name.length).toLowerCase()),
      },
      this.resolveTagType(tag),
    );
    return entry.kind === 'skipped' ? { ...entry, keepsImportedTags: !hasNoAccess(tag) } : entry;
  }
}
