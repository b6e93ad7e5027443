// Draws a pipe. Without a Good value it is dashed, because hatching would cover its neighbors.
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Point, Size } from '../../domain/geometry';
import { Box } from '../drawing/Box';
import { Drawing } from '../drawing/Drawing';
import { createSquare, insetRect } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import { Glyph } from '../drawing/Glyph';
import { QuestionBadge } from '../frame/QuestionBadge';
import { getDrawnState } from '../reading/describeReading';
import type { WidgetComponentProps } from '../widgetComponent';
import type { PipeProps } from './definition';

/** From a side of the widget to a run beside it. Half the default height, so that pipes meet on the grid. */
const RUN_INSET = 8;

type UnitPoint = readonly [number, number];

/** 0 and 1 are the runs beside the sides, and -1 and 2 are the sides themselves. */
const SHAPES: Record<PipeProps['shape'], UnitPoint[][]> = {
  straight: [
    [
      [-1, 0.5],
      [2, 0.5],
    ],
  ],
  elbow: [
    [
      [-1, 0],
      [1, 0],
      [1, 2],
    ],
  ],
  tee: [
    [
      [-1, 0],
      [2, 0],
    ],
    [
      [0.5, 0],
      [0.5, 2],
    ],
  ],
  offset: [
    [
      [-1, 1],
      [0.5, 1],
      [0.5, 0],
      [2, 0],
    ],
  ],
  bypass: [
    [
      [0, 2],
      [0, 0],
      [1, 0],
      [1, 2],
    ],
  ],
};

function rotatePoint([x, y]: UnitPoint, rotation: number): UnitPoint {
  return rotation === 0 ? [x, y] : rotatePoint([1 - y, x], rotation - 90);
}

function listPolylines({ w, h }: Size, props: PipeProps): Point[][] {
  const straightRotation = h > w ? 90 : 0;
  const rotation = props.shape === 'straight' ? straightRotation : props.rotation;
  const placeCoordinate = (coordinate: number, length: number): number => {
    if (coordinate < 0 || coordinate > 1) return coordinate < 0 ? 0 : length;
    const inset = Math.min(Math.max(RUN_INSET, props.thickness / 2), length / 2);
    return inset + coordinate * (length - 2 * inset);
  };
  return SHAPES[props.shape].map((line) =>
    line.map((point) => {
      const [x, y] = rotatePoint(point, rotation);
      return { x: placeCoordinate(x, w), y: placeCoordinate(y, h) };
    }),
  );
}

export function Pipe({
  widget,
  body,
  reading,
  palette,
  valueText,
}: WidgetComponentProps<'pipe'>): ReactElement {
  const { props } = widget;
  const isUnbound = widget.bindings.value === undefined;
  const state = isUnbound ? 'off' : getDrawnState(reading, props);
  const stateColor = {
    on: props.onColor ?? palette.fill,
    off: props.offColor ?? palette.idle,
    neither: palette.idle,
  }[state];
  const isFaulted = reading.fault === 'active';
  const isUnknown = reading.quality !== 'Good' || reading.fault === 'unknown';
  const lines = listPolylines(widget, props);
  const path = lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`).join('');
  const [start = body, end = body] = lines[0] ?? [];
  const badge = createSquare(
    (start.x + end.x) / 2,
    (start.y + end.y) / 2,
    Math.min(16, body.w, body.h),
  );
  return (
    <>
      <Drawing {...body}>
        <Path
          d={path}
          fill="none"
          stroke={isFaulted ? palette.danger : stateColor}
          strokeWidth={props.thickness}
          strokeLinejoin="round"
          strokeDasharray={
            state === 'neither' ? `${props.thickness} ${props.thickness * 0.6}` : undefined
          }
        />
      </Drawing>
      {(isFaulted || (state === 'neither' && !isUnknown)) && (
        <Box {...badge} radius={badge.w} fill={palette.card} stroke={palette.idle} />
      )}
      {isFaulted && <Glyph {...badge} name="error" color={palette.danger} />}
      {!isFaulted && isUnknown && <QuestionBadge {...badge} palette={palette} />}
      {!isFaulted && !isUnknown && state === 'neither' && (
        <FittedText
          {...insetRect(badge, 2)}
          text={valueText}
          color={palette.text}
          maxFontSize={10}
          align="center"
        />
      )}
    </>
  );
}
