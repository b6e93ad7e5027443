// A secured demo OPC UA server: a booster station. docs/protocols/opcua.md lists its nodes.
import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  DataType,
  MessageSecurityMode,
  OPCUACertificateManager,
  OPCUAServer,
  SecurityPolicy,
  type Namespace,
  type OPCUAServerOptions,
  type UAObject,
  type UAVariable,
} from 'node-opcua';

export const DEMO_OPC_UA_LOGIN = { username: 'operator', password: 'demo-password' };
export const DEMO_NAMESPACE_URI = 'urn:tagdeck:demo:station';

const TICK_MS = 250;

export interface DemoOpcUaOptions {
  host: string;
  /** 0 takes a free port. */
  port: number;
  /** Keeps the server's certificate between runs. Without it, each run has a new one. */
  pkiDirectory?: string;
  /** Values change only when a client or the caller sets them. */
  isStill?: boolean;
  keyBitCount?: 2048 | 4096;
  serverOptions?: OPCUAServerOptions;
}

export interface DemoOpcUaServer {
  port: number;
  /** SHA-1, in upper-case hex. */
  thumbprint: string;
  server: OPCUAServer;
  namespace: Namespace;
  close(): Promise<void>;
}

export function addFolder(namespace: Namespace, name: string): UAObject {
  const { objects } = namespace.addressSpace.rootFolder;
  return namespace.addFolder(objects, { browseName: name, nodeId: `s=${name}` });
}

/** Its NodeId is the folder's name, a dot and its own name. */
export function addVariable(
  folder: UAObject,
  name: string,
  dataType: DataType,
  value: unknown,
  { isWritable = true, description = '' } = {},
): UAVariable {
  const accessLevel = isWritable ? 'CurrentRead | CurrentWrite' : 'CurrentRead';
  const variable = (folder.namespace as Namespace).addVariable({
    organizedBy: folder,
    browseName: name,
    nodeId: `s=${folder.browseName.name}.${name}`,
    dataType,
    description,
    accessLevel,
    userAccessLevel: accessLevel,
  });
  variable.setValueFromSource({ dataType, value });
  return variable;
}

/** Returns the function that moves the process to a point in time. */
function buildStation(namespace: Namespace): (seconds: number) => void {
  const { Boolean, Double, Float, Int16, String, UInt32 } = DataType;
  const addSensor = (folder: UAObject, name: string, type: DataType, description: string) =>
    addVariable(folder, name, type, type === Boolean ? false : 0, {
      isWritable: false,
      description,
    });

  const tank = addFolder(namespace, 'Tank');
  const level = addSensor(tank, 'Level', Float, 'Fill level in %');
  const temperature = addSensor(tank, 'Temperature', Double, 'Water temperature in °C');
  const isHigh = addSensor(tank, 'LevelHigh', Boolean, 'The level is above 80 %');
  const setpoint = addVariable(tank, 'LevelSetpoint', Float, 65, { description: 'Target in %' });

  const pump = addFolder(namespace, 'Pump');
  const runCommand = addVariable(pump, 'Run', Boolean, true, { description: 'Starts the pump' });
  const speed = addVariable(pump, 'Speed', Int16, 1450, { description: 'Speed in rpm' });
  addVariable(pump, 'Name', String, 'P-101');
  const flow = addSensor(pump, 'Flow', Float, 'Flow in m³/h');
  const runTime = addSensor(pump, 'RunTime', UInt32, 'Seconds since the server started');

  const getNumber = (variable: UAVariable): number => Number(variable.readValue().value.value);
  const setValue = (variable: UAVariable, value: number | boolean): void =>
    variable.setValueFromSource({ dataType: variable.getBasicDataType(), value });
  setValue(level, 50);

  return (seconds) => {
    const isRunning = getNumber(runCommand);
    const target = isRunning * (getNumber(setpoint) + 3 * Math.sin(seconds / 3));
    const nextLevel = getNumber(level) + Math.max(-0.5, Math.min(0.5, target - getNumber(level)));
    setValue(level, Math.max(0, Math.min(100, nextLevel)));
    setValue(isHigh, nextLevel > 80);
    setValue(temperature, 21.5 + 2 * Math.sin(seconds / 10));
    setValue(flow, isRunning * (getNumber(speed) / 12 + 4 * Math.sin(seconds)));
    setValue(runTime, Math.floor(seconds));
  };
}

export async function startDemoOpcUaServer(options: DemoOpcUaOptions): Promise<DemoOpcUaServer> {
  const { host, port, isStill, keyBitCount, serverOptions } = options;
  const pkiDirectory = options.pkiDirectory ?? (await mkdtemp(join(tmpdir(), 'tagdeck-opcua-')));
  // A real server makes its administrator trust each client. The demo accepts every one.
  const [serverCertificateManager, userCertificateManager] = ['server', 'users'].map(
    (name) =>
      new OPCUACertificateManager({
        rootFolder: join(pkiDirectory, name),
        automaticallyAcceptUnknownCertificate: true,
        keySize: keyBitCount,
      }),
  );
  const server = new OPCUAServer({
    host,
    hostname: host,
    port,
    serverInfo: {
      applicationName: { text: 'Tagdeck demo server' },
      applicationUri: 'urn:tagdeck:demo',
    },
    securityModes: [MessageSecurityMode.Sign, MessageSecurityMode.SignAndEncrypt],
    securityPolicies: [
      SecurityPolicy.Basic256Sha256,
      SecurityPolicy.Aes128_Sha256_RsaOaep,
      SecurityPolicy.Aes256_Sha256_RsaPss,
    ],
    serverCertificateManager,
    userCertificateManager,
    userManager: {
      isValidUser: (username: string, password: string) =>
        username === DEMO_OPC_UA_LOGIN.username && password === DEMO_OPC_UA_LOGIN.password,
    },
    ...serverOptions,
  });
  await server.initialize();
  const namespace = server.engine.addressSpace!.registerNamespace(DEMO_NAMESPACE_URI) as Namespace;
  const advanceProcess = buildStation(namespace);
  advanceProcess(0);
  await server.start();

  let seconds = 0;
  const timer = isStill
    ? undefined
    : setInterval(() => advanceProcess((seconds += TICK_MS / 1000)), TICK_MS);
  return {
    port: server.endpoints[0]!.port,
    thumbprint: createHash('sha1').update(server.getCertificate()).digest('hex').toUpperCase(),
    server,
    namespace,
    async close() {
      clearInterval(timer);
      await server.shutdown(0);
      if (!options.pkiDirectory) await rm(pkiDirectory, { recursive: true, force: true });
    },
  };
}
