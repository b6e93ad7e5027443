// The part of a widget that renders again when its reading changes.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DisplayValue } from '../../runtime/tagValue';
import { getComponentEntry } from '../components';
import type { Widget } from '../definitions';
import { createAccessibilityLabel, describeValue, getDrawnState } from '../reading/describeReading';
import { useWidgetReading } from '../reading/useWidgetReading';
import type { StaticContent } from './createStaticContent';
import { WidgetFrame } from './WidgetFrame';

interface SubscribedWidgetProps {
  widget: Widget;
  scale: number;
  staticContent: StaticContent;
  sampleValue: DisplayValue;
  onActivate?(widget: Widget): void;
}

export function SubscribedWidget(props: SubscribedWidgetProps): ReactElement {
  const { widget, scale, staticContent, sampleValue, onActivate } = props;
  const { caption, unit, source, translate } = staticContent;
  const { Component, frame, role } = getComponentEntry(widget.type);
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
      <WidgetFrame widget={widget} kind={frame} content={content}>
        <Component {...content} widget={widget} />
      </WidgetFrame>
    </View>
  );
}
