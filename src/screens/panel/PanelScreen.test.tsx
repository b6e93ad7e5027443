import { OverlayProvider } from '@gluestack-ui/core/overlay/aria';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type * as React from 'react';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import type { GestureType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { buildTags } from '../../../test/createTestRuntime';
import { createTestServices } from '../../../test/createTestServices';
import {
  buildConnection,
  buildDocument,
  buildPanel,
  buildWidget,
} from '../../../test/documentBuilders';
import { CANVAS_GESTURE_TEST_ID } from '../../canvas/useCanvasGesture';
import { AppServicesContext } from '../../hooks/useAppServices';
import type { RootRoutes } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import type * as WidgetViewModule from '../../widgets/WidgetView';
import { PanelScreen } from './PanelScreen';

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

const WINDOW = { width: 420, height: 800, scale: 3, fontScale: 1 };
const Stack = createNativeStackNavigator<RootRoutes>();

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
async function renderPanelScreen(mode: 'design' | 'run', { isFitted = false } = {}) {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  const { clock, device, i18n, services } = await createTestServices();
  const document = buildLargeDocument();
  await services.projects.putProject(document);
  const params = { projectId: document.project.id, mode };
  render(
    <I18nextProvider i18n={i18n}>
      <AppServicesContext value={services}>
        <NavigationContainer>
          <OverlayProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Panel" component={PanelScreen} initialParams={params} />
            </Stack.Navigator>
          </OverlayProvider>
        </NavigationContainer>
      </AppServicesContext>
    </I18nextProvider>,
  );
  // Only the first layout fits the panel, and design mode leaves a margin around it.
  const side = mode === 'design' ? 4096 + 2 * spacing.md : 4096;
  if (!isFitted) layOutCanvas(side, side);
  layOutCanvas(740);
  await act(() => clock.advance(0));
  mockRenderedIds.clear();
  mockUnmountedIds.clear();
  return { clock, device };
}

function layOutCanvas(height: number, width = WINDOW.width) {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByTestId('panel-canvas'), 'layout', { nativeEvent: { layout } });
}

/** Sends an event of fingers 0, 1, ... to the canvas's gesture. */
async function sendTouches(phase: 'Down' | 'Move' | 'Up', ...points: [x: number, y: number][]) {
  const { handlers } = getByGestureTestId(CANVAS_GESTURE_TEST_ID) as unknown as GestureType;
  const changedTouches = points.map(([x, y], id) => ({ id, x, y }));
  await act(async () => {
    handlers[`onTouches${phase}`]!({ changedTouches } as never, { end: () => undefined } as never);
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

async function pinch(zoomFactor: number) {
  await sendTouches('Down', [0, 0], [10, 0]);
  await sendTouches('Move', [0, 0], [10 * zoomFactor, 0]);
  await sendTouches('Up', [0, 0], [10 * zoomFactor, 0]);
}

test('a pinch renders no widget until it ends, and then only those on screen', async () => {
  await renderPanelScreen('run', { isFitted: true });
  await sendTouches('Down', [0, 0], [10, 0]);
  for (const x of [30, 60, 100]) await sendTouches('Move', [0, 0], [x, 0]);
  expect(mockRenderedIds.size).toBe(0);
  await sendTouches('Up', [0, 0], [100, 0]);
  // The backdrop, and three columns by four rows of displays.
  expect(mockRenderedIds.size).toBe(13);
});

test('a pan renders no widget until it ends', async () => {
  await renderPanelScreen('run');
  await sendTouches('Down', [300, 100]);
  for (const x of [250, 200, 100]) await sendTouches('Move', [x, 100]);
  expect([mockRenderedIds.size, mockUnmountedIds.size]).toEqual([0, 0]);
  await sendTouches('Up', [100, 100]);
  expect(mockUnmountedIds).toContain('display0');
});

test('a changed tag renders only the widgets bound to it', async () => {
  const { clock, device } = await renderPanelScreen('run');
  device.values.set('level', 42);
  await act(() => clock.advance(1000));
  expect([...mockRenderedIds].sort()).toEqual(['display1', 'display2']);
});

test('no Svg is larger than the screen at any zoom', async () => {
  await renderPanelScreen('design', { isFitted: true });
  for (const zoomFactor of [1, 3, 3, 3, 3]) {
    await pinch(zoomFactor);
    const sizes = screen.UNSAFE_getAllByType(Svg).map(({ props }) => props);
    expect(Math.max(...sizes.map(({ width }) => width))).toBeLessThanOrEqual(WINDOW.width);
    expect(Math.max(...sizes.map(({ height }) => height))).toBeLessThanOrEqual(WINDOW.height);
  }
});

test('a drag renders only the selection', async () => {
  await renderPanelScreen('design');
  // (90, 50) is on display0.
  await sendTouches('Down', [90, 50]);
  for (const y of [70, 110, 150]) await sendTouches('Move', [90, y]);
  await sendTouches('Up', [90, 150]);
  expect([...mockRenderedIds]).toEqual(['display0']);
});

test('the Run and Design toggles remount no widget', async () => {
  const { clock } = await renderPanelScreen('design');
  for (const [label, canvasHeight] of [
    ['Run', 740],
    ['Design', 480],
  ] as const) {
    fireEvent.press(screen.getByLabelText(label));
    layOutCanvas(canvasHeight);
    await act(() => clock.advance(0));
  }
  expect(screen.getByLabelText('Run')).toBeTruthy();
  expect(mockUnmountedIds.size).toBe(0);
});
