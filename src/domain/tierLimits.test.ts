import { buildConnection, buildDocument, buildPanel } from '../../test/documentBuilders';
import { findTierLimit } from './tierLimits';

const withPanels = (panelCount) =>
  buildDocument({ panels: Array.from({ length: panelCount }, () => buildPanel()) });
const withS7 = buildDocument({ connections: [buildConnection({ protocol: 'S7' })] });

const CASES = [
  ['a second project', { kind: 'createProject' }, 1, null],
  ['a third project', { kind: 'createProject' }, 2, 'projects'],
  ['a copy with 3 panels', { kind: 'createProject', source: withPanels(3) }, 0, null],
  ['a copy with 4 panels', { kind: 'createProject', source: withPanels(4) }, 0, 'panels'],
  ['a copy with an S7 connection', { kind: 'createProject', source: withS7 }, 0, 'protocol'],
  ['a third panel', { kind: 'createPanels', document: withPanels(2) }, 1, null],
  ['a fourth panel', { kind: 'createPanels', document: withPanels(3) }, 1, 'panels'],
  ['2 panels more', { kind: 'createPanels', document: withPanels(2), panelCount: 2 }, 1, 'panels'],
  ['a new Modbus connection', { kind: 'saveConnection', protocol: 'ModbusTcp' }, 1, null],
  ['a new OPC UA connection', { kind: 'saveConnection', protocol: 'OpcUa' }, 1, 'protocol'],
  ['an edit of S7', { kind: 'saveConnection', protocol: 'S7', previousProtocol: 'S7' }, 9, null],
  [
    'S7 to Logix',
    { kind: 'saveConnection', protocol: 'Logix', previousProtocol: 'S7' },
    1,
    'protocol',
  ],
  ['trend history', { kind: 'useTrendHistory' }, 1, 'trendHistory'],
];

test.each(CASES)('on Free, the limit for %s', (_name, request, projectCount, expected) => {
  expect(findTierLimit(request, { tier: 'Free', projectCount })).toBe(expected);
});

test.each(CASES)('on Pro, nothing limits %s', (_name, request, projectCount) => {
  expect(findTierLimit(request, { tier: 'Pro', projectCount })).toBeNull();
});
