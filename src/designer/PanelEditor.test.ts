import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../../test/documentBuilders';
import { deleteTags, upsertPanel } from '../domain/documentEdits';
import { projectDocumentSchema } from '../domain/projectDocument';
import { WIDGET_TYPES } from '../widgets/definitions';
import { createWidget } from '../widgets/widgetOperations';
import { alignWidgets, distributeWidgets, matchWidgetSizes, restackWidgets } from './arrange';
import { createThresholdAlarm } from './derivedAlarms';
import { listWidgets, moveWidgets, setFrames } from './frames';
import { containsRect } from './hitTest';
import { addWidgetsFromTags } from './layoutFromTags';
import { PanelEditor } from './PanelEditor';
import { setProps } from './propertyEdits';
import { calculateResize, captureSnapshot, HANDLES } from './transform';
import { copyWidgets, deleteWidgets, placeWidgets, setLocked } from './widgetEdits';

const tags = [buildTag({ id: 'speed' }), buildTag({ dataType: 'Bool' }), buildTag({ unit: '%' })];
const visibleArea = { x: 0, y: 0, w: 390, h: 400 };
const alarm = createThresholdAlarm(
  { value: 6, direction: 'below', color: '#ef4444' },
  { id: 'alarm', tagId: 'speed', message: 'Speed low' },
);

function createEditor() {
  const widgets = [
    buildWidget({ id: 'input', type: 'numericInput', bindings: { value: 'speed' } }),
    buildWidget({ id: 'label', y: 200 }),
  ];
  let document = buildDocument({
    panels: [buildPanel({ id: 'panel', widgets })],
    connections: [buildConnection({ tags })],
  });
  const access = {
    getDocument: () => document,
    editDocument: (edit) => void (document = edit(document)),
  };
  const editor = new PanelEditor(access, 'panel');
  editor.select(['input']);
  return { editor, access };
}

const setCaption = (caption) => (panel, ids) => setProps(panel, ids, { caption });
const bindArgument = (edit, argument) =>
  argument.map((value) => (panel, ids) => edit(panel, ids, value));
const offsetArbitrary = fc.record({
  x: fc.integer({ min: -900, max: 900 }),
  y: fc.integer({ min: -900, max: 900 }),
});
const editArbitrary = fc.oneof(
  bindArgument(moveWidgets, offsetArbitrary),
  bindArgument(alignWidgets, fc.constantFrom('left', 'center', 'right', 'top', 'middle', 'bottom')),
  bindArgument(distributeWidgets, fc.constantFrom('x', 'y')),
  bindArgument(matchWidgetSizes, fc.constantFrom('x', 'y')),
  bindArgument(restackWidgets, fc.constantFrom('front', 'forward', 'backward', 'back')),
  bindArgument(setLocked, fc.boolean()),
  bindArgument(setProps, fc.record({ fontSize: fc.integer({ min: 6, max: 400 }) })),
  fc.constant(deleteWidgets),
  fc.constant((panel) => addWidgetsFromTags(panel, tags, randomUUID)),
  fc.constant((panel, ids) =>
    placeWidgets(panel, copyWidgets(listWidgets(panel, ids), randomUUID), visibleArea),
  ),
  fc
    .constantFrom(...WIDGET_TYPES)
    .map(
      (type) => (panel) =>
        placeWidgets(
          panel,
          [createWidget(type, randomUUID(), { x: 0, y: 0 }, () => 'Text')],
          visibleArea,
        ),
    ),
  fc.tuple(fc.constantFrom(...HANDLES), offsetArbitrary).map(([handle, offset]) => (panel, ids) => {
    const snapshot = captureSnapshot(panel, ids, true);
    return snapshot ? setFrames(panel, calculateResize(snapshot, handle, offset, 1).frames) : panel;
  }),
);
const sequenceArbitrary = fc.array(
  fc.record({
    edit: editArbitrary,
    indexes: fc.array(fc.nat(8), { maxLength: 5 }),
    isUndone: fc.boolean(),
  }),
  { maxLength: 30, size: 'max' },
);

