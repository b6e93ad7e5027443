// One widget on the canvas. It follows its own preview rectangle, and draws nothing while off screen.
import { memo, useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { intersectRects, type Rect } from '../domain/geometry';
import type { Observable } from '../domain/observable';
import { useObservable } from '../hooks/useObservable';
import type { Widget } from '../widgets/definitions';
import type { WidgetDataSource } from '../widgets/WidgetDataSource';
import { WidgetView } from '../widgets/WidgetView';

export interface CanvasWidgetProps {
  widget: Widget;
  panelBackground: string;
  zoom: number;
  /** The screen, in panel pixels. */
  visibleRect: Rect;
  previewRects: Observable<ReadonlyMap<string, Rect>>;
  /** Null until the widget's batch is drawn. */
  dataSource: Observable<WidgetDataSource | null>;
}

export const CanvasWidget = memo(function CanvasWidget(
  props: CanvasWidgetProps,
): ReactElement | null {
  const { widget, panelBackground, zoom, visibleRect, previewRects } = props;
  const source = useObservable(props.dataSource);
  const previewRect = useSyncExternalStore(previewRects.subscribe, () =>
    previewRects.get().get(widget.id),
  );
  const rect = previewRect ?? widget;
  const { x, y, w, h } = rect;
  const isOversized = w > visibleRect.w || h > visibleRect.h;
  const drawnWidget = useMemo(
    () => (w === widget.w && h === widget.h ? widget : { ...widget, w, h }),
    [widget, w, h],
  );

  if (!source || !intersectRects(rect, visibleRect)) return null;
  return (
    <WidgetView
      widget={drawnWidget}
      x={x}
      y={y}
      panelBackground={panelBackground}
      scale={zoom}
      source={source}
      visibleRect={isOversized ? visibleRect : undefined}
    />
  );
});
