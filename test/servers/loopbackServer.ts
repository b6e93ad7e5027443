// TCP servers on a free loopback port, and the frame boundaries of each protocol.
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { FrameBuffer, type FrameFormat } from '../../src/drivers/binary/FrameBuffer';

export const LOOPBACK_HOST = '127.0.0.1';

function defineFormat(headerLength: number, getLength: (header: Buffer) => number): FrameFormat {
  return {
    headerLength,
    getFrameLength: (header) => Math.max(headerLength, getLength(Buffer.from(header))),
  };
}

const ethernetIpFormat = defineFormat(24, (header) => 24 + header.readUInt16LE(2));

/** Written apart from the drivers' own formats, so that an error in those cannot cancel out. */
export const FRAME_FORMATS = {
  ModbusTcp: defineFormat(6, (header) => 6 + header.readUInt16BE(4)),
  S7: defineFormat(4, (header) => header.readUInt16BE(2)),
  Logix: ethernetIpFormat,
  Pccc: ethernetIpFormat,
  OpcUa: defineFormat(8, (header) => header.readUInt32LE(4)),
};

export type NetworkProtocol = keyof typeof FRAME_FORMATS;

export interface LoopbackServer {
  port: number;
  /** Also drops the open sockets. */
  close(): Promise<void>;
}

export async function startLoopbackServer(
  onSocket: (socket: Socket) => void,
): Promise<LoopbackServer> {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    onSocket(socket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}

export function subscribeToFrames(
  socket: Socket,
  protocol: NetworkProtocol,
  onFrame: (frame: Uint8Array) => void,
): void {
  const frames = new FrameBuffer(FRAME_FORMATS[protocol]);
  socket.on('data', (bytes: Buffer) => {
    frames.append(bytes);
    for (let frame = frames.takeFrame(); frame; frame = frames.takeFrame()) onFrame(frame);
  });
}

/** Answers each request frame with one response. */
export function startFrameServer(
  protocol: NetworkProtocol,
  createResponse: (request: Uint8Array) => Uint8Array,
): Promise<LoopbackServer> {
  return startLoopbackServer((socket) =>
    subscribeToFrames(socket, protocol, (request) => socket.write(createResponse(request))),
  );
}
