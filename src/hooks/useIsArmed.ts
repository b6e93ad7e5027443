// False just after a sheet has opened, so that the second half of a double tap cannot confirm it.
import { useEffect, useState } from 'react';
import { DOUBLE_TAP_GUARD_MS } from '../domain/doubleTapGuard';
import { useAppServices } from './useAppServices';

export function useIsArmed(): boolean {
  const { clock } = useAppServices();
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => clock.setTimer(DOUBLE_TAP_GUARD_MS, () => setIsArmed(true)), [clock]);
  return isArmed;
}
