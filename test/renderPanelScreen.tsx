// Renders the panel screen in a navigator, and stands in for its native layout and touches.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { GestureType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BATCH_INTERVAL_MS, BATCH_SIZE } from '../src/canvas/SourceDispatcher';
import { CANVAS_GESTURE_TEST_ID } from '../src/canvas/useCanvasGesture';
import { MAX_WIDGETS_PER_PANEL } from '../src/domain/panel';
import type { ProjectDocument } from '../src/domain/projectDocument';
import type { RootRoutes } from '../src/navigation/routes';
import { PanelScreen } from '../src/screens/panel/PanelScreen';
import type { createTestServices } from './createTestServices';
import type { FakeClock } from './FakeClock';
import { renderScreen } from './renderScreen';

export const WINDOW = { width: 420, height: 800, scale: 3, fontScale: 1 };
const MAX_BATCH_COUNT = Math.ceil(MAX_WIDGETS_PER_PANEL / BATCH_SIZE);
const Stack = createNativeStackNavigator<RootRoutes>();

export async function renderPanelScreen(
  testServices: Awaited<ReturnType<typeof createTestServices>>,
  document: ProjectDocument,
  mode: 'design' | 'run',
): Promise<void> {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  await testServices.services.projects.putProject(document);
  const params = { projectId: document.project.id, mode };
  await renderScreen(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Panel" component={PanelScreen} initialParams={params} />
    </Stack.Navigator>,
    testServices,
  );
}

export function layOutCanvas(height: number, width = WINDOW.width): void {
  const layout = { x: 0, y: 0, width, height };
  fireEvent(screen.getByTestId('panel-canvas'), 'layout', { nativeEvent: { layout } });
}

/** Lets the first scan and every batch of widgets pass. */
export async function advanceUntilDrawn(clock: FakeClock): Promise<void> {
  await act(() => clock.advance(0));
  await act(() => clock.advance(MAX_BATCH_COUNT * BATCH_INTERVAL_MS));
}

/** Sends an event of fingers 0, 1, ... to the canvas's gesture. */
export async function sendTouches(
  phase: 'Down' | 'Move' | 'Up',
  ...points: [x: number, y: number][]
): Promise<void> {
  const { handlers } = getByGestureTestId(CANVAS_GESTURE_TEST_ID) as unknown as GestureType;
  const changedTouches = points.map(([x, y], id) => ({ id, x, y }));
  await act(async () => {
    handlers[`onTouches${phase}`]!({ changedTouches } as never, { end: () => undefined } as never);
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}
