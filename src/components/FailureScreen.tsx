// The whole-screen state after a failed start or a crash.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface FailureScreenProps {
  kind: 'start' | 'crash';
  error: unknown;
  onRetry(): void;
}

export function FailureScreen({ kind, error, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen topBar={<TopBar title={t('app.name')} />}>
      <EmptyState
        illustration="panel"
        badgeIcon="priority-high"
        title={t(`app.${kind}Failure.title`)}
        text={t(`app.${kind}Failure.text`)}
      >
        <Button label={t('actions.retry')} onPress={onRetry} />
        <AppText selectable variant="caption" color="secondaryText" numberOfLines={6}>
          {String(error)}
        </AppText>
      </EmptyState>
    </Screen>
  );
}
