// Follows one getter of the sync service.
import { useCallback, useSyncExternalStore } from 'react';
import { useAppServices } from '../../hooks/useAppServices';
import type { SyncService } from '../../services/sync/SyncService';

export function useSync<Value>(select: (sync: SyncService) => Value): Value {
  const { sync } = useAppServices();
  const subscribe = useCallback((listener: () => void) => sync.subscribe(listener), [sync]);
  return useSyncExternalStore(subscribe, () => select(sync));
}
