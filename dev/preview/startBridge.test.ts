import { once } from 'node:events';
import { createServer } from 'node:net';
import { WebSocket } from 'ws';
import { nodeTransport } from '../nodeTransport';
import { startBridge } from './startBridge';

const ORIGIN = 'http://localhost:8081';
let bridge;

beforeEach(async () => {
  bridge = await startBridge({ port: 0, allowedOrigins: [ORIGIN] });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await bridge.close();
});

test('bytes pass both ways', async () => {
  const server = createServer((socket) => socket.pipe(socket)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `${bridge.url}/?host=127.0.0.1&port=${server.address().port}`;
  const webSocket = new WebSocket(url, { origin: ORIGIN });
  await once(webSocket, 'message');
  webSocket.send(Uint8Array.of(1, 2));
  const [echo] = await once(webSocket, 'message');
  server.close();
  expect([...echo]).toEqual([1, 2]);
});

test('another origin is refused', async () => {
  const [error] = await once(new WebSocket(bridge.url, { origin: 'http://localhost:1' }), 'error');
  expect(error.message).toContain('401');
});

test('a host that is not listed gets no socket', async () => {
  const open = jest.spyOn(nodeTransport, 'open').mockReturnValue({ write() {}, close() {} });
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const webSocket = new WebSocket(`${bridge.url}/?host=plc.invalid&port=502`, { origin: ORIGIN });
  await once(webSocket, 'close');
  expect(open).not.toHaveBeenCalled();
});
