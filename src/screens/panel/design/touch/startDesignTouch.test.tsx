import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildTag,
  buildWidget,
} from '../../../../../test/documentBuilders';
import { FakeClock } from '../../../../../test/FakeClock';
import { PanelLayers } from '../../../../canvas/PanelLayers';
import { useViewportController } from '../../../../canvas/useViewportController';
import { toPanelPoint } from '../../../../canvas/viewport';
import { PanelEditor } from '../../../../designer/PanelEditor';
import { createObservable } from '../../../../domain/observable';
import { useObservable } from '../../../../hooks/useObservable';
import { createI18n } from '../../../../locales/createI18n';
import { DesignerUi } from '../DesignerUi';
import { SelectionOverlay } from '../SelectionOverlay';
import { startDesignTouch } from './startDesignTouch';

jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);

/** Widgets of 160 x 80 every 200 px, each bound to a tag with its own id. */
function renderCanvas({ widgetCount = 3, zoom = 1 } = {}) {
  const ids = Array.from({ length: widgetCount }, (_, index) => `w${index}`);
  const widgets = ids.map((id, index) =>
    buildWidget({
      id,
      type: 'numericDisplay',
      x: (index % 20) * 200,
      y: Math.floor(index / 20) * 200,
      bindings: { value: id },
    }),
  );
  const document = createObservable(
    buildDocument({
      panels: [buildPanel({ id: 'panel', width: 4096, height: 4096, widgets })],
      connections: [buildConnection({ tags: ids.map((id) => buildTag({ id })) })],
    }),
  );
  const access = {
    getDocument: document.get,
    editDocument: (edit) => document.set(edit(document.get())),
  };
  const context = {
    editor: new PanelEditor(access, 'panel'),
    ui: new DesignerUi(),
    previewRects: createObservable(new Map()),
    haptics: { play: jest.fn() },
    clock: new FakeClock(),
  };
  // A widget looks up its tag each time that it renders.
  const renderedIds = new Set();
  const dataSource = createObservable({
    getTag: (tagId) => (renderedIds.add(tagId), buildTag()),
    translate: (key) => key,
    decimalSeparator: '.',
  });

  function Canvas() {
    const viewportController = useViewportController();
    const [panel] = useObservable(document).panels;
    const designer = Object.assign(context, { panel, viewportController });
    return (
      <PanelLayers
        isEditing
        areWidgetsReady
        dataSource={dataSource}
        panel={panel}
        controller={viewportController}
        previewRects={context.previewRects}
        overlay={<SelectionOverlay designer={designer} />}
      />
    );
  }
  render(
    <I18nextProvider i18n={createI18n()}>
      <Canvas />
    </I18nextProvider>,
  );
  const { viewportController } = context;
  act(() => {
    viewportController.setPanelSize({ w: 4096, h: 4096 });
    viewportController.setCanvasFrame({ x: 0, y: 0, w: 750, h: 1000 }, true);
    viewportController.setViewport({ x: 0, y: 0, zoom });
  });

  const createTouch = ([x, y]) => ({
    screenPoint: { x, y },
    panelPoint: toPanelPoint(viewportController.viewport.get(), { x, y }),
  });
  function startDrag(from, ...targets) {
    const session = startDesignTouch(context, createTouch(from));
    act(() => void session.claimDrag(createTouch(targets[0])));
    for (const target of targets) act(() => session.onMove(createTouch(target)));
    return session;
  }
  return { ...context, renderedIds, startDrag };
}

test('among 300 widgets, a move and a resize render only the selection', () => {
  const { editor, renderedIds, startDrag } = renderCanvas({ widgetCount: 300, zoom: 0.18 });
  expect(renderedIds.size).toBe(300);
  act(() => editor.select(['w21', 'w22']));
  renderedIds.clear();

  act(startDrag([50, 43], [70, 60], [86, 61]).onUp);
  const { x, y, w, h } = editor.getSelectedWidgets()[1];
  act(startDrag([(x + w) * 0.18, (y + h) * 0.18], [200, 120], [240, 140]).onUp);

  expect(editor.history.get().undoSteps).toHaveLength(2);
  expect([...renderedIds].sort()).toEqual(['w21', 'w22']);
});

test('a drag of many moves is one undo step', () => {
  const { editor, startDrag } = renderCanvas();
  act(startDrag([80, 40], [100, 100], [120, 200], [160, 280]).onUp);
  expect(editor.getPanel().widgets[0]).toMatchObject({ x: 80, y: 240 });
  expect(editor.history.get().undoSteps).toHaveLength(1);
});

test('a cancelled drag changes nothing', () => {
  const { editor, previewRects, startDrag } = renderCanvas();
  const panel = editor.getPanel();
  act(startDrag([80, 40], [160, 280]).onCancel);
  expect(editor.getPanel()).toBe(panel);
  expect(previewRects.get().size).toBe(0);
});

test('reaching a guide shows it and plays one haptic', () => {
  const { haptics, startDrag } = renderCanvas();
  startDrag([80, 40], [100, 300], [277, 300], [279, 310]);
  expect(screen.getAllByTestId('guide')).toHaveLength(3);
  expect(haptics.play.mock.calls).toEqual([['snap']]);
});

test('a drag that rests at the edge pans and carries the widget, until the finger lifts', async () => {
  const { editor, clock, viewportController, startDrag } = renderCanvas();
  const session = startDrag([80, 40], [80, 1000]);
  await act(() => clock.advance(160));
  act(session.onUp);
  await act(() => clock.advance(160));
  expect(viewportController.viewport.get().y).toBe(-120);
  expect(editor.getPanel().widgets[0].y).toBe(1080);
});

test.each([0.1, 8])('handles are 16 pt at zoom %d', (zoom) => {
  const { editor } = renderCanvas({ zoom });
  act(() => editor.select(['w0']));
  expect(screen.getAllByTestId('handle')[0]).toHaveStyle({ width: 16, height: 16 });
});
