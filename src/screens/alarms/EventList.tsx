// The events of a project that match a filter, newest first, loaded page by page.
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import type { LogFilter } from '../../runtime/eventLog';
import { EventPager } from '../../services/alarms/EventPager';
import { spacing } from '../../theme/tokens';
import { EventRow } from './EventRow';

const NO_FILTER: LogFilter = {};
const MAX_TOP_OFFSET = 40;
/** In heights of the list, so that the next page is there before a flick reaches it. */
const PREFETCH_DISTANCE = 6;

interface EventListProps {
  projectId: string;
  /** Must keep its identity between renders. */
  filter?: LogFilter;
  header?: ReactElement;
}

export function EventList({ projectId, filter = NO_FILTER, header }: EventListProps): ReactElement {
  const { t } = useTranslation();
  const { eventLog } = useAppServices();
  const pager = useMemo(
    () => new EventPager(eventLog, projectId, filter),
    [eventLog, filter, projectId],
  );
  useEffect(() => pager.start(), [pager]);
  const { status, rows } = useObservable(pager.pages);

  const emptyKind = Object.values(filter).some(Boolean) ? 'noMatch' : 'empty';
  const placeholders = {
    loading: (
      <View style={styles.skeleton}>
        <Skeleton />
      </View>
    ),
    failed: (
      <EmptyState
        badgeIcon="priority-high"
        title={t('alarms.log.failed.title')}
        text={t('alarms.log.failed.text')}
      >
        <Button label={t('actions.retry')} onPress={() => pager.reload()} />
      </EmptyState>
    ),
    loaded: (
      <EmptyState
        badgeIcon={emptyKind === 'empty' ? 'history' : 'search'}
        title={t(`alarms.log.${emptyKind}.title`)}
        text={t(`alarms.log.${emptyKind}.text`)}
      />
    ),
  };

  return (
    <CardList
      items={rows}
      getKey={({ sequence }) => String(sequence)}
      renderRow={({ event }) => <EventRow event={event} />}
      header={header}
      empty={placeholders[status]}
      onEndReached={() => pager.loadNextPage()}
      onEndReachedThreshold={PREFETCH_DISTANCE}
      onScroll={({ nativeEvent }) => pager.setAtTop(nativeEvent.contentOffset.y <= MAX_TOP_OFFSET)}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
});
