// Says what to do next on an empty panel, or when selecting has just begun.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { useObservable } from '../../../hooks/useObservable';
import { radius, spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import type { DesignerProps } from './designer';
import { useSelectedWidgets } from './useSelectedWidgets';

export function CanvasHint({ designer }: DesignerProps): ReactElement | null {
  const { ui, panel } = designer;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useObservable(ui.coveredInsets);
  const isMultiSelecting = useObservable(ui.isMultiSelecting);
  const hasSelection = useSelectedWidgets(designer).length > 0;

  if (panel.widgets.length === 0) {
    return (
      <View style={[styles.area, insets]}>
        <Card isPadded style={styles.card}>
          <IconTile name="dashboard-customize" />
          <AppText variant="rowTitle">{t('designer.hints.emptyTitle')}</AppText>
          <AppText color="secondaryText" style={styles.centered}>
            {t('designer.hints.emptyText')}
          </AppText>
        </Card>
      </View>
    );
  }
  if (!isMultiSelecting || hasSelection) return null;
  return (
    <View style={[styles.area, styles.bottomAligned]}>
      <AppText variant="label" color="onTopBar" style={styles.pill}>
        {t('designer.hints.multiSelect')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    padding: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bottomAligned: { justifyContent: 'flex-end' },
  card: { maxWidth: 264, alignItems: 'center', gap: spacing.sm },
  centered: { textAlign: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.topBar,
  },
}));
