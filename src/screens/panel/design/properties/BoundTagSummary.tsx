// The name, address and live value of a bound tag.
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Badge } from '../../../../components/Badge';
import type { TagEntry } from '../../../../domain/documentQueries';
import { useIsSimulating } from '../../../simulation/useIsSimulating';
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
  const { t } = useTranslation();
  const isSimulating = useIsSimulating(projectId, connection.id);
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
      {isSimulating && <Badge tone="warning" label={t('simulation.simulating')} />}
      <TagValueText value={value} fault={fault} />
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
