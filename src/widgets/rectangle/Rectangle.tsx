// Draws a rectangle.
import type { ReactElement } from 'react';
import { Box } from '../drawing/Box';
import type { WidgetComponentProps } from '../widgetComponent';

export function Rectangle({
  widget: { props },
  body,
  palette,
}: WidgetComponentProps<'rectangle'>): ReactElement {
  return (
    <Box
      {...body}
      radius={props.cornerRadius}
      fill={props.isFilled ? (props.fillColor ?? palette.card) : undefined}
      stroke={props.borderColor ?? palette.border}
      strokeWidth={props.borderWidth}
    />
  );
}
