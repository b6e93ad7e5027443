// The zoom and crop of one widget. Its parts are laid out in panel pixels from its own corner.
import { createContext } from 'react';
import type { ViewStyle } from 'react-native';
import type { Rect } from '../../domain/geometry';

export interface DrawingSurface {
  scale: number;
  /** No Svg is laid out beyond this part of the widget. */
  cropRect?: Rect;
}

export const DrawingContext = createContext<DrawingSurface>({ scale: 1 });

export function createRectStyle(
  { x, y, w, h }: Rect,
  scale: number,
): Pick<ViewStyle, 'position' | 'left' | 'top' | 'width' | 'height'> {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: Math.max(0, w * scale),
    height: Math.max(0, h * scale),
  };
}

export function insetRect({ x, y, w, h }: Rect, insetX: number, insetY = insetX): Rect {
  return { x: x + insetX, y: y + insetY, w: w - 2 * insetX, h: h - 2 * insetY };
}

export function createSquare(centerX: number, centerY: number, side: number): Rect {
  return { x: centerX - side / 2, y: centerY - side / 2, w: side, h: side };
}
