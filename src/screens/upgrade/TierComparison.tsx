// Free beside Pro.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSection } from '../../components/CardSection';
import { Icon } from '../../components/Icon';
import { FREE_PANEL_COUNT, FREE_PROJECT_COUNT } from '../../domain/tierLimits';
import { spacing } from '../../theme/tokens';

const FEATURES = [
  { name: 'projects', free: FREE_PROJECT_COUNT, pro: Infinity },
  { name: 'panels', free: FREE_PANEL_COUNT, pro: Infinity },
  { name: 'proProtocols', free: false, pro: true },
  { name: 'trendHistory', free: false, pro: true },
  { name: 'freeProtocols', free: true, pro: true },
  { name: 'alarms', free: true, pro: true },
] as const;

export function TierComparison(): ReactElement {
  const { t } = useTranslation();

  function describeAllowance(allowance: number | boolean): string {
    if (typeof allowance === 'boolean') {
      return t(allowance ? 'billing.included' : 'billing.notIncluded');
    }
    return allowance === Infinity ? t('billing.unlimited') : String(allowance);
  }

  function renderAllowance(allowance: number | boolean): ReactElement {
    return (
      <View style={styles.cell}>
        {allowance === true && <Icon name="check" color="successText" />}
        {allowance === false && <Icon name="remove" color="secondaryText" />}
        {allowance === Infinity && <Icon name="all-inclusive" color="successText" />}
        {Number.isFinite(allowance) && <AppText variant="rowTitle">{allowance}</AppText>}
      </View>
    );
  }

  return (
    <CardSection>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {(['Free', 'Pro'] as const).map((tier) => (
          <View key={tier} style={styles.cell}>
            <AppText variant="rowTitle" color={tier === 'Pro' ? 'primary' : 'secondaryText'}>
              {t(`billing.tiers.${tier}`)}
            </AppText>
          </View>
        ))}
      </View>
      {FEATURES.map(({ name, free, pro }) => (
        <View
          key={name}
          accessible
          aria-label={`${t(`billing.features.${name}`)}. ${t('billing.tiers.Free')}: ${describeAllowance(free)}. ${t('billing.tiers.Pro')}: ${describeAllowance(pro)}`}
          style={styles.row}
        >
          <AppText style={styles.name}>{t(`billing.features.${name}`)}</AppText>
          {renderAllowance(free)}
          {renderAllowance(pro)}
        </View>
      ))}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingVertical: spacing.xs,
  },
  name: { flex: 2.6 },
  cell: { flex: 1, alignItems: 'center' },
});
