// Draws one widget at its real size on screen. The caller positions it and handles every touch.
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rect } from '../domain/geometry';
import type { Widget } from './definitions';
import { DrawingContext } from './drawing/DrawingContext';
import { createStaticContent } from './frame/createStaticContent';
import { SubscribedWidget } from './frame/SubscribedWidget';
import type { Translate } from './reading/describeReading';
import { createSampleValue } from './reading/sampleValues';
import { useWidgetDataSource } from './WidgetDataContext';

export interface WidgetViewProps {
  widget: Widget;
  panelBackground: string;
  scale: number;
  /** The part of the panel to draw, in panel pixels. Omit it for a widget that fits the screen. */
  visibleRect?: Rect;
  /** A screen reader's double tap, which reaches no touch handler. */
  onActivate?(widget: Widget): void;
}

export const WidgetView = memo(function WidgetView(props: WidgetViewProps): ReactElement {
  const { widget, panelBackground, scale, visibleRect, onActivate } = props;
  const source = useWidgetDataSource();
  const translate = useTranslation().t as Translate;
  const staticContent = createStaticContent(widget, panelBackground, source, translate);
  const sampleValue = createSampleValue(
    widget,
    staticContent.unit,
    translate('widgets.sampleText'),
  );
  const surface = useMemo(() => {
    const cropRect = visibleRect && {
      ...visibleRect,
      x: visibleRect.x - widget.x,
      y: visibleRect.y - widget.y,
    };
    return { scale, cropRect };
  }, [scale, visibleRect, widget.x, widget.y]);

  return (
    <DrawingContext value={surface}>
      <SubscribedWidget
        widget={widget}
        scale={scale}
        staticContent={staticContent}
        sampleValue={sampleValue}
        onActivate={onActivate}
      />
    </DrawingContext>
  );
});
