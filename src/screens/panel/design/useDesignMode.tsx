// Design mode: connects the editor of the open panel to the slots of the panel screen.
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppServices } from '../../../hooks/useAppServices';
import type { PanelModeContext, PanelModeSlots } from '../panelMode';
import { createEditorCache } from './createEditorCache';
import { DesignerSheets } from './DesignerSheets';
import { DesignerUi } from './DesignerUi';
import { DesignHeader } from './DesignHeader';
import { DesignToolbar } from './DesignToolbar';
import { Dock } from './Dock';
import { Palette } from './palette/Palette';
import { PropertiesPanel } from './properties/PropertiesPanel';
import { SelectionOverlay } from './SelectionOverlay';
import { SidePane } from './SidePane';
import { startDesignTouch } from './touch/startDesignTouch';

const MIN_TABLET_WINDOW = { width: 1000, height: 600 };

export function useDesignMode(context: PanelModeContext): PanelModeSlots {
  const { document, panel, viewportController, previewRects } = context;
  const { projects, haptics, clock } = useAppServices();
  const { width, height } = useWindowDimensions();
  const [ui] = useState(() => new DesignerUi());
  const [getEditor] = useState(() => createEditorCache(projects, document.project.id));
  const editor = getEditor(panel.id);
  useEffect(() => editor.discardStaleHistory(), [editor, panel]);

  function showPanel(panelId: string, widgetIds: readonly string[]): void {
    getEditor(panelId).select(widgetIds);
    if (panelId !== panel.id) context.openPanel(panelId);
  }

  const designer = { document, panel, viewportController, previewRects, editor, ui, showPanel };
  const slots: PanelModeSlots = {
    header: <DesignHeader designer={designer} onBack={context.goBack} onRun={context.toggleMode} />,
    canvasOverlay: <SelectionOverlay designer={designer} />,
    sheets: <DesignerSheets designer={designer} />,
    onTouchStart: (touch) => startDesignTouch({ ...designer, haptics, clock }, touch),
  };
  if (width >= MIN_TABLET_WINDOW.width && height >= MIN_TABLET_WINDOW.height) {
    return {
      ...slots,
      leftPane: (
        <SidePane side="left" width={288}>
          <Palette designer={designer} columnCount={2} />
        </SidePane>
      ),
      rightPane: (
        <SidePane side="right" width={380}>
          <PropertiesPanel designer={designer} />
        </SidePane>
      ),
      footer: <DesignToolbar designer={designer} hasFixedPanes />,
    };
  }
  if (width > height) {
    return {
      ...slots,
      leftPane: <DesignToolbar designer={designer} isVertical />,
      rightPane: <Dock designer={designer} placement="side" />,
    };
  }
  return {
    ...slots,
    footer: <DesignToolbar designer={designer} />,
    sheets: (
      <>
        <Dock designer={designer} placement="bottom" />
        {slots.sheets}
      </>
    ),
  };
}
