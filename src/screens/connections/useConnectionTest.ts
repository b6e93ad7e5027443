// Runs "Test" for the connection form. Leaving the form, or reset(), cancels it.
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Connection } from '../../domain/connection';
import { useAppServices } from '../../hooks/useAppServices';
import type { ConnectionReport } from '../../runtime/connectionStatus';

export interface ConnectionTest {
  result: ConnectionReport | 'running' | null;
  run(connection: Connection): Promise<void>;
  reset(): void;
}

export function useConnectionTest(projectId: string): ConnectionTest {
  const { runtime } = useAppServices();
  const [result, setResult] = useState<ConnectionTest['result']>(null);
  const controllerRef = useRef<AbortController>(null);

  const reset = useCallback(() => {
    controllerRef.current?.abort();
    setResult(null);
  }, []);
  useEffect(() => reset, [reset]);

  async function run(connection: Connection): Promise<void> {
    reset();
    const controller = new AbortController();
    controllerRef.current = controller;
    setResult('running');
    const report = await runtime.testConnection(projectId, connection, controller.signal);
    if (!controller.signal.aborted) setResult(report);
  }

  return { result, run, reset };
}
