// The Settings card of trend history: retention, the storage limit and deletion.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CardSection } from '../../components/CardSection';
import { ListRow } from '../../components/ListRow';
import { SelectRow } from '../../components/SelectRow';
import { useAppServices } from '../../hooks/useAppServices';
import { useTier } from '../../hooks/useTierGuard';
import { BYTES_PER_MEGABYTE } from '../../services/trend-history/TrendHistory';
import {
  TREND_RETENTION_DAYS,
  TREND_STORAGE_MEGABYTES,
  type Settings,
} from '../../stores/createSettingsStore';

type LimitName = 'trendRetentionDays' | 'trendStorageMegabytes';

export function TrendHistorySettings(): ReactElement {
  const { t } = useTranslation();
  const { feedback, settings, trendHistory } = useAppServices();
  const values = useStore(settings.store);
  const isPro = useTier() === 'Pro';
  const [byteCount, setByteCount] = useState<number | null>(null);
  const formatMegabytes = (value: number): string => t('trends.settings.megabytes', { value });

  const loadByteCount = useCallback(() => {
    trendHistory
      .openReader()
      .then((reader) => reader.readByteCount())
      .then(setByteCount, feedback.showError);
  }, [feedback, trendHistory]);
  useFocusEffect(loadByteCount);

  async function changeLimit<Name extends LimitName>(
    name: Name,
    value: Settings[Name],
  ): Promise<void> {
    if (value < values[name] && byteCount !== 0) {
      const isConfirmed = await feedback.confirm({
        title: t('trends.settings.lowerTitle'),
        text: t('trends.settings.lowerText'),
        confirmLabel: t('trends.settings.lowerConfirm'),
        isDanger: true,
      });
      if (!isConfirmed) return;
    }
    settings.update({ [name]: value });
    loadByteCount();
  }

  async function deleteHistory(): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('trends.settings.deleteTitle'),
      text: t('trends.settings.deleteText'),
      confirmLabel: t('actions.delete'),
      isDanger: true,
    });
    if (!isConfirmed) return;
    await trendHistory
      .deleteAll()
      .then(() => feedback.showToast(t('trends.settings.deleted'), 'success'), feedback.showError);
    loadByteCount();
  }

  const usedMegabytes = Math.ceil((byteCount ?? 0) / BYTES_PER_MEGABYTE);
  return (
    <CardSection
      title={t('trends.settings.title')}
      footnote={t(isPro ? 'trends.settings.footnote' : 'trends.settings.freeFootnote')}
    >
      <SelectRow
        icon="history"
        label={t('trends.settings.retention')}
        help={t('trends.settings.retentionHelp')}
        options={TREND_RETENTION_DAYS.map((value) => ({
          value,
          label: t('trends.spans.days', { count: value }),
        }))}
        value={values.trendRetentionDays}
        onChange={(value) => void changeLimit('trendRetentionDays', value)}
      />
      <SelectRow
        icon="storage"
        label={t('trends.settings.storage')}
        help={
          usedMegabytes > 0
            ? t('trends.settings.usage', { size: formatMegabytes(usedMegabytes) })
            : undefined
        }
        options={TREND_STORAGE_MEGABYTES.map((value) => ({ value, label: formatMegabytes(value) }))}
        value={values.trendStorageMegabytes}
        onChange={(value) => void changeLimit('trendStorageMegabytes', value)}
      />
      {usedMegabytes > 0 && (
        <ListRow
          isDanger
          icon="delete-outline"
          title={t('trends.settings.deleteAll')}
          onPress={() => void deleteHistory()}
        />
      )}
    </CardSection>
  );
}
