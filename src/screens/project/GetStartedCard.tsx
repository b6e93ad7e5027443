// The next step in a project that has no connection yet.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FirstConnectionButtons } from '../connections/FirstConnectionButtons';

export function GetStartedCard({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isPadded style={styles.card}>
      <AppText role="heading" variant="rowTitle">
        {t('panels.getStarted.title')}
      </AppText>
      <AppText color="secondaryText">{t('panels.getStarted.text')}</AppText>
      <FirstConnectionButtons projectId={projectId} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { maxWidth: 440 } });
