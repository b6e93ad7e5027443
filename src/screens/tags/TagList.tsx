// The searchable, live list of one connection's tags, for the Tags section and the tag picker.
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../components/CardList';
import { ChipRow } from '../../components/ChipRow';
import { SearchField } from '../../components/fields/SearchField';
import type { ListRowProps } from '../../components/ListRow';
import { NoMatchState } from '../../components/NoMatchState';
import { Row } from '../../components/Row';
import type { Connection } from '../../domain/connection';
import { filterByQuery } from '../../domain/filterByQuery';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { Tag } from '../../domain/tag';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { spacing } from '../../theme/tokens';
import { NoTagsState } from './NoTagsState';
import { PreviewStatusNotice } from './PreviewStatusNotice';
import { TagRow } from './TagRow';
import { useTagPreview } from './useTagPreview';

export function searchTags(tags: readonly Tag[], query: string): readonly Tag[] {
  return filterByQuery(tags, query, (tag) => [tag.name, tag.address, tag.description]);
}

interface TagListProps {
  document: ProjectDocument;
  connection: Connection;
  /** Without it, the other connections are not offered. */
  onChangeConnection?(connectionId: string): void;
  /** The tags that match query. */
  tags: readonly Tag[];
  query: string;
  onChangeQuery(query: string): void;
  isLive: boolean;
  getRowProps(tag: Tag): Partial<ListRowProps>;
  /** Beside the search field. */
  searchAction?: ReactElement;
}

export function TagList(props: TagListProps): ReactElement {
  const { document, connection, onChangeConnection, tags, query } = props;
  const { t } = useTranslation();
  const projectId = document.project.id;
  const preview = useTagPreview(projectId, props.isLive);
  const Filters = useIsShortWindow() ? Row : Fragment;
  return (
    <CardList
      items={tags}
      getKey={({ id }) => id}
      renderRow={(tag) => (
        <TagRow entry={{ tag, connection }} preview={preview} {...props.getRowProps(tag)} />
      )}
      header={
        <>
          <Filters>
            {onChangeConnection && document.connections.length > 1 && (
              <ChipRow
                options={document.connections.map(({ id, name }) => ({ value: id, label: name }))}
                value={connection.id}
                onChange={onChangeConnection}
              />
            )}
            {(tags.length > 0 || query !== '') && (
              <View style={styles.searchRow}>
                <View style={styles.searchField}>
                  <SearchField
                    label={t(props.searchAction ? 'actions.search' : 'tags.search')}
                    value={query}
                    onChange={props.onChangeQuery}
                  />
                </View>
                {props.searchAction}
              </View>
            )}
          </Filters>
          {preview && <PreviewStatusNotice preview={preview} connectionId={connection.id} />}
        </>
      }
      empty={
        query === '' ? (
          <NoTagsState projectId={projectId} connection={connection} />
        ) : (
          <NoMatchState query={query} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
