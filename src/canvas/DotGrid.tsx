// The design grid: rows of dots as dashed lines in one path, never larger than the screen.
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Rect } from '../domain/geometry';
import { toPanelRect, toScreenPoint, type Viewport } from './viewport';

const GRID_STEP = 8;
const MIN_DOT_DISTANCE = 12;

interface DotGridProps {
  viewport: Viewport;
  /** The part of the panel that is on screen, in screen coordinates. */
  screenRect: Rect;
  color: string;
}

export function DotGrid({ viewport, screenRect, color }: DotGridProps): ReactElement {
  const doublingCount = Math.ceil(Math.log2(MIN_DOT_DISTANCE / (GRID_STEP * viewport.zoom)));
  const step = GRID_STEP * 2 ** Math.max(0, doublingCount);
  const dotDistance = step * viewport.zoom;
  const { x, y } = toPanelRect(viewport, screenRect);
  const firstDot = toScreenPoint(viewport, {
    x: Math.floor(x / step) * step,
    y: Math.floor(y / step) * step,
  });
  const rows = Array.from(
    { length: Math.ceil(screenRect.h / dotDistance) + 1 },
    (_, index) =>
      `M${firstDot.x - screenRect.x} ${firstDot.y - screenRect.y + index * dotDistance}H${screenRect.w}`,
  );
  return (
    <Svg aria-hidden width={screenRect.w} height={screenRect.h}>
      <Path
        d={rows.join('')}
        stroke={color}
        strokeOpacity={0.55}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeDasharray={[0.1, dotDistance - 0.1]}
      />
    </Svg>
  );
}
