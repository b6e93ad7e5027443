import fc from 'fast-check';
import { FakeClock, flushPromises } from '../../test/FakeClock';
import { MemoryTransport } from '../../test/servers/MemoryTransport';
import { FramedSocket } from './FramedSocket';

const endpoint = { host: '127.0.0.1', port: 1 };
/** One length byte, then that many bytes. */
const format = { headerLength: 1, getFrameLength: ([length]) => 1 + length };

function createSocket(onFrame = jest.fn()) {
  const dependencies = { clock: new FakeClock(), transport: new MemoryTransport() };
  const onFailure = jest.fn();
  const socket = new FramedSocket(dependencies, format, { onFrame, onFailure });
  return { ...dependencies, socket, onFrame, onFailure };
}

test('frames arrive whole and in order, however the stream is split', async () => {
  const payloads = fc.array(fc.array(fc.nat(255)));
  await fc.assert(
    fc.asyncProperty(payloads, fc.infiniteStream(fc.nat(20)), async (bodies, chunkLengths) => {
      const { socket, transport, onFrame } = createSocket();
      await socket.open(endpoint, 5000);
      const frames = bodies.map((body) => [body.length, ...body]);
      const stream = frames.flat();
      while (stream.length > 0) {
        transport.sockets[0].reply(Uint8Array.from(stream.splice(0, chunkLengths.next().value)));
      }
      await flushPromises();
      expect(onFrame.mock.calls.map(([frame]) => [...frame])).toEqual(frames);
    }),
  );
});

test('an exception from onFrame is one protocol failure, and ends delivery', async () => {
  const { socket, transport, onFrame, onFailure } = createSocket(
    jest.fn(() => {
      throw new RangeError('offset exceeds length');
    }),
  );
  await socket.open(endpoint, 5000);
  transport.sockets[0].reply(Uint8Array.of(0, 0));
  await flushPromises();
  expect(onFailure.mock.calls).toMatchObject([[{ kind: 'protocol' }]]);
  expect([onFrame.mock.calls.length, transport.openSocketCount]).toEqual([1, 0]);
});

test('a connect that times out rejects and closes the socket', async () => {
  const { socket, transport, clock, onFailure } = createSocket();
  transport.isAccepting = false;
  const error = socket.open(endpoint, 5000).catch((cause) => cause);
  await clock.advance(5000);
  expect([(await error).kind, transport.openSocketCount]).toEqual(['timeout', 0]);
  expect(onFailure).not.toHaveBeenCalled();
});

test.each([
  ['connect ECONNREFUSED 127.0.0.1:502', 'faults.refused'],
  ['Unable to resolve host "plc"', 'faults.hostNotFound'],
  ['No route to host', 'faults.unreachable'],
])('the connect error "%s" gives %s', async (message, key) => {
  const { socket, transport } = createSocket();
  transport.isAccepting = false;
  const opening = socket.open(endpoint, 5000);
  transport.sockets[0].disconnect(new Error(message));
  await expect(opening).rejects.toMatchObject({ reason: { key } });
});

test('no failure is reported after close()', async () => {
  const { socket, transport, onFailure } = createSocket();
  await socket.open(endpoint, 5000);
  transport.sockets[0].disconnect();
  socket.close();
  await flushPromises();
  expect(onFailure).not.toHaveBeenCalled();
});
