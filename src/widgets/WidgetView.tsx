// Draws one widget at its position and real size on screen. The caller handles every touch.
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Rect } from '../domain/geometry';
import { getComponentEntry } from './components';
import type { Widget } from './definitions';
import { DrawingContext } from './drawing/DrawingContext';
import { createStaticContent } from './frame/createStaticContent';
import { WidgetFrame } from './frame/WidgetFrame';
import { createAccessibilityLabel, describeValue, getDrawnState } from './reading/describeReading';
import { useWidgetReading } from './reading/useWidgetReading';
import type { WidgetContent } from './widgetComponent';
import type { WidgetDataSource } from './WidgetDataSource';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

export interface WidgetViewProps {
  widget: Widget;
  source: WidgetDataSource;
  panelBackground: string;
  scale: number;
  /** Replace the widget's position during a drag, which then moves it without drawing it again. */
  x?: number;
  y?: number;
  /** The part of the panel to draw, in panel pixels. Omit it for a widget that fits the screen. */
  visibleRect?: Rect;
  /** Part of a picture, so it has no role or label of its own. */
  isDecorative?: boolean;
}

function createAccessibilityProps(
  widget: Widget,
  { caption, valueText, unit, reading, source }: WidgetContent,
): ViewProps {
  const valueWithUnit = unit ? `${valueText} ${unit}` : valueText;
  const props: ViewProps = {
    accessible: true,
    role: getComponentEntry(widget.type).role,
    'aria-label': createAccessibilityLabel(caption, valueWithUnit, reading, source.translate),
  };
  if (widget.type === 'switch') {
    const state = getDrawnState(reading, widget.props);
    props['aria-checked'] = state === 'neither' ? 'mixed' : state === 'on';
  }
  const { live } = source;
  if (live) {
    props.accessibilityActions = ACTIVATE_ACTIONS;
    props.onAccessibilityAction = () => live.activateWidget(widget);
  }
  return props;
}

export const WidgetView = memo(function WidgetView(props: WidgetViewProps): ReactElement {
  const { widget, source, panelBackground, scale, visibleRect, x = widget.x, y = widget.y } = props;
  const staticContent = useMemo(
    () => createStaticContent(widget, panelBackground, source),
    [widget, panelBackground, source],
  );
  const reading = useWidgetReading(widget, source, staticContent.unit);
  const content = useMemo(() => {
    const valueText = describeValue(widget, reading, source.translate, source.decimalSeparator);
    return { ...staticContent, reading, valueText };
  }, [widget, source, staticContent, reading]);

  const cropRect = useMemo(
    () => visibleRect && { ...visibleRect, x: visibleRect.x - x, y: visibleRect.y - y },
    [visibleRect, x, y],
  );
  const surface = useMemo(() => ({ scale, cropRect }), [scale, cropRect]);
  const { w, h } = widget;
  const style = useMemo(
    () => [styles.widget, { left: x * scale, top: y * scale, width: w * scale, height: h * scale }],
    [x, y, w, h, scale],
  );

  return (
    <View {...(!props.isDecorative && createAccessibilityProps(widget, content))} style={style}>
      <DrawingContext value={surface}>
        <WidgetFrame widget={widget} content={content} />
      </DrawingContext>
    </View>
  );
});

const styles = StyleSheet.create({ widget: { position: 'absolute' } });
