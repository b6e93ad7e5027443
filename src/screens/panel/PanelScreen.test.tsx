import { act, fireEvent, screen } from '@testing-library/react-native';
import type * as React from 'react';
import Svg from 'react-native-svg';
import { buildTags } from '../../../test/createTestRuntime';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildWidget,
} from '../../../test/documentBuilders';
import {
  advanceUntilDrawn,
  layOutCanvas,
  renderPanelScreen,
  sendTouches,
  WINDOW,
} from '../../../test/renderPanelScreen';
import { BATCH_INTERVAL_MS, BATCH_SIZE } from '../../canvas/SourceDispatcher';
import { spacing } from '../../theme/tokens';
import type * as WidgetViewModule from '../../widgets/WidgetView';

const mockRenderedIds = new Set<string>();
const mockUnmountedIds = new Set<string>();

// The real WidgetView, in a wrapper that is memoized like it and records its commits.
jest.mock('../../widgets/WidgetView', () => {
  const { memo, Profiler, useEffect } = jest.requireActual<typeof React>('react');
  const { WidgetView } = jest.requireActual<typeof WidgetViewModule>('../../widgets/WidgetView');
  return {
    WidgetView: memo(function RecordedWidgetView(props: WidgetViewModule.WidgetViewProps) {
      const { id } = props.widget;
      useEffect(() => () => void mockUnmountedIds.add(id), [id]);
      return (
        <Profiler id={id} onRender={() => mockRenderedIds.add(id)}>
          <WidgetView {...props} />
        </Profiler>
      );
    }),
  };
});

jest.mock('@expo/vector-icons/MaterialIcons', () => () => null);

/** A panel-sized rectangle and 299 displays, of which "display1" and "display2" show "level". */
function buildLargeDocument() {
  const displays = Array.from({ length: 299 }, (_, index) =>
    buildWidget({
      id: `display${index}`,
      type: 'numericDisplay',
      x: (index % 20) * 200,
      y: Math.floor(index / 20) * 260,
      bindings: { value: index === 1 || index === 2 ? 'level' : 'flow' },
    }),
  );
  const backdrop = buildWidget({ type: 'dialGauge', x: 0, y: 0, w: 4096, h: 4096 });
  return buildDocument({
    panels: [buildPanel({ width: 4096, height: 4096, widgets: [backdrop, ...displays] })],
    connections: [buildConnection({ tags: buildTags({ level: {}, flow: {} }) })],
  });
}

/** The panel opens at 100%, or with isFitted at the zoom that puts all 300 widgets on screen. */
async function openLargePanel(mode: 'design' | 'run', { isFitted = false } = {}) {
  const testServices = await createTestServices();
  // Only the first layout fits the panel, and design mode leaves a margin around it.
  const side = mode === 'design' ? 4096 + 2 * spacing.md : 4096;
  await renderPanelScreen(testServices, buildLargeDocument(), mode);
  if (!isFitted) layOutCanvas(side, side);
  layOutCanvas(740);
  await advanceUntilDrawn(testServices.clock);
  mockRenderedIds.clear();
  mockUnmountedIds.clear();
  return testServices;
}

async function pinch(zoomFactor: number) {
  await sendTouches('Down', [0, 0], [10, 0]);
  await sendTouches('Move', [0, 0], [10 * zoomFactor, 0]);
  await sendTouches('Up', [0, 0], [10 * zoomFactor, 0]);
}

test('a pinch renders no widget until it ends, and then only those on screen', async () => {
  await openLargePanel('run', { isFitted: true });
  await sendTouches('Down', [0, 0], [10, 0]);
  for (const x of [30, 60, 100]) await sendTouches('Move', [0, 0], [x, 0]);
  expect(mockRenderedIds.size).toBe(0);
  await sendTouches('Up', [0, 0], [100, 0]);
  // The backdrop, and three columns by four rows of displays.
  expect(mockRenderedIds.size).toBe(13);
});

test('a pan renders no widget until it ends', async () => {
  await openLargePanel('run');
  await sendTouches('Down', [300, 100]);
  for (const x of [250, 200, 100]) await sendTouches('Move', [x, 100]);
  expect([mockRenderedIds.size, mockUnmountedIds.size]).toEqual([0, 0]);
  await sendTouches('Up', [100, 100]);
  expect(mockUnmountedIds).toContain('display0');
});

test('a changed tag renders only the widgets bound to it', async () => {
  const { clock, device } = await openLargePanel('run');
  device.values.set('level', 42);
  await act(() => clock.advance(1000));
  expect([...mockRenderedIds].sort()).toEqual(['display1', 'display2']);
});

test('no Svg is larger than the screen at any zoom', async () => {
  await openLargePanel('design', { isFitted: true });
  for (const zoomFactor of [1, 3, 3, 3, 3]) {
    await pinch(zoomFactor);
    const sizes = screen.UNSAFE_getAllByType(Svg).map(({ props }) => props);
    expect(Math.max(...sizes.map(({ width }) => width))).toBeLessThanOrEqual(WINDOW.width);
    expect(Math.max(...sizes.map(({ height }) => height))).toBeLessThanOrEqual(WINDOW.height);
  }
});

test('a drag renders only the selection', async () => {
  await openLargePanel('design');
  // (90, 50) is on display0.
  await sendTouches('Down', [90, 50]);
  for (const y of [70, 110, 150]) await sendTouches('Move', [90, y]);
  await sendTouches('Up', [90, 150]);
  expect([...mockRenderedIds]).toEqual(['display0']);
});

test('the Run and Design toggles remount no widget', async () => {
  const { clock } = await openLargePanel('design');
  for (const [label, canvasHeight] of [
    ['Run', 740],
    ['Design', 480],
  ] as const) {
    fireEvent.press(screen.getByLabelText(label));
    layOutCanvas(canvasHeight);
    await advanceUntilDrawn(clock);
  }
  expect(screen.getByLabelText('Run')).toBeTruthy();
  expect(mockUnmountedIds.size).toBe(0);
});

test('the Design toggle renders one batch of widgets per frame', async () => {
  const { clock } = await openLargePanel('run', { isFitted: true });
  await act(async () => fireEvent.press(screen.getByLabelText('Design')));
  expect(mockRenderedIds.size).toBe(0);
  await act(() => clock.advance(BATCH_INTERVAL_MS));
  expect(mockRenderedIds.size).toBe(BATCH_SIZE);
  await advanceUntilDrawn(clock);
  expect(mockRenderedIds.size).toBe(300);
});

test('the Run toggle shows no widget before the last batch is drawn', async () => {
  const { clock } = await openLargePanel('design', { isFitted: true });
  fireEvent.press(screen.getByLabelText('Run'));
  while (mockRenderedIds.size < 300) {
    expect(screen.queryAllByLabelText(/^flow/)).toEqual([]);
    await act(() => clock.advance(BATCH_INTERVAL_MS));
  }
  expect(screen.getAllByLabelText('flow: 0.0')).toHaveLength(297);
});
