// `npm run dev`: Metro for a phone and the preview, the bridge, the demo PLCs and the team server.
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { startDemoModbusServer } from './demo/modbusServer';
import { DEMO_OPC_UA_LOGIN, startDemoOpcUaServer } from './demo/opcUaServer';
import { startBridge } from './preview/startBridge';

const METRO_PORT = 8081;
const MODBUS_PORT = 5020;
const OPC_UA_PORT = 4840;
const API_PORT = 8000;
const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** The demo servers accept writes from anyone who reaches them, so they stay on loopback unless asked. */
const listenHost = process.env.TAGDECK_DEV_HOST ?? '127.0.0.1';
const previewOrigins = [`http://localhost:${METRO_PORT}`, `http://127.0.0.1:${METRO_PORT}`];

function startTeamServer(): ChildProcess | null {
  const runPython = ['-C', 'server', 'run', 'python'];
  const check = spawnSync('poetry', [...runPython, '-c', 'import tagdeck_server, fastapi'], {
    cwd: REPOSITORY_ROOT,
  });
  if (check.status !== 0) {
    const remedy = check.error ? 'install Poetry, then run' : 'run';
    console.log(`The team server is off. To start it, ${remedy}: poetry -C server install`);
    return null;
  }
  const options = ['--host', listenHost, '--port', String(API_PORT)];
  const origins = previewOrigins.flatMap((origin) => ['--cors-origin', origin]);
  return spawn('poetry', [...runPython, '-m', 'dev', ...options, ...origins], {
    cwd: REPOSITORY_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startMetro(bridgeUrl: string): ChildProcess {
  const expoCli = require.resolve('expo/bin/cli');
  const options = ['--dev-client', '--scheme', 'tagdeck', '--port', String(METRO_PORT)];
  return spawn(process.execPath, [expoCli, 'start', 'dev', ...options], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_BRIDGE_URL: bridgeUrl },
  });
}

async function stopProcess(child: ChildProcess | null): Promise<void> {
  if (!child || child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGTERM');
  await once(child, 'exit');
}

async function startDevelopment(): Promise<void> {
  const allowedHosts = [listenHost, ...(process.env.TAGDECK_BRIDGE_HOSTS ?? '').split(',')];
  const [bridge] = await Promise.all([
    startBridge({
      port: 0,
      allowedOrigins: previewOrigins,
      allowedHosts: allowedHosts.map((host) => host.trim()).filter(Boolean),
    }),
    startDemoModbusServer({ host: listenHost, port: MODBUS_PORT }),
    startDemoOpcUaServer({
      host: listenHost,
      port: OPC_UA_PORT,
      pkiDirectory: path.join(__dirname, '.pki'),
    }),
  ]);
  const { username, password } = DEMO_OPC_UA_LOGIN;
  console.log(`
Browser preview     ${previewOrigins[0]}
Metro, for a phone  port ${METRO_PORT} of this computer
Demo Modbus TCP     ${listenHost}:${MODBUS_PORT}
Demo OPC UA         opc.tcp://${listenHost}:${OPC_UA_PORT} (user ${username}, password ${password})
Ctrl-C stops everything.
`);

  const teamServer = startTeamServer();
  const metro = startMetro(bridge.url);
  // Metro reads Ctrl-C from the terminal itself, so its exit also ends everything.
  await Promise.race([once(metro, 'exit'), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([stopProcess(metro), stopProcess(teamServer)]);
  process.exit(metro.exitCode ?? 0);
}

startDevelopment().catch((error: unknown) => {
  console.error(`npm run dev could not start: ${String(error)}`);
  process.exit(1);
});
