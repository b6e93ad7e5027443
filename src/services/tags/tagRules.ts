// The rules for a tag that its schema cannot check, because they depend on its connection.
import type { Connection } from '../../domain/connection';
import { fitsDataType, isNumericType, NUMERIC_TYPES, type DataType } from '../../domain/dataType';
import type { TagEntry } from '../../domain/documentQueries';
import type { Message } from '../../domain/message';
import type { Tag } from '../../domain/tag';
import { parseNodeId } from '../../drivers/opcua/encoding/nodeId';
import { getProtocolDefinition } from '../../drivers/registry';

export type TagProblems = Partial<Record<keyof Tag, Message>>;

export function isIntegerType(dataType: DataType): boolean {
  return isNumericType(dataType) && NUMERIC_TYPES[dataType].isInteger;
}

export function canMakeWritable({ tag, connection }: TagEntry): boolean {
  const resolution = getProtocolDefinition(connection.protocol).resolveAddress(tag.address, tag);
  return resolution.isValid && resolution.isWritable && !tag.isReadOnlyOnDevice;
}

export function canBeScaleFactor(candidate: Tag, dependentId: string): boolean {
  return (
    candidate.id !== dependentId &&
    candidate.scaleFactorTagId === undefined &&
    isIntegerType(candidate.dataType)
  );
}

/** The value that devices commonly send when they have none, for types that have such a value. */
export function getUsualNoDataValue(dataType: DataType): number | null {
  if (!isNumericType(dataType)) return null;
  const { isInteger, byteCount, min, max } = NUMERIC_TYPES[dataType];
  if (!isInteger || byteCount === 8) return null;
  return min < 0 ? min : max;
}

/**
 * The namespaceUri of tag once it has newAddress. The URI overrides the index in an address, so in
 * another namespace it would lead back to the old node.
 */
export function getNamespaceUriAt(tag: Tag, newAddress: string): string | undefined {
  const isSameNamespace =
    parseNodeId(newAddress)?.namespaceIndex === parseNodeId(tag.address)?.namespaceIndex;
  return isSameNamespace ? tag.namespaceUri : undefined;
}

/** Resets the settings that do not apply to the tag's type, protocol or address. */
export function normalizeTag(tag: Tag, connection: Connection): Tag {
  const definition = getProtocolDefinition(connection.protocol);
  const isNumeric = isNumericType(tag.dataType);
  return {
    ...tag,
    ...(!isNumeric && {
      scaleMul: 1,
      scaleOff: 0,
      noDataValue: undefined,
      scaleFactorTagId: undefined,
    }),
    access: canMakeWritable({ tag, connection }) ? tag.access : 'Read',
    stringLength:
      tag.dataType === 'String' && definition.hasStringLength ? tag.stringLength : undefined,
    isInverted: (tag.dataType === 'Bool' && tag.isInverted) || undefined,
  };
}

export function findTagProblems(tag: Tag, connection: Connection): TagProblems {
  const problems: TagProblems = {};
  const otherTags = connection.tags.filter(({ id }) => id !== tag.id);

  if (otherTags.some(({ name }) => name.toLowerCase() === tag.name.trim().toLowerCase())) {
    problems.name = { key: 'validation.tagNameTaken', params: { name: tag.name.trim() } };
  }

  const resolution = getProtocolDefinition(connection.protocol).resolveAddress(tag.address, tag);
  if (!resolution.isValid) problems.address = resolution.reason;
  else if (!resolution.dataTypes.includes(tag.dataType)) {
    problems.dataType = { key: 'tags.form.dataTypeMismatch' };
  }

  const { dataType, noDataValue, scaleFactorTagId } = tag;
  if (noDataValue !== undefined && isNumericType(dataType)) {
    if (!fitsDataType(noDataValue, dataType)) {
      problems.noDataValue = { key: 'tags.form.noDataValueRange' };
    }
  }

  const isFactorOfOthers = otherTags.some((other) => other.scaleFactorTagId === tag.id);
  if (isFactorOfOthers && !isIntegerType(dataType)) {
    problems.dataType = { key: 'tags.form.scaleFactorType' };
  }
  if (scaleFactorTagId) {
    const factorTag = connection.tags.find(({ id }) => id === scaleFactorTagId);
    if (!factorTag || !canBeScaleFactor(factorTag, tag.id)) {
      problems.scaleFactorTagId = { key: 'tags.form.scaleFactorInvalid' };
    } else if (isFactorOfOthers) {
      problems.scaleFactorTagId = { key: 'tags.form.scaleFactorInUse' };
    }
  }
  return problems;
}
