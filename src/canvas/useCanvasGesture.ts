// The canvas's one gesture. It reports fingers to the TouchRouter and, once the router has given
// them to the viewport, pinches and pans on the UI thread with no work on the JavaScript thread.
import { useMemo } from 'react';
import { Gesture, type GestureType, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../domain/geometry';
import type { CanvasTouch } from './canvasTouch';
import type { TouchRouter } from './TouchRouter';
import { constrainViewport, toPanelPoint, type Viewport } from './viewport';
import type { ViewportController } from './ViewportController';
import {
  calculateGestureViewport,
  type FingerPosition,
  type GestureBaseline,
} from './viewportGesture';

export const CANVAS_GESTURE_TEST_ID = 'canvas-gesture';

interface CanvasGestureOptions {
  controller: ViewportController;
  router: TouchRouter;
  /** The touch sequence that the router has given to the viewport. */
  viewportSequenceId: SharedValue<number>;
  panelSize: Size;
  canvasSize: Size;
}

/** Uses the live viewport, so a touch hits what is under the finger even before a redraw. */
function createCanvasTouch(viewport: Viewport, { x, y }: TouchData): CanvasTouch {
  'worklet';
  return { screenPoint: { x, y }, panelPoint: toPanelPoint(viewport, { x, y }) };
}

function removeFingers(
  fingers: readonly FingerPosition[],
  touches: readonly TouchData[],
): FingerPosition[] {
  'worklet';
  return fingers.filter((finger) => !touches.some((touch) => touch.id === finger.id));
}

export function useCanvasGesture(options: CanvasGestureOptions): GestureType {
  const { controller, router, viewportSequenceId, panelSize, canvasSize } = options;
  const sequenceId = useSharedValue(0);
  const fingers = useSharedValue<readonly FingerPosition[]>([]);
  const baseline = useSharedValue<GestureBaseline | null>(null);

  return useMemo(() => {
    const { liveViewport } = controller;
    const reportDown = router.handleDown.bind(router);
    const reportMove = router.handleMove.bind(router);
    const reportUp = router.handleUp.bind(router);
    const reportEnd = () => {
      router.cancelSessions();
      controller.commitViewport(liveViewport.get());
    };
    const setFingers = (nextFingers: readonly FingerPosition[]) => {
      'worklet';
      fingers.set(nextFingers);
      baseline.set({ viewport: liveViewport.get(), fingers: nextFingers });
    };

    return Gesture.Manual()
      .withTestId(CANVAS_GESTURE_TEST_ID)
      .onTouchesDown(({ changedTouches }) => {
        'worklet';
        if (fingers.get().length === 0) sequenceId.set(sequenceId.get() + 1);
        setFingers([...removeFingers(fingers.get(), changedTouches), ...changedTouches]);
        for (const touch of changedTouches) {
          const canvasTouch = createCanvasTouch(liveViewport.get(), touch);
          scheduleOnRN(reportDown, sequenceId.get(), touch.id, canvasTouch);
        }
      })
      .onTouchesMove(({ changedTouches }) => {
        'worklet';
        const movedFingers = fingers
          .get()
          .map((finger) => changedTouches.find((touch) => touch.id === finger.id) ?? finger);
        fingers.set(movedFingers);
        const start = baseline.get();
        if (start && movedFingers.length > 0 && viewportSequenceId.get() === sequenceId.get()) {
          const viewport = calculateGestureViewport(start, movedFingers);
          liveViewport.set(constrainViewport(viewport, panelSize, canvasSize));
          return;
        }
        for (const touch of changedTouches) {
          scheduleOnRN(reportMove, touch.id, createCanvasTouch(liveViewport.get(), touch));
        }
      })
      .onTouchesUp(({ changedTouches }, stateManager) => {
        'worklet';
        setFingers(removeFingers(fingers.get(), changedTouches));
        for (const touch of changedTouches) {
          scheduleOnRN(reportUp, touch.id, createCanvasTouch(liveViewport.get(), touch));
        }
        if (fingers.get().length > 0) return;
        scheduleOnRN(reportEnd);
        stateManager.end();
      })
      .onTouchesCancelled((_event, stateManager) => {
        'worklet';
        setFingers([]);
        scheduleOnRN(reportEnd);
        stateManager.fail();
      });
  }, [
    baseline,
    canvasSize,
    controller,
    fingers,
    panelSize,
    router,
    sequenceId,
    viewportSequenceId,
  ]);
}
