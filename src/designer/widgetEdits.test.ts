import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../../test/documentBuilders';
import { readClipboard } from './clipboard';
import { deleteWidgets, placeWidgets } from './widgetEdits';

const visibleArea = { x: 0, y: 0, w: 390, h: 720 };
const buildWidgets = (count) => Array.from({ length: count }, () => buildWidget());

test('new widgets fill free space in reading order', () => {
  let panel = buildPanel();
  for (const widget of buildWidgets(3)) panel = placeWidgets(panel, [widget], visibleArea);
  expect(panel.widgets.map(({ x, y }) => [x, y])).toEqual([
    [16, 16],
    [184, 16],
    [16, 104],
  ]);
});

test('a group from a larger panel is scaled to fit', () => {
  const group = [buildWidget({ x: 0, w: 300 }), buildWidget({ x: 480, w: 300 })];
  const { widgets } = placeWidgets(buildPanel(), group, visibleArea);
  expect(widgets.map(({ x, w }) => [x, w])).toEqual([
    [0, 150],
    [240, 150],
  ]);
});

test('a paste up to 300 widgets is accepted, and one past it is refused whole', () => {
  const panel = buildPanel({ widgets: buildWidgets(298) });
  expect(placeWidgets(panel, buildWidgets(2), visibleArea).widgets).toHaveLength(300);
  expect(() => placeWidgets(panel, buildWidgets(3), visibleArea)).toThrow(
    'addedCount 3 exceeds freeCount 2',
  );
});

test('deleting skips locked widgets', () => {
  const widgets = [buildWidget({ id: 'a' }), buildWidget({ id: 'b', isLocked: true })];
  expect(deleteWidgets(buildPanel({ widgets }), new Set('ab')).widgets).toEqual([widgets[1]]);
});

describe('the clipboard', () => {
  const document = buildDocument({
    connections: [buildConnection({ tags: [buildTag({ id: 'run' })] })],
  });
  const widgets = [buildWidget({ type: 'switch', bindings: { value: 'run', write: 'deleted' } })];

  test('keeps the tags that still exist in the same project', () => {
    const [pasted] = readClipboard({ projectId: document.project.id, widgets }, document);
    expect(pasted.bindings).toEqual({ value: 'run', write: null });
  });

  test('clears every tag in another project, even one with the same id', () => {
    const [pasted] = readClipboard({ projectId: 'other', widgets }, document);
    expect(pasted.bindings).toEqual({ value: null, write: null });
  });
});
