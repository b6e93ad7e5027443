// The Simulate switch of a connection.
import { useCallback, useSyncExternalStore } from 'react';
import { useAppServices } from '../../hooks/useAppServices';

export function useIsSimulating(projectId: string, connectionId: string): boolean {
  const { simulation } = useAppServices().runtime;
  return useSyncExternalStore(
    useCallback((listener: () => void) => simulation.subscribe(listener), [simulation]),
    () => simulation.isSimulating(projectId, connectionId),
  );
}
