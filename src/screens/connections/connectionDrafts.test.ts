import { buildConnection } from '../../../test/documentBuilders';
import { changeDraftProtocol } from './connectionDrafts';

const initial = buildConnection({ port: 5020, params: { unitId: 7 } });

test('another protocol starts from its defaults, on the same host', () => {
  expect(changeDraftProtocol('S7', initial, initial)).toMatchObject({
    host: initial.host,
    port: 102,
    params: { rack: 0, slot: 1 },
  });
});

test.each(['S7', 'Simulated'] as const)('a return from %s restores the settings', (protocol) => {
  const otherDraft = changeDraftProtocol(protocol, initial, initial);
  expect(changeDraftProtocol('ModbusTcp', otherDraft, initial)).toEqual(initial);
});
