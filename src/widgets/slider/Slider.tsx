// Draws a slider. The fill and the number are the value that was read back; only the thumb follows a finger.
import type { ReactElement } from 'react';
import { formatNumber } from '../../domain/formatNumber';
import { clamp } from '../../domain/geometry';
import { Box } from '../drawing/Box';
import { createSquare } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import { selectTextColor } from '../drawing/palette';
import { RangeLabels } from '../drawing/RangeLabels';
import { measureText } from '../drawing/textMetrics';
import { ValueText } from '../drawing/ValueText';
import { MARKER_SIZE } from '../frame/layoutWidget';
import { listMarkers } from '../frame/listMarkers';
import { calculateFraction } from '../reading/thresholds';
import type { WidgetComponentProps } from '../widgetComponent';
import { TRACK_INSET } from './definition';

export function Slider(content: WidgetComponentProps<'slider'>): ReactElement | null {
  const {
    widget: { props, w },
    body,
    captionRect,
    palette,
    reading,
    detailScale,
    source,
  } = content;
  if (typeof reading.value !== 'number') return null;
  const { value, dragValue } = reading;
  const color = props.fillColor ?? palette.fill;
  const hasLabels = !captionRect || body.h >= 40 * detailScale;
  const labelHeight = hasLabels ? 12 * detailScale : 0;
  const centerY = body.y + (body.h - labelHeight) / 2 + detailScale;
  const thumbSize = Math.min(24 * detailScale, body.h - labelHeight, 2 * TRACK_INSET);
  const track = {
    x: TRACK_INSET,
    y: centerY - thumbSize / 6,
    w: w - 2 * TRACK_INSET,
    h: thumbSize / 3,
  };
  const thumbX = track.x + track.w * calculateFraction(dragValue ?? value, props);
  const labelRect = { ...track, y: body.y + body.h - labelHeight, w: track.w / 3, h: labelHeight };
  const markerWidth = listMarkers(reading, palette).length * MARKER_SIZE * detailScale;
  const dragText =
    dragValue === undefined ? '' : formatNumber(dragValue, undefined, source.decimalSeparator);
  const bubbleWidth = (measureText(dragText) * 13 + 16) * detailScale;
  const bubble = {
    x: clamp(thumbX - bubbleWidth / 2, 0, w - bubbleWidth),
    y: Math.max(0, centerY - 37 * detailScale),
    w: bubbleWidth,
    h: 22 * detailScale,
  };
  return (
    <>
      <ValueText
        content={content}
        rect={
          captionRect
            ? {
                x: captionRect.x + captionRect.w,
                y: captionRect.y - detailScale,
                w: body.w - captionRect.w - markerWidth,
                h: 22 * detailScale,
              }
            : { ...labelRect, x: w / 2 - labelRect.w / 2 }
        }
        defaultFontSize={17 * detailScale}
        align={captionRect ? 'right' : 'center'}
      />
      <Box {...track} radius={track.h} fill={palette.track} />
      <Box {...track} w={track.w * calculateFraction(value, props)} radius={track.h} fill={color} />
      <Box
        {...createSquare(thumbX, centerY, thumbSize)}
        radius={thumbSize}
        fill={dragText ? color : '#ffffff'}
        stroke={color}
        strokeWidth={thumbSize / 8}
      />
      <RangeLabels
        content={content}
        minRect={{ ...labelRect, align: 'left' }}
        maxRect={{ ...labelRect, x: track.x + track.w - labelRect.w, align: 'right' }}
      />
      {dragText ? <Box {...bubble} radius={6 * detailScale} fill={palette.primary} /> : null}
      <FittedText
        {...bubble}
        text={dragText}
        color={selectTextColor(palette.primary)}
        maxFontSize={13 * detailScale}
        weight="bold"
        align="center"
      />
    </>
  );
}
