// A rounded rectangle. It is a plain view, which costs far less than an Svg.
import { memo, useContext, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Rect } from '../../domain/geometry';
import { createRectStyle, DrawingContext } from './DrawingContext';

const MIN_BORDER_WIDTH = 0.5;

interface BoxProps extends Rect {
  radius?: number;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  isDashed?: boolean;
  /** Clipped to the box, and positioned from its corner. */
  children?: ReactNode;
}

export const Box = memo(function Box(props: BoxProps): ReactElement {
  const { w, h, radius = 0, fill, stroke, strokeWidth = 1, isDashed, children } = props;
  const { scale } = useContext(DrawingContext);
  // Only the properties in use are set: each one costs time on every change of a gauge.
  const style: ViewStyle = createRectStyle(props, scale);
  if (radius > 0) style.borderRadius = Math.max(0, Math.min(radius, w / 2, h / 2)) * scale;
  if (fill) style.backgroundColor = fill;
  if (stroke && strokeWidth > 0) {
    style.borderColor = stroke;
    style.borderWidth = Math.max(strokeWidth * scale, MIN_BORDER_WIDTH);
  }
  if (isDashed) style.borderStyle = 'dashed';
  if (children) style.overflow = 'hidden';
  return <View style={style}>{children}</View>;
});
