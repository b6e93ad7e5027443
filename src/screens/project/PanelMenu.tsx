// The actions on one panel.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/MenuSheet';
import { createUniqueName } from '../../domain/createUniqueName';
import { deletePanel, movePanel, setStartPanel, upsertPanel } from '../../domain/documentEdits';
import { findStartPanel } from '../../domain/documentQueries';
import { duplicatePanel } from '../../domain/duplicateProject';
import type { Panel } from '../../domain/panel';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import { useEditProject } from '../../hooks/useEditProject';
import { useTierGuard } from '../../hooks/useTierGuard';

interface PanelMenuProps {
  document: ProjectDocument;
  panel: Panel;
  onEdit(): void;
  onClose(): void;
}

export function PanelMenu({ document, panel, onEdit, onClose }: PanelMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId, feedback } = useAppServices();
  const projectId = document.project.id;
  const editProject = useEditProject(projectId);
  const requestAccess = useTierGuard();
  const index = document.panels.indexOf(panel);

  async function addCopy(): Promise<void> {
    if (!(await requestAccess({ kind: 'createPanels', document }))) return;
    const name = createUniqueName(
      panel.name,
      document.panels.map((other) => other.name),
    );
    editProject((current) => upsertPanel(current, duplicatePanel(panel, name, createId)));
  }

  async function confirmDeletion(): Promise<void> {
    const count = panel.widgets.length;
    const isConfirmed = await feedback.confirm({
      title: t('projects.deleteTitle', { name: panel.name }),
      text: count === 0 ? t('panels.deleteEmptyText') : t('panels.deleteText', { count }),
      confirmLabel: t('actions.delete'),
      isDanger: true,
    });
    if (isConfirmed) editProject((current) => deletePanel(current, panel.id));
  }

  return (
    <MenuSheet
      title={panel.name}
      onClose={onClose}
      items={[
        {
          icon: 'play-arrow',
          title: t('actions.run'),
          onPress: () =>
            navigation.navigate('Panel', { projectId, panelId: panel.id, mode: 'run' }),
        },
        { icon: 'edit', title: t('panels.edit'), onPress: onEdit },
        panel !== findStartPanel(document) && {
          icon: 'flag',
          title: t('panels.makeStart'),
          onPress: () => editProject((current) => setStartPanel(current, panel.id)),
        },
        index > 0 && {
          icon: 'arrow-back',
          title: t('panels.moveEarlier'),
          onPress: () => editProject((current) => movePanel(current, panel.id, index - 1)),
        },
        index < document.panels.length - 1 && {
          icon: 'arrow-forward',
          title: t('panels.moveLater'),
          onPress: () => editProject((current) => movePanel(current, panel.id, index + 1)),
        },
        { icon: 'content-copy', title: t('actions.duplicate'), onPress: addCopy },
        {
          icon: 'delete-outline',
          title: t('actions.delete'),
          isDanger: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
