// Draws a dial of 240 degrees, with threshold bands outside it and the value in its center.
import { useContext, useMemo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { Point } from '../../domain/geometry';
import { Drawing } from '../drawing/Drawing';
import { DrawingContext, insetRect } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import { RangeLabels } from '../drawing/RangeLabels';
import { ValueText } from '../drawing/ValueText';
import { calculateFraction, listThresholdBands } from '../reading/thresholds';
import type { WidgetComponentProps } from '../widgetComponent';

const SWEEP_RADIANS = (240 * Math.PI) / 180;
const TICK_COUNT = 10;
const MIN_DETAILED_SCREEN_RADIUS = 16;

function getArcPoint(center: Point, radius: number, fraction: number): Point {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: center.x + radius * Math.sin(angle), y: center.y - radius * Math.cos(angle) };
}

function createArcPath(
  center: Point,
  radius: number,
  startFraction: number,
  endFraction: number,
): string {
  const start = getArcPoint(center, radius, startFraction);
  const end = getArcPoint(center, radius, endFraction);
  const largeArcFlag = (endFraction - startFraction) * SWEEP_RADIANS > Math.PI ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

function createTickPath(center: Point, radius: number): string {
  return Array.from({ length: TICK_COUNT + 1 }, (_, index) => {
    const outer = getArcPoint(center, radius * 0.8, index / TICK_COUNT);
    const inner = getArcPoint(center, radius * (index % 5 === 0 ? 0.68 : 0.74), index / TICK_COUNT);
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  }).join('');
}

export function DialGauge(content: WidgetComponentProps<'dialGauge'>): ReactElement | null {
  const {
    widget: { props, w, h },
    body,
    palette,
    background,
    reading,
    unit,
  } = content;
  const { scale } = useContext(DrawingContext);
  const radius = Math.min(body.w / 2.5, body.h / 2.2);
  const centerX = body.x + body.w / 2;
  const centerY = body.y + body.h / 2 + radius * 0.18;
  const isDetailed = radius * scale >= MIN_DETAILED_SCREEN_RADIUS;

  const face = useMemo(() => {
    const center = { x: centerX, y: centerY };
    return (
      <>
        <Path
          d={createArcPath(center, radius, 0, 1)}
          stroke={palette.track}
          strokeWidth={radius * 0.23}
          strokeLinecap="round"
          fill="none"
        />
        {isDetailed && (
          <Path
            d={createTickPath(center, radius)}
            stroke={palette.idle}
            strokeWidth={radius / 48}
          />
        )}
        {listThresholdBands(props.thresholds, props).map(
          ({ startFraction, endFraction, color }, index) => (
            <Path
              key={index}
              d={createArcPath(center, radius * 1.21, startFraction + 0.003, endFraction - 0.003)}
              stroke={color}
              strokeWidth={radius * 0.06}
              fill="none"
            />
          ),
        )}
      </>
    );
  }, [centerX, centerY, radius, isDetailed, palette, props]);

  if (typeof reading.value !== 'number') return null;
  const center = { x: centerX, y: centerY };
  const fraction = calculateFraction(reading.value, props);
  const pointer = getArcPoint(center, radius, fraction);
  const color = reading.threshold?.color ?? props.fillColor ?? palette.fill;
  const valueRect = {
    x: centerX - radius * 0.68,
    y: centerY - radius * 0.38,
    w: radius * 1.36,
    h: radius * 0.66,
  };
  const labelRect = {
    y: centerY + radius * 0.66,
    w: radius * 0.9,
    h: radius * 0.28,
    align: 'center' as const,
  };
  return (
    <>
      <Drawing x={0} y={0} w={w} h={h}>
        {face}
        <Path
          d={createArcPath(center, radius, 0, fraction)}
          stroke={color}
          strokeWidth={radius * 0.23}
          strokeLinecap="round"
          fill="none"
        />
        {isDetailed && (
          <Circle
            cx={pointer.x}
            cy={pointer.y}
            r={radius * 0.15}
            fill={background}
            stroke={color}
            strokeWidth={radius * 0.06}
          />
        )}
      </Drawing>
      <ValueText
        content={content}
        rect={valueRect}
        defaultFontSize={radius * 0.5}
        align="center"
        isUnitVisible={false}
      />
      <FittedText
        {...insetRect(valueRect, radius * 0.1, 0)}
        y={centerY + radius * 0.22}
        h={radius * 0.32}
        text={unit}
        color={palette.caption}
        maxFontSize={radius * 0.24}
        align="center"
      />
      <RangeLabels
        content={content}
        minRect={{ ...labelRect, x: centerX - radius * 1.3 }}
        maxRect={{ ...labelRect, x: centerX + radius * 0.4 }}
      />
    </>
  );
}
