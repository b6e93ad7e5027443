// Draws a static text, wrapped and shrunk to fit.
import type { ReactElement } from 'react';
import { Box } from '../drawing/Box';
import { insetRect } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import { selectPalette } from '../drawing/palette';
import type { WidgetComponentProps } from '../widgetComponent';

const FONT_SIZE_PER_HEIGHT = 0.6;

export function Label({
  widget: { props },
  body,
  background,
}: WidgetComponentProps<'label'>): ReactElement {
  const padding = props.backgroundColor ? Math.min(8, body.w / 8) : 0;
  return (
    <>
      {props.backgroundColor && <Box {...body} radius={6} fill={props.backgroundColor} />}
      <FittedText
        {...insetRect(body, padding, 0)}
        text={props.text}
        color={props.textColor ?? selectPalette(props.backgroundColor ?? background).text}
        maxFontSize={props.fontSize ?? body.h * FONT_SIZE_PER_HEIGHT}
        weight={props.fontWeight}
        align={props.textAlign}
        overflow="wrap"
      />
    </>
  );
}
