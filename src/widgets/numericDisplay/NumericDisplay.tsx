// Draws a number with its unit.
import type { ReactElement } from 'react';
import { ValueText } from '../drawing/ValueText';
import type { WidgetComponentProps } from '../widgetComponent';

export function NumericDisplay(content: WidgetComponentProps<'numericDisplay'>): ReactElement {
  return (
    <ValueText content={content} rect={content.body} defaultFontSize={content.body.h * 0.72} />
  );
}
