// The Tags section for one connection, with its selection mode.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { MAX_TAGS_PER_CONNECTION, type Connection } from '../../domain/connection';
import { useBackButton } from '../../hooks/useBackButton';
import { useSelection } from '../../hooks/useSelection';
import type { ScreenProps } from '../../navigation/routes';
import { ProjectTopBar, type SectionProps } from '../project/ProjectTopBar';
import { TagFileMenu } from '../tag-import/TagFileMenu';
import { searchTags, TagList } from './TagList';
import { TagSelectionBar } from './TagSelectionBar';
import { useAddTagActions } from './useAddTagActions';

export function ConnectionTags({
  document,
  connection,
}: SectionProps & { connection: Connection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Project'>['navigation']>();
  const isFocused = useIsFocused();
  const projectId = document.project.id;
  const addActions = useAddTagActions(projectId, connection);
  const selection = useSelection();
  const [isSelecting, setIsSelecting] = useState(false);
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const [query, setQuery] = useState('');
  const tags = searchTags(connection.tags, query);

  function stopSelecting(): void {
    setIsSelecting(false);
    selection.clear();
  }
  useBackButton(stopSelecting, isSelecting && isFocused);

  const topBar = isSelecting ? (
    <TopBar
      title={t('tags.selection.count', { count: selection.ids.size })}
      subtitle={connection.name}
      backIcon="close"
      onBack={stopSelecting}
      actions={
        <Button
          variant="topBar"
          label={t('tags.selection.all')}
          onPress={() => selection.toggleAll(tags.map(({ id }) => id))}
        />
      }
    />
  ) : (
    <ProjectTopBar
      document={document}
      subtitle={t('tags.countOnConnection', {
        tagCount: connection.tags.length,
        limit: MAX_TAGS_PER_CONNECTION,
        name: connection.name,
      })}
      actions={
        <>
          <IconButton
            isOnTopBar
            icon="checklist"
            label={t('tags.selection.start')}
            isDisabled={connection.tags.length === 0}
            onPress={() => setIsSelecting(true)}
          />
          <TagFileMenu projectId={projectId} connection={connection} />
        </>
      }
    />
  );

  return (
    <Screen topBar={topBar}>
      <TagList
        document={document}
        connection={connection}
        onChangeConnection={
          isSelecting ? undefined : (connectionId) => navigation.setParams({ connectionId })
        }
        tags={tags}
        query={query}
        onChangeQuery={setQuery}
        isLive={isFocused}
        getRowProps={({ id: tagId }) =>
          isSelecting
            ? {
                selection: { kind: 'checkbox', isSelected: selection.ids.has(tagId) },
                onPress: () => selection.toggle(tagId),
              }
            : {
                onPress: () =>
                  navigation.navigate('TagForm', { projectId, connectionId: connection.id, tagId }),
                onLongPress: () => {
                  setIsSelecting(true);
                  selection.toggle(tagId);
                },
              }
        }
      />
      {isSelecting && (
        <TagSelectionBar
          document={document}
          connection={connection}
          tags={connection.tags.filter(({ id }) => selection.ids.has(id))}
          onDone={stopSelecting}
        />
      )}
      {!isSelecting && connection.tags.length > 0 && (
        <FloatingButton
          label={t('tags.add')}
          onPress={() =>
            addActions.length > 1 ? setIsAddMenuOpen(true) : addActions[0]?.onPress()
          }
        />
      )}
      {isAddMenuOpen && (
        <MenuSheet
          title={t('tags.add')}
          items={addActions}
          onClose={() => setIsAddMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
