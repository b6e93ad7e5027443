// Draws a switch. Its thumb is in the middle while the value is neither on nor off.
import type { ReactElement } from 'react';
import { Box } from '../drawing/Box';
import { createSquare } from '../drawing/DrawingContext';
import { ValueText } from '../drawing/ValueText';
import { getDrawnState } from '../reading/describeReading';
import type { WidgetComponentProps } from '../widgetComponent';

const THUMB_FRACTIONS = { off: 0, neither: 0.5, on: 1 };
const TRACK_ASPECT_RATIO = 1.75;

export function Switch(content: WidgetComponentProps<'switch'>): ReactElement | null {
  const {
    widget: { props },
    body,
    palette,
    reading,
    detailScale,
  } = content;
  if (reading.quality === 'Bad') return null;
  const state = getDrawnState(reading, props);
  const h = Math.min(30 * detailScale, body.h, (body.w * 0.55) / TRACK_ASPECT_RATIO);
  const w = h * TRACK_ASPECT_RATIO;
  const track = { x: body.x + body.w - w, y: body.y + (body.h - h) / 2, w, h };
  const thumbX = track.x + h / 2 + (w - h) * THUMB_FRACTIONS[state];
  const isNeither = state === 'neither';
  const trackColor =
    state === 'on' ? (props.onColor ?? palette.primary) : (props.offColor ?? palette.idle);
  return (
    <>
      <ValueText
        content={content}
        rect={{ ...body, w: body.w - w - 4 }}
        defaultFontSize={17 * detailScale}
      />
      <Box
        {...track}
        radius={h}
        fill={isNeither ? undefined : trackColor}
        stroke={isNeither ? palette.caption : undefined}
        strokeWidth={1.5}
        isDashed={isNeither}
      />
      <Box
        {...createSquare(thumbX, track.y + h / 2, h * (reading.isPressed || isNeither ? 0.6 : 0.8))}
        radius={h}
        fill={isNeither ? palette.caption : '#ffffff'}
      />
    </>
  );
}
