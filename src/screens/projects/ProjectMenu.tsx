// The actions on one project.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/MenuSheet';
import { NameSheet } from '../../components/NameSheet';
import { renameProject } from '../../domain/documentEdits';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import { useEditProject } from '../../hooks/useEditProject';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useReview } from '../project-files/useReview';
import { useSync } from '../sync/useSync';

interface ProjectMenuProps {
  document: ProjectDocument;
  onClose(): void;
}

export function ProjectMenu({ document, onClose }: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();
  const { id: projectId, name } = document.project;
  const navigation = useNavigation();
  const editProject = useEditProject(projectId);
  const { copyProject, deleteProject } = useProjectActions();
  const { acceptance, feedback, projectFiles } = useAppServices();
  const status = useSync((sync) => sync.getStatus(projectId));
  const review = useReview(document);
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) {
    return (
      <NameSheet
        title={t('projects.rename')}
        initialName={name}
        submitLabel={t('actions.save')}
        onClose={onClose}
        onSubmit={(newName) => {
          editProject((current) => renameProject(current, newName));
          onClose();
        }}
      />
    );
  }
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        review !== null && {
          icon: 'fact-check',
          title: t('projectFiles.review.menuItem'),
          onPress: () => acceptance.promptedProjectId.set(projectId),
        },
        document.panels.length > 0 && {
          icon: 'play-arrow',
          title: t('actions.run'),
          onPress: () => navigation.navigate('Panel', { projectId, mode: 'run' }),
        },
        {
          icon: 'edit',
          title: t('actions.rename'),
          keepsOpen: true,
          onPress: () => setIsRenaming(true),
        },
        {
          icon: 'content-copy',
          title: t('actions.duplicate'),
          onPress: () => copyProject(document, t('projects.copyName', { name })),
        },
        {
          icon: 'ios-share',
          title: t('projectFiles.export'),
          onPress: () => void projectFiles.exportProject(document).catch(feedback.showError),
        },
        {
          icon: 'cloud-queue',
          title: t('sync.title'),
          subtitle: t(`sync.statuses.${status}.label`),
          onPress: () => navigation.navigate('ProjectSync', { projectId }),
        },
        {
          icon: 'delete-outline',
          title: t('actions.delete'),
          isDanger: true,
          onPress: () => deleteProject(projectId, name),
        },
      ]}
    />
  );
}
