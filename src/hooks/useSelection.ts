// The selected ids of a list.
import { useState } from 'react';

export interface Selection {
  ids: ReadonlySet<string>;
  toggle(id: string): void;
  /** Adds ids, or removes them if all are selected already. */
  toggleAll(ids: readonly string[]): void;
  clear(): void;
}

export function useSelection(initialIds: readonly string[] = []): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));
  function toggleAll(ids: readonly string[]): void {
    setSelectedIds((currentIds) => {
      const nextIds = new Set([...currentIds, ...ids]);
      if (nextIds.size === currentIds.size) for (const id of ids) nextIds.delete(id);
      return nextIds;
    });
  }
  return {
    ids: selectedIds,
    toggle: (id) => toggleAll([id]),
    toggleAll,
    clear: () => setSelectedIds(new Set()),
  };
}
