// Computes the offsets of a block with standard access. It never guesses a size.
import type { Message } from '../../../domain/message';
import { assertCanOpenType } from '../typeNesting';
import {
  countElements,
  createArrayType,
  createStructType,
  createUnsupportedType,
  type Dimension,
  type VariableType,
} from '../variableType';
import type { MemberDeclaration, TypeDeclaration } from './parseBlockSource';
import { alignOffset, findElementaryType, getAlignment } from './s7Types';

const WORD_BIT_COUNT = 16;

export interface TypeLayout {
  type: VariableType;
  /** The size in bits, or the reason for skipping whatever follows. */
  size: number | Message;
}

function createUnknownLayout(reason: Message): TypeLayout {
  return { type: createUnsupportedType(reason), size: reason };
}

/** Null for bounds that are named constants or in descending order. */
function parseBounds(bounds: string): Dimension[] | null {
  const dimensions = bounds.split(',').map((range) => {
    const [, lower, upper] = /^\s*([+-]?\d+)\s*\.\.\s*([+-]?\d+)\s*$/.exec(range) ?? [];
    return { lowerBound: Number(lower), length: Number(upper) - Number(lower) + 1 };
  });
  return dimensions.every(({ length }) => length > 0) ? dimensions : null;
}

export function layoutArray(bounds: string, element: TypeLayout): TypeLayout {
  const dimensions = parseBounds(bounds);
  if (!dimensions) {
    return createUnknownLayout({ key: 'tagImport.skip.unknownBounds', params: { bounds } });
  }
  if (typeof element.size !== 'number') return createUnknownLayout(element.size);
  const stride = element.size && alignOffset(element.size, getAlignment(element.size));
  const rowBitCount = dimensions[dimensions.length - 1]!.length * stride;
  if (dimensions.length > 1 && rowBitCount % WORD_BIT_COUNT !== 0) {
    return createUnknownLayout({ key: 'tagImport.skip.rowPadding', params: { bounds } });
  }
  return {
    type: createArrayType(dimensions, element.type, stride),
    size: alignOffset(countElements(dimensions) * stride, WORD_BIT_COUNT),
  };
}

export class BlockLayout {
  private readonly layouts = new Map<string, TypeLayout>();
  private readonly openTypeNames: string[] = [];

  /** userTypes is keyed by name in lower case. */
  constructor(private readonly userTypes: ReadonlyMap<string, TypeDeclaration>) {}

  layoutType(declaration: TypeDeclaration): TypeLayout {
    switch (declaration.kind) {
      case 'struct':
        return this.layoutStruct(declaration.members);
      case 'array':
        return layoutArray(declaration.bounds, this.layoutType(declaration.elementType));
      case 'named': {
        const elementary = declaration.isQuoted ? undefined : findElementaryType(declaration.name);
        if (elementary) return { type: elementary.type, size: elementary.bitCount };
        return this.layoutUserType(declaration.name);
      }
    }
  }

  private layoutUserType(typeName: string): TypeLayout {
    const key = typeName.toLowerCase();
    const declaration = this.userTypes.get(key);
    if (!declaration) {
      return createUnknownLayout({ key: 'tagImport.skip.unknownSize', params: { typeName } });
    }
    assertCanOpenType(typeName, this.openTypeNames);
    this.openTypeNames.push(key);
    const layout = this.layouts.get(key) ?? this.layoutType(declaration);
    this.openTypeNames.pop();
    this.layouts.set(key, layout);
    return layout;
  }

  private layoutStruct(declarations: readonly MemberDeclaration[]): TypeLayout {
    let endOffset: number | Message = 0;
    let isAfterString = false;
    const members = declarations.map(({ name, description, type: declaration }) => {
      const { type, size } = this.layoutType(declaration);
      const alignment = typeof size === 'number' && size > 0 ? getAlignment(size) : WORD_BIT_COUNT;
      // Published layouts disagree on whether a bit or byte uses the padding of an odd string.
      const isNarrow = alignment < WORD_BIT_COUNT;
      if (typeof endOffset === 'number' && isAfterString && isNarrow && endOffset % 16 !== 0) {
        endOffset = { key: 'tagImport.skip.stringPadding', params: { name } };
      }
      isAfterString = type.kind === 'value' && type.dataType === 'String';
      if (typeof endOffset !== 'number') {
        return { name, description, type: createUnsupportedType(endOffset), bitOffset: 0 };
      }
      const bitOffset = alignOffset(endOffset, alignment);
      endOffset = typeof size === 'number' ? bitOffset + size : size;
      return { name, description, type, bitOffset };
    });
    const size = typeof endOffset === 'number' ? alignOffset(endOffset, WORD_BIT_COUNT) : endOffset;
    return { type: createStructType(members), size };
  }
}
