// A project that is on the server and not on this device.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import type { Schemas } from '../../services/api/ApiError';
import { useTheme } from '../../theme/useTheme';
import { useAction } from './useAction';
import { useDownloadProject } from './useDownloadProject';
import { useEndMembership } from './useEndMembership';

export function ServerProjectRow({
  summary,
}: {
  summary: Schemas['ProjectSummary'];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatRelativeTime = useRelativeTime();
  const downloadProject = useDownloadProject();
  const createEndMembershipItem = useEndMembership();
  const { isBusy, run } = useAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const edited = t('projects.edited', {
    time: formatRelativeTime(summary.latestRevision.createdAt),
  });
  const sharedBy = t('sync.server.sharedBy', { email: summary.owner.email });

  return (
    <>
      <ListRow
        icon="cloud-download"
        title={summary.name}
        subtitle={summary.role === 'owner' ? edited : `${edited} · ${sharedBy}`}
        hasChevron={!isBusy}
        trailing={isBusy && <ActivityIndicator color={colors.primary} />}
        isDisabled={isBusy}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={summary.name}
          onClose={() => setIsMenuOpen(false)}
          items={[
            {
              icon: 'download',
              title: t('sync.server.download'),
              onPress: () => run(() => downloadProject(summary)),
            },
            createEndMembershipItem(summary),
          ]}
        />
      )}
    </>
  );
}
