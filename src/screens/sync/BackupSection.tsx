// The sync status of a linked project, and what can be done about it.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardSection } from '../../components/CardSection';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import { useFormatMessage } from '../../hooks/useFormatMessage';
import { useObservable } from '../../hooks/useObservable';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { useReview } from '../project-files/useReview';
import { ConflictChoice } from './ConflictChoice';
import { createDiscardQuestion } from './createDiscardQuestion';
import { describeAuthor } from './describeVersion';
import { STATUS_APPEARANCE } from './statusAppearance';
import { useAction } from './useAction';
import { useEndMembership } from './useEndMembership';
import { useSync } from './useSync';

export function BackupSection({ document }: { document: ProjectDocument }): ReactElement {
  const { t } = useTranslation();
  const { acceptance, sync } = useAppServices();
  const formatMessage = useFormatMessage();
  const formatRelativeTime = useRelativeTime();
  const createEndMembershipItem = useEndMembership();
  const { isBusy, run, confirmAndRun } = useAction();
  const { id } = document.project;
  const { outage, failures } = useObservable(sync.server);
  const status = useSync(() => sync.getStatus(id));
  const summary = useSync(() => sync.getSummary(id));
  const conflict = useSync(() => sync.getConflict(id));
  const review = useReview(document);
  const cause = outage ?? failures.get(id);
  const statusText = t(`sync.statuses.${status}.text`);

  const stopQuestion = {
    title: t('sync.backup.stopTitle'),
    text: t('sync.backup.stopText'),
    confirmLabel: t('sync.backup.stopConfirm'),
  };

  return (
    <ScrollBody>
      <Notice
        {...STATUS_APPEARANCE[status]}
        title={t(`sync.statuses.${status}.label`)}
        text={cause ? `${formatMessage(cause)} ${statusText}` : statusText}
      />
      {status === 'Conflict' && conflict && (
        <ConflictChoice
          document={document}
          conflict={conflict}
          isViewer={summary?.role === 'viewer'}
        />
      )}
      {status === 'Removed' && (
        <Button
          label={t('sync.backup.again')}
          isBusy={isBusy}
          onPress={() => run(() => sync.startBackup(id))}
        />
      )}
      {status === 'ViewerEdits' && (
        <Button
          variant="secondary"
          label={t('sync.backup.discard')}
          isBusy={isBusy}
          onPress={() => confirmAndRun(createDiscardQuestion(t), () => sync.discardLocalEdits(id))}
        />
      )}
      {review && (
        <Notice
          tone="warning"
          icon="fact-check"
          text={t('projectFiles.review.writesBlocked')}
          action={{
            label: t('projectFiles.review.open'),
            onPress: () => acceptance.promptedProjectId.set(id),
          }}
        />
      )}
      {summary && (
        <CardSection title={t('sync.backup.latest')}>
          <ListRow
            icon="history"
            title={t('sync.revision', { number: summary.latestRevision.number })}
            subtitle={`${formatRelativeTime(summary.latestRevision.createdAt)}\n${describeAuthor(summary.latestRevision, t)}`}
          />
          <ListRow
            icon="badge"
            title={t('sync.backup.role')}
            value={t(`sync.roles.${summary.role}`)}
          />
        </CardSection>
      )}
      <CardSection>
        <ListRow
          icon="sync"
          title={t('sync.backup.syncNow')}
          isDisabled={isBusy}
          onPress={() => run(() => sync.syncAll())}
        />
        <ListRow
          icon="sync-disabled"
          title={t('sync.backup.stop')}
          onPress={() => confirmAndRun(stopQuestion, () => sync.stopSync(id))}
        />
        {summary && <ListRow {...createEndMembershipItem(summary)} />}
      </CardSection>
    </ScrollBody>
  );
}
