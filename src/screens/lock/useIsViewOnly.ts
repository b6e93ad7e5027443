// Whether a project's Runtime is view-only on this device.
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';

export function useIsViewOnly(projectId: string): boolean {
  return useObservable(useAppServices().viewOnly.projectIds).has(projectId);
}
