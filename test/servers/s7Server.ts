// Serves a simulated S7 CPU on a loopback port.
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { S7Device, type S7DeviceOptions } from './s7Device';

const MIN_FRAME_LENGTH = 7;

export interface S7TestServer {
  port: number;
  device: S7Device;
  /** Also drops the open sockets. */
  close(): Promise<void>;
}

export async function startS7TestServer(options?: S7DeviceOptions): Promise<S7TestServer> {
  const device = new S7Device(options);
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    let pendingBytes = Buffer.alloc(0);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    socket.on('data', (data) => {
      pendingBytes = Buffer.concat([pendingBytes, data]);
      while (pendingBytes.length >= MIN_FRAME_LENGTH) {
        const frameLength = pendingBytes.readUInt16BE(2);
        if (pendingBytes[0] !== 3 || frameLength < MIN_FRAME_LENGTH) return void socket.destroy();
        if (pendingBytes.length < frameLength) return;
        socket.write(device.createResponse(pendingBytes.subarray(0, frameLength)));
        pendingBytes = pendingBytes.subarray(frameLength);
      }
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    device,
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
