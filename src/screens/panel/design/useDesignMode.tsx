// Design mode: connects the editor of the open panel to the slots of the panel screen.
import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppServices } from '../../../hooks/useAppServices';
import type { ScreenProps } from '../../../navigation/routes';
import type { PanelModeContext, PanelModeSlots } from '../panelMode';
import { createEditorCache } from './createEditorCache';
import { selectLayout } from './designerLayout';
import { DesignerSheets } from './DesignerSheets';
import { DesignerUi } from './DesignerUi';
import { DesignHeader } from './DesignHeader';
import { DesignToolbar } from './DesignToolbar';
import { Dock } from './Dock';
import { DockSpacer } from './DockSpacer';
import { PalettePane } from './palette/PalettePane';
import { SelectionOverlay } from './SelectionOverlay';
import { startDesignTouch } from './touch/startDesignTouch';

export function useDesignMode(context: PanelModeContext): PanelModeSlots {
  const { document, panel, viewportController, previewRects } = context;
  const { projects, haptics, clock } = useAppServices();
  const layout = selectLayout(useWindowDimensions());
  const [ui] = useState(() => new DesignerUi());
  const [getEditor] = useState(() => createEditorCache(projects, document.project.id));
  const editor = getEditor(panel.id);
  useEffect(() => editor.discardStaleHistory(), [editor, panel]);

  const { widgetId } = useRoute<ScreenProps<'Panel'>['route']>().params;
  const showInitialWidget = useEffectEvent(() => {
    if (!widgetId) return;
    editor.select([widgetId]);
    ui.showProperties('data');
  });
  useEffect(() => showInitialWidget(), []);

  function showPanel(panelId: string, widgetIds: readonly string[]): void {
    getEditor(panelId).select(widgetIds);
    if (panelId !== panel.id) context.openPanel(panelId);
  }

  const designer = { document, panel, viewportController, previewRects, editor, ui, showPanel };
  const leftPanes = {
    portrait: null,
    landscape: <DesignToolbar designer={designer} isVertical />,
    tablet: <PalettePane designer={designer} />,
  };
  return {
    header: <DesignHeader designer={designer} onBack={context.goBack} onRun={context.toggleMode} />,
    canvasOverlay: <SelectionOverlay designer={designer} />,
    leftPane: leftPanes[layout],
    rightPane: layout !== 'portrait' && <DockSpacer designer={designer} layout={layout} />,
    footer: layout !== 'landscape' && (
      <DesignToolbar designer={designer} hasFixedPanes={layout === 'tablet'} />
    ),
    sheets: (
      <>
        <Dock designer={designer} layout={layout} />
        <DesignerSheets designer={designer} />
      </>
    ),
    onTouchStart: (touch) => startDesignTouch({ ...designer, haptics, clock }, touch),
  };
}
