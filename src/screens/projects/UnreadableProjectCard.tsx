// A stored project that this version cannot open. It is kept until the user deletes it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useProjectActions } from '../../hooks/useProjectActions';
import type { UnreadableProject } from '../../storage/ProjectRepository';

export function UnreadableProjectCard({ project }: { project: UnreadableProject }): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { deleteProject } = useProjectActions();
  const name = project.name ?? t('projects.unnamed');
  return (
    <Notice
      tone="warning"
      icon="report-problem"
      title={name}
      text={formatMessage(project.reason)}
      action={{ label: t('actions.delete'), onPress: () => deleteProject(project.id, name) }}
    />
  );
}
