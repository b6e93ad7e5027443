// The EtherNet/IP layer of the Logix and PCCC test servers. It shares no code with the drivers.
import { createServer, type AddressInfo, type Socket } from 'node:net';

const HEADER_LENGTH = 24;

export interface CipDevice {
  productName: string;
  handleUnconnected(message: Buffer): Buffer;
  /** Returns null for an unknown connection, whose requests a device drops without a reply. */
  handleConnected?(connectionId: number, message: Buffer): { id: number; message: Buffer } | null;
}

export interface EthernetIpServer {
  port: number;
  /** Every CIP request, in order. Set isLoggingRequests to false for a long run. */
  requests: Buffer[];
  isLoggingRequests: boolean;
  /** Replaces a CIP reply. Several are sent as separate frames, and none means silence. */
  interceptReply: ((reply: Buffer, request: Buffer) => Uint8Array | Uint8Array[]) | null;
  readonly socketCount: number;
  close(): Promise<void>;
}

export function encodeUint16(...values: number[]): Buffer {
  return Buffer.from(Uint16Array.from(values).buffer);
}

export function encodeUint32(...values: number[]): Buffer {
  return Buffer.from(Uint32Array.from(values).buffer);
}

/** statuses is the general status followed by the extended status words. */
export function encodeCipReply(service: number, statuses: number[], ...data: Buffer[]): Buffer {
  const [status = 0, ...words] = statuses;
  const header = Buffer.of(service | 0x80, 0, status, words.length);
  return Buffer.concat([header, encodeUint16(...words), ...data]);
}

export function splitCipRequest(message: Buffer): { service: number; path: Buffer; data: Buffer } {
  const dataOffset = 2 + message[1]! * 2;
  const path = message.subarray(2, dataOffset);
  return { service: message[0]!, path, data: message.subarray(dataOffset) };
}

function encodeItem(type: number, ...parts: Uint8Array[]): Buffer {
  const data = Buffer.concat(parts);
  return Buffer.concat([encodeUint16(type, data.length), data]);
}

function encodeItemList(addressItem: Buffer, dataItem: Buffer): Buffer {
  return Buffer.concat([Buffer.alloc(6), encodeUint16(2), addressItem, dataItem]);
}

function encodeIdentity(productName: string): Buffer {
  const name = Buffer.from([productName.length, ...Buffer.from(productName), 3]);
  return Buffer.concat([
    encodeUint16(1),
    encodeItem(0x0c, encodeUint16(1), Buffer.alloc(30), name),
  ]);
}

export async function startEthernetIpServer(device: CipDevice): Promise<EthernetIpServer> {
  const sockets = new Set<Socket>();
  let sessionCount = 0;

  function finishRequest(request: Buffer, reply: Buffer | undefined): Uint8Array[] {
    if (server.isLoggingRequests) server.requests.push(request);
    return reply ? [server.interceptReply?.(reply, request) ?? reply].flat() : [];
  }

  function getReplyPayloads(command: number, payload: Buffer): Buffer[] {
    if (command === 0x65) return [payload];
    if (command === 0x63) return [encodeIdentity(device.productName)];
    if (command === 0x6f) {
      const request = payload.subarray(16);
      return finishRequest(request, device.handleUnconnected(request)).map((message) =>
        encodeItemList(encodeItem(0), encodeItem(0xb2, message)),
      );
    }
    if (command !== 0x70) return [];
    const request = payload.subarray(22);
    const reply = device.handleConnected?.(payload.readUInt32LE(12), request);
    return finishRequest(request, reply?.message).map((message) =>
      encodeItemList(
        encodeItem(0xa1, encodeUint32(reply!.id)),
        encodeItem(0xb1, payload.subarray(20, 22), message),
      ),
    );
  }

  const tcpServer = createServer({ noDelay: true }, (socket) => {
    sessionCount += 1;
    const sessionHandle = 0x1000 + sessionCount;
    let pendingBytes = Buffer.alloc(0);
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.on('data', (bytes: Buffer) => {
      pendingBytes = Buffer.concat([pendingBytes, bytes]);
      while (pendingBytes.length >= HEADER_LENGTH) {
        const frameLength = HEADER_LENGTH + pendingBytes.readUInt16LE(2);
        if (pendingBytes.length < frameLength) return;
        const frame = pendingBytes.subarray(0, frameLength);
        pendingBytes = pendingBytes.subarray(frameLength);
        const command = frame.readUInt16LE(0);
        const needsSession = command !== 0x65 && command !== 0x63;
        const status = needsSession && frame.readUInt32LE(4) !== sessionHandle ? 0x64 : 0;
        if (command === 0x66) socket.end();
        const payloads = status
          ? [Buffer.alloc(0)]
          : getReplyPayloads(command, frame.subarray(HEADER_LENGTH));
        for (const payload of payloads) {
          const header = [
            encodeUint16(command, payload.length),
            encodeUint32(sessionHandle, status),
          ];
          socket.write(Buffer.concat([...header, frame.subarray(12, HEADER_LENGTH), payload]));
        }
      }
    });
  });
  await new Promise<void>((resolve) => tcpServer.listen(0, '127.0.0.1', resolve));

  const server: EthernetIpServer = {
    port: (tcpServer.address() as AddressInfo).port,
    requests: [],
    isLoggingRequests: true,
    interceptReply: null,
    get socketCount() {
      return sockets.size;
    },
    close() {
      for (const socket of sockets) socket.destroy();
      return new Promise((resolve) => tcpServer.close(() => resolve()));
    },
  };
  return server;
}
