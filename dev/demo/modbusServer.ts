// A demo Modbus TCP device: a tank with a pump and a heater. docs/protocols/modbus.md lists its map.
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { ServerTCP } from 'modbus-serial';

const TABLE_SIZE = 2000;
const TICK_MS = 250;
const ILLEGAL_DATA_ADDRESS = 0x02;

const HOLDING = { level: 0, levelSetpoint: 1, temperature: 2, temperatureSetpoint: 3, status: 4 };
const INPUT = { pressure: 0, runTime: 2, flow: 4 };
const COIL = { pump: 0, heater: 1 };
const DISCRETE = { pumpRunning: 0, levelHigh: 1, heartbeat: 2 };

export interface DemoModbusTables {
  holdingRegisters: Uint16Array;
  inputRegisters: Uint16Array;
  coils: boolean[];
  discreteInputs: boolean[];
}

export interface DemoModbusServer extends DemoModbusTables {
  port: number;
  /** Also drops the open sockets, as a device that loses power does. */
  close(): Promise<void>;
}

export interface DemoModbusOptions {
  host: string;
  /** 0 takes a free port. */
  port: number;
  /** Values change only when a client or the caller sets them. */
  isStill?: boolean;
}

function createTables(): DemoModbusTables {
  const tables: DemoModbusTables = {
    holdingRegisters: new Uint16Array(TABLE_SIZE),
    inputRegisters: new Uint16Array(TABLE_SIZE),
    coils: new Array<boolean>(TABLE_SIZE).fill(false),
    discreteInputs: new Array<boolean>(TABLE_SIZE).fill(false),
  };
  tables.holdingRegisters.set([500, 700, 215, 600]);
  tables.coils[COIL.pump] = true;
  updateSensors(tables, 0);
  return tables;
}

function updateSensors(tables: DemoModbusTables, seconds: number): void {
  const { holdingRegisters, inputRegisters, coils, discreteInputs } = tables;
  const isPumping = coils[COIL.pump]!;
  const level = holdingRegisters[HOLDING.level]!;
  const pressure = new DataView(new ArrayBuffer(4));
  pressure.setFloat32(0, 1 + level / 400 + 0.05 * Math.sin(seconds));
  inputRegisters.set([pressure.getUint16(0), pressure.getUint16(2)], INPUT.pressure);
  inputRegisters.set([seconds >>> 16, seconds & 0xffff], INPUT.runTime);
  inputRegisters[INPUT.flow] = isPumping ? 420 + 30 * Math.sin(seconds / 2) : 0;
  holdingRegisters[HOLDING.status] = Number(isPumping) | (Number(coils[COIL.heater]) << 1);
  discreteInputs[DISCRETE.pumpRunning] = isPumping;
  discreteInputs[DISCRETE.levelHigh] = level > 900;
  discreteInputs[DISCRETE.heartbeat] = seconds % 2 >= 1;
}

function advanceProcess(tables: DemoModbusTables, seconds: number): void {
  const { holdingRegisters, coils } = tables;
  const moveTowardTarget = (address: number, target: number): void => {
    const value = holdingRegisters[address]!;
    const step = Math.max(-8, Math.min(8, Math.round(target - value)));
    holdingRegisters[address] = Math.max(0, Math.min(1000, value + step));
  };
  const ripple = 12 * Math.sin(seconds / 2);
  const level = coils[COIL.pump] ? holdingRegisters[HOLDING.levelSetpoint]! : 50;
  const temperature = coils[COIL.heater] ? holdingRegisters[HOLDING.temperatureSetpoint]! : 215;
  moveTowardTarget(HOLDING.level, level + ripple);
  moveTowardTarget(HOLDING.temperature, temperature + ripple / 3);
  updateSensors(tables, seconds);
}

function assertMapped(address: number, count = 1): void {
  if (address + count <= TABLE_SIZE) return;
  const error = new RangeError(`address ${address} + count ${count} exceeds ${TABLE_SIZE}`);
  throw Object.assign(error, { modbusErrorCode: ILLEGAL_DATA_ADDRESS });
}

function createGetter<Value>(table: ArrayLike<Value>): (address: number) => Value {
  return (address) => {
    assertMapped(address);
    return table[address]!;
  };
}

export async function startDemoModbusServer({
  host,
  port,
  isStill = false,
}: DemoModbusOptions): Promise<DemoModbusServer> {
  const tables = createTables();
  const server = new ServerTCP(
    {
      getCoil: createGetter(tables.coils),
      getDiscreteInput: createGetter(tables.discreteInputs),
      getHoldingRegister: createGetter(tables.holdingRegisters),
      getInputRegister: createGetter(tables.inputRegisters),
      setCoil(address: number, value: boolean) {
        assertMapped(address);
        tables.coils[address] = value;
      },
      setRegister(address: number, value: number) {
        assertMapped(address);
        tables.holdingRegisters[address] = value;
      },
    },
    // ServerTCP replaces the number 0 with port 502, and passes the text "0" on to net.Server.
    { host, port: port || ('0' as unknown as number) },
  );
  // ServerTCP has no public way to learn the port that it was given.
  const listener = (server as unknown as { _server: Server })._server;
  await once(listener, 'listening');

  let seconds = 0;
  const timer = isStill
    ? undefined
    : setInterval(() => advanceProcess(tables, (seconds += TICK_MS / 1000)), TICK_MS);
  return {
    ...tables,
    port: (listener.address() as AddressInfo).port,
    close() {
      clearInterval(timer);
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}
