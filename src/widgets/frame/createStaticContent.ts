// The part of a widget's content that no tag value changes: layout, caption, unit and palette.
import { getComponentEntry } from '../components';
import { getWidgetDefinition, type Widget } from '../definitions';
import { selectPalette } from '../drawing/palette';
import type { WidgetContent } from '../widgetComponent';
import type { WidgetDataSource } from '../WidgetDataSource';
import { getWidgetCaption, getWidgetUnit } from '../widgetOperations';
import { calculateDetailScale, layoutCard } from './layoutWidget';

type StaticContent = Omit<WidgetContent, 'reading' | 'valueText'>;

export function createStaticContent(
  widget: Widget,
  panelBackground: string,
  source: WidgetDataSource,
): StaticContent {
  const { props, bindings, w, h } = widget;
  const definition = getWidgetDefinition(widget.type);
  const { frame, captionFraction } = getComponentEntry(widget.type);
  const tagId = bindings.value ?? bindings.write;
  const tag = tagId ? source.getTag(tagId) : undefined;
  const panelName =
    'targetPanelId' in props && props.targetPanelId && source.getPanelName(props.targetPanelId);
  const defaultCaption = panelName || tag?.name || source.translate(definition.shortNameKey);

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
  };
}
