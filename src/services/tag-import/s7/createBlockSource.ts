// Joins the blocks of several source files into one import.
import type { Message } from '../../../domain/message';
import { createListEntry, createRefusal, type ImportEntry } from '../importModel';
import type { ImportSource } from '../importSource';
import {
  createUnsupportedType,
  createVariableEntry,
  listMemberEntries,
  type Variable,
  type VariableType,
} from '../variableType';
import { BlockLayout } from './BlockLayout';
import type { BlockDeclaration } from './parseBlockSource';
import { formatOffsetAddress } from './s7Types';

/** Sources that were generated with their dependent blocks repeat the same types. */
function indexBlocks(blocks: readonly BlockDeclaration[]): Map<string, BlockDeclaration> {
  const blocksByName = new Map<string, BlockDeclaration>();
  for (const block of blocks) {
    const previous = blocksByName.get(block.name.toLowerCase());
    if (previous && JSON.stringify(previous) !== JSON.stringify(block)) {
      throw createRefusal({ key: 'tagImport.refusal.twoVersions', params: { name: block.name } });
    }
    blocksByName.set(block.name.toLowerCase(), block);
  }
  return blocksByName;
}

function listBlockEntries(name: string, type: VariableType, dbNumber: number): ImportEntry[] {
  const variable: Variable = {
    block: name,
    path: '',
    name,
    bitOffset: 0,
    fields: {},
    formatAddress: ({ bitOffset }, dataType) =>
      formatOffsetAddress({ area: 'DB', dbNumber }, bitOffset, dataType),
  };
  if (type.kind === 'struct') return listMemberEntries(variable, type.members);
  return [createVariableEntry(variable, type)];
}

export function createBlockSource(declarations: readonly BlockDeclaration[]): ImportSource {
  const userTypes = indexBlocks(declarations.filter(({ kind }) => kind === 'TYPE'));
  const dataBlocks = indexBlocks(declarations.filter(({ kind }) => kind === 'DATA_BLOCK'));
  const layout = new BlockLayout(new Map([...userTypes].map(([key, { type }]) => [key, type])));
  // A recursive type is refused even if no block uses it.
  for (const { name } of userTypes.values())
    layout.layoutType({ kind: 'named', name, isQuoted: true });

  const blocks = [...dataBlocks.values()].map(({ name, isOptimized, type, dbNumber }) => {
    const optimizedReason: Message = { key: 'tagImport.refusal.optimized', params: { name } };
    return {
      name,
      type: isOptimized ? createUnsupportedType(optimizedReason) : layout.layoutType(type).type,
      declaredNumber: dbNumber,
    };
  });
  const readableBlocks = blocks.filter(({ type }) => type.kind !== 'unsupported');
  const firstType = blocks[0]?.type;
  if (!firstType) throw createRefusal({ key: 'tagImport.refusal.noDataBlock' });
  if (readableBlocks.length === 0 && firstType.kind === 'unsupported') {
    throw createRefusal(firstType.reason);
  }

  return {
    format: 'tiaSource',
    protocol: 'S7',
    blockNames: readableBlocks.filter((block) => !block.declaredNumber).map(({ name }) => name),
    async readContent({ dbNumbers }, task) {
      const completeBlocks: string[] = [];
      const entries = await task.mapItems(blocks, ({ name, type, declaredNumber }) => {
        const dbNumber = declaredNumber ?? dbNumbers.get(name);
        if (type.kind !== 'unsupported' && dbNumber === undefined) {
          return [createListEntry(name, name, { key: 'tagImport.skip.noDbNumber' })];
        }
        completeBlocks.push(name);
        return listBlockEntries(name, type, dbNumber ?? 0);
      });
      return { entries: entries.flat(), completeBlocks };
    },
  };
}
