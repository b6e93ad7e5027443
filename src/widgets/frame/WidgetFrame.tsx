// A widget's body with what surrounds it: card, caption, hatching, dimming and markers.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Rect } from '../../domain/geometry';
import { getComponentEntry } from '../components';
import type { Widget } from '../definitions';
import { Box } from '../drawing/Box';
import { createSquare, insetRect } from '../drawing/DrawingContext';
import { Glyph } from '../drawing/Glyph';
import type { FrameKind, WidgetContent } from '../widgetComponent';
import { CardFace } from './CardFace';
import { Hatching } from './Hatching';
import { CARD_RADIUS, MARKER_SIZE } from './layoutWidget';
import { getAlarmMarker, listMarkers } from './listMarkers';
import { QuestionBadge } from './QuestionBadge';

interface WidgetFrameProps {
  widget: Widget;
  content: WidgetContent;
}

/** A button keeps its text readable, because Stop must stay usable without a value. */
function placeBadge(kind: FrameKind, { body, detailScale }: WidgetContent): Rect {
  const side = Math.min(30 * detailScale, body.w, body.h);
  if (kind === 'button') return { x: 3, y: 3, w: side * 0.6, h: side * 0.6 };
  const centerY = body.y + body.h * (kind === 'symbol' ? 0.4 : 0.5);
  return createSquare(body.x + body.w / 2, centerY, kind === 'symbol' ? side * 0.8 : side);
}

export const WidgetFrame = memo(function WidgetFrame({
  widget,
  content,
}: WidgetFrameProps): ReactElement {
  const { Component, frame: kind } = getComponentEntry(widget.type);
  const body = <Component {...content} widget={widget} />;
  if (kind === 'none') return body;
  const { w, h, props } = widget;
  const { reading, palette, background, caption, captionRect, detailScale } = content;
  const hasCard = 'hasCard' in props && props.hasCard;
  const isBad = reading.quality === 'Bad';
  const isDimmed = reading.quality === 'Uncertain' || reading.isDisabled;
  const radius = Math.min(CARD_RADIUS * detailScale, w / 4, h / 4);
  const alarmColor = getAlarmMarker(reading, palette)?.color;
  const markers = listMarkers(reading, palette);
  const markerSize = Math.min(MARKER_SIZE * detailScale, w / 2, h / 2);
  const isBesideCaption = captionRect !== undefined && captionRect.y < content.body.y;
  const markerInset = isBesideCaption ? 9.5 * detailScale : 2;

  return (
    <>
      {(hasCard || captionRect) && (
        <CardFace
          w={w}
          h={h}
          radius={radius}
          palette={palette}
          fill={hasCard ? background : undefined}
          alarmColor={alarmColor}
          caption={caption}
          captionRect={kind === 'chart' ? undefined : captionRect}
          captionEndX={isBesideCaption ? w - markerInset - markers.length * markerSize : Infinity}
          detailScale={detailScale}
        />
      )}
      {isDimmed ? <View style={[StyleSheet.absoluteFill, styles.dimmed]}>{body}</View> : body}
      {isBad && <Hatching w={w} h={h} radius={radius} color={palette.hatch} />}
      {isBad && <QuestionBadge {...placeBadge(kind, content)} palette={palette} />}
      {markers.flatMap((marker, index) => {
        const x = w - markerInset - (index + 1) * markerSize;
        const rect = { x, y: markerInset, w: markerSize, h: markerSize };
        const glyph = (
          <Glyph key={marker.name} {...insetRect(rect, isBesideCaption ? 0 : 1.5)} {...marker} />
        );
        if (isBesideCaption) return glyph;
        return [<Box key={index} {...rect} radius={markerSize} fill={palette.card} />, glyph];
      })}
    </>
  );
});

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
