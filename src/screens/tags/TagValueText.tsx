// The live value of a tag, for the end of a row.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme/tokens';
import { formatPreviewNumber } from './formatPreviewNumber';
import type { LiveValue } from './useTagPreview';

interface TagValueTextProps extends LiveValue {
  unit?: string;
}

export function TagValueText({ value: tagValue, fault, unit }: TagValueTextProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  if (!tagValue || tagValue.quality === 'Bad') {
    if (fault) return <Badge hasDot tone="danger" label={t('tags.bad')} />;
    return (
      <AppText variant="value" color="secondaryText">
        ?
      </AppText>
    );
  }
  const formatText = (text: string): string => (text === '' ? t('tags.emptyText') : `“${text}”`);
  const { value, quality } = tagValue;
  return (
    <View style={styles.row}>
      {quality === 'Uncertain' && <Icon name="schedule" size={14} color="warningText" />}
      {typeof value === 'boolean' ? (
        <Badge hasDot tone={value ? 'info' : 'neutral'} label={t(value ? 'tags.on' : 'tags.off')} />
      ) : (
        <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.text}>
          <AppText variant="value" color={quality === 'Good' ? 'primary' : 'secondaryText'}>
            {typeof value === 'number'
              ? formatPreviewNumber(value, decimalSeparator)
              : formatText(value)}
          </AppText>
          {unit ? ` ${unit}` : ''}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 170, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, lineHeight: 20 },
});
