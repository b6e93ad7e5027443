// One run through the fault proxy: connect, write, hold a momentary button, recover and stop.
import type { WriteOutcome } from '../../src/drivers/driver';
import type { OpcUaSecurity } from '../../src/drivers/opcua/security/opcUaSecurity';
import { FakeClock } from '../FakeClock';
import { startDeviceSession } from '../servers/devices/startDeviceSession';
import type { DeviceTag, DeviceValue, TestDevice } from '../servers/devices/testDevice';
import type { NetworkProtocol } from '../servers/loopbackServer';
import type { Fault, Phase } from './fault';
import { FaultProxy } from './FaultProxy';
import { POLL_MS, TICK_MS, ValueChecker } from './ValueChecker';

const MAX_RECOVERY_MS = 30_000;
/** The first reveals a press that arrived late, and the second follows its release. */
const RECOVERY_SCAN_COUNT = 2;

export type ReleaseCause = 'lift' | 'background';

export interface ScenarioTags {
  sensors: DeviceTag[];
  setpoint: DeviceTag;
  jog: DeviceTag;
}

export interface ScenarioOptions extends ScenarioTags {
  protocol: NetworkProtocol;
  params?: object;
  device: TestDevice;
  security: OpcUaSecurity;
  /** What ends the press: the finger lifts, or the app spends a moment in the background. */
  releaseCause: ReleaseCause;
}

export interface WriteAttempt {
  address: string;
  value: DeviceValue;
  outcome: Promise<WriteOutcome>;
}

export async function runScenario(options: ScenarioOptions, fault: Fault | null) {
  const { protocol, params = {}, device, security, sensors, setpoint, jog } = options;
  const tags = [...sensors, setpoint, jog];
  const clock = new FakeClock();
  // An OPC UA server compares the time in a request with its own.
  clock.wallOffsetMs = Date.now();
  device.setValue(setpoint, 0);
  device.setValue(jog, false);

  const phases: (Phase | null)[] = [];
  const deviceWrites: { address: string; value: DeviceValue | null }[] = [];
  const onExchange = (isClientWaiting: boolean): void => {
    const addresses = device.takeWrittenAddresses();
    for (const address of addresses) {
      const tag = tags.find((candidate) => candidate.address === address);
      deviceWrites.push({ address, value: tag ? device.getValue(tag) : null });
    }
    const isConnected = session.connections.get()[0]?.state === 'Connected';
    const phase = addresses.length > 0 ? 'write' : isConnected ? 'read' : 'connect';
    phases.push(isClientWaiting ? phase : null);
  };
  const devicePort = device.port;
  const proxy = await FaultProxy.start({ protocol, devicePort, clock, fault, onExchange });
  const connection = { protocol, params, port: proxy.server.port, pollMs: POLL_MS };
  const dependencies = { clock, security, transport: proxy };
  const { runtime, session, isActive } = startDeviceSession(dependencies, connection, tags);
  const checker = new ValueChecker(clock, device, session, sensors);

  /** Ends with the requests of the last tick in flight, so the next action competes with them. */
  async function runFor(durationMs: number): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) {
      await proxy.settle();
      checker.checkValues();
      await clock.advance(TICK_MS);
      checker.updateSensors();
    }
  }

  const attempts: WriteAttempt[] = [];
  function writeSetpoint(value: number): void {
    const { address } = setpoint;
    attempts.push({ address, value, outcome: session.writeTag({ tagId: address, value }) });
  }

  try {
    await runFor(POLL_MS);
    writeSetpoint(101);
    await runFor(TICK_MS);
    const press = session.pressMomentary({ tagId: jog.address });
    attempts.push({ address: jog.address, value: true, outcome: press.outcome });
    await runFor(2 * TICK_MS);
    writeSetpoint(102);
    if (options.releaseCause === 'lift') press.release();
    else isActive.set(false);
    await runFor(TICK_MS);
    isActive.set(true);
    await runFor(TICK_MS);
    const scriptPhases = [...phases];

    const isInTime = (): boolean => clock.getMonotonicMs() < MAX_RECOVERY_MS;
    while (fault && !proxy.isFaultOver && isInTime()) await runFor(TICK_MS);
    checker.goodScanCount = 0;
    while (checker.goodScanCount < RECOVERY_SCAN_COUNT && isInTime()) await runFor(TICK_MS);
    writeSetpoint(103);
    await proxy.settle();
    const recovery = {
      isInTime: isInTime(),
      state: session.connections.get()[0]?.state,
      reason: session.connections.get()[0]?.reason,
      setpoint: device.getValue(setpoint),
      isJogOn: device.getValue(jog),
      unconfirmedReleases: session.unconfirmedReleases.get(),
    };

    void session.stop();
    await proxy.settle();
    const leaks = {
      socketCount: proxy.openSocketCount,
      timerCount: clock.timerCount,
      orphanedReleases: runtime.orphanedReleases.get(),
    };
    const { violations } = checker;
    return { phases: scriptPhases, attempts, deviceWrites, violations, recovery, leaks };
  } finally {
    await proxy.server.close();
  }
}
