// The palette or the properties. It has the same position in the tree in every layout, so that a
// rotation keeps its input and the sheets that it has opened.
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useBackButton } from '../../../hooks/useBackButton';
import type { DesignerProps } from './designer';
import { SIDE_DOCK_WIDTHS, type DesignerLayout } from './designerLayout';
import { DockFrame } from './DockFrame';
import { Palette } from './palette/Palette';
import { PropertiesPanel } from './properties/PropertiesPanel';
import { useDockContent } from './useDockContent';

/** In less, the longer names of widgets do not fit a quarter of the palette. */
const MIN_FOUR_COLUMN_WIDTH = 340;

export function Dock({
  designer,
  layout,
}: DesignerProps & { layout: DesignerLayout }): ReactElement | null {
  const { ui } = designer;
  const content = useDockContent(designer, layout);
  const { width, fontScale } = useWindowDimensions();
  const dockWidth = layout === 'portrait' ? width : SIDE_DOCK_WIDTHS[layout];
  const columnCount = dockWidth / fontScale < MIN_FOUR_COLUMN_WIDTH ? 3 : 4;
  const isClosable = content !== null && layout !== 'tablet';
  const closeDock = (): void => ui.dock.set(null);
  useBackButton(closeDock, isClosable);
  // Otherwise the properties would come back by themselves, in the middle of the next drag.
  useEffect(() => {
    if (content === null) ui.dock.set(null);
  }, [ui, content]);
  if (content === null) return null;

  return (
    <DockFrame designer={designer} layout={layout}>
      {content === 'palette' ? (
        <Palette designer={designer} columnCount={columnCount} onClose={closeDock} />
      ) : (
        <PropertiesPanel designer={designer} onClose={isClosable ? closeDock : undefined} />
      )}
    </DockFrame>
  );
}
