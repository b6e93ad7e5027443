// Draws the text of the current state on its color. A value with no state shows its number.
import type { ReactElement } from 'react';
import { Box } from '../drawing/Box';
import { createSquare, insetRect } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import { ensureContrast, mixColors } from '../drawing/palette';
import { findState } from '../reading/describeReading';
import type { WidgetComponentProps } from '../widgetComponent';

export function StateText(content: WidgetComponentProps<'stateText'>): ReactElement | null {
  const {
    widget: { props },
    body,
    palette,
    background,
    reading,
    detailScale,
    valueText,
  } = content;
  if (reading.quality === 'Bad') return null;
  const state = findState(props.states, reading.value);
  const color = state?.color ?? palette.caption;
  const badge = insetRect({ ...body, y: body.y + detailScale }, 0, 2 * detailScale);
  const fill = state ? mixColors(background, color, 0.16) : background;
  const dotSize = Math.min(9 * detailScale, badge.w / 10, badge.h / 2);
  return (
    <>
      <Box
        {...badge}
        radius={8 * detailScale}
        fill={fill}
        stroke={state ? undefined : palette.idle}
        isDashed={!state}
      />
      {state && (
        <Box
          {...createSquare(badge.x + dotSize * 1.6, badge.y + badge.h / 2, dotSize)}
          radius={dotSize}
          fill={color}
        />
      )}
      <FittedText
        {...badge}
        x={badge.x + dotSize * 2.9}
        w={badge.w - dotSize * 3.5}
        text={valueText}
        color={props.textColor ?? ensureContrast(color, fill)}
        maxFontSize={props.fontSize ?? 16 * detailScale}
        weight="bold"
      />
    </>
  );
}
