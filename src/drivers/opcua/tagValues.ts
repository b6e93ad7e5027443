// From a tag to its node, and from the node's value back to the tag.
import { fitsDataType, isNumericType, type DataType } from '../../domain/dataType';
import { ReasonError } from '../../domain/message';
import type { DriverTag, RawValue, ReadResult } from '../driver';
import { parseNodeId, type NodeId } from './encoding/nodeId';
import { describeStatus, getStatusQuality } from './encoding/statusCode';
import { BUILT_IN_TYPES, type DataValue } from './encoding/variant';
import { resolveNamespace, type ServerProfile } from './session/serverProfile';

/** Returns the node in this session's namespace indexes, or why there is none. */
export function resolveTagNode(
  { address, namespaceUri }: Pick<DriverTag, 'address' | 'namespaceUri'>,
  profile: ServerProfile,
): NodeId | ReasonError {
  const nodeId = parseNodeId(address);
  if (!nodeId) {
    return new ReasonError(`address ${address} is not a NodeId`, { key: 'opcUa.address.invalid' });
  }
  const uri = nodeId.namespaceUri ?? (namespaceUri || undefined);
  return (
    resolveNamespace({ ...nodeId, namespaceUri: uri }, profile) ??
    new ReasonError(`namespaceUri ${uri} is not on the server`, {
      key: 'opcUa.value.namespaceMissing',
      params: { uri: uri ?? '' },
    })
  );
}

export function getTypeName({ typeId, isArray }: Pick<DataValue, 'typeId' | 'isArray'>): string {
  return `${BUILT_IN_TYPES[typeId]?.name ?? typeId}${isArray ? '[]' : ''}`;
}

/** A numeric tag takes a node of any numeric type, as long as its own type holds the value. */
function fitsTag(value: DataValue['value'], dataType: DataType): value is RawValue {
  if (!isNumericType(dataType))
    return typeof value === (dataType === 'Bool' ? 'boolean' : 'string');
  if (typeof value === 'bigint')
    return dataType === 'Int64' || (dataType === 'UInt64' && value > 0);
  return typeof value === 'number' && fitsDataType(value, dataType);
}

export function toReadResult(dataValue: DataValue, dataType: DataType): ReadResult {
  const { statusCode, typeId, value } = dataValue;
  const quality = getStatusQuality(statusCode);
  if (quality === 'Bad') return { quality, reason: describeStatus(statusCode) };
  if (fitsTag(value, dataType)) {
    return quality === 'Good'
      ? { quality, value }
      : { quality, value, reason: describeStatus(statusCode) };
  }
  if (typeId === 0) return { quality: 'Bad', reason: { key: 'opcUa.value.empty' } };
  if (typeof value === 'number' && !Number.isFinite(value)) {
    return { quality: 'Bad', reason: { key: 'opcUa.value.notFinite' } };
  }
  const params = { serverType: getTypeName(dataValue), dataType };
  return { quality: 'Bad', reason: { key: 'opcUa.value.wrongType', params } };
}

/** The built-in type that a DataType attribute names, if it names one directly. */
export function getDeclaredTypeId({ value }: DataValue): number | null {
  const isNodeId = value !== null && typeof value === 'object' && !Array.isArray(value);
  if (!isNodeId || value.namespaceIndex !== 0 || value.kind !== 'i') return null;
  // 23 and up are abstract: their nodes hold values of any concrete type.
  return value.identifier >= 1 && value.identifier <= 22 ? value.identifier : null;
}
