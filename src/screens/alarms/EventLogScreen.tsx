// The whole event log of a project, with its filter and export.
import { format } from 'date-fns/format';
import { useMemo, useState, type ReactElement } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { OptionSheet } from '../../components/fields/OptionSheet';
import { SearchField } from '../../components/fields/SearchField';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppServices } from '../../hooks/useAppServices';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProjectDocument } from '../../hooks/useProjectDocument';
import type { ScreenProps } from '../../navigation/routes';
import type { LogFilter } from '../../runtime/eventLog';
import { createEventCsv } from '../../services/alarms/createEventCsv';
import { EventList } from './EventList';
import { useTextFormatter } from './useTextFormatter';

const SEARCH_DELAY_MS = 250;
const HOUR_MS = 3_600_000;

const CATEGORY_KINDS = {
  all: undefined,
  alarms: ['alarm'],
  writes: ['write', 'lateWrite'],
  connections: ['connectionLost', 'connectionRestored'],
  notWatched: ['notWatched'],
} satisfies Record<string, LogFilter['kinds']>;
const PERIOD_HOURS = { all: null, hour: 1, day: 24, week: 7 * 24 };

type Category = keyof typeof CATEGORY_KINDS;
type Period = keyof typeof PERIOD_HOURS;

export function EventLogScreen({ route, navigation }: ScreenProps<'EventLog'>): ReactElement {
  const { projectId } = route.params;
  const formatter = useTextFormatter();
  const { t } = formatter;
  const { clock, eventLog, feedback, fileExchange, operatorLock } = useAppServices();
  const projectName = useProjectDocument(projectId)?.project.name;
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category>('all');
  const [period, setPeriod] = useState<Period>('all');
  const [isPeriodSheetOpen, setIsPeriodSheetOpen] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const text = useDebouncedValue(query.trim(), SEARCH_DELAY_MS);
  const filter = useMemo<LogFilter>(() => {
    const hours = PERIOD_HOURS[period];
    const fromMs = hours === null ? undefined : clock.getWallMs() - hours * HOUR_MS;
    return { kinds: CATEGORY_KINDS[category], text, fromMs };
  }, [category, clock, period, text]);

  async function shareCsv(): Promise<void> {
    // The share sheet leads to other apps.
    if (!(await operatorLock.authorize('changeOption'))) return;
    const csv = await createEventCsv(eventLog, projectId, filter, formatter);
    if (csv === null) return feedback.showToast(t('alarms.log.nothingToExport'));
    const fileName = `events-${format(clock.getWallMs(), 'yyyy-MM-dd-HHmm')}.csv`;
    await fileExchange.shareFile(fileName, new TextEncoder().encode(csv), 'text/csv');
  }

  function startExport(): void {
    setIsExporting(true);
    void shareCsv()
      .catch(feedback.showError)
      .finally(() => setIsExporting(false));
  }

  const periodLabel = t(`alarms.log.periods.${period}`);
  const topBar = (
    <TopBar
      title={t('alarms.log.title')}
      subtitle={isExporting ? t('alarms.log.exporting') : `${periodLabel} · ${projectName ?? ''}`}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            isOnTopBar
            icon="date-range"
            label={`${t('alarms.log.period')}, ${periodLabel}`}
            onPress={() => setIsPeriodSheetOpen(true)}
          />
          <IconButton
            isOnTopBar
            icon="ios-share"
            label={t('alarms.log.export')}
            isDisabled={isExporting}
            onPress={startExport}
          />
        </>
      }
    >
      <ChipRow
        isOnTopBar
        options={(Object.keys(CATEGORY_KINDS) as Category[]).map((value) => ({
          value,
          label: t(`alarms.log.categories.${value}`),
        }))}
        value={category}
        onChange={(value) => setCategory(value)}
      />
    </TopBar>
  );

  return (
    <Screen topBar={topBar}>
      <EventList
        projectId={projectId}
        filter={filter}
        header={<SearchField label={t('alarms.log.search')} value={query} onChange={setQuery} />}
      />
      {isPeriodSheetOpen && (
        <OptionSheet
          label={t('alarms.log.period')}
          options={(Object.keys(PERIOD_HOURS) as Period[]).map((value) => ({
            value,
            label: t(`alarms.log.periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
          onClose={() => setIsPeriodSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
