import { buildLinkedDocument } from '../../test/buildLinkedDocument';
import { buildPanel, buildTag, buildWidget } from '../../test/documentBuilders';
import {
  deleteConnection,
  deletePanel,
  deleteTags,
  movePanel,
  resizePanel,
  upsertAlarms,
  upsertTags,
} from './documentEdits';
import { getWriteTagId } from './widgetBase';

const document = buildLinkedDocument();
const getInput = (edited) => edited.panels[0].widgets[0];

test('deleting a connection unbinds its widgets and keeps their position', () => {
  expect(getInput(deleteConnection(document, 'plc'))).toEqual({
    ...getInput(document),
    bindings: { value: null, write: null },
  });
});

test('a control whose write tag was deleted does not write to the tag that it shows', () => {
  const { bindings } = getInput(deleteTags(document, new Set(['setpoint'])));
  expect(getWriteTagId(bindings)).toBeNull();
});

test('deleting a tag deletes its alarms', () => {
  expect(deleteTags(document, new Set(['speed'])).alarms).toEqual([]);
});

test('deleting a scale factor tag marks its dependents, and does not unscale them', () => {
  const [speed] = deleteTags(document, new Set(['factor'])).connections[0].tags;
  expect(speed.scaleFactorTagId).toBeNull();
});

test('deleting a panel clears the navigation targets that point to it', () => {
  expect(deletePanel(document, 'details').panels[0].widgets[1].props.targetPanelId).toBeNull();
});

test('deleting the start panel makes the first one the start panel', () => {
  expect(deletePanel(document, 'overview').project.startPanelId).toBe('details');
});

test('a panel moves to its target index', () => {
  expect(movePanel(document, 'overview', 1).panels.map(({ id }) => id)).toEqual([
    'details',
    'overview',
  ]);
});

test('a panel that shrinks keeps every widget on it', () => {
  const widgets = [buildWidget({ x: 900, y: 10, w: 500, h: 50 })];
  const [widget] = resizePanel(buildPanel({ width: 2000, widgets }), 320, 320).widgets;
  expect(widget).toMatchObject({ x: 0, y: 10, w: 320, h: 50 });
});

test('an edited tag keeps its index and its bindings', () => {
  const edited = upsertTags(document, 'plc', [buildTag({ id: 'speed', name: 'Renamed' })]);
  expect(edited.connections[0].tags[0].name).toBe('Renamed');
  expect(edited.panels).toBe(document.panels);
});

test('a tag name is unique in any letter case', () => {
  expect(() => upsertTags(document, 'plc', [buildTag({ name: 'd1_speed' })])).toThrow('twice');
});

test('the 501st tag is refused with the number that still fit', () => {
  const tags = Array.from({ length: 498 }, () => buildTag());
  expect(() => upsertTags(document, 'plc', tags)).toThrow(
    expect.objectContaining({
      reason: { key: 'validation.tagLimit', params: { limit: 500, count: 497 } },
    }),
  );
});

test('the 2001st alarm is refused', () => {
  const alarms = Array.from({ length: 2000 }, (_, index) => ({
    ...document.alarms[0],
    id: `alarm${index}`,
  }));
  expect(() => upsertAlarms(document, alarms)).toThrow('alarm count 2001 exceeds 2000');
});
