// Draws a lamp: lit with a halo, an empty ring when off, and a dashed ring when neither.
import type { ReactElement } from 'react';
import { Box } from '../drawing/Box';
import { createSquare, insetRect } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import { mixColors } from '../drawing/palette';
import { ValueText } from '../drawing/ValueText';
import { getDrawnState } from '../reading/describeReading';
import type { WidgetComponentProps } from '../widgetComponent';

export function Lamp(content: WidgetComponentProps<'lamp'>): ReactElement | null {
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
  const state = getDrawnState(reading, props);
  const hasText = body.w >= body.h * 1.6;
  const side = Math.min(body.w, body.h, hasText ? 34 * detailScale : Infinity);
  const halo = createSquare(body.x + (hasText ? side : body.w) / 2, body.y + body.h / 2, side);
  const lens = insetRect(halo, side * 0.16);
  const onColor = props.onColor ?? palette.fill;
  const textOffset = side * 1.22;
  return (
    <>
      {state === 'on' && (
        <Box {...halo} radius={side} fill={mixColors(background, onColor, 0.24)} />
      )}
      <Box
        {...lens}
        radius={side}
        fill={{ on: onColor, off: props.offColor, neither: undefined }[state]}
        stroke={{ on: undefined, off: palette.idle, neither: palette.caption }[state]}
        strokeWidth={side / 16}
        isDashed={state === 'neither'}
      />
      {hasText && (
        <ValueText
          content={content}
          rect={{ ...body, x: body.x + textOffset, w: body.w - textOffset }}
          defaultFontSize={17 * detailScale}
        />
      )}
      {!hasText && state === 'neither' && (
        <FittedText
          {...insetRect(lens, side / 10)}
          text={valueText}
          color={palette.text}
          maxFontSize={side / 3}
          align="center"
        />
      )}
    </>
  );
}
