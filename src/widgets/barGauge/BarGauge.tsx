// Draws a bar along the longer side of the widget, with threshold bands beside it.
import type { ReactElement } from 'react';
import type { Rect } from '../../domain/geometry';
import { Box } from '../drawing/Box';
import { RangeLabels } from '../drawing/RangeLabels';
import { ValueText } from '../drawing/ValueText';
import { calculateFraction, listThresholdBands } from '../reading/thresholds';
import type { WidgetComponentProps } from '../widgetComponent';

interface BarLayout {
  valueRect: Rect;
  track: Rect;
  bandTrack: Rect;
  minRect: Rect;
  maxRect: Rect;
}

function layoutHorizontalBar(body: Rect, detailScale: number): BarLayout {
  const labelHeight = body.h >= 48 * detailScale ? 12.5 * detailScale : 0;
  const thickness = Math.min(8 * detailScale, body.h / 4);
  const track = { ...body, y: body.y + body.h - labelHeight - thickness * 1.25, h: thickness };
  const minRect = {
    ...body,
    y: body.y + body.h - labelHeight + 3 * detailScale,
    w: body.w / 2,
    h: labelHeight,
  };
  return {
    valueRect: { ...body, h: track.y - body.y - detailScale },
    track,
    bandTrack: { ...track, y: track.y + thickness * 1.25, h: thickness * 0.3 },
    minRect,
    maxRect: { ...minRect, x: body.x + body.w / 2 },
  };
}

function layoutVerticalBar(body: Rect, detailScale: number): BarLayout {
  const valueHeight = Math.min(28 * detailScale, body.h / 3);
  const thickness = Math.min(28 * detailScale, body.w * 0.36);
  const track = {
    x: body.x + (body.w - thickness) / 2,
    y: body.y + 4,
    w: thickness,
    h: body.h - valueHeight - 6,
  };
  const maxRect = { x: body.x / 2, y: track.y, w: track.x - body.x / 2 - 4, h: 12.5 * detailScale };
  return {
    valueRect: { ...body, y: body.y + body.h - valueHeight, h: valueHeight },
    track,
    bandTrack: { ...track, x: track.x + thickness * 1.12, w: thickness * 0.12 },
    minRect: { ...maxRect, y: track.y + track.h - maxRect.h },
    maxRect,
  };
}

function sliceTrack(
  track: Rect,
  isVertical: boolean,
  startFraction: number,
  endFraction: number,
): Rect {
  const length = endFraction - startFraction;
  return isVertical
    ? { ...track, y: track.y + track.h * (1 - endFraction), h: track.h * length }
    : { ...track, x: track.x + track.w * startFraction, w: track.w * length };
}

export function BarGauge(content: WidgetComponentProps<'barGauge'>): ReactElement | null {
  const {
    widget: { props, w, h },
    body,
    palette,
    reading,
    detailScale,
  } = content;
  if (typeof reading.value !== 'number') return null;
  const isVertical = h > w;
  const { valueRect, track, bandTrack, minRect, maxRect } = (
    isVertical ? layoutVerticalBar : layoutHorizontalBar
  )(body, detailScale);
  const radius = 5 * detailScale;
  return (
    <>
      <ValueText
        content={content}
        rect={valueRect}
        defaultFontSize={valueRect.h * (isVertical ? 0.64 : 0.76)}
        align={isVertical ? 'center' : 'left'}
      />
      <Box {...track} radius={radius} fill={palette.track} />
      <Box
        {...sliceTrack(track, isVertical, 0, calculateFraction(reading.value, props))}
        radius={radius}
        fill={reading.threshold?.color ?? props.fillColor ?? palette.fill}
      />
      {listThresholdBands(props.thresholds, props).map((band, index) => (
        <Box
          key={index}
          {...sliceTrack(bandTrack, isVertical, band.startFraction, band.endFraction)}
          radius={radius}
          fill={band.color}
        />
      ))}
      <RangeLabels
        content={content}
        minRect={{ ...minRect, align: isVertical ? 'right' : 'left' }}
        maxRect={{ ...maxRect, align: 'right' }}
      />
    </>
  );
}
