// A rounded rectangle. It is a plain view, which costs far less than an Svg.
import { memo, useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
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
  return (
    <View
      style={{
        ...createRectStyle(props, scale),
        borderRadius: Math.max(0, Math.min(radius, w / 2, h / 2)) * scale,
        backgroundColor: fill,
        borderColor: stroke,
        borderWidth: stroke && strokeWidth ? Math.max(strokeWidth * scale, MIN_BORDER_WIDTH) : 0,
        borderStyle: isDashed ? 'dashed' : 'solid',
        overflow: children ? 'hidden' : 'visible',
      }}
    >
      {children}
    </View>
  );
});
