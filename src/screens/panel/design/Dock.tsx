// The palette or the properties, where the screen has room for only one of them.
import { useEffect, type ReactElement } from 'react';
import { useBackButton } from '../../../hooks/useBackButton';
import { useObservable } from '../../../hooks/useObservable';
import type { DesignerProps } from './designer';
import { DockSheet } from './DockSheet';
import { Palette } from './palette/Palette';
import { PropertiesPanel } from './properties/PropertiesPanel';
import { SidePane } from './SidePane';
import { useSelectedWidgets } from './useSelectedWidgets';

export function Dock({
  designer,
  placement,
}: DesignerProps & { placement: 'bottom' | 'side' }): ReactElement | null {
  const { ui } = designer;
  const content = useObservable(ui.dock);
  const hasSelection = useSelectedWidgets(designer).length > 0;
  const isOpen = content === 'palette' || (content === 'properties' && hasSelection);
  const closeDock = (): void => ui.dock.set(null);
  useBackButton(closeDock, isOpen);
  // Otherwise the properties would come back by themselves, in the middle of the next drag.
  useEffect(() => {
    if (!isOpen) ui.dock.set(null);
  }, [ui, isOpen]);
  if (!isOpen) return null;

  const pane =
    content === 'palette' ? (
      <Palette designer={designer} columnCount={4} onClose={closeDock} />
    ) : (
      <PropertiesPanel designer={designer} onClose={closeDock} />
    );
  return placement === 'side' ? (
    <SidePane side="right" width={344}>
      {pane}
    </SidePane>
  ) : (
    <DockSheet designer={designer}>{pane}</DockSheet>
  );
}
