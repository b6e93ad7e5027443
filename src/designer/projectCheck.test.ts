import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../../test/documentBuilders';
import { checkProject } from './projectCheck';

const tags = [
  buildTag({ id: 'read' }),
  buildTag({ id: 'writable', access: 'ReadWrite' }),
  buildTag({ id: 'bit', dataType: 'Bool', access: 'ReadWrite' }),
  buildTag({ id: 'text', dataType: 'String' }),
];

test.each([
  ['numericDisplay', {}, ['unbound']],
  ['numericInput', { value: 'writable', enable: null }, ['unbound']],
  ['numericDisplay', { value: 'text' }, ['wrongType']],
  ['numericInput', { value: 'read' }, ['readTag']],
  ['numericInput', { value: 'writable', write: 'read' }, ['readTag']],
  ['navigationButton', {}, ['noTarget']],
  ['numericInput', { value: 'read', write: 'writable' }, []],
  ['numericDisplay', { value: 'read' }, []],
  ['pipe', {}, []],
])('a %s with bindings %j has the problems %j', (type, bindings, expected) => {
  const panels = [buildPanel(), buildPanel({ widgets: [buildWidget({ type, bindings })] })];
  const document = buildDocument({ panels, connections: [buildConnection({ tags })] });
  expect(checkProject(document).map(({ kind }) => kind)).toEqual(expected);
});

test.each([
  ['button', { buttonMode: 'set', setValue: 2 }, ['wrongType']],
  ['button', { buttonMode: 'set', setValue: 0 }, []],
  [
    'selector',
    { states: [0, 2].map((value) => ({ value, text: 'Mode', color: '#64748b' })) },
    ['wrongType'],
  ],
])('a %s with props %j on a Bool tag has the problems %j', (type, props, expected) => {
  const widgets = [buildWidget({ type, props, bindings: { value: 'bit' } })];
  const document = buildDocument({
    panels: [buildPanel({ widgets })],
    connections: [buildConnection({ tags })],
  });
  expect(checkProject(document).map(({ kind }) => kind)).toEqual(expected);
});
