// Call the returned function before creating anything that the Free tier limits.
import type { Tier, TierRequest } from '../domain/tierLimits';
import { useAppServices } from './useAppServices';
import { useObservable } from './useObservable';

/** Opens Upgrade above everything, sheets included, if it must. True means go ahead. */
export function useTierGuard(): (request: TierRequest) => Promise<boolean> {
  const { entitlements, feedback } = useAppServices();
  return (request) =>
    entitlements.requestAccess(request).catch((error: unknown) => {
      feedback.showError(error);
      return false;
    });
}

export function useTier(): Tier {
  const { entitlements } = useAppServices();
  useObservable(entitlements.entitlement);
  return entitlements.getTier();
}
