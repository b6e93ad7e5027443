// The home screen: the user's projects.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { CardSection } from '../../components/CardSection';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { NameSheet } from '../../components/NameSheet';
import { NoMatchState } from '../../components/NoMatchState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { TopBar } from '../../components/TopBar';
import { filterByQuery } from '../../domain/filterByQuery';
import { useAppServices } from '../../hooks/useAppServices';
import { useFocusedStore } from '../../hooks/useFocusedStore';
import { useObservable } from '../../hooks/useObservable';
import { useProjectActions } from '../../hooks/useProjectActions';
import { useTierGuard } from '../../hooks/useTierGuard';
import { spacing } from '../../theme/tokens';
import { ImportButton } from '../project-files/ImportButton';
import { ServerProjectRow } from '../sync/ServerProjectRow';
import { ProjectCard } from './ProjectCard';
import { ProjectMenu } from './ProjectMenu';
import { SyncAlerts } from './SyncAlerts';
import { UnreadableProjectCard } from './UnreadableProjectCard';

const MIN_CARD_WIDTH = 300;

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projects, sync, syncRecords } = useAppServices();
  const { createProject, suggestName } = useProjectActions();
  const requestAccess = useTierGuard();
  const [loadState, unreadableProjects] = useStore(
    projects.store,
    useShallow((state) => [state.loadState, state.unreadableProjects] as const),
  );
  const documentsById = useFocusedStore(projects.store, (state) => state.documents);
  const server = useObservable(sync.server);
  const conflicts = useObservable(syncRecords.conflicts.records);
  const [query, setQuery] = useState<string | null>(null);
  const [isNaming, setIsNaming] = useState(false);
  const [menuProjectId, setMenuProjectId] = useState('');

  const isLoaded = loadState === 'Loaded';
  const documents = Object.values(documentsById)
    .filter(({ project }) => !project.isExample)
    .sort((left, right) => right.project.updatedAt.localeCompare(left.project.updatedAt));
  const matches = filterByQuery(documents, query ?? '', ({ project }) => [project.name]);
  const serverOnlyProjects = filterByQuery(
    (isLoaded ? (server.projects ?? []) : []).filter(
      ({ id }) => !documentsById[id] && !unreadableProjects.some((project) => project.id === id),
    ),
    query ?? '',
    ({ name }) => [name],
  );
  const conflictingProjects = documents
    .map(({ project }) => project)
    .filter(({ id }) => conflicts.has(id) && sync.getStatus(id) === 'Conflict');
  const hasAlerts =
    server.outage !== null || conflictingProjects.length + server.invitations.length > 0;
  const itemCount = documents.length + unreadableProjects.length + serverOnlyProjects.length;
  const isEmpty = isLoaded && itemCount === 0 && !hasAlerts;
  const menuDocument = documentsById[menuProjectId];

  async function startNewProject(): Promise<void> {
    setIsNaming(await requestAccess({ kind: 'createProject' }));
  }

  async function finishNewProject(name: string): Promise<void> {
    const document = await createProject(name);
    if (!document) return;
    setIsNaming(false);
    navigation.navigate('Project', { projectId: document.project.id });
  }

  const searchButton = (documents.length > 1 || query !== null) && (
    <IconButton
      isOnTopBar
      icon={query === null ? 'search' : 'search-off'}
      label={t('actions.search')}
      onPress={() => setQuery(query === null ? '' : null)}
    />
  );

  return (
    <Screen
      topBar={
        <TopBar
          title={t('app.tabs.Projects')}
          actions={
            <>
              {searchButton}
              <ImportButton />
            </>
          }
        />
      }
    >
      {query !== null && (
        <View style={styles.search}>
          <SearchField autoFocus label={t('projects.search')} value={query} onChange={setQuery} />
        </View>
      )}
      {loadState === 'Failed' && itemCount === 0 ? (
        <EmptyState
          illustration="panel"
          badgeIcon="priority-high"
          title={t('projects.loadFailure.title')}
          text={t('projects.loadFailure.text')}
        >
          <Button label={t('actions.retry')} onPress={() => projects.retryLoad()} />
        </EmptyState>
      ) : isEmpty ? (
        <EmptyState
          illustration="panel"
          title={t('projects.empty.title')}
          text={t('projects.empty.text')}
        >
          <Button label={t('projects.new')} onPress={startNewProject} />
          <Button
            variant="secondary"
            label={t('projects.openExamples')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Examples' })}
          />
        </EmptyState>
      ) : query && matches.length + serverOnlyProjects.length === 0 ? (
        <NoMatchState query={query} />
      ) : (
        <CardGrid
          items={matches}
          getKey={({ project }) => project.id}
          minCardWidth={MIN_CARD_WIDTH}
          renderCard={(document, width) => (
            <ProjectCard
              document={document}
              width={width}
              onOpen={() => navigation.navigate('Project', { projectId: document.project.id })}
              onOpenMenu={() => setMenuProjectId(document.project.id)}
            />
          )}
          header={
            loadState === 'Failed' ? (
              <Notice
                tone="danger"
                icon="error-outline"
                title={t('projects.loadFailure.partialTitle')}
                text={t('projects.loadFailure.text')}
                action={{ label: t('actions.retry'), onPress: () => projects.retryLoad() }}
              />
            ) : (
              hasAlerts && <SyncAlerts server={server} conflictingProjects={conflictingProjects} />
            )
          }
          footer={
            <View style={styles.footer}>
              {loadState === 'Loading' && <Skeleton blockCount={2} blockHeight={236} />}
              {unreadableProjects.map((project) => (
                <UnreadableProjectCard key={project.id} project={project} />
              ))}
              {serverOnlyProjects.length > 0 && (
                <CardSection
                  title={t('sync.server.projects')}
                  footnote={t('sync.server.projectsHelp')}
                >
                  {serverOnlyProjects.map((summary) => (
                    <ServerProjectRow key={summary.id} summary={summary} />
                  ))}
                </CardSection>
              )}
            </View>
          }
        />
      )}
      {!isEmpty && isLoaded && (
        <FloatingButton isAboveTabBar label={t('projects.new')} onPress={startNewProject} />
      )}
      {isNaming && (
        <NameSheet
          title={t('projects.new')}
          initialName={suggestName(t('projects.defaultName'))}
          submitLabel={t('actions.create')}
          onSubmit={finishNewProject}
          onClose={() => setIsNaming(false)}
        />
      )}
      {menuDocument && <ProjectMenu document={menuDocument} onClose={() => setMenuProjectId('')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: 0 },
  footer: { gap: spacing.md },
});
