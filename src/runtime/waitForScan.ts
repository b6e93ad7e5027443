// Waits, on the user's behalf, until a device answers or fails.
import type { Message } from '../domain/message';
import type { ConnectionSupervisor } from './ConnectionSupervisor';
import type { Scan } from './ScanLoop';

export type ScanResult =
  { state: 'Connected'; scan: Scan } | { state: 'Error' | 'Disconnected'; reason: Message };

/**
 * Retries a failed connection at once, and resolves with the first scan that starts from now on.
 * It waits through an inactive app, because iOS's local-network prompt makes the app inactive.
 */
export function waitForScan(
  supervisor: ConnectionSupervisor,
  signal?: AbortSignal,
): Promise<ScanResult> {
  supervisor.retry();
  supervisor.requestScan();
  const staleSequence = supervisor.scanSequence;
  return new Promise((resolve) => {
    const subscriptions = [
      supervisor.status.subscribe(checkStatus),
      supervisor.scans.subscribe((scan) => {
        if (scan.sequence > staleSequence) finishWait({ state: 'Connected', scan });
      }),
      () => signal?.removeEventListener('abort', checkStatus),
    ];
    function finishWait(result: ScanResult): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve(result);
    }
    function checkStatus(): void {
      const { state, reason } = supervisor.status.get();
      if (signal?.aborted)
        finishWait({ state: 'Disconnected', reason: { key: 'runtime.cancelled' } });
      else if (reason && (state === 'Error' || state === 'Disconnected'))
        finishWait({ state, reason });
    }
    signal?.addEventListener('abort', checkStatus);
    checkStatus();
  });
}
