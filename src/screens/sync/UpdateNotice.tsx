// Tells the user of a running project that the server has a newer revision. It appears unasked and
// may cover a control, so it is low and can be dismissed.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { STATUS_APPEARANCE } from './statusAppearance';

export function UpdateNotice({ onDismiss }: { onDismiss?(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name={STATUS_APPEARANCE.UpdateAvailable.icon} size={20} color="primary" />
      <View style={styles.texts}>
        <AppText variant="label" color="primary">
          {t('sync.statuses.UpdateAvailable.label')}
        </AppText>
        <AppText variant="caption" color="primary">
          {t('sync.updateWhileRunning')}
        </AppText>
      </View>
      {onDismiss && (
        <IconButton icon="close" color="primary" label={t('actions.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.primarySoft,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
}));
