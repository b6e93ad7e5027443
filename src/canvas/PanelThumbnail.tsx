// A static picture of a panel, with sample values. It fills the width and is cropped at the bottom.
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { intersectRects } from '../domain/geometry';
import type { Panel } from '../domain/panel';
import type { ProjectDocument } from '../domain/projectDocument';
import { WidgetView } from '../widgets/WidgetView';
import { PanelOutline } from './PanelOutline';
import { useProjectDataSource } from './useProjectDataSource';

/** More widgets than this are too small to recognize, and would slow a list down. */
const MAX_DRAWN_WIDGET_COUNT = 48;

interface PanelThumbnailProps {
  document: ProjectDocument;
  panel: Panel;
  width: number;
  height: number;
}

export const PanelThumbnail = memo(function PanelThumbnail({
  document,
  panel,
  width,
  height,
}: PanelThumbnailProps): ReactElement {
  const dataSource = useProjectDataSource(document);
  const scale = width / panel.width;
  const visibleRect = { x: 0, y: 0, w: panel.width, h: height / scale };
  const widgets = panel.widgets.filter((widget) => intersectRects(widget, visibleRect));
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { width, height, backgroundColor: panel.background }]}
    >
      {widgets.length > MAX_DRAWN_WIDGET_COUNT ? (
        <PanelOutline rects={widgets} scale={scale} w={width} h={height} />
      ) : (
        widgets.map((widget) => (
          <WidgetView
            key={widget.id}
            isDecorative
            source={dataSource}
            widget={widget}
            panelBackground={panel.background}
            scale={scale}
            visibleRect={widget.h > visibleRect.h ? visibleRect : undefined}
          />
        ))
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', pointerEvents: 'none' },
});
