// One widget on the canvas. It follows its own preview rectangle, and draws nothing while off screen.
import { useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { intersectRects, type Rect } from '../domain/geometry';
import type { Observable } from '../domain/observable';
import type { Widget } from '../widgets/definitions';
import { WidgetView } from '../widgets/WidgetView';

export interface CanvasWidgetProps {
  widget: Widget;
  panelBackground: string;
  zoom: number;
  /** The screen, in panel pixels. */
  visibleRect: Rect;
  previewRects: Observable<ReadonlyMap<string, Rect>>;
  /** A screen reader's double tap. */
  onActivate?(widget: Widget): void;
}

export function CanvasWidget(props: CanvasWidgetProps): ReactElement | null {
  const { widget, panelBackground, zoom, visibleRect, previewRects, onActivate } = props;
  const previewRect = useSyncExternalStore(previewRects.subscribe, () =>
    previewRects.get().get(widget.id),
  );
  const rect = previewRect ?? widget;
  const { x, y, w, h } = rect;
  const isOversized = w > visibleRect.w || h > visibleRect.h;
  // A move only changes the position of the frame, unless it also changes the widget's crop.
  const isRedrawn = isOversized || w !== widget.w || h !== widget.h;
  const previewWidget = useMemo(() => ({ ...widget, x, y, w, h }), [widget, x, y, w, h]);

  if (!intersectRects(rect, visibleRect)) return null;
  return (
    <View collapsable={false} style={[styles.frame, { left: x * zoom, top: y * zoom }]}>
      <WidgetView
        widget={isRedrawn ? previewWidget : widget}
        panelBackground={panelBackground}
        scale={zoom}
        onActivate={onActivate}
        visibleRect={isOversized ? visibleRect : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute' } });
