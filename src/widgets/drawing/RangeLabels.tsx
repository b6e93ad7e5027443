// The two ends of a gauge's range, as small numbers.
import type { ReactElement } from 'react';
import { formatNumber } from '../../domain/formatNumber';
import type { Rect } from '../../domain/geometry';
import type { WidgetContent } from '../widgetComponent';
import { FittedText } from './FittedText';

type Alignment = 'left' | 'center' | 'right';

interface RangeLabelsProps {
  content: WidgetContent & { widget: { props: { min: number; max: number } } };
  minRect: Rect & { align: Alignment };
  maxRect: Rect & { align: Alignment };
}

export function RangeLabels({ content, minRect, maxRect }: RangeLabelsProps): ReactElement {
  const { widget, palette, source, detailScale } = content;
  const textProps = { color: palette.caption, maxFontSize: 10 * detailScale };
  const formatLimit = (limit: number): string =>
    formatNumber(limit, undefined, source.decimalSeparator);
  return (
    <>
      <FittedText {...minRect} {...textProps} text={formatLimit(widget.props.min)} />
      <FittedText {...maxRect} {...textProps} text={formatLimit(widget.props.max)} />
    </>
  );
}
