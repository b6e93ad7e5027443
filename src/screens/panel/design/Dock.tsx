// The palette or the properties. It has the same position in the tree in every layout, so that a
// rotation keeps its input and the sheets that it has opened.
import { useEffect, type ReactElement } from 'react';
import { useBackButton } from '../../../hooks/useBackButton';
import type { DesignerProps } from './designer';
import type { DesignerLayout } from './designerLayout';
import { DockFrame } from './DockFrame';
import { Palette } from './palette/Palette';
import { PropertiesPanel } from './properties/PropertiesPanel';
import { useDockContent } from './useDockContent';

export function Dock({
  designer,
  layout,
}: DesignerProps & { layout: DesignerLayout }): ReactElement | null {
  const { ui } = designer;
  const content = useDockContent(designer, layout);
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
        <Palette designer={designer} columnCount={4} onClose={closeDock} />
      ) : (
        <PropertiesPanel designer={designer} onClose={isClosable ? closeDock : undefined} />
      )}
    </DockFrame>
  );
}
