// Serves a simulated S7 CPU on a loopback port.
import { startFrameServer, type LoopbackServer } from './loopbackServer';
import { S7Device, type S7DeviceOptions } from './s7Device';

export interface S7TestServer extends LoopbackServer {
  device: S7Device;
}

export async function startS7TestServer(options?: S7DeviceOptions): Promise<S7TestServer> {
  const device = new S7Device(options);
  return { ...(await startFrameServer('S7', (frame) => device.createResponse(frame))), device };
}
