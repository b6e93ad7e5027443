import { produce } from 'immer';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../../../test/documentBuilders';
import type { ProjectDocument } from '../../domain/projectDocument';
import { findPendingReview } from './pendingReview';

const DOCUMENT = buildDocument({
  connections: [
    buildConnection({
      id: 'plc',
      tags: [
        buildTag({ id: 'speed', access: 'ReadWrite', scaleFactorTagId: 'factor' }),
        buildTag({ id: 'mode', address: '40002', access: 'ReadWrite' }),
        buildTag({ id: 'ready', address: '00001', dataType: 'Bool' }),
        buildTag({ id: 'state', address: '40003' }),
        buildTag({ id: 'factor', address: '40004' }),
      ],
    }),
    buildConnection({ id: 'opcUa', protocol: 'OpcUa', params: { securityMode: 'SignAndEncrypt' } }),
  ],
  panels: [
    buildPanel({
      widgets: [
        buildWidget({
          type: 'button',
          props: { text: 'Stop', setValue: 0, requiresConfirmation: true },
          bindings: { value: 'state', write: 'speed', enable: 'ready' },
        }),
      ],
    }),
  ],
});

type Part =
  'plc' | 'opcUaParams' | 'speed' | 'ready' | 'state' | 'factor' | 'button' | 'props' | 'bindings';

function findPart({ connections, panels }: ProjectDocument, part: Part): object {
  const button = panels[0]!.widgets[0]!;
  const tags = Object.fromEntries(connections[0]!.tags.map((tag) => [tag.id, tag]));
  const parts = { plc: connections[0], opcUaParams: connections[1]!.params, button };
  return { ...tags, ...parts, props: button.props, bindings: button.bindings }[part as 'plc']!;
}

function reviewChange(part: Part, fields: object) {
  const changed = produce(DOCUMENT, (draft) => void Object.assign(findPart(draft, part), fields));
  const { hosts, targets } = findPendingReview(DOCUMENT, changed);
  return [
    ...hosts.map(({ connectionId }) => `host ${connectionId}`),
    ...targets.map(({ tagId, change }) => `${change} ${tagId}`),
  ];
}

test('every host and writable tag of a new project is pending', () => {
  const { hosts, targets } = findPendingReview(undefined, DOCUMENT);
  expect(hosts.map(({ connectionId }) => connectionId)).toEqual(['plc', 'opcUa']);
  expect(new Set(targets.map(({ tagId }) => tagId))).toEqual(new Set(['speed', 'mode']));
});

test('a project on the Simulated protocol needs no review', () => {
  const tags = [buildTag({ access: 'ReadWrite' })];
  const connections = [buildConnection({ protocol: 'Simulated', tags })];
  const pending = findPendingReview(undefined, buildDocument({ connections }));
  expect(pending).toEqual({ hosts: [], targets: [] });
});

test.each<[Part, object, string]>([
  ['plc', { host: '127.0.0.2' }, 'host plc'],
  ['plc', { port: 503 }, 'device mode'],
  ['plc', { params: { unitId: 2 } }, 'device mode'],
  ['opcUaParams', { securityMode: 'None' }, 'host opcUa'],
  ['opcUaParams', { securityPolicy: 'None' }, 'host opcUa'],
  ['opcUaParams', { isPlaintextPasswordAllowed: true }, 'host opcUa'],
  ['speed', { address: '40009' }, 'definition speed'],
  ['speed', { dataType: 'Float32' }, 'definition speed'],
  ['speed', { byteOrder: 'BADC' }, 'definition speed'],
  ['speed', { scaleMul: 0.1 }, 'definition speed'],
  ['speed', { scaleOff: 4 }, 'definition speed'],
  ['speed', { isInverted: true }, 'definition speed'],
  ['speed', { namespaceUri: 'urn:other' }, 'definition speed'],
  ['speed', { scaleFactorTagId: undefined }, 'definition speed'],
  ['factor', { address: '40009' }, 'definition speed'],
  ['speed', { name: 'Light' }, 'name speed'],
  ['speed', { unit: 'Hz' }, 'name speed'],
  ['state', { access: 'ReadWrite' }, 'new state'],
  ['state', { isInverted: true }, 'control speed'],
  ['bindings', { write: 'mode' }, 'control mode'],
  ['bindings', { value: 'mode' }, 'control speed'],
  ['props', { setValue: 1 }, 'control speed'],
  ['props', { buttonMode: 'momentary' }, 'control speed'],
  ['props', { text: 'Start' }, 'control speed'],
  ['button', { id: 'new' }, 'control speed'],
  ['bindings', { enable: undefined }, 'guard speed'],
  ['ready', { isInverted: true }, 'guard speed'],
  ['props', { requiresConfirmation: false }, 'guard speed'],
])('a change of %s to %j is pending as "%s"', (part, fields, expected) => {
  expect(reviewChange(part, fields)).toContain(expected);
});

test.each<[Part, object]>([
  ['plc', { name: 'Renamed', pollMs: 1000 }],
  ['speed', { description: 'Conveyor' }],
  ['speed', { access: 'Read' }],
  ['button', { x: 200, w: 90 }],
  ['props', { fillColor: '#ff0000', fontSize: 20 }],
])('a change of %s to %j needs no review', (part, fields) => {
  expect(reviewChange(part, fields)).toEqual([]);
});
