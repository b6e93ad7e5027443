// The caption and legend above a trend. A series without a value is marked with "?".
import type { ReactElement } from 'react';
import type { Rect } from '../../domain/geometry';
import { Box } from '../drawing/Box';
import { createSquare } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import type { Palette } from '../drawing/palette';
import { measureText } from '../drawing/textMetrics';
import { CAPTION_FONT_SIZE } from '../frame/layoutWidget';
import type { TrendSeries } from './useTrendSeries';

interface TrendLegendProps {
  rect: Rect;
  caption: string;
  series: readonly TrendSeries[];
  palette: Palette;
  detailScale: number;
}

const MAX_LEGEND_FRACTION = 0.74;

export function TrendLegend({
  rect,
  caption,
  series,
  palette,
  detailScale,
}: TrendLegendProps): ReactElement {
  const fontSize = 11 * detailScale;
  const dotSpace = 20 * detailScale;
  const entries = series.map(({ name, color, isBad }) => {
    const text = isBad ? `? ${name}` : name;
    return { text, color, width: dotSpace + measureText(text) * fontSize };
  });
  const naturalWidth = entries.reduce((sum, entry) => sum + entry.width, 0);
  const legendWidth = Math.min(naturalWidth, rect.w * (caption ? MAX_LEGEND_FRACTION : 1));
  const widths = entries.map((entry) => (entry.width * legendWidth) / naturalWidth);
  return (
    <>
      <FittedText
        {...rect}
        w={rect.w - legendWidth}
        text={caption}
        color={palette.caption}
        maxFontSize={CAPTION_FONT_SIZE * detailScale}
        overflow="truncate"
      />
      {entries.flatMap(({ text, color }, index) => {
        const x = rect.x + rect.w - widths.slice(index).reduce((sum, width) => sum + width, 0);
        return [
          <Box
            key={`dot${index}`}
            {...createSquare(x + dotSpace * 0.55, rect.y + rect.h / 2, 8 * detailScale)}
            radius={dotSpace}
            fill={color}
          />,
          <FittedText
            key={`name${index}`}
            {...rect}
            x={x + dotSpace}
            w={(widths[index] ?? 0) - dotSpace}
            text={text}
            color={palette.caption}
            maxFontSize={fontSize}
            overflow="truncate"
          />,
        ];
      })}
    </>
  );
}
