// The runtime and each driver against seeded network faults. docs/performance.md has the method.
import { setWarningLogger } from 'node-opcua';
import { createTrustingSecurity } from '../servers/devices/createTrustingSecurity';
import { startLogixDevice } from '../servers/devices/startLogixDevice';
import { startModbusDevice } from '../servers/devices/startModbusDevice';
import { startOpcUaDevice } from '../servers/devices/startOpcUaDevice';
import { startPcccDevice } from '../servers/devices/startPcccDevice';
import { startS7Device } from '../servers/devices/startS7Device';
import { chooseFault, FAULT_KINDS, PHASES } from './fault';
import { runScenario } from './runScenario';

// The server would report every session that a fault has cut off.
setWarningLogger(() => undefined);

const createAddresses = (count, getAddress) => [...Array(count).keys()].map(getAddress);

/**
 * The addresses are those of the momentary bit, the setpoint and the sensors. A scan has requests
 * with replies of equal size, which exposes a reply that is matched to the wrong request.
 */
const SUITES = {
  Modbus: {
    protocol: 'ModbusTcp',
    startDevice: startModbusDevice,
    addresses: ['coil:3', 'hr:900', 'hr:0', 'hr:2', 'hr:500'],
  },
  S7: {
    protocol: 'S7',
    startDevice: startS7Device,
    addresses: ['M2.3', 'MW10', ...createAddresses(24, (index) => `DB${index + 1}.DBW4`)],
  },
  Logix: {
    protocol: 'Logix',
    startDevice: startLogixDevice,
    addresses: ['Jog', 'Setpoint', 'Level', 'Flow[0]', 'Flow[1]'],
  },
  PCCC: {
    protocol: 'Pccc',
    startDevice: startPcccDevice,
    addresses: ['B3:0/3', 'N7:0', 'N10:0', 'N11:0'],
  },
  'OPC UA': {
    protocol: 'OpcUa',
    startDevice: (tags) =>
      startOpcUaDevice(tags, {
        operationLimits: { maxNodesPerRead: 3 },
        hasSessionDiagnostics: false,
      }),
    addresses: ['ns=2;s=Jog', ...createAddresses(5, (index) => `ns=2;s=Value${index}`)],
    extraSettings: [{ params: { securityMode: 'SignAndEncrypt' }, faultCount: 30 }],
  },
};

const RELEASE_CAUSES = ['lift', 'background'];

/** By outcome: how often the device may have carried out a write. */
const EXECUTION_COUNTS = { Confirmed: [1], Refused: [0], Unconfirmed: [0, 1] };

/** Returns the result of each write. */
async function expectSafeRun(options, fault) {
  const { attempts, deviceWrites, violations, recovery, leaks } = await runScenario(options, fault);
  expect({ violations, recovery, leaks }).toEqual({
    violations: [],
    recovery: {
      isInTime: true,
      state: 'Connected',
      reason: null,
      setpoint: 103,
      isJogOn: false,
      unconfirmedReleases: [],
    },
    leaks: { socketCount: 0, timerCount: 0, orphanedReleases: [] },
  });

  const results = [];
  let otherWrites = deviceWrites;
  for (const { address, value, outcome } of attempts) {
    const { result } = await outcome;
    const isOther = (write) => write.address !== address || write.value !== value;
    const executionCount = deviceWrites.filter((write) => !isOther(write)).length;
    expect(EXECUTION_COUNTS[result]).toContain(executionCount);
    otherWrites = otherWrites.filter(isOther);
    // Only a release may be repeated, and only a press that may have been sent has one.
    if (address === options.jog.address && result !== 'Refused') {
      otherWrites = otherWrites.filter((write) => write.address !== address);
    }
    results.push(result);
  }
  expect(otherWrites).toEqual([]);
  return results;
}

describe.each(Object.keys(SUITES))('%s', (suiteName) => {
  const { protocol, startDevice, addresses, extraSettings = [] } = SUITES[suiteName];
  const tags = addresses.map((address, index) => ({
    address,
    dataType: index === 0 ? 'Bool' : 'Int16',
  }));
  const [jog, setpoint, ...sensors] = tags;
  let device, security;

  beforeAll(async () => {
    [device, security] = await Promise.all([startDevice(tags), createTrustingSecurity()]);
  });
  afterAll(() => device.close());

  const settings = [{ params: {}, faultCount: 200 }, ...extraSettings];
  describe.each(settings)('with $params', ({ params, faultCount }) => {
    const scenarios = {};

    beforeAll(async () => {
      // node-opcua expects its own port in the URL. The other protocols ignore this setting.
      const endpointUrl = `opc.tcp://127.0.0.1:${device.port}`;
      const connection = { protocol, params: { ...params, endpointUrl } };
      for (const releaseCause of RELEASE_CAUSES) {
        const options = { ...connection, device, security, jog, setpoint, sensors, releaseCause };
        // The first run may include the discovery of a certificate, which later runs skip.
        await runScenario(options, null);
        scenarios[releaseCause] = { options, phases: (await runScenario(options, null)).phases };
      }
    });

    test('without a fault, every write is confirmed', async () => {
      const results = await expectSafeRun(scenarios.lift.options, null);
      expect(new Set(results)).toEqual(new Set(['Confirmed']));
    });

    test('a press that arrives after its own release is released again', async () => {
      const { options, phases } = scenarios.lift;
      // The press is the second write.
      const exchangeIndex = phases.indexOf('write', phases.indexOf('write') + 1);
      const fault = { kind: 'late', exchangeIndex, isOnRequest: true, delayMs: 13_000 };
      const { deviceWrites } = await runScenario(options, fault);
      const jogWrites = deviceWrites.filter(({ address }) => address === jog.address);
      expect(jogWrites.map(({ value }) => value)).toEqual([false, true, false]);
    });

    const cases = Array.from({ length: faultCount }, (_, seed) => ({
      kind: FAULT_KINDS[seed % FAULT_KINDS.length],
      phase: PHASES[seed % PHASES.length],
      releaseCause: RELEASE_CAUSES[seed % RELEASE_CAUSES.length],
      seed,
    }));
    test.each(cases)('$kind during $phase, release by $releaseCause, seed $seed', async (row) => {
      const { options, phases } = scenarios[row.releaseCause];
      await expectSafeRun(options, chooseFault(row, phases));
    });
  });
});
