// A widget's value with its unit, in the color of the threshold that it has reached.
import type { ReactElement } from 'react';
import type { Rect } from '../../domain/geometry';
import type { WidgetContent } from '../widgetComponent';
import { FittedText } from './FittedText';
import { ensureContrast } from './palette';

interface ValueTextProps {
  rect: Rect;
  content: WidgetContent & { widget: { props: { textColor?: string; fontSize?: number } } };
  /** Applies unless the widget has its own font size. */
  defaultFontSize: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
  isUnitVisible?: boolean;
}

export function ValueText(props: ValueTextProps): ReactElement {
  const { rect, content, defaultFontSize, align, isUnitVisible = true } = props;
  const { widget, reading, valueText, unit, palette, background, detailScale } = content;
  const stateColor = props.color ?? reading.threshold?.color;
  const fontSize = widget.props.fontSize ?? defaultFontSize;
  return (
    <FittedText
      {...rect}
      text={valueText}
      color={
        stateColor
          ? ensureContrast(stateColor, background)
          : (widget.props.textColor ?? palette.value)
      }
      maxFontSize={fontSize}
      weight="bold"
      align={align}
      overflow={typeof reading.value === 'string' ? 'wrap' : 'shrink'}
      suffix={isUnitVisible ? unit : undefined}
      suffixColor={palette.caption}
      suffixScale={fontSize < 22 * detailScale ? 0.66 : 0.5}
    />
  );
}
