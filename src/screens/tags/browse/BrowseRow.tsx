// One node of a device: a folder, a value that can become a tag, or both.
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import type { Connection } from '../../../domain/connection';
import type { BrowseNode } from '../../../drivers/driver';
import { createBrowsedTag } from '../../../services/tags/createBrowsedTags';
import { TagRow } from '../TagRow';
import type { SharedTagPreview } from '../useTagPreview';

interface BrowseRowProps {
  node: BrowseNode;
  connection: Connection;
  preview: SharedTagPreview | null;
  isAdded: boolean;
  isSelected: boolean;
  onToggle(): void;
  onOpen(): void;
}

export function BrowseRow(props: BrowseRowProps): ReactElement {
  const { node, connection, preview, isAdded, isSelected, onToggle, onOpen } = props;
  const { t } = useTranslation();
  const tag = useMemo(() => node.tag && createBrowsedTag(node.tag, `node/${node.id}`), [node]);

  if (!tag) {
    const details = [node.typeName, !node.hasChildren && t('tags.browse.unsupported')];
    return (
      <ListRow
        icon={node.hasChildren ? 'folder' : 'block'}
        title={node.name}
        subtitle={details.filter(Boolean).join(' · ')}
        hasChevron={node.hasChildren}
        onPress={node.hasChildren ? onOpen : undefined}
      />
    );
  }
  const details = [
    node.typeName ?? tag.dataType,
    tag.isReadOnlyOnDevice && t('tags.browse.readOnly'),
    isAdded && t('tags.browse.alreadyAdded'),
  ];
  return (
    <View style={styles.row}>
      <TagRow
        entry={{ tag, connection }}
        preview={preview}
        title={node.name}
        subtitle={details.filter(Boolean).join(' · ')}
        icon={isAdded ? 'check' : undefined}
        selection={isAdded ? undefined : { kind: 'checkbox', isSelected }}
        onPress={isAdded ? undefined : onToggle}
        style={styles.tag}
      />
      {node.hasChildren && (
        <IconButton
          icon="chevron-right"
          label={t('tags.browse.openFolder', { name: node.name })}
          onPress={onOpen}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  tag: { flex: 1 },
});
