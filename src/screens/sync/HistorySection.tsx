// The revisions of a project on the server. An owner or editor restores one by tapping it.
import { format } from 'date-fns/format';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { CardList } from '../../components/CardList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton } from '../../components/Skeleton';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocale } from '../../hooks/useLocale';
import type { Schemas } from '../../services/api/ApiError';
import type { ServerApi } from '../../services/api/ServerApi';
import { describeAuthor } from './describeVersion';
import { LoadFailure } from './LoadFailure';
import { useAction } from './useAction';
import { useServerList } from './useServerList';
import { useSync } from './useSync';

interface HistorySectionProps {
  projectId: string;
  api: ServerApi;
}

export function HistorySection({ projectId, api }: HistorySectionProps): ReactElement {
  const { t } = useTranslation();
  const { feedback, sync } = useAppServices();
  const { dateLocale } = useLocale();
  const { isBusy, confirmAndRun } = useAction();
  const isViewer = useSync(() => sync.getSummary(projectId)?.role === 'viewer');
  const revisions = useServerList(
    useCallback(() => api.listRevisions(projectId), [api, projectId]),
  );

  function restoreRevision(number: number): void {
    const question = {
      title: t('sync.history.restoreTitle', { number }),
      text: t('sync.history.restoreText'),
      confirmLabel: t('sync.history.restore'),
    };
    confirmAndRun(question, async () => {
      await sync.restoreRevision(projectId, number);
      feedback.showToast(t('sync.history.restored', { number }), 'success');
    });
  }

  function renderRow(revision: Schemas['RevisionSummary'], isLatest: boolean): ReactElement {
    const { number, restoredFrom: source } = revision;
    const time = format(revision.createdAt, 'PPp', { locale: dateLocale });
    const isRestorable = !isLatest && !isViewer;
    return (
      <ListRow
        title={
          source
            ? t('sync.history.restoredFrom', { number, source })
            : t('sync.revision', { number })
        }
        subtitle={`${time}\n${describeAuthor(revision, t)}`}
        isDisabled={isBusy}
        onPress={isRestorable ? () => restoreRevision(number) : undefined}
        trailing={
          isLatest ? (
            <Badge tone="success" label={t('sync.history.latest')} />
          ) : (
            isRestorable && <Icon name="restore" color="primary" />
          )
        }
      />
    );
  }

  if (revisions.status === 'failed') {
    return <LoadFailure error={revisions.error} onRetry={revisions.reload} />;
  }
  if (revisions.status === 'loading') {
    return (
      <ScrollBody>
        <Skeleton />
      </ScrollBody>
    );
  }
  return (
    <CardList
      items={revisions.value}
      getKey={({ number }) => String(number)}
      renderRow={(revision) => renderRow(revision, revision === revisions.value[0])}
    />
  );
}
