// Draws a button that opens another panel.
import type { ReactElement } from 'react';
import { ButtonFace } from '../drawing/ButtonFace';
import type { WidgetComponentProps } from '../widgetComponent';

export function NavigationButton(content: WidgetComponentProps<'navigationButton'>): ReactElement {
  const { variant, targetPanelId } = content.widget.props;
  return (
    <ButtonFace
      content={content}
      isFilled={variant === 'filled'}
      icon={targetPanelId ? 'chevron-right' : 'link-off'}
    />
  );
}
