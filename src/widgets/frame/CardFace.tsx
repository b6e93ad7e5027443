// A widget's card and caption. A new value leaves both as they are, so they render apart from it.
import { memo, type ReactElement } from 'react';
import type { Size } from '../../domain/geometry';
import { Box } from '../drawing/Box';
import { FittedText } from '../drawing/FittedText';
import type { Palette } from '../drawing/palette';
import { CAPTION_FONT_SIZE, type WidgetLayout } from './layoutWidget';

interface CardFaceProps extends Size, Omit<WidgetLayout, 'body'> {
  radius: number;
  palette: Palette;
  /** Absent if the widget has no card. */
  fill?: string;
  alarmColor?: string;
  caption: string;
  /** The x at which markers begin. */
  captionEndX: number;
}

export const CardFace = memo(function CardFace(props: CardFaceProps): ReactElement {
  const { w, h, radius, palette, fill, alarmColor, captionRect } = props;
  return (
    <>
      {fill && (
        <Box
          x={0}
          y={0}
          w={w}
          h={h}
          radius={radius}
          fill={fill}
          stroke={alarmColor ?? palette.border}
          strokeWidth={alarmColor ? 2 : 1}
        />
      )}
      {captionRect && (
        <FittedText
          {...captionRect}
          w={Math.min(captionRect.w, props.captionEndX - captionRect.x)}
          text={props.caption}
          color={palette.caption}
          maxFontSize={CAPTION_FONT_SIZE * props.detailScale}
          overflow="truncate"
        />
      )}
    </>
  );
});
