// Where navigation starts under the lock, at a launch or after a crash: on the start panel.
import type { InitialState } from '@react-navigation/native';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import type { RootRoutes } from '../../navigation/routes';

export function useLockedNavigationState(): InitialState | undefined {
  const projectId = useObservable(useAppServices().operatorLock.lockedProjectId);
  if (projectId === null) return undefined;
  const params: RootRoutes['Panel'] = { projectId, mode: 'run' };
  return { index: 1, routes: [{ name: 'Tabs' }, { name: 'Panel', params }] };
}
