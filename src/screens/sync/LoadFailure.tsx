// The state of a list that the server did not deliver.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppServices } from '../../hooks/useAppServices';

interface LoadFailureProps {
  error: unknown;
  onRetry(): void;
}

export function LoadFailure({ error, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  return (
    <EmptyState
      badgeIcon="cloud-off"
      title={t('sync.loadFailed')}
      text={feedback.describeError(error)}
    >
      <Button label={t('actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
