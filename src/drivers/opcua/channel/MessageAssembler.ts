// Checks the order of verified chunks and joins them into messages.
import { concatBytes } from '../../binary/ByteWriter';
import { createProtocolError } from '../../ConnectionError';
import { StatusError } from '../encoding/statusCode';
import { UaReader } from '../encoding/UaReader';
import { createIntegrityError } from '../security/integrity';
import { MAX_CHUNK_COUNT, MAX_MESSAGE_LENGTH } from '../transport/UaConnection';

/** After a number above this one, a sender may continue at a number below 1024. */
export const SEQUENCE_WRAP_THRESHOLD = 0xffff_ffff - 1024;

export interface AssembledMessage {
  requestId: number;
  /** A StatusError if the server aborted the message. */
  body: Uint8Array | StatusError;
}

export class MessageAssembler {
  private lastSequenceNumber: number | null = null;
  /** The chunks of one message are never interleaved with those of another. */
  private partial: { requestId: number; parts: Uint8Array[]; length: number } | null = null;

  /** Returns null until the last chunk of a message. */
  addChunk(chunkType: string, payload: Uint8Array): AssembledMessage | null {
    const reader = new UaReader(payload);
    this.checkSequenceNumber(reader.readUint32());
    const requestId = reader.readUint32();
    const message = this.partial ?? { requestId, parts: [], length: 0 };
    if (message.requestId !== requestId) {
      throw createProtocolError(`requestId must be ${message.requestId}, received ${requestId}`);
    }
    this.partial = chunkType === 'C' ? message : null;
    if (chunkType === 'A') {
      return { requestId, body: new StatusError(reader.readUint32(), reader.readString(), true) };
    }

    message.length += reader.remainingCount;
    message.parts.push(reader.readBytes());
    if (message.length > MAX_MESSAGE_LENGTH || message.parts.length > MAX_CHUNK_COUNT) {
      throw createProtocolError(
        `message exceeds ${MAX_MESSAGE_LENGTH} bytes or ${MAX_CHUNK_COUNT} chunks`,
      );
    }
    return this.partial ? null : { requestId, body: concatBytes(message.parts) };
  }

  private checkSequenceNumber(sequenceNumber: number): void {
    const last = this.lastSequenceNumber;
    this.lastSequenceNumber = sequenceNumber;
    if (last === null || sequenceNumber === last + 1) return;
    if (last > SEQUENCE_WRAP_THRESHOLD && sequenceNumber < 1024) return;
    throw createIntegrityError(`sequence number must be ${last + 1}, received ${sequenceNumber}`);
  }
}
