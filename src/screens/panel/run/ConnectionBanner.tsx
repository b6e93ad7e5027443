// The state of the run's connections, in the top bar. A tap shows each one with its cause. A newer
// revision on the server is announced here too, where it takes no room from the panel.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TONE_COLORS } from '../../../components/tone';
import { Touchable } from '../../../components/Touchable';
import { useFormatMessage } from '../../../hooks/useFormatMessage';
import { useObservable } from '../../../hooks/useObservable';
import type { RuntimeSession } from '../../../runtime/runtimeSession';
import { darkColors, MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { useSync } from '../../sync/useSync';
import { ConnectionsSheet } from './ConnectionsSheet';
import { summarizeConnections } from './summarizeConnections';
import { useRetryClock } from './useRetryClock';

/** By the width of the window, in points at a font scale of 1. */
function getMaxNameLength(width: number): number {
  if (width < 360) return 8;
  return width < 600 ? 12 : 36;
}

export function ConnectionBanner({ session }: { session: RuntimeSession }): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const connections = useObservable(session.connections);
  const { width, fontScale } = useWindowDimensions();
  const nowMs = useRetryClock(connections);
  const { tone, message, otherProblemCount } = summarizeConnections(
    connections,
    nowMs,
    getMaxNameLength(width / fontScale),
  );
  const hasUpdate = useSync((sync) => sync.getStatus(session.projectId) === 'UpdateAvailable');
  const status = formatMessage(message);
  const isUpdateShown = hasUpdate && (tone === 'success' || tone === 'neutral');
  // Three lines in all.
  const detailLineCount = otherProblemCount > 0 ? 1 : 2;
  const detail =
    otherProblemCount > 0
      ? t('run.banner.moreProblems', { count: otherProblemCount })
      : isUpdateShown && t('sync.statuses.UpdateAvailable.label');
  return (
    <>
      <Touchable
        label={t('run.banner.label', { status })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.banner}
      >
        <View style={[styles.dot, { backgroundColor: darkColors[TONE_COLORS[tone].dot] }]} />
        <View style={styles.texts}>
          <AppText
            variant="label"
            color="onTopBar"
            numberOfLines={detail ? 3 - detailLineCount : 3}
            maxFontSizeMultiplier={1.3}
            style={styles.status}
          >
            {status}
          </AppText>
          {detail && (
            <AppText
              variant="caption"
              color="onTopBarSecondary"
              numberOfLines={detailLineCount}
              maxFontSizeMultiplier={1.3}
            >
              {detail}
            </AppText>
          )}
        </View>
      </Touchable>
      {isSheetOpen && (
        <ConnectionsSheet
          connections={connections}
          nowMs={nowMs}
          hasUpdate={hasUpdate}
          onRetry={(connectionId) => session.retryConnection(connectionId)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dot: { width: 9, height: 9, borderRadius: 5 },
  texts: { flex: 1 },
  status: { fontSize: 13, fontVariant: ['tabular-nums'] },
});
