// Text that shrinks to fit its rectangle, centered vertically. Too small to read, it is a bar.
import { memo, useContext, type ReactElement } from 'react';
import { intersectRects, type Rect } from '../../domain/geometry';
import type { fonts } from '../../theme/tokens';
import { Box } from './Box';
import { DrawingContext } from './DrawingContext';
import { StyledText, TextContentContext } from './StyledText';
import { fitParagraph, LINE_HEIGHT, measureText, truncateText } from './textMetrics';

const MIN_TEXT_SCREEN_SIZE = 3;
const MIN_BAR_SCREEN_SIZE = 1.5;
const MIN_TRUNCATED_FRACTION = 0.8;
const WIDTH_MARGIN = 1.25;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

interface FittedTextProps extends Rect {
  text: string;
  color: string;
  maxFontSize: number;
  weight?: keyof typeof fonts;
  align?: keyof typeof ALIGNMENT_FRACTIONS;
  /** A number must use shrink, the default: with digits cut off it would be a wrong value. */
  overflow?: 'shrink' | 'truncate' | 'wrap';
  /** A smaller text after the main one, such as a unit. */
  suffix?: string;
  suffixColor?: string;
  suffixScale?: number;
}

function fitLines(props: FittedTextProps): { lines: string[]; fontSize: number } {
  const { text, w, h, overflow, suffix, suffixScale = 0.5 } = props;
  if (overflow === 'wrap') return fitParagraph(text, w, h, props.maxFontSize);
  const maxFontSize = Math.min(props.maxFontSize, h / LINE_HEIGHT);
  const widthEm = measureText(text) + (suffix ? measureText(`  ${suffix}`) * suffixScale : 0);
  const fontSize = Math.min(maxFontSize, w / widthEm);
  const minFontSize = maxFontSize * MIN_TRUNCATED_FRACTION;
  if (overflow !== 'truncate' || fontSize >= minFontSize) return { lines: [text], fontSize };
  return { lines: [truncateText(text, w / minFontSize)], fontSize: minFontSize };
}

export const FittedText = memo(function FittedText(props: FittedTextProps): ReactElement | null {
  const { x, y, w, h, text, color, weight = 'medium', align = 'left' } = props;
  const { suffix, suffixColor, suffixScale = 0.5, overflow = 'shrink' } = props;
  const { scale, cropRect } = useContext(DrawingContext);
  if (!text || w <= 0 || h <= 0 || props.maxFontSize * scale < MIN_BAR_SCREEN_SIZE) return null;

  const { lines, fontSize } = fitLines(props);
  const screenSize = fontSize * scale;
  const lineWidth = Math.max(...lines.map(measureText)) * fontSize;
  if (screenSize < MIN_TEXT_SCREEN_SIZE) {
    const barWidth = lineWidth * 0.9;
    const barX = x + (w - barWidth) * ALIGNMENT_FRACTIONS[align];
    const barY = y + (h - fontSize * 0.6) / 2;
    return <Box x={barX} y={barY} w={barWidth} h={fontSize * 0.6} fill={`${color}80`} />;
  }

  // iOS gives a Text a bitmap of its layout size, so it is no wider than its content needs.
  const textWidth = Math.min(
    w,
    (lineWidth + measureText(suffix ?? '') * fontSize) * WIDTH_MARGIN + fontSize,
  );
  const textHeight = lines.length * fontSize * LINE_HEIGHT;
  const textRect = {
    x: x + (w - textWidth) * ALIGNMENT_FRACTIONS[align],
    y: y + (h - textHeight) / 2,
    w: textWidth,
    h: textHeight,
  };
  if (cropRect && !intersectRects(textRect, cropRect)) return null;

  return (
    <TextContentContext value={lines.join('\n')}>
      <StyledText
        left={textRect.x * scale}
        top={textRect.y * scale}
        width={textWidth * scale}
        fontSize={screenSize}
        lineCount={lines.length}
        color={color}
        weight={weight}
        align={align}
        hasTabularFigures={overflow === 'shrink'}
        suffix={suffix}
        suffixColor={suffixColor}
        suffixScale={suffixScale}
      />
    </TextContentContext>
  );
});
