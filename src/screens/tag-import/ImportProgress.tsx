// A progress bar with Cancel, in the place of a step's main button.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

interface ImportProgressProps {
  fraction: number;
  onCancel(): void;
}

export function ImportProgress({ fraction, onCancel }: ImportProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={t('tagImport.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText variant="label">{t('tagImport.progress')}</AppText>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button variant="secondary" label={t('actions.cancel')} onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
