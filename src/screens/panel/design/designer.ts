// What every part of the Designer receives. It is a prop, because sheets render outside this tree.
import type { PanelEditor } from '../../../designer/PanelEditor';
import type { PanelModeContext } from '../panelMode';
import type { DesignerUi } from './DesignerUi';

export interface Designer extends Pick<
  PanelModeContext,
  'document' | 'panel' | 'viewportController' | 'previewRects'
> {
  editor: PanelEditor;
  ui: DesignerUi;
  /** Opens a panel of this project with widgetIds selected. */
  showPanel(panelId: string, widgetIds: readonly string[]): void;
}

export interface DesignerProps {
  designer: Designer;
}
