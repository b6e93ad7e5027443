// probe scan: reads and writes a device through the app's own runtime and drivers.
import { readFile } from 'node:fs/promises';
import type { Connection } from '../../src/domain/connection';
import { roundHalfAwayFromZero } from '../../src/domain/formatNumber';
import type { Message } from '../../src/domain/message';
import { SCHEMA_VERSION, type ProjectDocument } from '../../src/domain/projectDocument';
import { createI18n } from '../../src/locales/createI18n';
import { formatMessage } from '../../src/locales/formatMessage';
import { systemClock } from '../../src/platform/systemClock';
import type { RuntimeSession } from '../../src/runtime/runtimeSession';
import { createNodeRuntime } from '../createNodeRuntime';
import { parseScanRequest } from './parseScanRequest';
import type { ProbeCommand, ProbeResult } from './probeCommand';

function createDocument(connection: Connection): ProjectDocument {
  const now = new Date().toISOString();
  const times = { createdAt: now, updatedAt: now };
  return {
    schemaVersion: SCHEMA_VERSION,
    project: { id: 'probe', name: 'Probe', ...times, isExample: false, startPanelId: null },
    panels: [],
    connections: [connection],
    alarms: [],
  };
}

/** Resolves with the duration of the next scan that starts from now on, or with the fault. */
function waitForNextScan(session: RuntimeSession): Promise<number | Message> {
  const requestedAtMs = systemClock.getMonotonicMs();
  return new Promise((resolve) => {
    const subscriptions = [
      session.subscribeToScans(({ startedAtMs, durationMs }) => {
        if (startedAtMs >= requestedAtMs) finishWait(durationMs);
      }),
      session.connections.subscribe(checkStatus),
    ];
    function finishWait(result: number | Message): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve(result);
    }
    function checkStatus(): void {
      const reason = session.connections.get()[0]?.reason;
      if (reason) finishWait(reason);
    }
    checkStatus();
  });
}

export async function runScan(input: unknown): Promise<ProbeResult> {
  const i18n = createI18n();
  const translateMessage = (message: Message): string => formatMessage(i18n, message);
  const describeReason = (owner: object): { reason?: string } =>
    'reason' in owner ? { reason: translateMessage(owner.reason as Message) } : {};
  const request = parseScanRequest(input, translateMessage);
  const { connection, tagIdsByName } = request;

  const runtime = createNodeRuntime(request);
  if (connection.tags.length === 0) {
    const { state, reason, scan } = await runtime.testConnection('probe', connection);
    const error = state === 'Connected' ? null : translateMessage(reason!);
    const scanDurationsMs = scan ? [roundHalfAwayFromZero(scan.durationMs, 1)] : [];
    return { exitCode: error ? 1 : 0, output: { error, values: {}, writes: [], scanDurationsMs } };
  }

  const session = runtime.startSession(createDocument(connection));
  session.watchTags([...tagIdsByName.values()]);
  const scanDurationsMs: number[] = [];
  const writes: object[] = [];
  async function runScans(scanCount: number): Promise<string | null> {
    for (let index = 0; index < scanCount; index += 1) {
      const result = await waitForNextScan(session);
      if (typeof result !== 'number') return translateMessage(result);
      scanDurationsMs.push(roundHalfAwayFromZero(result, 1));
    }
    return null;
  }

  let error = await runScans(request.scanCount);
  if (!error && request.writes.length > 0) {
    for (const { tagName, value } of request.writes) {
      const outcome = await session.writeTag({ tagId: tagIdsByName.get(tagName)!, value });
      writes.push({ tagName, result: outcome.result, ...describeReason(outcome) });
    }
    error = await runScans(1);
  }
  const values = Object.fromEntries(
    [...tagIdsByName].map(([name, tagId]) => {
      const tagValue = session.getValue(tagId);
      const { value, quality } = tagValue;
      return [name, { value, quality, ...describeReason(tagValue) }];
    }),
  );
  await session.stop();
  return { exitCode: error ? 1 : 0, output: { error, values, writes, scanDurationsMs } };
}

export const scanCommand: ProbeCommand = {
  usage: 'probe scan REQUEST_FILE',
  async run([requestPath, ...extraArguments]) {
    if (!requestPath || extraArguments.length > 0) throw new Error(`usage: ${scanCommand.usage}`);
    return runScan(JSON.parse(await readFile(requestPath, 'utf8')));
  },
};
