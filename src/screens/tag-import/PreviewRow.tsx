// One row of the preview: a new tag, a closed group, a change, a missing tag or a skipped row.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useLocale } from '../../hooks/useLocale';
import { isNewWriteTarget } from '../../services/tag-import/applyImport';
import type { TagDraft } from '../../services/tag-import/importModel';
import type { TagUpdate } from '../../services/tag-import/planImport';
import { formatPreviewNumber } from '../tags/formatPreviewNumber';
import type { PreviewItem } from './previewItems';

interface PreviewRowProps {
  item: PreviewItem;
  isSelected: boolean;
  onToggle(): void;
  onOpen(): void;
}

export function PreviewRow({ item, isSelected, onToggle, onOpen }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { decimalSeparator } = useLocale();
  const { content } = item;
  const writableBadge = <Badge tone="warning" label={t('tagImport.preview.writable')} />;

  function describeTag(tag: TagDraft): string {
    const { address, dataType, scaleMul = 1, scaleOff = 0, unit, byteOrder = 'ABCD' } = tag;
    const factor = scaleMul === 1 ? '' : ` × ${formatPreviewNumber(scaleMul, decimalSeparator)}`;
    const offsetText = formatPreviewNumber(Math.abs(scaleOff), decimalSeparator);
    const offset = scaleOff === 0 ? '' : ` ${scaleOff > 0 ? '+' : '−'} ${offsetText}`;
    const details = [address, dataType + factor + offset, byteOrder !== 'ABCD' && byteOrder, unit];
    return details.filter(Boolean).join(' · ');
  }

  function describeUpdate({ before, after, isChanged }: TagUpdate): string {
    const [previousText, text] = [describeTag(before), describeTag(after)];
    if (!isChanged) return text;
    if (previousText !== text)
      return `${text}\n${t('tagImport.preview.previous', { text: previousText })}`;
    const isRestored = before.isMissingFromSource && !after.isMissingFromSource;
    return `${text}\n${t(isRestored ? 'tagImport.preview.restored' : 'tagImport.preview.settingsChanged')}`;
  }

  switch (content.kind) {
    case 'tag':
      return (
        <ListRow
          title={content.tag.name}
          subtitle={[describeTag(content.tag), content.tag.description].filter(Boolean).join('\n')}
          selection={{ kind: 'checkbox', isSelected }}
          trailing={isNewWriteTarget(content) && writableBadge}
          onPress={onToggle}
        />
      );
    case 'group':
      return (
        <ListRow
          hasChevron
          icon={content.isArray ? 'data-array' : 'account-tree'}
          title={content.name}
          subtitle={t('tagImport.preview.valueCount', { count: content.valueCount })}
          onPress={onOpen}
        />
      );
    case 'update':
      return (
        <ListRow
          title={content.after.name}
          subtitle={describeUpdate(content)}
          subtitleLineCount={4}
          trailing={content.isChanged && content.after.access === 'ReadWrite' && writableBadge}
        />
      );
    case 'missing':
      return (
        <ListRow
          title={content.tag.name}
          subtitle={describeTag(content.tag)}
          trailing={<Badge hasDot tone="warning" label={t('tags.needsReview')} />}
        />
      );
    case 'skipped':
      return (
        <ListRow
          title={content.name}
          subtitle={formatMessage(content.reason)}
          subtitleLineCount={6}
        />
      );
  }
}