function applySequence(editor, sequence) {
  for (const { edit, indexes, isUndone } of sequence) {
    editor.select(indexes.flatMap((index) => editor.getPanel().widgets[index]?.id ?? []));
    editor.apply(edit);
    if (isUndone && indexes.length === 1) editor.undo();
  }
}

test('random edits undo back to the starting panel, and redo to the last', () => {
  fc.assert(
    fc.property(sequenceArbitrary, (sequence) => {
      const { editor } = createEditor();
      const startPanel = editor.getPanel();
      applySequence(editor, sequence);
      const lastPanel = editor.getPanel();
      const { undoSteps } = editor.history.get();
      undoSteps.forEach(() => editor.undo());
      expect(editor.getPanel()).toBe(startPanel);
      undoSteps.forEach(() => editor.redo());
      expect(editor.getPanel()).toBe(lastPanel);
    }),
  );
});

test('random edits leave a valid document with every widget on the panel', () => {
  fc.assert(
    fc.property(sequenceArbitrary, (sequence) => {
      const { editor } = createEditor();
      applySequence(editor, sequence);
      const { width, height, widgets } = editor.getPanel();
      expect(projectDocumentSchema.safeParse(editor.getDocument()).error).toBeUndefined();
      expect(
        widgets.filter((widget) => !containsRect({ x: 0, y: 0, w: width, h: height }, widget)),
      ).toEqual([]);
    }),
  );
});

test('undo restores a widget without the tag that was deleted meanwhile', () => {
  const { editor, access } = createEditor();
  editor.apply(deleteWidgets);
  access.editDocument((document) => deleteTags(document, new Set(['speed'])));
  editor.undo();
  expect(editor.getPanel().widgets[0]).toMatchObject({ id: 'input', bindings: { value: null } });
});

test('deleting a tag keeps the history', () => {
  const { editor, access } = createEditor();
  editor.apply(setCaption('Speed'));
  access.editDocument((document) => deleteTags(document, new Set(['speed'])));
  editor.undo();
  expect(editor.getPanel().widgets[0]).toMatchObject({
    props: { caption: '' },
    bindings: { value: null },
  });
});

test('undo does not overwrite a change from elsewhere', () => {
  const { editor, access } = createEditor();
  editor.apply(setCaption('Speed'));
  const replacement = { ...editor.getPanel(), widgets: [] };
  access.editDocument((document) => upsertPanel(document, replacement));
  editor.undo();
  expect(editor.getPanel()).toBe(replacement);
});

test('keystrokes in one field are one step', () => {
  const { editor } = createEditor();
  for (const text of ['S', 'Sp', 'Spe']) editor.apply(setCaption(text), { mergeKey: 'caption' });
  editor.endMerging();
  editor.apply(setCaption('Speed'), { mergeKey: 'caption' });
  expect(editor.history.get().undoSteps).toHaveLength(2);
});

test('cancelling merged edits leaves the earlier steps', () => {
  const { editor } = createEditor();
  editor.apply(setCaption('Speed'));
  editor.apply((panel, ids) => setProps(panel, ids, { min: 15 }), { mergeKey: 'min' });
  editor.cancelMergedEdits('min');
  editor.cancelMergedEdits('min');
  expect(editor.getPanel().widgets[0].props).toEqual(expect.not.objectContaining({ min: 15 }));
  expect(editor.history.get()).toMatchObject({ undoSteps: [{}], redoSteps: [] });
});

test('a red threshold makes a high priority alarm with its direction', () => {
  expect(alarm).toMatchObject({ condition: 'below', limit: 6, priority: 'high' });
});

test('undo removes the alarms of its step', () => {
  const { editor } = createEditor();
  editor.apply((panel) => panel, { addedAlarms: [alarm] });
  expect(editor.getDocument().alarms).toEqual([alarm]);
  editor.undo();
  expect(editor.getDocument().alarms).toEqual([]);
});

test('redo does not restore an alarm whose tag is gone', () => {
  const { editor, access } = createEditor();
  editor.apply((panel) => panel, { addedAlarms: [alarm] });
  editor.undo();
  access.editDocument((document) => deleteTags(document, new Set(['speed'])));
  editor.redo();
  expect(editor.getDocument().alarms).toEqual([]);
});
