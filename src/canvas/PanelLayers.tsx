// The layers of the canvas. The outer view carries the live viewport, on the UI thread. The inner
// view undoes the committed viewport, at which its content is laid out. Layout and inverse change in
// one React commit, so the redraw after a gesture cannot jump, and at rest the two cancel out.
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Panel } from '../domain/panel';
import { useObservable } from '../hooks/useObservable';
import type { CanvasWidgetProps } from './CanvasWidget';
import { PanelOutline } from './PanelOutline';
import type { ViewportController } from './ViewportController';
import { WidgetLayer } from './WidgetLayer';

export interface PanelLayersProps extends Pick<CanvasWidgetProps, 'previewRects' | 'dataSource'> {
  panel: Panel;
  controller: ViewportController;
  /** Shows the grid, and the panel as a page on a desk. */
  isEditing: boolean;
  /** Until they are, the outline stands in for the widgets. */
  areWidgetsReady: boolean;
  overlay?: ReactNode;
}

export function PanelLayers(props: PanelLayersProps): ReactElement {
  const { panel, controller, isEditing, areWidgetsReady, overlay, ...widgetProps } = props;
  const { liveViewport } = controller;
  const viewport = useObservable(controller.viewport);
  const canvasFrame = useObservable(controller.canvasFrame);
  const { width, height } = useWindowDimensions();
  // The window rather than the canvas, so that a toolbar or pane unmounts no widget behind it.
  const screenRect = useMemo(
    () => ({ x: -canvasFrame.x, y: 0, w: width, h: height }),
    [canvasFrame.x, width, height],
  );
  const liveStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveViewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  const inverseTransform = [
    { scale: 1 / viewport.zoom },
    { translateX: -viewport.x },
    { translateY: -viewport.y },
  ];
  const outlineScale = Math.min(width / panel.width, height / panel.height);
  const outlineSize = {
    w: Math.min(width, panel.width * outlineScale),
    h: Math.min(height, panel.height * outlineScale),
  };

  return (
    <Animated.View
      testID="panel-frame"
      style={[styles.layer, { width: panel.width, height: panel.height }, liveStyle]}
    >
      <View
        style={[
          styles.layer,
          isEditing && styles.page,
          { backgroundColor: panel.background, transform: [{ scale: 1 / outlineScale }] },
        ]}
      >
        <PanelOutline rects={panel.widgets} scale={outlineScale} {...outlineSize} />
      </View>
      <View
        aria-hidden={!areWidgetsReady}
        collapsable={false}
        style={[
          styles.layer,
          { width: canvasFrame.w, height: canvasFrame.h, transform: inverseTransform },
          !areWidgetsReady && styles.hidden,
        ]}
      >
        <WidgetLayer
          panel={panel}
          viewport={viewport}
          screenRect={screenRect}
          hasGrid={isEditing}
          {...widgetProps}
        />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  page: { boxShadow: '0 2px 12px rgba(15, 23, 42, 0.22)' },
  hidden: { opacity: 0 },
  overlay: { pointerEvents: 'none' },
});
