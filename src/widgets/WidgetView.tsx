// Draws one widget at its real size on screen. The caller positions it and handles every touch.
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Rect } from '../domain/geometry';
import { getComponentEntry } from './components';
import { getWidgetDefinition, type Widget } from './definitions';
import { DrawingContext } from './drawing/DrawingContext';
import { selectPalette } from './drawing/palette';
import { calculateDetailScale, layoutCard } from './frame/layoutWidget';
import { WidgetFrame } from './frame/WidgetFrame';
import {
  createAccessibilityLabel,
  describeValue,
  getDrawnState,
  type Translate,
} from './reading/describeReading';
import { createSampleValue } from './reading/sampleValues';
import { useWidgetReading } from './reading/useWidgetReading';
import type { WidgetContent } from './widgetComponent';
import { useWidgetDataSource } from './WidgetDataContext';
import type { WidgetDataSource } from './WidgetDataSource';
import { getWidgetCaption, getWidgetUnit } from './widgetOperations';

export interface WidgetViewProps {
  widget: Widget;
  panelBackground: string;
  scale: number;
  /** The part of the panel to draw, in panel pixels. Omit it for a widget that fits the screen. */
  visibleRect?: Rect;
  /** A screen reader's double tap, which reaches no touch handler. */
  onActivate?(widget: Widget): void;
}

/** The part of a widget's content that no tag value changes. */
function createStaticContent(
  widget: Widget,
  panelBackground: string,
  source: WidgetDataSource,
  translate: Translate,
): Omit<WidgetContent, 'reading' | 'valueText'> {
  const { props, bindings, w, h } = widget;
  const definition = getWidgetDefinition(widget.type);
  const { frame, captionFraction } = getComponentEntry(widget.type);
  const tagId = bindings.value ?? bindings.write;
  const tag = tagId ? source.getTag(tagId) : undefined;
  const panelName =
    'targetPanelId' in props && props.targetPanelId && source.getPanelName(props.targetPanelId);
  const defaultCaption = panelName || tag?.name || translate(definition.shortNameKey);

  const detailScale = calculateDetailScale(widget, definition.defaultSize);
  const isCard = 'hasCard' in props;
  const layout = isCard
    ? layoutCard(widget, detailScale, {
        hasCaption: props.isCaptionVisible,
        allowsRow: frame === 'card',
        captionFraction,
      })
    : { detailScale, body: { x: 0, y: 0, w, h } };
  const background =
    isCard && props.hasCard
      ? (props.backgroundColor ?? selectPalette(panelBackground).card)
      : panelBackground;

  return {
    ...layout,
    caption: getWidgetCaption(widget, defaultCaption),
    unit: 'unit' in props ? getWidgetUnit(widget, tag?.unit) : '',
    palette: selectPalette(background),
    background,
    source,
    translate,
  };
}

export const WidgetView = memo(function WidgetView(props: WidgetViewProps): ReactElement {
  const { widget, panelBackground, scale, visibleRect, onActivate } = props;
  const source = useWidgetDataSource();
  const translate = useTranslation().t as Translate;
  const { Component, frame, role } = getComponentEntry(widget.type);

  const staticContent = useMemo(
    () => createStaticContent(widget, panelBackground, source, translate),
    [widget, panelBackground, source, translate],
  );
  const { caption, unit } = staticContent;
  const sampleValue = useMemo(
    () => createSampleValue(widget, unit, translate('widgets.sampleText')),
    [widget, unit, translate],
  );
  const surface = useMemo(() => {
    const cropRect = visibleRect && {
      ...visibleRect,
      x: visibleRect.x - widget.x,
      y: visibleRect.y - widget.y,
    };
    return { scale, cropRect };
  }, [scale, visibleRect, widget.x, widget.y]);

  const reading = useWidgetReading(widget, source.live, sampleValue);
  const valueText = describeValue(widget, reading, translate, source.decimalSeparator);
  const content = { ...staticContent, reading, valueText };
  const valueWithUnit = unit ? `${valueText} ${unit}` : valueText;
  const switchState = widget.type === 'switch' ? getDrawnState(reading, widget.props) : undefined;

  return (
    <View
      accessible
      role={role}
      aria-label={createAccessibilityLabel(caption, valueWithUnit, reading, translate)}
      aria-checked={switchState && (switchState === 'neither' ? 'mixed' : switchState === 'on')}
      accessibilityActions={onActivate && [{ name: 'activate' }]}
      onAccessibilityAction={onActivate && (() => onActivate(widget))}
      style={{ width: widget.w * scale, height: widget.h * scale }}
    >
      <DrawingContext value={surface}>
        <WidgetFrame widget={widget} kind={frame} content={content}>
          <Component {...content} widget={widget} />
        </WidgetFrame>
      </DrawingContext>
    </View>
  );
});
