// A device's node tree, one folder at a time, with a selection that spans folders.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/fields/SearchField';
import { NoMatchState } from '../../../components/NoMatchState';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { Skeleton } from '../../../components/Skeleton';
import { TopBar } from '../../../components/TopBar';
import type { Connection } from '../../../domain/connection';
import { upsertTags } from '../../../domain/documentEdits';
import { filterByQuery } from '../../../domain/filterByQuery';
import type { BrowseNode } from '../../../drivers/driver';
import { useAppServices } from '../../../hooks/useAppServices';
import { useBackButton } from '../../../hooks/useBackButton';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useEditProject } from '../../../hooks/useEditProject';
import { createBrowsedTags, type NodeTag } from '../../../services/tags/createBrowsedTags';
import { PreviewStatusNotice } from '../PreviewStatusNotice';
import { useTagPreview } from '../useTagPreview';
import { Breadcrumbs } from './Breadcrumbs';
import { BrowseRow } from './BrowseRow';
import { useFolderNodes } from './useFolderNodes';

type Picks = ReadonlyMap<string, { nodeTag: NodeTag; folderName: string }>;

interface NodeBrowserProps {
  projectId: string;
  connection: Connection;
}

export function NodeBrowser({ projectId, connection }: NodeBrowserProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId, feedback } = useAppServices();
  const editProject = useEditProject(projectId);
  const preview = useTagPreview(projectId);
  const [path, setPath] = useState<readonly BrowseNode[]>([]);
  const [query, setQuery] = useState('');
  const [picks, setPicks] = useState<Picks>(new Map());
  const allowLeaving = useDiscardGuard(picks.size > 0);
  const folder = path[path.length - 1];
  const result = useFolderNodes(connection, folder?.id ?? null);

  const nodes = filterByQuery(result.status === 'loaded' ? result.value : [], query, (node) => [
    node.name,
  ]);
  const addedAddresses = new Set(connection.tags.map(({ address }) => address));
  const pickableNodes = nodes.filter(({ tag }) => tag && !addedAddresses.has(tag.address));

  function openPath(nextPath: readonly BrowseNode[]): void {
    setPath(nextPath);
    setQuery('');
  }
  const goUp = (): void => openPath(path.slice(0, -1));
  useBackButton(goUp, path.length > 0);

  function togglePicks(toggledNodes: readonly BrowseNode[]): void {
    const nextPicks = new Map(picks);
    const isRemoving = toggledNodes.every(({ id }) => picks.has(id));
    for (const { id, tag } of toggledNodes) {
      if (isRemoving) nextPicks.delete(id);
      else if (tag) nextPicks.set(id, { nodeTag: tag, folderName: folder?.name ?? '' });
    }
    setPicks(nextPicks);
  }

  function addTags(): void {
    const tags = createBrowsedTags([...picks.values()], connection, createId);
    if (!editProject((document) => upsertTags(document, connection.id, tags))) return;
    feedback.showToast(t('tags.added', { count: tags.length }), 'success');
    allowLeaving();
    navigation.goBack();
  }

  // Replaced, because this screen keeps the settings that it was opened with.
  function editConnection(): void {
    navigation.dispatch(
      StackActions.replace('ConnectionForm', { projectId, connectionId: connection.id }),
    );
  }

  const topBar = (
    <TopBar title={t('tags.browse.title')} onBack={folder ? goUp : navigation.goBack}>
      <Breadcrumbs
        names={[connection.name, ...path.map(({ name }) => name)]}
        onSelect={(index) => openPath(path.slice(0, index))}
      />
    </TopBar>
  );

  return (
    <Screen topBar={topBar}>
      {result.status === 'loading' && (
        <ScrollBody>
          <Skeleton blockCount={6} blockHeight={48} />
        </ScrollBody>
      )}
      {result.status === 'failed' && (
        <EmptyState
          illustration="device"
          badgeIcon="priority-high"
          title={t('tags.browse.failed')}
          text={feedback.describeError(result.error)}
        >
          <Button label={t('actions.retry')} onPress={result.reload} />
          <Button
            variant="secondary"
            label={t('tags.browse.editConnection')}
            onPress={editConnection}
          />
        </EmptyState>
      )}
      {result.status === 'loaded' && (
        <CardList
          key={folder?.id}
          items={nodes}
          getKey={({ id }) => id}
          header={
            result.value.length > 0 && (
              <>
                <SearchField label={t('tags.browse.filter')} value={query} onChange={setQuery} />
                {preview && <PreviewStatusNotice preview={preview} connectionId={connection.id} />}
              </>
            )
          }
          renderRow={(node) => (
            <BrowseRow
              node={node}
              connection={connection}
              preview={preview}
              isAdded={node.tag !== undefined && addedAddresses.has(node.tag.address)}
              isSelected={picks.has(node.id)}
              onToggle={() => togglePicks([node])}
              onOpen={() => openPath([...path, node])}
            />
          )}
          empty={
            query ? (
              <NoMatchState query={query} />
            ) : (
              <EmptyState
                badgeIcon="folder-open"
                title={t('tags.browse.emptyFolder.title')}
                text={t('tags.browse.emptyFolder.text')}
              />
            )
          }
        />
      )}
      {(picks.size > 0 || pickableNodes.length > 0) && (
        <BottomBar>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('tags.selection.all')}
              isDisabled={pickableNodes.length === 0}
              onPress={() => togglePicks(pickableNodes)}
            />
            <Button
              label={t('tags.addSelected', { count: picks.size })}
              isDisabled={picks.size === 0}
              onPress={addTags}
            />
          </ButtonRow>
        </BottomBar>
      )}
    </Screen>
  );
}
