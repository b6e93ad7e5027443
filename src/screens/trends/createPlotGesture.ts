// One finger pans, two pinch, and a tap or a hold places the cursor.
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, type Rect } from '../../domain/geometry';

const HOLD_DURATION_MS = 300;

/** Fractions are of the plot's width. */
export interface PlotGestureHandlers {
  onPan(spanFraction: number): void;
  onZoom(zoomFactor: number, anchorFraction: number): void;
  onCursor(fraction: number): void;
}

/** Runs on the JavaScript thread, because every step changes the axes and loads samples. */
export function createPlotGesture(plot: Rect, handlers: PlotGestureHandlers): ComposedGesture {
  const toFraction = (x: number): number => clamp((x - plot.x) / plot.w, 0, 1);
  const moveCursor = ({ x }: { x: number }): void => handlers.onCursor(toFraction(x));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX }) => handlers.onPan(-changeX / plot.w));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) => {
      if (scaleChange > 0) handlers.onZoom(scaleChange, toFraction(focalX));
    });
  const hold = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(moveCursor)
    .onUpdate(moveCursor);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(10).onStart(moveCursor);
  return Gesture.Simultaneous(pinch, Gesture.Race(hold, pan, tap));
}
