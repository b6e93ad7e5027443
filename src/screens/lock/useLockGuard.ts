// Asks for the PIN before a locked Runtime is left by any action, also Android's back button.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAppServices } from '../../hooks/useAppServices';
import { useIsLocked } from './useIsLocked';

export function useLockGuard(): void {
  const navigation = useNavigation();
  const { operatorLock } = useAppServices();
  usePreventRemove(useIsLocked(), async ({ data }) => {
    if (await operatorLock.authorize('unlock')) navigation.dispatch(data.action);
  });
}
