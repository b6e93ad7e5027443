// Shows the zoom, also during a pinch, and fits the panel to the screen when tapped.
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import type { Clock } from '../domain/clock';
import { useObservable } from '../hooks/useObservable';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import type { ViewportController } from './ViewportController';

const IDLE_TIMEOUT_MS = 2500;
const ZOOM_STEP = 1.5;

interface ZoomPillProps {
  controller: ViewportController;
  clock: Clock;
  /** In run mode the pill would cover a value, so it shows only after the viewport has moved. */
  isHiddenWhenIdle: boolean;
}

export function ZoomPill({ controller, clock, isHiddenWhenIdle }: ZoomPillProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { liveViewport } = controller;
  const viewport = useObservable(controller.viewport);
  const committedPercent = Math.round(viewport.zoom * 100);
  const [percent, setPercent] = useState(committedPercent);
  const [idleViewport, setIdleViewport] = useState(viewport);
  const isPinching = percent !== committedPercent;

  useAnimatedReaction(
    () => Math.round(liveViewport.get().zoom * 100),
    (livePercent, previousPercent) => {
      if (livePercent !== previousPercent) scheduleOnRN(setPercent, livePercent);
    },
  );
  useEffect(
    () => clock.setTimer(IDLE_TIMEOUT_MS, () => setIdleViewport(viewport)),
    [clock, viewport],
  );

  const isHidden = isHiddenWhenIdle && !isPinching && idleViewport === viewport;
  return (
    <View style={[styles.container, isHidden && styles.hidden]}>
      <Touchable
        label={t('canvas.zoomLabel', { percent })}
        onPress={() => controller.fitPanel()}
        accessibilityActions={[
          { name: 'zoomIn', label: t('canvas.zoomIn') },
          { name: 'zoomOut', label: t('canvas.zoomOut') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          controller.zoomBy(nativeEvent.actionName === 'zoomIn' ? ZOOM_STEP : 1 / ZOOM_STEP)
        }
        style={styles.target}
      >
        <View style={[styles.pill, isHidden && styles.transparent]}>
          <AppText variant="label" style={styles.percent}>
            {t('canvas.zoomPercent', { percent })}
          </AppText>
          <Icon name="fit-screen" size={20} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', top: spacing.xs, right: spacing.md },
  hidden: { pointerEvents: 'none' },
  transparent: { opacity: 0 },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    minHeight: 34,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 8px rgba(15, 23, 42, 0.22)',
  },
  percent: { fontSize: 13, fontVariant: ['tabular-nums'] },
}));
