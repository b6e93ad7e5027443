import { EventEmitter } from 'node:events';
import NativeTcp from 'react-native-tcp-socket';
import { createNativeTransport } from './createNativeTransport';

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }));

function openSocket({ isWifiOnly = false, timeoutMs = 5000 } = {}) {
  const nativeSocket = Object.assign(new EventEmitter(), {
    write: jest.fn(),
    destroy: jest.fn(),
    setNoDelay: jest.fn(),
  });
  NativeTcp.createConnection.mockReset().mockReturnValue(nativeSocket);
  const listener = { onConnect: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  const transport = createNativeTransport(() => isWifiOnly);
  const socket = transport.open({ host: '127.0.0.1', port: 502 }, timeoutMs, listener);
  const [options, completeConnect] = NativeTcp.createConnection.mock.calls[0];
  return { nativeSocket, listener, socket, options, completeConnect };
}

test('the native timeout is whole seconds, and longer than the one asked for', () => {
  expect(openSocket({ timeoutMs: 500 }).options.connectTimeout).toBe(2000);
});

test('the Wi-Fi setting selects the interface', () => {
  expect(openSocket({ isWifiOnly: true }).options.interface).toBe('wifi');
});

test("Nagle's algorithm is turned off", () => {
  const { nativeSocket, completeConnect } = openSocket();
  completeConnect();
  expect(nativeSocket.setNoDelay).toHaveBeenCalledWith(true);
});

test('nothing is written after an error', () => {
  const { nativeSocket, socket, completeConnect } = openSocket();
  completeConnect();
  nativeSocket.emit('error', new Error('reset'));
  socket.write(Uint8Array.of(1));
  expect(nativeSocket.write).not.toHaveBeenCalled();
});

test('the end of the stream is reported once', () => {
  const { nativeSocket, listener, completeConnect } = openSocket();
  completeConnect();
  nativeSocket.emit('end');
  nativeSocket.emit('close');
  expect(listener.onClose).toHaveBeenCalledTimes(1);
});

test('close waits for the last write', () => {
  const { nativeSocket, socket, completeConnect } = openSocket();
  completeConnect();
  socket.write(Uint8Array.of(1));
  socket.close();
  expect(nativeSocket.destroy).not.toHaveBeenCalled();
  nativeSocket.write.mock.calls[0][2]();
  expect(nativeSocket.destroy).toHaveBeenCalled();
});

test('a connect that completes after close is destroyed unreported', () => {
  const { nativeSocket, listener, socket, completeConnect } = openSocket();
  socket.close();
  completeConnect();
  expect(nativeSocket.destroy).toHaveBeenCalled();
  expect(listener.onConnect).not.toHaveBeenCalled();
});
