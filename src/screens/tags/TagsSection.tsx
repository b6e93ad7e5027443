// The Tag Browser: the tags of one connection at a time.
import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { findConnection } from '../../domain/documentQueries';
import type { ScreenProps } from '../../navigation/routes';
import { NoConnectionsState } from '../connections/NoConnectionsState';
import { ProjectTopBar, type SectionProps } from '../project/ProjectTopBar';
import { ConnectionTags } from './ConnectionTags';

export function TagsSection({ document }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { connectionId = '' } = useRoute<ScreenProps<'Project'>['route']>().params;
  const connection = findConnection(document, connectionId) ?? document.connections[0];
  if (connection) {
    return <ConnectionTags key={connection.id} document={document} connection={connection} />;
  }
  return (
    <Screen topBar={<ProjectTopBar document={document} subtitle={t('tags.empty.title')} />}>
      <NoConnectionsState projectId={document.project.id} />
    </Screen>
  );
}
