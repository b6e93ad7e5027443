// The name, address and live value of a bound tag.
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import type { TagEntry } from '../../../../domain/documentQueries';
import { TagValueText } from '../../../tags/TagValueText';
import { useLiveValue, useTagPreview } from '../../../tags/useTagPreview';

export function BoundTagSummary({
  projectId,
  entry,
}: {
  projectId: string;
  entry: TagEntry;
}): ReactElement {
  const { tag, connection } = entry;
  const { value, fault } = useLiveValue(useTagPreview(projectId, useIsFocused()), entry);
  return (
    <>
      <View style={styles.texts}>
        <AppText variant="rowTitle" numberOfLines={4}>
          {tag.name}
        </AppText>
        <AppText
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
        >{`${connection.name} · ${tag.address}`}</AppText>
      </View>
      <TagValueText value={value} fault={fault} />
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
