// An Svg in the widget's coordinates. It covers only the visible part of its rectangle, because
// react-native-svg allocates a bitmap of its layout size.
import { useContext, type ReactElement, type ReactNode } from 'react';
import Svg from 'react-native-svg';
import { intersectRects, type Rect } from '../../domain/geometry';
import { createRectStyle, DrawingContext } from './DrawingContext';

export function Drawing({
  children,
  ...rect
}: Rect & { children: ReactNode }): ReactElement | null {
  const { scale, cropRect } = useContext(DrawingContext);
  const area = intersectRects(rect, cropRect ?? rect);
  if (!area) return null;
  return (
    <Svg
      width={area.w * scale}
      height={area.h * scale}
      viewBox={`${area.x} ${area.y} ${area.w} ${area.h}`}
      style={createRectStyle(area, scale)}
    >
      {children}
    </Svg>
  );
}
