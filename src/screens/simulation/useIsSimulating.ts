// Whether the Simulate switch of any of the given connections is on.
import { useCallback, useSyncExternalStore } from 'react';
import { useAppServices } from '../../hooks/useAppServices';

export function useIsSimulating(projectId: string, ...connectionIds: string[]): boolean {
  const { simulation } = useAppServices().runtime;
  return useSyncExternalStore(
    useCallback((listener: () => void) => simulation.subscribe(listener), [simulation]),
    () => connectionIds.some((connectionId) => simulation.isSimulating(projectId, connectionId)),
  );
}
