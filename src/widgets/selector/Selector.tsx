// Draws a row of segments, with the one that was read back filled.
import type { ReactElement } from 'react';
import { formatNumber } from '../../domain/formatNumber';
import { Box } from '../drawing/Box';
import { insetRect } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import { selectTextColor } from '../drawing/palette';
import { findState } from '../reading/describeReading';
import type { WidgetComponentProps } from '../widgetComponent';
import { SEGMENT_INSET } from './definition';

export function Selector(content: WidgetComponentProps<'selector'>): ReactElement | null {
  const {
    widget: { props, w },
    body,
    palette,
    reading,
    detailScale,
    valueText,
    source,
  } = content;
  if (reading.quality === 'Bad') return null;
  const row = {
    x: SEGMENT_INSET,
    y: body.y + detailScale,
    w: w - 2 * SEGMENT_INSET,
    h: body.h - detailScale,
  };
  const segmentWidth = row.w / props.states.length;
  const segments = props.states.map((state, index) => ({
    state,
    rect: insetRect({ ...row, x: row.x + index * segmentWidth, w: segmentWidth }, 3),
  }));
  // Only a Good value selects a segment. Any other is written above the row.
  const activeState =
    reading.quality === 'Good' ? findState(props.states, reading.value) : undefined;
  const activeSegment = segments.find(({ state }) => state === activeState);
  const activeColor = activeState?.color ?? palette.primary;
  return (
    <>
      <Box
        {...row}
        radius={10 * detailScale}
        fill={palette.track}
        stroke={reading.isPressed ? palette.fill : undefined}
      />
      {activeSegment && (
        <Box {...activeSegment.rect} radius={7.5 * detailScale} fill={activeColor} />
      )}
      {segments.map(({ state, rect }) => (
        <FittedText
          key={state.value}
          {...insetRect(rect, 3, 0)}
          text={state.text || formatNumber(state.value, undefined, source.decimalSeparator)}
          color={
            state === activeState
              ? selectTextColor(activeColor)
              : (props.textColor ?? palette.value)
          }
          maxFontSize={props.fontSize ?? 14 * detailScale}
          weight="semibold"
          align="center"
          overflow="wrap"
        />
      ))}
      {!activeState && (
        <FittedText
          x={w * 0.7}
          y={Math.max(0, body.y - 17 * detailScale)}
          w={w * 0.3 - 28 * detailScale}
          h={15 * detailScale}
          text={valueText}
          color={palette.text}
          maxFontSize={12 * detailScale}
          weight="bold"
          align="right"
        />
      )}
    </>
  );
}
