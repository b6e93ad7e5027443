// The edited tag's value, from raw to displayed.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import type { TagEntry } from '../../../domain/documentQueries';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { useLocale } from '../../../hooks/useLocale';
import { formatPreviewNumber } from '../formatPreviewNumber';
import { TagValueText } from '../TagValueText';
import { useLiveValue, type SharedTagPreview } from '../useTagPreview';

interface LiveValueRowProps {
  entry: TagEntry;
  preview: SharedTagPreview | null;
}

export function LiveValueRow({ entry, preview }: LiveValueRowProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const formatMessage = useFormatMessage();
  const { value, fault } = useLiveValue(preview, entry);
  const rawValue = preview?.source.getRawValue(entry.tag.id) ?? null;
  const rawText =
    typeof rawValue === 'number' || typeof rawValue === 'boolean'
      ? formatPreviewNumber(Number(rawValue), decimalSeparator)
      : String(rawValue);
  const lines = [
    rawValue !== null && t('tags.form.rawValue', { value: rawText }),
    fault && formatMessage(fault),
  ];
  return (
    <ListRow
      icon="sensors"
      title={t('tags.form.liveValue')}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<TagValueText value={value} fault={fault} unit={entry.tag.unit} />}
    />
  );
}
