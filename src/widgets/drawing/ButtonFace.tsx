// The face of a push button or a navigation button.
import type { ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import { CARD_RADIUS } from '../frame/layoutWidget';
import type { WidgetComponentProps } from '../widgetComponent';
import { Box } from './Box';
import { createSquare, insetRect } from './DrawingContext';
import { FittedText } from './FittedText';
import { Glyph } from './Glyph';
import { ensureContrast, mixColors, selectTextColor } from './palette';

interface ButtonFaceProps {
  content: WidgetComponentProps<'button'> | WidgetComponentProps<'navigationButton'>;
  isFilled: boolean;
  icon?: IconName;
  /** A second, smaller line. */
  detail?: string;
}

export function ButtonFace({ content, isFilled, icon, detail }: ButtonFaceProps): ReactElement {
  const { widget, body, caption, palette, reading, detailScale } = content;
  const { fillColor, textColor, fontSize = 15 * Math.max(1, detailScale) } = widget.props;
  const restingFill = isFilled ? (fillColor ?? palette.primary) : palette.card;
  const outlinedTextColor = fillColor ? ensureContrast(fillColor, restingFill) : palette.text;
  const color = textColor ?? (isFilled ? selectTextColor(restingFill) : outlinedTextColor);
  const face = reading.isPressed ? insetRect(body, 1.5) : body;
  const iconSize = icon ? Math.min(20 * Math.max(1, detailScale), body.w / 4, body.h * 0.8) : 0;
  const textRect = insetRect(body, Math.min(8, body.w / 10), body.h / 12);
  const textWidth = textRect.w - iconSize * 0.85;
  const blockHeight = detail ? Math.min(textRect.h, fontSize * 2.5) : textRect.h;
  const blockY = (body.h - blockHeight) / 2;

  return (
    <>
      <Box
        {...face}
        radius={Math.min(CARD_RADIUS * Math.max(1, detailScale), body.h / 4)}
        fill={reading.isPressed ? mixColors(restingFill, color, 0.24) : restingFill}
        stroke={isFilled ? undefined : (fillColor ?? palette.idle)}
      />
      <FittedText
        {...textRect}
        w={textWidth}
        y={blockY}
        h={blockHeight * (detail ? 0.6 : 1)}
        text={caption}
        color={color}
        maxFontSize={fontSize}
        weight="semibold"
        align="center"
        overflow="wrap"
      />
      {detail ? (
        <FittedText
          {...textRect}
          y={blockY + blockHeight * 0.6}
          h={blockHeight * 0.4}
          text={detail}
          color={color}
          maxFontSize={fontSize * 0.8}
          align="center"
        />
      ) : null}
      {icon && (
        <Glyph
          {...createSquare(body.w - iconSize * 0.85, body.h / 2, iconSize)}
          name={icon}
          color={isFilled ? color : palette.caption}
        />
      )}
    </>
  );
}
