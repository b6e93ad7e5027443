// The bell of Runtime's top bar. Its count is red while any alarm needs acknowledgement.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useObservable } from '../../hooks/useObservable';
import { needsAcknowledgement } from '../../runtime/alarms/alarmStateMachine';
import { lightColors, radius } from '../../theme/tokens';
import { AlarmSheet, type AlarmSheetProps } from './AlarmSheet';
import { useAnnunciator } from './useAnnunciator';

const MAX_SHOWN_COUNT = 99;

export function AlarmBell(props: Omit<AlarmSheetProps, 'annunciator' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const annunciator = useAnnunciator(props.alarms);
  const entries = useObservable(props.alarms.entries);
  const total = entries.filter(({ state }) => state !== 'Shelved').length;
  const unacknowledged = entries.filter(({ state }) => needsAcknowledgement(state)).length;
  const count = unacknowledged || total;
  return (
    <View>
      <IconButton
        isOnTopBar
        icon={unacknowledged > 0 ? 'notifications-active' : 'notifications'}
        label={total > 0 ? t('alarms.bell.some', { total, unacknowledged }) : t('alarms.bell.none')}
        onPress={() => setIsSheetOpen(true)}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, unacknowledged > 0 && styles.urgentBadge]}>
          <AppText
            variant="label"
            color={unacknowledged > 0 ? 'onTopBar' : 'runTopBar'}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
          >
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
      {isSheetOpen && (
        <AlarmSheet {...props} annunciator={annunciator} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

// The top bar is dark in both themes.
const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: lightColors.onTopBarSecondary,
    pointerEvents: 'none',
  },
  urgentBadge: { backgroundColor: '#dc2626' },
});
