// Wraps every screen, and stands in for one that opens above a locked Runtime, whatever opened it.
import { useIsFocused, useNavigation, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { OPERATOR_ROUTES, type RootRoutes } from '../../navigation/routes';

interface LockGateProps {
  route: RouteProp<RootRoutes>;
  children: ReactElement;
}

export function LockGate({ route: { name, params }, children }: LockGateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operatorLock } = useAppServices();
  const lockedProjectId = useObservable(operatorLock.lockedProjectId);
  const isFocused = useIsFocused();
  const projectId = params && 'projectId' in params ? params.projectId : undefined;
  const isOperatorRoute = OPERATOR_ROUTES.includes(name) && projectId === lockedProjectId;
  if (lockedProjectId === null || isOperatorRoute || !isFocused) return children;
  return (
    <Screen topBar={<TopBar title={t('app.name')} />}>
      <EmptyState
        illustration="panel"
        badgeIcon="lock"
        title={t('lock.gate.title')}
        text={t('lock.gate.text')}
      >
        <Button label={t('lock.gate.back')} onPress={navigation.goBack} />
        <Button
          variant="secondary"
          label={t('lock.menu.unlock')}
          onPress={() => void operatorLock.authorize('unlock')}
        />
      </EmptyState>
    </Screen>
  );
}
