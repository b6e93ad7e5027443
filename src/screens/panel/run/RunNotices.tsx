// Lasting conditions of a run, below the canvas.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../../../components/Notice';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { useObservable } from '../../../hooks/useObservable';
import type { RuntimeSession } from '../../../runtime/runtimeSession';
import { spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { useReviewAction } from '../../project-files/useReviewAction';

interface RunNoticesProps {
  session: RuntimeSession;
  isPanelEmpty: boolean;
}

export function RunNotices({ session, isPanelEmpty }: RunNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const { left, right, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const reviewAction = useReviewAction(session);
  const releases = useObservable(session.unconfirmedReleases);
  const writeBlock = useObservable(session.writeBlock);
  const hasStorageFault = useObservable(session.hasStorageFault);
  const hasNotice = writeBlock || hasStorageFault || isPanelEmpty;
  if (releases.length === 0 && !hasNotice) return null;
  const tagNames = [...new Set(releases.map(({ tagName }) => tagName))];
  return (
    <View style={[styles.bar, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <View style={styles.notices}>
        {releases.length > 0 && (
          <Notice
            tone="danger"
            icon="warning"
            title={t('run.release.title')}
            text={t('run.release.retrying', { tags: tagNames.join(', ') })}
          />
        )}
        {hasStorageFault && <Notice tone="danger" icon="error" text={t('alarms.storageFault')} />}
        {writeBlock && (
          <Notice
            tone="warning"
            icon="lock"
            text={formatMessage(writeBlock)}
            action={reviewAction}
          />
        )}
        {isPanelEmpty && <Notice icon="info" text={t('run.emptyPanel')} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  notices: { padding: spacing.sm, gap: spacing.sm },
}));
