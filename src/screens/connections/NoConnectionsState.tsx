// The empty state of every list that needs a connection first.
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FirstConnectionButtons } from './FirstConnectionButtons';

export function NoConnectionsState(
  props: ComponentProps<typeof FirstConnectionButtons>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="device"
      title={t('connections.empty.title')}
      text={t('connections.empty.text')}
    >
      <FirstConnectionButtons {...props} />
    </EmptyState>
  );
}
