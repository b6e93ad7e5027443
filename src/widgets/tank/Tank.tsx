// Draws a tank. Its value sits in the liquid, or above it when the level is low.
import type { ReactElement } from 'react';
import { Box } from '../drawing/Box';
import { FittedText } from '../drawing/FittedText';
import { selectTextColor } from '../drawing/palette';
import { calculateFraction } from '../reading/thresholds';
import type { WidgetComponentProps } from '../widgetComponent';
import { SymbolLabel } from '../drawing/SymbolLabel';

const MIN_LABELED_HEIGHT = 64;

export function Tank(content: WidgetComponentProps<'tank'>): ReactElement {
  const {
    widget: { props, w, h },
    reading,
    palette,
    caption,
    valueText,
    unit,
    detailScale,
    source,
  } = content;
  const labelHeight = props.isCaptionVisible && h >= MIN_LABELED_HEIGHT ? 18 * detailScale : 0;
  const vessel = { x: 0, y: 0, w, h: h - labelHeight };
  const radius = Math.min(w, vessel.h) * (props.rotation % 180 === 0 ? 0.22 : 0.5);
  const fraction = typeof reading.value === 'number' ? calculateFraction(reading.value, props) : 0;
  const liquidHeight = vessel.h * fraction;
  const liquidColor = reading.threshold?.color ?? props.fillColor ?? palette.fill;
  const isFaulted = reading.fault === 'active';

  const fontSize = Math.min(props.fontSize ?? w * 0.26, vessel.h * 0.2);
  const textHeight = fontSize * (unit ? 1.9 : 1.25);
  const isTextInLiquid = fraction >= 0.5;
  const textCenterY = vessel.h * (isTextInLiquid ? 0.74 : 0.27);
  const textRect = { x: w * 0.1, y: textCenterY - textHeight / 2, w: w * 0.8, h: fontSize * 1.25 };
  const textColor =
    props.textColor ?? (isTextInLiquid ? selectTextColor(liquidColor) : palette.value);
  return (
    <>
      <Box
        {...vessel}
        radius={radius}
        fill={reading.quality === 'Bad' ? palette.card : palette.track}
      >
        <Box x={0} y={vessel.h - liquidHeight} w={w} h={liquidHeight} fill={liquidColor} />
        {props.thresholds.map(({ value, color }, index) => (
          <Box
            key={index}
            x={w * 0.83}
            y={vessel.h * (1 - calculateFraction(value, props)) - 1.5 * detailScale}
            w={w * 0.17}
            h={3 * detailScale}
            fill={color}
          />
        ))}
      </Box>
      <Box
        {...vessel}
        radius={radius}
        stroke={isFaulted ? palette.danger : palette.idle}
        strokeWidth={2 * detailScale}
      />
      <FittedText
        {...textRect}
        text={valueText}
        color={textColor}
        maxFontSize={fontSize}
        weight="bold"
        align="center"
      />
      <FittedText
        {...textRect}
        y={textRect.y + textRect.h}
        h={fontSize * 0.65}
        text={valueText && unit}
        color={textColor}
        maxFontSize={fontSize / 2}
        align="center"
      />
      {labelHeight > 0 && (
        <SymbolLabel
          rect={{ x: 0, y: vessel.h + 2, w, h: labelHeight - 2 }}
          caption={caption}
          stateText={isFaulted ? source.translate('widgets.states.fault') : ''}
          color={isFaulted ? palette.danger : palette.caption}
          fontSize={11.5 * detailScale}
        />
      )}
    </>
  );
}
