import { buildPanel, buildWidget } from '../../test/documentBuilders';
import { alignWidgets, distributeWidgets, matchWidgetSizes, restackWidgets } from './arrange';
import { moveWidgets } from './frames';

const panel = buildPanel({
  widgets: [
    buildWidget({ id: 'a', x: 10, y: 10, w: 40, h: 20 }),
    buildWidget({ id: 'b', x: 60, y: 50, w: 100, h: 40 }),
    buildWidget({ id: 'c', x: 290, y: 190, w: 20, h: 20 }),
    buildWidget({ id: 'd', x: 100, y: 300, w: 20, h: 20, isLocked: true }),
  ],
});
const listField = ({ widgets }, field) => widgets.map((widget) => widget[field]);

test.each([
  ['left', 'x', [10, 10, 10, 100]],
  ['center', 'x', [140, 110, 150, 100]],
  ['right', 'x', [270, 210, 290, 100]],
  ['top', 'y', [10, 10, 10, 300]],
  ['middle', 'y', [100, 90, 100, 300]],
  ['bottom', 'y', [190, 170, 190, 300]],
])('aligns %s within the bounds of the selection', (alignment, field, expected) => {
  expect(listField(alignWidgets(panel, new Set('abc'), alignment), field)).toEqual(expected);
});

test('aligns a single widget to the panel', () => {
  expect(alignWidgets(panel, new Set('a'), 'center').widgets[0].x).toBe(175);
});

test('aligns to a locked widget without moving it', () => {
  expect(listField(alignWidgets(panel, new Set('ad'), 'right'), 'x')).toEqual([80, 60, 290, 100]);
});

test('distributes with equal gaps between the outer widgets', () => {
  expect(listField(distributeWidgets(panel, new Set('abc'), 'x'), 'x')).toEqual([
    10, 120, 290, 100,
  ]);
});

test('matching sizes keeps the grown widget on the panel', () => {
  const { widgets } = matchWidgetSizes({ ...panel, width: 320 }, new Set('bc'), 'x');
  expect(widgets[2]).toMatchObject({ x: 220, w: 100 });
});

test.each([
  ['front', 'ac', 'bdac'],
  ['back', 'bd', 'bdac'],
  ['forward', 'ab', 'cabd'],
  ['backward', 'cd', 'acdb'],
])('restacking %s moves %s to give %s', (move, selection, expected) => {
  expect(listField(restackWidgets(panel, new Set(selection), move), 'id').join('')).toBe(expected);
});

test('an edit that changes nothing returns the same panel', () => {
  expect(restackWidgets(panel, new Set('d'), 'front')).toBe(panel);
  expect(moveWidgets(panel, new Set('d'), { x: 5, y: 5 })).toBe(panel);
});

test('a group that is nudged against an edge keeps its shape', () => {
  const moved = moveWidgets(panel, new Set('ab'), { x: -50, y: 0 });
  expect(listField(moved, 'x')).toEqual([0, 50, 290, 100]);
});
