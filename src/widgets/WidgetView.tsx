// Draws one widget.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Rect } from '../domain/geometry';
import type { Widget } from './definitions';

export interface WidgetViewProps {
  widget: Widget;
  panelBackground: string;
  scale: number;
  /** The part of the panel to draw, in panel pixels. Omit it for a widget that fits the screen. */
  visibleRect?: Rect;
}

export const WidgetView = memo(function WidgetView({
  widget,
  scale,
}: WidgetViewProps): ReactElement {
  return <View style={{ width: widget.w * scale, height: widget.h * scale, borderWidth: 1 }} />;
});
