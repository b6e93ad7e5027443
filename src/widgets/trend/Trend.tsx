// Draws up to four series over a time window, with gaps where a value was Bad.
import { format } from 'date-fns/format';
import { Fragment, memo, useContext, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { formatNumber, roundHalfAwayFromZero } from '../../domain/formatNumber';
import { Drawing } from '../drawing/Drawing';
import { DrawingContext, insetRect } from '../drawing/DrawingContext';
import { FittedText } from '../drawing/FittedText';
import { measureText } from '../drawing/textMetrics';
import { MARKER_SIZE } from '../frame/layoutWidget';
import { listMarkers } from '../frame/listMarkers';
import type { WidgetComponentProps } from '../widgetComponent';
import type { Translate } from '../WidgetDataSource';
import { calculateValueRange, createSeriesPaths } from './trendGeometry';
import { TrendLegend } from './TrendLegend';
import { useTrendSeries } from './useTrendSeries';

const AXIS_FRACTIONS = [0, 0.5, 1] as const;
const TIME_ALIGNMENTS = ['left', 'center', 'right'] as const;
const MAX_AXIS_DECIMALS = 9;
const MAX_WINDOW_WITH_SECONDS = 300;

/** react-native-svg parses a Path's props on every render, also if they are unchanged. */
const StaticPath = memo(Path);

function describeWindow(windowSeconds: number, translate: Translate): string {
  if (windowSeconds % 3600 === 0)
    return translate('widgets.window.hours', { amount: windowSeconds / 3600 });
  if (windowSeconds % 60 === 0)
    return translate('widgets.window.minutes', { amount: windowSeconds / 60 });
  return translate('widgets.window.seconds', { amount: windowSeconds });
}

export function Trend(content: WidgetComponentProps<'trend'>): ReactElement {
  const { widget, body, captionRect, palette, reading, detailScale, source } = content;
  const { props } = widget;
  const { windowSeconds } = props;
  const { scale } = useContext(DrawingContext);
  const { series, timeRange } = useTrendSeries(widget, source, palette);
  const [startMs, endMs] = timeRange;
  const valueRange = calculateValueRange(
    series.map(({ samples }) => samples),
    props,
  );
  const [min, max] = valueRange;

  const fontSize = props.fontSize ?? 10 * detailScale;
  const labelHeight = fontSize * 1.25;
  const textProps = {
    color: props.textColor ?? palette.caption,
    maxFontSize: fontSize,
    h: labelHeight,
  };
  const valueLabels = AXIS_FRACTIONS.map((fraction) =>
    formatNumber(
      roundHalfAwayFromZero(max - (max - min) * fraction, MAX_AXIS_DECIMALS),
      undefined,
      source.decimalSeparator,
    ),
  );
  const hasAxes = props.areAxesVisible && body.h >= labelHeight * 5;
  const axisWidth = hasAxes
    ? Math.min(Math.max(...valueLabels.map(measureText)) * fontSize + 6, body.w / 3)
    : 0;
  const headerRect = captionRect ?? { ...body, h: props.isLegendVisible ? 19 * detailScale : 0 };
  const plotY = headerRect.y + headerRect.h + labelHeight / 2;
  const plot = {
    x: body.x + axisWidth,
    y: plotY,
    w: body.w - axisWidth,
    h: Math.max(1, body.y + body.h - plotY - (hasAxes ? labelHeight + 4 : 2)),
  };
  const gridPath = AXIS_FRACTIONS.map(
    (fraction) => `M${plot.x} ${plot.y + plot.h * fraction}h${plot.w}`,
  ).join('');
  const timeFormat = windowSeconds <= MAX_WINDOW_WITH_SECONDS ? 'HH:mm:ss' : 'HH:mm';
  const markerWidth = listMarkers(reading, palette).length * MARKER_SIZE * detailScale;

  return (
    <>
      <TrendLegend
        rect={{ ...headerRect, w: headerRect.w - markerWidth }}
        caption={
          captionRect ? props.caption || describeWindow(windowSeconds, source.translate) : ''
        }
        series={props.isLegendVisible ? series.filter(({ name, isBad }) => name || isBad) : []}
        palette={palette}
        detailScale={detailScale}
      />
      <Drawing {...insetRect(plot, 0, -1)}>
        <StaticPath d={gridPath} stroke={palette.track} strokeWidth={1} />
        {series.map(({ role, samples, color }, index) => {
          const { line, area } = createSeriesPaths(samples, plot, timeRange, valueRange, scale);
          return (
            <Fragment key={role}>
              {index === 0 && <Path d={area} fill={color} fillOpacity={0.13} />}
              <Path
                d={line}
                fill="none"
                stroke={color}
                strokeWidth={2 * detailScale}
                strokeLinejoin="round"
                strokeLinecap="round"
              />
            </Fragment>
          );
        })}
      </Drawing>
      {hasAxes &&
        AXIS_FRACTIONS.flatMap((fraction, index) => [
          <FittedText
            key={`value${index}`}
            {...textProps}
            x={body.x}
            y={plot.y + plot.h * fraction - labelHeight / 2}
            w={axisWidth - 6}
            text={valueLabels[index] ?? ''}
            align="right"
          />,
          <FittedText
            key={`time${index}`}
            {...textProps}
            x={plot.x + (plot.w * index) / 3}
            y={plot.y + plot.h + 5}
            w={plot.w / 3}
            text={format(startMs + (endMs - startMs) * fraction, timeFormat)}
            align={TIME_ALIGNMENTS[index]}
          />,
        ])}
    </>
  );
}
