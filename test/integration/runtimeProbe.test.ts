// The probe's scan command against a server of each protocol.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startDemoModbusServer } from '../../dev/demo/modbusServer';
import { DEMO_OPC_UA_LOGIN, startDemoOpcUaServer } from '../../dev/demo/opcUaServer';
import { runScan } from '../../dev/probe/scanCommand';
import { startLogixServer } from '../servers/logixServer';
import { startPcccServer } from '../servers/pcccServer';
import { startS7TestServer } from '../servers/s7Server';

const host = '127.0.0.1';
const MAIN_PATH = join(__dirname, '../../dev/probe/main.ts');
let directory;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'tagdeck-probe-'));
  process.env.TAGDECK_PROBE_STATE = directory;
});

afterAll(() => rm(directory, { recursive: true }));

/** Writes 50 to address, with scaleMul 0.1. */
function buildRequest(connection, address, { dataType = 'Int16', ...fields } = {}) {
  return {
    connection: { host, pollMs: 100, ...connection },
    tags: [{ name: 'Speed', address, dataType, access: 'ReadWrite', scaleMul: 0.1 }],
    writes: [{ tagName: 'Speed', value: 50 }],
    scanCount: 2,
    ...fields,
  };
}

async function runProbe(connection, address, fields?) {
  const { exitCode, output } = await runScan(buildRequest(connection, address, fields));
  return { exitCode, ...output };
}

const SUCCESS = {
  exitCode: 0,
  error: null,
  values: { Speed: { value: 50, quality: 'Good' } },
  writes: [{ tagName: 'Speed', result: 'Confirmed' }],
  scanDurationsMs: Array(3).fill(expect.any(Number)),
};

test.each([
  [
    'ModbusTcp',
    '40011',
    () => startDemoModbusServer({ host, port: 0, isStill: true }),
    (server) => server.holdingRegisters[10],
  ],
  [
    'S7',
    'DB1.DBW4',
    () => startS7TestServer(),
    (server) => server.device.areas.get('DB1').readInt16BE(4),
  ],
  [
    'Logix',
    'Speed',
    () => startLogixServer({ tags: { Speed: { type: 'INT' } } }),
    (server) => server.memory.locate(['Speed']).bytes.readInt16LE(0),
  ],
  [
    'Pccc',
    'N7:2',
    () => startPcccServer({ files: { N7: 10 } }),
    (server) => server.files.N7.readInt16LE(4),
  ],
])(
  '%s: a write to %s reaches the server and is read back',
  async (protocol, address, startServer, readRawValue) => {
    const server = await startServer();
    const result = await runProbe({ protocol, port: server.port }, address).finally(() =>
      server.close(),
    );
    expect(result).toEqual(SUCCESS);
    expect(readRawValue(server)).toBe(500);
  },
);

test('Simulated: as a process, it prints one JSON object and exits by itself', async () => {
  const requestPath = join(directory, 'request.json');
  const request = buildRequest({ protocol: 'Simulated' }, 'ns=2;s=Memory.Setpoint', {
    dataType: 'Float64',
  });
  await writeFile(requestPath, JSON.stringify(request));
  const commandArguments = ['--import=tsx', MAIN_PATH, 'scan', requestPath];
  const { stdout } = await promisify(execFile)(process.execPath, commandArguments);
  expect({ exitCode: 0, ...JSON.parse(stdout) }).toEqual(SUCCESS);
});

describe('OpcUa with SignAndEncrypt and a login', () => {
  const { username, password } = DEMO_OPC_UA_LOGIN;
  let server;

  beforeAll(async () => {
    server = await startDemoOpcUaServer({ host, port: 0, isStill: true });
  });

  afterAll(() => server.close());

  function runSecuredProbe(fields) {
    const params = {
      endpointUrl: `opc.tcp://${host}:${server.port}`,
      securityMode: 'SignAndEncrypt',
      securityPolicy: 'Basic256Sha256',
      authType: 'UserName',
      username,
    };
    const address = `ns=${server.namespace.index};s=Pump.Speed`;
    const credentials = { password, trustedThumbprint: server.thumbprint };
    return runProbe({ protocol: 'OpcUa', params }, address, { ...credentials, ...fields });
  }

  test('a write reaches the server and is read back', async () => {
    expect(await runSecuredProbe({})).toEqual(SUCCESS);
    expect(server.namespace.findNode('s=Pump.Speed').readValue().value.value).toBe(500);
  });

  test.each([
    [{ trustedThumbprint: '00'.repeat(20) }, /Certificate rejected/],
    [{ password: 'wrong' }, /password/],
  ])('%j sets error and writes nothing', async (fields, expectedError) => {
    expect(await runSecuredProbe(fields)).toMatchObject({
      exitCode: 1,
      error: expect.stringMatching(expectedError),
      writes: [],
    });
  });
});
