// Draws a push button. A toggle is filled while on, and names its state.
import type { ReactElement } from 'react';
import { ButtonFace } from '../drawing/ButtonFace';
import { getDrawnState } from '../reading/describeReading';
import type { WidgetComponentProps } from '../widgetComponent';

export function PushButton(content: WidgetComponentProps<'button'>): ReactElement {
  const {
    widget: { props },
    reading,
    valueText,
  } = content;
  const isFilled =
    props.buttonMode === 'toggle'
      ? getDrawnState(reading, props) === 'on'
      : props.variant === 'filled';
  return <ButtonFace content={content} isFilled={isFilled} detail={valueText} />;
}
