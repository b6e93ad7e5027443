// The lines, axes and cursor. Its Svg is as large as its box, at any zoom.
import { scaleLinear, scaleTime } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { formatNumber } from '../../domain/formatNumber';
import type { Size } from '../../domain/geometry';
import { useLocale } from '../../hooks/useLocale';
import type { TimeRange } from '../../storage/history/TrendRepository';
import { fonts } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { measureText } from '../../widgets/drawing/textMetrics';
import { calculateValueRange, createSeriesPaths } from '../../widgets/trend/trendGeometry';
import { formatTimeTicks } from './chartLabels';
import type { ChartSeries } from './chartSeries';
import { createPlotGesture, type PlotGestureHandlers } from './createPlotGesture';

const FONT_SIZE = 11;
const MARGIN = { top: 16, right: 14, bottom: 28 };
const MIN_AXIS_WIDTH = 40;
const TICK_SPACING = { x: 96, y: 56 };
/** Keeps a line at the top or bottom of the range whole. */
const STROKE_CLEARANCE = 6;

interface TrendPlotProps extends PlotGestureHandlers {
  label: string;
  size: Size;
  series: readonly ChartSeries[];
  range: TimeRange;
  cursorMs: number | null;
}

export function TrendPlot(props: TrendPlotProps): ReactElement {
  const { label, size, series, range, cursorMs } = props;
  const { colors } = useTheme();
  const { dateLocale, decimalSeparator } = useLocale();

  const plotHeight = Math.max(1, size.h - MARGIN.top - MARGIN.bottom);
  const plotBottom = MARGIN.top + plotHeight;
  const valueRange = calculateValueRange(
    series.map(({ samples }) => samples),
    {},
  );
  const toY = scaleLinear(valueRange, [plotBottom, MARGIN.top]);
  const hasSamples = series.some(({ samples }) => samples.length > 0);
  const valueTicks = hasSamples ? toY.ticks(Math.max(3, plotHeight / TICK_SPACING.y)) : [];
  const valueLabels = valueTicks.map((tick) => formatNumber(tick, undefined, decimalSeparator));
  const labelWidth = Math.max(0, ...valueLabels.map(measureText)) * FONT_SIZE;
  const axisWidth = Math.min(Math.max(MIN_AXIS_WIDTH, labelWidth + 16), size.w / 2);
  const plot = { x: axisWidth, y: MARGIN.top, w: size.w - axisWidth - MARGIN.right, h: plotHeight };

  const toX = scaleTime(range, [plot.x, plot.x + plot.w]);
  const timeTicks = toX.ticks(Math.max(2, plot.w / TICK_SPACING.x));
  const timeLabels = formatTimeTicks(timeTicks, dateLocale);
  const gridPath = [
    `M${plot.x} ${plotBottom}h${plot.w}`,
    ...valueTicks.map((tick) => `M${plot.x} ${toY(tick)}h${plot.w}`),
    ...timeTicks.map((tick) => `M${toX(tick)} ${plot.y}v${plot.h + 4}`),
  ].join('');
  const textProps = { fill: colors.secondaryText, fontFamily: fonts.regular, fontSize: FONT_SIZE };
  const lineBox = { left: plot.x, top: plot.y - STROKE_CLEARANCE };
  const lineBoxHeight = plot.h + 2 * STROKE_CLEARANCE;

  return (
    <GestureDetector gesture={createPlotGesture(plot, props)}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
      >
        <Svg width={size.w} height={size.h} pointerEvents="none">
          <Path d={gridPath} stroke={colors.border} strokeWidth={1} />
          {valueTicks.map((tick, index) => (
            <Text key={tick} {...textProps} x={plot.x - 8} y={toY(tick) + 4} textAnchor="end">
              {valueLabels[index]}
            </Text>
          ))}
          {timeTicks.map((tick, index) => {
            const text = timeLabels[index] ?? '';
            const isClipped = toX(tick) + (measureText(text) * FONT_SIZE) / 2 > size.w - 2;
            return isClipped ? null : (
              <Text
                key={+tick}
                {...textProps}
                x={toX(tick)}
                y={plotBottom + 18}
                textAnchor="middle"
              >
                {text}
              </Text>
            );
          })}
        </Svg>
        <View style={[styles.lines, lineBox]}>
          <Svg
            width={plot.w}
            height={lineBoxHeight}
            viewBox={`${lineBox.left} ${lineBox.top} ${plot.w} ${lineBoxHeight}`}
          >
            {series.map(({ tag, color, samples }) => (
              <Path
                key={tag.id}
                testID="trend-line"
                d={createSeriesPaths(samples, plot, range, valueRange, 1).line}
                fill="none"
                stroke={color}
                strokeWidth={2}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
            ))}
            {cursorMs !== null && (
              <Path
                d={`M${toX(cursorMs)} ${plot.y}v${plot.h}`}
                stroke={colors.text}
                strokeDasharray="4 3"
              />
            )}
            {series.map(
              ({ tag, color, cursorSample }) =>
                cursorSample && (
                  <Circle
                    key={tag.id}
                    cx={toX(cursorSample.t)}
                    cy={toY(cursorSample.v)}
                    r={5}
                    fill={color}
                    stroke={colors.surface}
                    strokeWidth={2}
                  />
                ),
            )}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ lines: { position: 'absolute', pointerEvents: 'none' } });
