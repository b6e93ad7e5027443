// Backup and sharing of one project: its status, its history and its members.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { useProjectDocument } from '../../hooks/useProjectDocument';
import type { ScreenProps } from '../../navigation/routes';
import { BackupSection } from './BackupSection';
import { HistorySection } from './HistorySection';
import { MembersSection } from './MembersSection';
import { useAction } from './useAction';
import { useSync } from './useSync';

const SECTIONS = ['backup', 'history', 'members'] as const;

export function ProjectSyncScreen(props: ScreenProps<'ProjectSync'>): ReactElement {
  const { navigation, route } = props;
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { account, sync } = useAppServices();
  const { run } = useAction();
  const document = useProjectDocument(projectId);
  const session = useObservable(account.session);
  const isLinked = useSync(() => sync.getStatus(projectId) !== 'NotLinked');
  const isOnServer = useSync(() => sync.getSummary(projectId) !== undefined) && isLinked;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('backup');

  function renderBody(): ReactElement | undefined {
    if (!session) {
      return (
        <EmptyState
          illustration="panel"
          badgeIcon="cloud-upload"
          title={t('sync.signIn.title')}
          text={t('sync.signIn.text')}
        >
          <Button
            label={t('account.signIn.title')}
            onPress={() => navigation.navigate('Account', { returnsAfterSignIn: true })}
          />
        </EmptyState>
      );
    }
    if (!isLinked) {
      return (
        <EmptyState
          illustration="panel"
          badgeIcon="cloud-upload"
          title={t('sync.start.title')}
          text={t('sync.start.text', { server: session.serverUrl })}
        >
          <Button
            label={t('sync.start.action')}
            onPress={() => run(() => sync.startBackup(projectId))}
          />
        </EmptyState>
      );
    }
    if (!isOnServer || section === 'backup')
      return document && <BackupSection document={document} />;
    return section === 'history' ? (
      <HistorySection projectId={projectId} api={session.api} />
    ) : (
      <MembersSection projectId={projectId} session={session} />
    );
  }

  return (
    <Screen
      topBar={
        <TopBar
          title={document?.project.name ?? ''}
          subtitle={t('sync.title')}
          onBack={navigation.goBack}
        >
          {isOnServer && (
            <ChipRow
              isOnTopBar
              options={SECTIONS.map((value) => ({ value, label: t(`sync.sections.${value}`) }))}
              value={section}
              onChange={(value) => setSection(value)}
            />
          )}
        </TopBar>
      }
    >
      {renderBody()}
    </Screen>
  );
}
