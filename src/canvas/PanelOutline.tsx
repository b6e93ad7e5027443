// A panel's widgets as plain shapes in a single path. It is cheap at any widget count, and it has
// no value or state that could be taken for a live one.
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Rect, Size } from '../domain/geometry';

/** A slate that shows on a light and on a dark panel. */
export const PANEL_MARK_COLOR = '#8494ab';
const CORNER_RADIUS = 10;

interface PanelOutlineProps extends Size {
  rects: readonly Rect[];
  scale: number;
}

function createRoundedRectPath({ x, y, w, h }: Rect): string {
  const r = Math.min(CORNER_RADIUS, w / 2, h / 2);
  return (
    `M${x + r} ${y}h${w - 2 * r}q${r} 0 ${r} ${r}v${h - 2 * r}q0 ${r} ${-r} ${r}` +
    `h${2 * r - w}q${-r} 0 ${-r} ${-r}v${2 * r - h}q0 ${-r} ${r} ${-r}z`
  );
}

export const PanelOutline = memo(function PanelOutline({
  rects,
  scale,
  w,
  h,
}: PanelOutlineProps): ReactElement {
  return (
    <Svg aria-hidden width={w} height={h} viewBox={`0 0 ${w / scale} ${h / scale}`}>
      <Path
        d={rects.map(createRoundedRectPath).join('')}
        fill={PANEL_MARK_COLOR}
        fillOpacity={0.18}
        stroke={PANEL_MARK_COLOR}
        strokeOpacity={0.4}
        strokeWidth={1 / scale}
      />
    </Svg>
  );
});
