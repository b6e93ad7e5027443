// The sync status of a project, and whether it awaits a review, over its picture.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import type { SyncStatus } from '../../services/sync/getSyncStatus';
import { spacing } from '../../theme/tokens';
import { STATUS_APPEARANCE } from '../sync/statusAppearance';

interface ProjectBadgesProps {
  status: SyncStatus;
  needsReview: boolean;
}

export function ProjectBadges({ status, needsReview }: ProjectBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      {needsReview && <Badge hasDot tone="warning" label={t('projectFiles.review.badge')} />}
      {status !== 'NotLinked' && (
        <Badge
          hasDot
          tone={STATUS_APPEARANCE[status].tone}
          label={t(`sync.statuses.${status}.label`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', gap: spacing.xs } });
