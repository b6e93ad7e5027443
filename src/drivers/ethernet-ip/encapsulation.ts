// EtherNet/IP encapsulation: the 24-byte header and the items that carry a CIP message.
import { ByteReader } from '../binary/ByteReader';
import { ByteWriter } from '../binary/ByteWriter';
import type { FrameFormat } from '../binary/FrameBuffer';
import { decodeLatin1 } from '../binary/valueCodec';
import { createProtocolError } from '../ConnectionError';

export const ETHERNET_IP_PORT = 44_818;

export const Command = {
  listIdentity: 0x63,
  registerSession: 0x65,
  unregisterSession: 0x66,
  sendRrData: 0x6f,
  sendUnitData: 0x70,
} as const;

const ItemType = {
  nullAddress: 0x00,
  connectedAddress: 0xa1,
  connectedData: 0xb1,
  unconnectedData: 0xb2,
} as const;

const HEADER_LENGTH = 24;
/** The largest connection size, 4002, with its item headers. */
const MAX_PAYLOAD_LENGTH = 4096;
const KNOWN_COMMANDS: readonly number[] = Object.values(Command);
const PRODUCT_NAME_OFFSET = 38;

export interface EncapsulationFrame {
  command: number;
  sessionHandle: number;
  /** The first four bytes of the sender context. */
  context: number;
  payload: Uint8Array;
}

export const encapsulationFormat: FrameFormat = {
  headerLength: HEADER_LENGTH,
  getFrameLength(header) {
    const reader = new ByteReader(header, 'little');
    const command = reader.readUint16();
    const payloadLength = reader.readUint16();
    if (!KNOWN_COMMANDS.includes(command) || payloadLength > MAX_PAYLOAD_LENGTH) {
      throw createProtocolError(`invalid header: command ${command}, length ${payloadLength}`);
    }
    return HEADER_LENGTH + payloadLength;
  },
};

export function encodeFrame(frame: EncapsulationFrame): Uint8Array {
  return new ByteWriter('little')
    .writeUint16(frame.command)
    .writeUint16(frame.payload.length)
    .writeUint32(frame.sessionHandle)
    .writeZeros(4)
    .writeUint32(frame.context)
    .writeZeros(8)
    .writeBytes(frame.payload)
    .toBytes();
}

export function decodeFrame(bytes: Uint8Array): EncapsulationFrame & { status: number } {
  const reader = new ByteReader(bytes, 'little');
  const command = reader.readUint16();
  reader.skip(2);
  const sessionHandle = reader.readUint32();
  const status = reader.readUint32();
  const context = reader.readUint32();
  reader.skip(8);
  return { command, sessionHandle, status, context, payload: reader.readBytes() };
}

function startItemList(): ByteWriter {
  return new ByteWriter('little').writeZeros(6).writeUint16(2);
}

export function encodeUnconnectedPayload(message: Uint8Array): Uint8Array {
  return startItemList()
    .writeUint16(ItemType.nullAddress)
    .writeUint16(0)
    .writeUint16(ItemType.unconnectedData)
    .writeUint16(message.length)
    .writeBytes(message)
    .toBytes();
}

export function encodeConnectedPayload(
  connectionId: number,
  sequence: number,
  message: Uint8Array,
): Uint8Array {
  return startItemList()
    .writeUint16(ItemType.connectedAddress)
    .writeUint16(4)
    .writeUint32(connectionId)
    .writeUint16(ItemType.connectedData)
    .writeUint16(message.length + 2)
    .writeUint16(sequence)
    .writeBytes(message)
    .toBytes();
}

/** Skips the address item: devices differ in which connection id they put there. */
function decodeDataItem(payload: Uint8Array, expectedType: number): Uint8Array {
  const reader = new ByteReader(payload, 'little');
  reader.skip(6);
  const itemCount = reader.readUint16();
  reader.skip(2);
  reader.skip(reader.readUint16());
  const itemType = reader.readUint16();
  const data = reader.readBytes(reader.readUint16());
  const hasTrailingBytes = itemCount === 2 && reader.remainingCount > 0;
  if (itemCount < 2 || itemType !== expectedType || hasTrailingBytes) {
    throw createProtocolError(`invalid item list: itemCount ${itemCount}, itemType ${itemType}`);
  }
  return data;
}

export function decodeUnconnectedPayload(payload: Uint8Array): Uint8Array {
  return decodeDataItem(payload, ItemType.unconnectedData);
}

export function decodeConnectedPayload(payload: Uint8Array): {
  sequence: number;
  message: Uint8Array;
} {
  const reader = new ByteReader(decodeDataItem(payload, ItemType.connectedData), 'little');
  return { sequence: reader.readUint16(), message: reader.readBytes() };
}

/** Takes the payload of a ListIdentity reply. */
export function decodeProductName(payload: Uint8Array): string {
  const reader = new ByteReader(payload, 'little');
  reader.skip(PRODUCT_NAME_OFFSET);
  return decodeLatin1(reader.readBytes(reader.readUint8()));
}
