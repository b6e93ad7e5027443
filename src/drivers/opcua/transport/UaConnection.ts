// The UA TCP layer: framing, the Hello handshake and Error messages.
import type { FrameFormat } from '../../binary/FrameBuffer';
import { decodeLatin1 } from '../../binary/valueCodec';
import {
  createClosedError,
  createProtocolError,
  type ConnectionError,
} from '../../ConnectionError';
import { DEFAULT_TIMEOUT_MS, type NetworkDependencies } from '../../driver';
import { FramedSocket } from '../../FramedSocket';
import { RequestQueue } from '../../RequestQueue';
import type { TcpEndpoint } from '../../transport';
import { StatusError } from '../encoding/statusCode';
import { UaReader } from '../encoding/UaReader';
import { UaWriter } from '../encoding/UaWriter';

export const FRAME_HEADER_LENGTH = 8;
const MAX_CHUNK_LENGTH = 65_535;
export const MAX_MESSAGE_LENGTH = 4 * 1024 * 1024;
export const MAX_CHUNK_COUNT = 1024;
const MIN_CHUNK_LENGTH = 8192;
const HELLO_REQUEST_ID = 0;

export type MessageType = 'HEL' | 'OPN' | 'MSG' | 'CLO';
/** Final, continued or aborted. */
export type ChunkType = 'F' | 'C' | 'A';

export interface ServerAddress extends TcpEndpoint {
  /** Sent to the server as text. The socket always goes to host and port. */
  endpointUrl: string;
}

export interface SendLimits {
  maxChunkLength: number;
  maxMessageLength: number;
  maxChunkCount: number;
}

export interface ChunkListener {
  /** An exception thrown here fails the connection. */
  onChunk(messageType: string, chunkType: string, frame: Uint8Array): void;
  onFailure(error: ConnectionError): void;
}

const frameFormat: FrameFormat = {
  headerLength: FRAME_HEADER_LENGTH,
  getFrameLength(header) {
    const reader = new UaReader(header);
    const prefix = decodeLatin1(reader.readBytes(4));
    const length = reader.readUint32();
    if (!/^((ACK|ERR|OPN|CLO)F|MSG[FCA])$/.test(prefix)) {
      throw createProtocolError(`unknown message type ${JSON.stringify(prefix)}`);
    }
    if (length < FRAME_HEADER_LENGTH || length > MAX_CHUNK_LENGTH) {
      throw createProtocolError(
        `chunk length must be in 8..${MAX_CHUNK_LENGTH}, received ${length}`,
      );
    }
    return length;
  },
};

/** Starts a frame with a size of 0, which setFrameLength replaces. */
export function startFrame(messageType: MessageType, chunkType: ChunkType): UaWriter {
  const prefix = Array.from(messageType + chunkType, (letter) => letter.charCodeAt(0));
  return new UaWriter().writeBytes(prefix).writeUint32(0);
}

export function setFrameLength(frame: Uint8Array, length = frame.length): Uint8Array {
  new DataView(frame.buffer, frame.byteOffset).setUint32(4, length, true);
  return frame;
}

function encodeHello(endpointUrl: string): Uint8Array {
  const writer = startFrame('HEL', 'F')
    .writeUint32(0)
    .writeUint32(MAX_CHUNK_LENGTH)
    .writeUint32(MAX_CHUNK_LENGTH)
    .writeUint32(MAX_MESSAGE_LENGTH)
    .writeUint32(MAX_CHUNK_COUNT)
    .writeString(endpointUrl);
  return setFrameLength(writer.toBytes());
}

function decodeAcknowledge(reader: UaReader): SendLimits {
  reader.skip(4);
  const receiveBufferLength = reader.readUint32();
  if (receiveBufferLength < MIN_CHUNK_LENGTH) {
    throw createProtocolError(
      `receive buffer must be ${MIN_CHUNK_LENGTH} bytes or more, received ${receiveBufferLength}`,
    );
  }
  reader.skip(4);
  return {
    maxChunkLength: Math.min(receiveBufferLength, MAX_CHUNK_LENGTH),
    maxMessageLength: reader.readUint32() || Infinity,
    maxChunkCount: reader.readUint32() || Infinity,
  };
}

export class UaConnection {
  private readonly socket: FramedSocket;
  private readonly helloQueue: RequestQueue<SendLimits>;

  constructor(
    dependencies: NetworkDependencies,
    private readonly listener: ChunkListener,
  ) {
    const onFailure = (error: ConnectionError): void => {
      this.close(error);
      listener.onFailure(error);
    };
    const onFrame = (frame: Uint8Array): void => this.receive(frame);
    this.socket = new FramedSocket(dependencies, frameFormat, { onFrame, onFailure });
    this.helloQueue = new RequestQueue(dependencies.clock, onFailure);
  }

  async open({ host, port, endpointUrl }: ServerAddress): Promise<SendLimits> {
    await this.socket.open({ host, port }, DEFAULT_TIMEOUT_MS);
    return this.helloQueue.enqueue({
      send: () => {
        this.socket.send(encodeHello(endpointUrl));
        return HELLO_REQUEST_ID;
      },
    });
  }

  send(frame: Uint8Array): void {
    this.socket.send(frame);
  }

  close(error = createClosedError('closed by the client')): void {
    this.socket.close(error);
    this.helloQueue.rejectAll(error);
  }

  private receive(frame: Uint8Array): void {
    const prefix = decodeLatin1(frame.subarray(0, 4));
    const reader = new UaReader(frame.subarray(FRAME_HEADER_LENGTH));
    if (prefix === 'ERRF') {
      throw new StatusError(reader.readUint32(), reader.readString()).toConnectionError();
    }
    if (prefix === 'CLOF') throw createClosedError('server closed the secure channel');
    if (prefix === 'ACKF') this.helloQueue.resolve(HELLO_REQUEST_ID, decodeAcknowledge(reader));
    else this.listener.onChunk(prefix.slice(0, 3), prefix.slice(3), frame);
  }
}
