// The children of one folder of a device, loaded on demand.
import { useCallback, useEffect, useRef } from 'react';
import type { Connection } from '../../../domain/connection';
import type { BrowseNode } from '../../../drivers/driver';
import { useAppServices } from '../../../hooks/useAppServices';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import type { DeviceBrowser } from '../../../runtime/runtime';

/** The connection stays open, with the settings of the first render, until the screen closes. */
export function useFolderNodes(
  connection: Connection,
  folderId: string | null,
): ReturnType<typeof useAsyncResult<BrowseNode[]>> {
  const { runtime } = useAppServices();
  const connectionRef = useRef(connection);
  const browserRef = useRef<DeviceBrowser>(null);
  useEffect(
    () => () => {
      browserRef.current?.close();
      browserRef.current = null;
    },
    [],
  );
  return useAsyncResult(
    useCallback(
      (signal: AbortSignal) => {
        browserRef.current ??= runtime.openBrowser(connectionRef.current);
        return browserRef.current.browse(folderId, signal);
      },
      [folderId, runtime],
    ),
  );
}
