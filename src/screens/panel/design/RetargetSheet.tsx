// "Duplicate with other tags", for the selection or for the whole panel.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/Sheet';
import { createUniqueName } from '../../../domain/createUniqueName';
import { upsertAlarms, upsertPanel } from '../../../domain/documentEdits';
import { duplicatePanel } from '../../../domain/duplicateProject';
import { useAppServices } from '../../../hooks/useAppServices';
import { useEditProject } from '../../../hooks/useEditProject';
import { useTierGuard } from '../../../hooks/useTierGuard';
import type { DesignerProps } from './designer';
import { RetargetForm, type RetargetResult } from './RetargetForm';
import { useDesignerActions } from './useDesignerActions';
import { useSelectedWidgets } from './useSelectedWidgets';

interface RetargetSheetProps extends DesignerProps {
  isWholePanel: boolean;
  onClose(): void;
}

export function RetargetSheet({
  designer,
  isWholePanel,
  onClose,
}: RetargetSheetProps): ReactElement {
  const { document, panel } = designer;
  const { t } = useTranslation();
  const { feedback, createId } = useAppServices();
  const requestAccess = useTierGuard();
  const editProject = useEditProject(document.project.id);
  const actions = useDesignerActions(designer);
  const selectedWidgets = useSelectedWidgets(designer);

  async function addPanelCopy({ widgets, alarms, relabelText }: RetargetResult): Promise<void> {
    if (!(await requestAccess({ kind: 'createPanels', document }))) return;
    const usedNames = document.panels.map(({ name }) => name);
    const name = createUniqueName(relabelText(panel.name).trim() || panel.name, usedNames);
    const copy = duplicatePanel({ ...panel, widgets }, name, createId);
    if (!editProject((current) => upsertAlarms(upsertPanel(current, copy), alarms))) return;
    onClose();
    designer.showPanel(copy.id, []);
    feedback.showToast(t('designer.retarget.panelCreated', { name }), 'success');
  }

  function addSelectionCopy({ widgets, alarms }: RetargetResult): void {
    if (actions.addCopies(widgets, { addedAlarms: alarms })) onClose();
  }

  return (
    <Sheet
      isForm
      isList
      title={t(isWholePanel ? 'designer.more.retargetPanel' : 'designer.retarget.title')}
      onClose={onClose}
    >
      <RetargetForm
        document={document}
        widgets={isWholePanel ? panel.widgets : selectedWidgets}
        onSubmit={isWholePanel ? addPanelCopy : addSelectionCopy}
      />
    </Sheet>
  );
}
