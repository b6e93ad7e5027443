// The connections of a project.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid } from '../../components/CardGrid';
import { FloatingButton } from '../../components/FloatingButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import type { Connection } from '../../domain/connection';
import { deleteConnection } from '../../domain/documentEdits';
import { useAppServices } from '../../hooks/useAppServices';
import { useEditProject } from '../../hooks/useEditProject';
import { useSelection } from '../../hooks/useSelection';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectTopBar, type SectionProps } from '../project/ProjectTopBar';
import { useAcceptanceGuard } from '../project-files/useAcceptanceGuard';
import { describeTagUsage } from '../tags/describeTagUsage';
import { ConnectionCard } from './ConnectionCard';
import { NoConnectionsState } from './NoConnectionsState';

const MIN_CARD_WIDTH = 330;

export function ConnectionsSection({ document }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Project'>['navigation']>();
  const { feedback, runtime } = useAppServices();
  const projectId = document.project.id;
  const editProject = useEditProject(projectId);
  const requireAcceptance = useAcceptanceGuard(projectId);
  const [menuConnection, setMenuConnection] = useState<Connection | null>(null);
  const testing = useSelection();

  function openForm(connectionId?: string, isCopy?: boolean): void {
    navigation.navigate('ConnectionForm', { projectId, connectionId, isCopy });
  }

  async function runTest(connection: Connection): Promise<void> {
    testing.toggle(connection.id);
    await runtime.testConnection(projectId, connection);
    testing.toggle(connection.id);
  }

  async function confirmDeletion({ id, name, tags }: Connection): Promise<void> {
    const usage = describeTagUsage(document, new Set(tags.map((tag) => tag.id)), t);
    const isConfirmed = await feedback.confirm({
      title: t('projects.deleteTitle', { name }),
      text:
        tags.length === 0
          ? usage
          : `${t('connections.deleteText', { count: tags.length })}\n${usage}`,
      confirmLabel: t('actions.delete'),
      isDanger: true,
    });
    if (isConfirmed) editProject((current) => deleteConnection(current, id));
  }

  const subtitle = t('connections.count', { count: document.connections.length });
  return (
    <Screen topBar={<ProjectTopBar document={document} subtitle={subtitle} />}>
      {document.connections.length === 0 ? (
        <NoConnectionsState projectId={projectId} />
      ) : (
        <>
          <CardGrid
            items={document.connections}
            getKey={({ id }) => id}
            minCardWidth={MIN_CARD_WIDTH}
            renderCard={(connection) => (
              <ConnectionCard
                projectId={projectId}
                connection={connection}
                isTesting={testing.ids.has(connection.id)}
                onOpen={() => openForm(connection.id)}
                onOpenMenu={() => setMenuConnection(connection)}
              />
            )}
          />
          <FloatingButton label={t('connections.add')} onPress={() => openForm()} />
        </>
      )}
      {menuConnection && (
        <MenuSheet
          title={menuConnection.name}
          onClose={() => setMenuConnection(null)}
          items={[
            {
              icon: 'network-check',
              title: t('connections.test'),
              isDisabled: testing.ids.has(menuConnection.id),
              onPress: () => runTest(menuConnection),
            },
            {
              icon: 'sell',
              title: t('connections.showTags'),
              onPress: () =>
                navigation.setParams({ section: 'tags', connectionId: menuConnection.id }),
            },
            { icon: 'edit', title: t('actions.edit'), onPress: () => openForm(menuConnection.id) },
            {
              icon: 'content-copy',
              title: t('connections.duplicate'),
              onPress: () => requireAcceptance() && openForm(menuConnection.id, true),
            },
            {
              icon: 'delete-outline',
              title: t('actions.delete'),
              isDanger: true,
              onPress: () => confirmDeletion(menuConnection),
            },
          ]}
        />
      )}
    </Screen>
  );
}
