// Lists the nodes of a device over the socket that its previews use.
import { ReasonError } from '../domain/message';
import type { Lease } from './ConnectionSupervisor';
import type { DeviceBrowser } from './runtime';
import { waitForScan } from './waitForScan';

export function openBrowser(lease: Lease): DeviceBrowser {
  const { supervisor } = lease;
  const closing = new AbortController();
  return {
    status: supervisor.status,
    async browse(parentId, signal) {
      if (!supervisor.isConnected) {
        const result = await waitForScan(supervisor, closing.signal);
        if (result.state !== 'Connected') {
          throw new ReasonError(`cannot browse in state ${result.state}`, result.reason);
        }
      }
      return supervisor.browse(parentId, signal);
    },
    close() {
      closing.abort();
      lease.close();
    },
  };
}
