// What is on screen of a panel, laid out at the committed zoom so that it is drawn sharp.
import { memo, useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { intersectRects, type Rect } from '../domain/geometry';
import type { Panel } from '../domain/panel';
import { CanvasWidget, type CanvasWidgetProps } from './CanvasWidget';
import { DotGrid } from './DotGrid';
import { PANEL_MARK_COLOR } from './PanelOutline';
import { toPanelRect, toScreenRect, type Viewport } from './viewport';

interface WidgetLayerProps extends Pick<CanvasWidgetProps, 'previewRects' | 'dataSource'> {
  panel: Panel;
  viewport: Viewport;
  /** The area to draw, in screen coordinates. */
  screenRect: Rect;
  hasGrid: boolean;
}

function createFrameStyle({ x, y, w, h }: Rect) {
  return { left: x, top: y, width: w, height: h };
}

export const WidgetLayer = memo(function WidgetLayer({
  panel,
  viewport,
  screenRect,
  hasGrid,
  ...widgetProps
}: WidgetLayerProps): ReactElement {
  const visibleRect = useMemo(() => toPanelRect(viewport, screenRect), [viewport, screenRect]);
  // A drag can bring a selected widget on screen, which only that widget's CanvasWidget notices.
  const { previewRects } = widgetProps;
  const isDragging = useSyncExternalStore(
    previewRects.subscribe,
    () => previewRects.get().size > 0,
  );
  const widgets = panel.widgets.filter(
    (widget) => isDragging || intersectRects(widget, visibleRect),
  );
  const panelRect = toScreenRect(viewport, { x: 0, y: 0, w: panel.width, h: panel.height });
  const backgroundRect = intersectRects(panelRect, screenRect);
  return (
    <>
      {backgroundRect && (
        <View
          style={[
            styles.layer,
            createFrameStyle(backgroundRect),
            { backgroundColor: panel.background },
          ]}
        >
          {hasGrid && (
            <DotGrid viewport={viewport} screenRect={backgroundRect} color={PANEL_MARK_COLOR} />
          )}
        </View>
      )}
      <View collapsable={false} style={[styles.layer, createFrameStyle(panelRect)]}>
        {widgets.map((widget) => (
          <CanvasWidget
            key={widget.id}
            widget={widget}
            panelBackground={panel.background}
            zoom={viewport.zoom}
            visibleRect={visibleRect}
            {...widgetProps}
          />
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
