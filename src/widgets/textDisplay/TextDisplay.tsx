// Draws the text of a String tag.
import type { ReactElement } from 'react';
import { ValueText } from '../drawing/ValueText';
import type { WidgetComponentProps } from '../widgetComponent';

export function TextDisplay(content: WidgetComponentProps<'textDisplay'>): ReactElement {
  return (
    <ValueText content={content} rect={content.body} defaultFontSize={18 * content.detailScale} />
  );
}
