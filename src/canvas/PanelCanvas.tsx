// The zoomable surface on which a panel is both designed and run.
import { useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import {
  useWindowDimensions,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Clock } from '../domain/clock';
import { useObservable } from '../hooks/useObservable';
import { spacing } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { WidgetDataSource } from '../widgets/WidgetDataSource';
import type { CanvasTouchHandler } from './canvasTouch';
import { PanelLayers, type PanelLayersProps } from './PanelLayers';
import { TouchRouter } from './TouchRouter';
import { useCanvasGesture } from './useCanvasGesture';
import { useSourceDispatcher } from './useSourceDispatcher';
import { ZoomPill } from './ZoomPill';

const PAGE_MARGIN = spacing.md;
/** The window's new size and the layouts that follow from it arrive in any order within this time. */
const ROTATION_DURATION_MS = 500;

export interface PanelCanvasProps extends Omit<PanelLayersProps, 'dataSource' | 'areWidgetsReady'> {
  clock: Clock;
  dataSource: WidgetDataSource;
  onTouchStart: CanvasTouchHandler;
  /** False while another screen or app is in front, which cancels the touches in progress. */
  isInForeground: boolean;
}

/** The gesture has handled the touch. It must not also become a click on the sheet that it opens. */
function consumeTouch(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

export function PanelCanvas(props: PanelCanvasProps): ReactElement {
  const { clock, dataSource, onTouchStart, isInForeground, ...layerProps } = props;
  const { panel, controller, isEditing } = layerProps;
  const { colors } = useTheme();
  const { left, right, bottom } = useSafeAreaInsets();
  const canvasSize = useObservable(controller.canvasSize);
  const isLaidOut = canvasSize.w > 0;
  const { dispatcher, areWidgetsReady } = useSourceDispatcher({
    clock,
    panelId: panel.id,
    dataSource,
    isEditing,
    isLaidOut,
  });
  const panelSize = useMemo(
    () => ({ w: panel.width, h: panel.height }),
    [panel.width, panel.height],
  );
  const windowWidth = useWindowDimensions().width;
  const rotationEndMs = useRef(0);
  const viewportSequenceId = useSharedValue(-1);
  const router = useMemo(
    () => new TouchRouter(clock, (sequenceId) => viewportSequenceId.set(sequenceId)),
    [clock, viewportSequenceId],
  );
  const gesture = useCanvasGesture({
    controller,
    router,
    viewportSequenceId,
    panelSize,
    canvasSize,
  });

  // A control that cannot be seen must not write.
  useLayoutEffect(
    () => router.setTouchHandler(areWidgetsReady ? onTouchStart : () => null),
    [router, areWidgetsReady, onTouchStart],
  );
  useLayoutEffect(
    () => () => router.cancelSessions(),
    [router, panel.id, isEditing, isInForeground],
  );
  useLayoutEffect(() => {
    const margin = PAGE_MARGIN;
    controller.setFitInsets(
      isEditing
        ? { top: margin, right: margin, bottom: margin, left: margin }
        : { left, right, bottom },
    );
  }, [controller, isEditing, left, right, bottom]);
  useLayoutEffect(() => {
    controller.setPanelSize(panelSize);
    if (controller.canvasSize.get().w > 0) controller.fitPanel();
  }, [controller, panel.id, panelSize]);
  useLayoutEffect(() => {
    const frame = controller.canvasFrame.get();
    if (frame.w === 0) return;
    rotationEndMs.current = clock.getMonotonicMs() + ROTATION_DURATION_MS;
    controller.setCanvasFrame(frame, true);
  }, [clock, controller, windowWidth]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can be laid out with no size.
    if (layout.width === 0 || layout.height === 0) return;
    const frame = { x: layout.x, y: layout.y, w: layout.width, h: layout.height };
    controller.setCanvasFrame(frame, clock.getMonotonicMs() < rotationEndMs.current);
  }

  return (
    <View
      testID="panel-canvas"
      aria-busy={!areWidgetsReady}
      onLayout={handleLayout}
      style={[styles.canvas, { backgroundColor: isEditing ? colors.canvas : panel.background }]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onTouchEnd={consumeTouch} style={styles.canvas}>
          {isLaidOut && (
            <PanelLayers
              {...layerProps}
              dataSource={dispatcher}
              areWidgetsReady={areWidgetsReady}
            />
          )}
        </View>
      </GestureDetector>
      {isLaidOut && (
        <ZoomPill controller={controller} clock={clock} isHiddenWhenIdle={!isEditing} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
