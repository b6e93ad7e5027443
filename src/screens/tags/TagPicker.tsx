// The content of a TagPickerSheet.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { findConnection, indexTags, type TagEntry } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { Tag } from '../../domain/tag';
import type { useSelection } from '../../hooks/useSelection';
import { spacing } from '../../theme/tokens';
import { NoConnectionsState } from '../connections/NoConnectionsState';
import { AddTagButton } from './AddTagButton';
import { searchTags, TagList } from './TagList';

export interface TagPickerProps {
  document: ProjectDocument;
  /** Offers only the tags of this connection. */
  connectionId?: string;
  isAccepted?(tag: Tag): boolean;
  isMultiple?: boolean;
  selectedTagId?: string | null;
  /** Called after onClose. One entry, unless isMultiple. */
  onPick(entries: TagEntry[]): void;
  /** Offers "No tag". Called after onClose. */
  onClear?(): void;
  onClose(): void;
}

/** Held by the sheet, so that it outlives this component. */
interface TagPickerState {
  selection: ReturnType<typeof useSelection>;
  shownConnectionId: string;
  onShowConnection(connectionId: string): void;
}

export function TagPicker(props: TagPickerProps & TagPickerState): ReactElement {
  const { document, isAccepted = () => true, isMultiple, selectedTagId, onClear, onClose } = props;
  const { selection } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { connections } = document;
  const connection =
    findConnection(document, props.shownConnectionId) ??
    connections.find(({ tags }) => tags.some(({ id }) => id === selectedTagId)) ??
    connections.find(({ tags }) => tags.some(isAccepted)) ??
    connections[0];
  if (!connection) return <NoConnectionsState projectId={document.project.id} />;
  const tags = searchTags(connection.tags.filter(isAccepted), query);

  function pick(tagIds: ReadonlySet<string>): void {
    onClose();
    props.onPick([...indexTags(connections).values()].filter(({ tag }) => tagIds.has(tag.id)));
  }

  return (
    <>
      <TagList
        isLive
        document={document}
        connection={connection}
        onChangeConnection={props.connectionId ? undefined : props.onShowConnection}
        tags={tags}
        query={query}
        onChangeQuery={setQuery}
        searchAction={<AddTagButton projectId={document.project.id} connection={connection} />}
        getRowProps={({ id }) =>
          isMultiple
            ? {
                selection: { kind: 'checkbox', isSelected: selection.ids.has(id) },
                onPress: () => selection.toggle(id),
              }
            : {
                selection: { kind: 'radio', isSelected: id === selectedTagId },
                onPress: () => pick(new Set([id])),
              }
        }
      />
      {(isMultiple || onClear) && (
        <View style={styles.footer}>
          <ButtonRow>
            {onClear && (
              <Button
                variant="secondary"
                label={t('tags.picker.none')}
                onPress={() => {
                  onClose();
                  onClear();
                }}
              />
            )}
            {isMultiple && (
              <Button
                variant="secondary"
                label={t('tags.selection.all')}
                onPress={() => selection.toggleAll(tags.map(({ id }) => id))}
              />
            )}
            {isMultiple && (
              <Button
                label={t('tags.picker.use', { count: selection.ids.size })}
                isDisabled={selection.ids.size === 0}
                onPress={() => pick(selection.ids)}
              />
            )}
          </ButtonRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.lg, paddingTop: spacing.sm } });
