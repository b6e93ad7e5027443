// The commands of the toolbar, palette and menus. A refused one shows its reason.
import { useTranslation } from 'react-i18next';
import { readClipboard } from '../../../designer/clipboard';
import { addWidgetsFromTags } from '../../../designer/layoutFromTags';
import type { EditOptions, PanelEditor } from '../../../designer/PanelEditor';
import { copyWidgets, deleteWidgets, placeWidgets } from '../../../designer/widgetEdits';
import { listBindings } from '../../../domain/references';
import type { Tag } from '../../../domain/tag';
import { useAppServices } from '../../../hooks/useAppServices';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { getWidgetDefinition, type Widget, type WidgetType } from '../../../widgets/definitions';
import { createWidget } from '../../../widgets/widgetOperations';
import type { Designer } from './designer';
import { revealSelection } from './useRevealSelection';

export interface DesignerActions {
  /** Returns whether the edit was accepted. */
  applyEdit(...edit: Parameters<PanelEditor['apply']>): boolean;
  addCopies(widgets: readonly Widget[], options?: EditOptions): boolean;
  addWidget(type: WidgetType): void;
  addFromTags(tags: readonly Tag[]): void;
  copySelection(): void;
  pasteClipboard(): void;
  deleteSelection(): void;
}

export function useDesignerActions(designer: Designer): DesignerActions {
  const { editor, ui, viewportController } = designer;
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { feedback, createId, widgetClipboard } = useAppServices();

  const applyEdit: DesignerActions['applyEdit'] = (edit, options) => {
    try {
      editor.apply(edit, options);
      return true;
    } catch (error) {
      feedback.showError(error);
      return false;
    }
  };

  const addCopies: DesignerActions['addCopies'] = (widgets, options) => {
    const copies = copyWidgets(widgets, createId);
    const visibleArea = viewportController.getVisibleRect();
    const isAdded = applyEdit((panel) => placeWidgets(panel, copies, visibleArea), options);
    if (isAdded) revealSelection(designer);
    return isAdded;
  };

  return {
    applyEdit,
    addCopies,
    addWidget(type) {
      const widget = createWidget(type, createId(), { x: 0, y: 0 }, (key) =>
        formatMessage({ key }),
      );
      if (!addCopies([widget])) return;
      ui.isMultiSelecting.set(false);
      ui.showProperties(
        getWidgetDefinition(type).fields.some(({ group }) => group === 'data') ? 'data' : 'style',
      );
    },
    addFromTags(tags) {
      if (!applyEdit((panel) => addWidgetsFromTags(panel, tags, createId))) return;
      const [firstWidget] = editor.getSelectedWidgets();
      editor.select([]);
      ui.dock.set(null);
      if (firstWidget) viewportController.revealRect(firstWidget);
    },
    copySelection() {
      const widgets = editor.getSelectedWidgets();
      widgetClipboard.set({ projectId: editor.getDocument().project.id, widgets });
      feedback.showToast(t('designer.copy.copied', { count: widgets.length }), 'success');
    },
    pasteClipboard() {
      const clipboard = widgetClipboard.get();
      const document = editor.getDocument();
      if (!clipboard || !addCopies(readClipboard(clipboard, document))) return;
      const hasTags = clipboard.widgets.some((widget) => listBindings(widget).length > 0);
      if (hasTags && clipboard.projectId !== document.project.id) {
        feedback.showToast(t('designer.copy.pastedUnbound'), 'warning');
      }
    },
    deleteSelection() {
      applyEdit(deleteWidgets);
      if (editor.selection.get().size > 0) {
        feedback.showToast(t('designer.hints.lockedStay'));
        return;
      }
      ui.dock.set(null);
      ui.isMultiSelecting.set(false);
    },
  };
}
