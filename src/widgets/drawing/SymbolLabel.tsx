// The line under a process symbol. A long caption is cut before the state is.
import type { ReactElement } from 'react';
import type { Rect } from '../../domain/geometry';
import { FittedText } from './FittedText';
import { measureText, truncateText } from './textMetrics';

interface SymbolLabelProps {
  rect: Rect;
  caption: string;
  stateText: string;
  color: string;
  fontSize: number;
}

const MIN_FONT_FRACTION = 0.85;

export function SymbolLabel({
  rect,
  caption,
  stateText,
  color,
  fontSize,
}: SymbolLabelProps): ReactElement {
  const captionWidthEm = rect.w / (fontSize * MIN_FONT_FRACTION) - measureText(` ${stateText}`);
  const shortCaption = captionWidthEm > 2 ? truncateText(caption, captionWidthEm) : '';
  return (
    <FittedText
      {...rect}
      text={`${shortCaption} ${stateText}`.trim()}
      color={color}
      maxFontSize={fontSize}
      align="center"
      overflow="wrap"
    />
  );
}
