// ISO-on-TCP: the TPKT and COTP layers below S7. No I/O.
import { ByteReader } from '../binary/ByteReader';
import { ByteWriter, concatBytes } from '../binary/ByteWriter';
import type { FrameFormat } from '../binary/FrameBuffer';
import { createProtocolError } from '../ConnectionError';
import type { TsapPair } from './tsap';

const TPKT_VERSION = 0x03;
const TPKT_HEADER_LENGTH = 4;
const DATA_HEADER_LENGTH = 3;
const CONNECTION_REQUEST = 0xe0;
const CONNECTION_CONFIRM = 0xd0;
const DATA = 0xf0;
const END_OF_PDU = 0x80;
const TPDU_SIZE_PARAMETER = 0xc0;
const LOCAL_TSAP_PARAMETER = 0xc1;
const REMOTE_TSAP_PARAMETER = 0xc2;
/** TPDU sizes are powers of two, sent as the exponent. */
const MIN_TPDU_EXPONENT = 7;
const MAX_TPDU_EXPONENT = 10;
export const MAX_TPDU_SIZE = 2 ** MAX_TPDU_EXPONENT;

export const tpktFrameFormat: FrameFormat = {
  headerLength: TPKT_HEADER_LENGTH,
  getFrameLength(header) {
    const reader = new ByteReader(header, 'big');
    const version = reader.readUint8();
    reader.skip(1);
    const length = reader.readUint16();
    if (version !== TPKT_VERSION) {
      throw createProtocolError(`TPKT version must be 3, received ${version}`);
    }
    const minLength = TPKT_HEADER_LENGTH + DATA_HEADER_LENGTH;
    const maxLength = TPKT_HEADER_LENGTH + MAX_TPDU_SIZE;
    if (length < minLength || length > maxLength) {
      throw createProtocolError(`length must be in ${minLength}..${maxLength}, received ${length}`);
    }
    return length;
  },
};

function encodeTpkt(tpdu: Uint8Array): Uint8Array {
  return new ByteWriter('big')
    .writeBytes([TPKT_VERSION, 0])
    .writeUint16(TPKT_HEADER_LENGTH + tpdu.length)
    .writeBytes(tpdu)
    .toBytes();
}

export function encodeConnectionRequest({ localTsap, remoteTsap }: TsapPair): Uint8Array {
  const header = new ByteWriter('big')
    .writeUint8(CONNECTION_REQUEST)
    .writeUint16(0) // Destination reference
    .writeUint16(1) // Source reference
    .writeUint8(0) // Class
    .writeBytes([TPDU_SIZE_PARAMETER, 1, MAX_TPDU_EXPONENT])
    .writeBytes([LOCAL_TSAP_PARAMETER, 2])
    .writeUint16(localTsap)
    .writeBytes([REMOTE_TSAP_PARAMETER, 2])
    .writeUint16(remoteTsap)
    .toBytes();
  return encodeTpkt(Uint8Array.of(header.length, ...header));
}

/** Returns the granted TPDU size, or null if the frame refuses the connection. */
export function decodeConnectionConfirm(frame: Uint8Array): number | null {
  const reader = new ByteReader(frame.subarray(TPKT_HEADER_LENGTH + 1), 'big');
  if (reader.readUint8() !== CONNECTION_CONFIRM) return null;
  reader.skip(5); // References and class
  while (reader.remainingCount > 0) {
    const code = reader.readUint8();
    const [exponent = MAX_TPDU_EXPONENT] = reader.readBytes(reader.readUint8());
    if (code === TPDU_SIZE_PARAMETER) {
      return 2 ** Math.max(MIN_TPDU_EXPONENT, Math.min(exponent, MAX_TPDU_EXPONENT));
    }
  }
  return MAX_TPDU_SIZE;
}

/** Returns the frames of one S7 PDU, back to back. */
export function encodeDataFrames(pdu: Uint8Array, tpduSize: number): Uint8Array {
  const frames: Uint8Array[] = [];
  const fragmentLength = tpduSize - DATA_HEADER_LENGTH;
  for (let offset = 0; offset < pdu.length; offset += fragmentLength) {
    const end = offset + fragmentLength;
    const header = Uint8Array.of(DATA_HEADER_LENGTH - 1, DATA, end >= pdu.length ? END_OF_PDU : 0);
    frames.push(encodeTpkt(concatBytes([header, pdu.subarray(offset, end)])));
  }
  return concatBytes(frames);
}

export function decodeDataFrame(frame: Uint8Array): { fragment: Uint8Array; isLast: boolean } {
  const [length, type, flags = 0] = frame.subarray(TPKT_HEADER_LENGTH);
  if (length !== DATA_HEADER_LENGTH - 1 || type !== DATA) {
    throw createProtocolError(
      `expected a COTP data header, received length ${length} type ${type}`,
    );
  }
  return {
    fragment: frame.subarray(TPKT_HEADER_LENGTH + DATA_HEADER_LENGTH),
    isLast: (flags & END_OF_PDU) !== 0,
  };
}
