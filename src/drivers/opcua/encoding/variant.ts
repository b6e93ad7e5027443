// Variants and DataValues. Types that no tag can hold are skipped, not decoded.
import { isNumericType, NUMERIC_TYPES, type DataType } from '../../../domain/dataType';
import { createProtocolError } from '../../ConnectionError';
import type { RawValue } from '../../driver';
import type { NodeId } from './nodeId';
import { assertNestingDepth, type UaReader } from './UaReader';
import type { UaWriter } from './UaWriter';

/** Indexed by the built-in type id, which is also the identifier of the type's node. */
export const BUILT_IN_TYPES: readonly { name: string; dataType?: DataType }[] = [
  { name: 'Null' },
  { name: 'Boolean', dataType: 'Bool' },
  { name: 'SByte', dataType: 'Int8' },
  { name: 'Byte', dataType: 'UInt8' },
  { name: 'Int16', dataType: 'Int16' },
  { name: 'UInt16', dataType: 'UInt16' },
  { name: 'Int32', dataType: 'Int32' },
  { name: 'UInt32', dataType: 'UInt32' },
  { name: 'Int64', dataType: 'Int64' },
  { name: 'UInt64', dataType: 'UInt64' },
  { name: 'Float', dataType: 'Float32' },
  { name: 'Double', dataType: 'Float64' },
  { name: 'String', dataType: 'String' },
  { name: 'DateTime' },
  { name: 'Guid' },
  { name: 'ByteString' },
  { name: 'XmlElement' },
  { name: 'NodeId' },
  { name: 'ExpandedNodeId' },
  { name: 'StatusCode' },
  { name: 'QualifiedName' },
  { name: 'LocalizedText', dataType: 'String' },
  { name: 'Structure' },
  { name: 'DataValue' },
  { name: 'Variant' },
  { name: 'DiagnosticInfo' },
];

const TYPE_ID = {
  boolean: 1,
  string: 12,
  dateTime: 13,
  guid: 14,
  byteString: 15,
  xmlElement: 16,
  nodeId: 17,
  expandedNodeId: 18,
  statusCode: 19,
  qualifiedName: 20,
  localizedText: 21,
  extensionObject: 22,
  dataValue: 23,
  variant: 24,
  diagnosticInfo: 25,
};

export interface DataValue {
  statusCode: number;
  /** The built-in type of the value; 0 if there is none. */
  typeId: number;
  isArray: boolean;
  /** Only an array of String keeps its elements. */
  value: RawValue | NodeId | string[] | null;
}

function readScalar(reader: UaReader, typeId: number, depth: number): RawValue | NodeId | null {
  const dataType = BUILT_IN_TYPES[typeId]?.dataType;
  if (dataType && isNumericType(dataType)) return reader.readNumber(dataType);
  switch (typeId) {
    case 0:
      return null;
    case TYPE_ID.boolean:
      return reader.readUint8() !== 0;
    case TYPE_ID.string:
      return reader.readString();
    case TYPE_ID.localizedText:
      return reader.readLocalizedText();
    case TYPE_ID.nodeId:
    case TYPE_ID.expandedNodeId:
      return reader.readNodeId();
    default:
      skipScalar(reader, typeId, depth);
      return null;
  }
}

function skipScalar(reader: UaReader, typeId: number, depth: number): void {
  if (typeId === TYPE_ID.dateTime) reader.skip(8);
  else if (typeId === TYPE_ID.guid) reader.skip(16);
  else if (typeId === TYPE_ID.statusCode) reader.skip(4);
  else if (typeId === TYPE_ID.byteString || typeId === TYPE_ID.xmlElement) reader.readByteString();
  else if (typeId === TYPE_ID.qualifiedName) reader.readQualifiedName();
  else if (typeId === TYPE_ID.extensionObject) reader.skipExtensionObject();
  else if (typeId === TYPE_ID.dataValue) readDataValue(reader, depth + 1);
  else if (typeId === TYPE_ID.variant) readVariant(reader, depth + 1);
  else if (typeId === TYPE_ID.diagnosticInfo) reader.skipDiagnosticInfo(depth + 1);
  else throw createProtocolError(`Variant typeId must be in 0..25, received ${typeId}`);
}

function readElements(reader: UaReader, typeId: number, depth: number): string[] | null {
  if (typeId === TYPE_ID.string) return reader.readArray(() => reader.readString());
  const count = reader.readLength();
  const dataType = BUILT_IN_TYPES[typeId]?.dataType;
  if (dataType && isNumericType(dataType)) reader.skip(count * NUMERIC_TYPES[dataType].byteCount);
  else if (typeId === 0 && count > 0) throw createProtocolError(`array of ${count} Null elements`);
  else for (let index = 0; index < count; index += 1) readScalar(reader, typeId, depth);
  return null;
}

function readVariant(reader: UaReader, depth: number): DataValue {
  assertNestingDepth(depth);
  const mask = reader.readUint8();
  const typeId = mask & 0x3f;
  const isArray = (mask & 0x80) !== 0;
  const value = isArray ? readElements(reader, typeId, depth) : readScalar(reader, typeId, depth);
  if (mask & 0x40) reader.skip(reader.readLength() * 4);
  return { statusCode: 0, typeId, isArray, value };
}

export function readDataValue(reader: UaReader, depth = 0): DataValue {
  const mask = reader.readUint8();
  const dataValue =
    mask & 0x01
      ? readVariant(reader, depth)
      : { statusCode: 0, typeId: 0, isArray: false, value: null };
  if (mask & 0x02) dataValue.statusCode = reader.readUint32();
  // Servers disagree on the order of the timestamps and their picoseconds, so only the size is used.
  reader.skip(
    (mask & 0x04 ? 8 : 0) + (mask & 0x08 ? 8 : 0) + (mask & 0x10 ? 2 : 0) + (mask & 0x20 ? 2 : 0),
  );
  return dataValue;
}

/** Writes a value with no status or timestamp, which many servers refuse. It must fit typeId. */
export function writeDataValue(writer: UaWriter, typeId: number, value: RawValue): UaWriter {
  writer.writeUint8(0x01).writeUint8(typeId);
  const dataType = BUILT_IN_TYPES[typeId]?.dataType;
  if (dataType && isNumericType(dataType)) return writer.writeNumber(Number(value), dataType);
  if (typeId === TYPE_ID.boolean) return writer.writeUint8(Number(value));
  if (typeId === TYPE_ID.string) return writer.writeString(String(value));
  if (typeId === TYPE_ID.localizedText) return writer.writeLocalizedText(String(value));
  throw new RangeError(`typeId ${typeId} cannot be written`);
}
