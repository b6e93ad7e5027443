// Whether the operator lock is on.
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';

export function useIsLocked(): boolean {
  return useObservable(useAppServices().operatorLock.lockedProjectId) !== null;
}
