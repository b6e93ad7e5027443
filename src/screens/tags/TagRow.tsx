// One tag of a list, with its live value.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import type { TagEntry } from '../../domain/documentQueries';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useLocale } from '../../hooks/useLocale';
import { formatPreviewNumber } from './formatPreviewNumber';
import { TagValueText } from './TagValueText';
import { useLiveValue, type SharedTagPreview } from './useTagPreview';

interface TagRowProps extends Partial<ListRowProps> {
  entry: TagEntry;
  preview: SharedTagPreview | null;
}

export function TagRow({ entry, preview, ...rowProps }: TagRowProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const formatMessage = useFormatMessage();
  const { value, fault } = useLiveValue(preview, entry);
  const { tag } = entry;
  const scale =
    tag.scaleMul === 1 ? '' : ` × ${formatPreviewNumber(tag.scaleMul, decimalSeparator)}`;
  const hasDecimals = tag.dataType.startsWith('Float') || !Number.isInteger(tag.scaleMul);
  const details = [tag.address, tag.dataType + scale, tag.access !== 'Read' && t('tags.writable')];
  const subtitle = rowProps.subtitle ?? details.filter(Boolean).join(' · ');
  return (
    <ListRow
      title={tag.name}
      // Long names often differ only at their end.
      titleLineCount={6}
      subtitleLineCount={5}
      {...rowProps}
      subtitle={fault ? `${subtitle}\n${formatMessage(fault)}` : subtitle}
      trailing={
        tag.isMissingFromSource ? (
          <Badge hasDot tone="warning" label={t('tags.needsReview')} />
        ) : (
          <View style={hasDecimals && styles.decimalValue}>
            <TagValueText value={value} fault={fault} unit={tag.unit} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The digit count changes with every scan, which would rewrap the address and move the rows below.
  decimalValue: { minWidth: 92, alignItems: 'flex-end' },
});
