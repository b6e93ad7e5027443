import { createI18n } from '../../../locales/createI18n';
import { formatMessage } from '../../../locales/formatMessage';
import type { SessionConnection } from '../../../runtime/connectionStatus';
import { summarizeConnections } from './summarizeConnections';

const connected: SessionConnection = {
  connectionId: 'plc',
  name: 'Main PLC',
  protocol: 'ModbusTcp',
  isSimulating: false,
  state: 'Connected',
  reason: null,
  retryAtMs: null,
};
const failed = { name: 'Meter', state: 'Error', reason: { key: 'faults.notConnected' } } as const;

test.each<[string, Partial<SessionConnection>[]]>([
  ['No tags bound', []],
  ['Connected (Main PLC)', [{}]],
  ['Connected (Simulated)', [{ protocol: 'Simulated' }]],
  ['Connected (Simulated)', [{ isSimulating: true }]],
  ['Connected (2 devices)', [{}, { protocol: 'Simulated' }]],
  ['Main PLC: connecting…', [{ state: 'Connecting' }]],
  ['Main PLC: disconnected', [{ state: 'Disconnected' }]],
  ['No network', [{}, { state: 'Disconnected', reason: { key: 'runtime.noNetwork' } }]],
  ['Meter: retry in 4 s', [{ state: 'Connecting' }, { ...failed, retryAtMs: 4200 }]],
  ['Meter: needs attention', [failed]],
  ['North pump hous…: retry in 1 s', [{ ...failed, name: 'North pump house PLC', retryAtMs: 0 }]],
])('the banner reads "%s"', (expectedText, overrides) => {
  const connections = overrides.map((fields) => ({ ...connected, ...fields }));
  const { message } = summarizeConnections(connections, 1000, 16);
  expect(formatMessage(createI18n(), message)).toBe(expectedText);
});
