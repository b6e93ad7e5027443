// A Runtime that enforces acceptance: no driver for an unaccepted host, and no write from a project
// with anything unaccepted. It also marks running projects as in use.
import type { Message } from '../../domain/message';
import type { ProjectDocument } from '../../domain/projectDocument';
import { ConnectionError } from '../../drivers/ConnectionError';
import { createRuntime } from '../../runtime/createRuntime';
import type {
  Runtime,
  RuntimeDependencies,
  SessionOptions,
  TagPreview,
} from '../../runtime/runtime';
import type { RuntimeSession } from '../../runtime/runtimeSession';
import type { AcceptanceService } from './AcceptanceService';

const HOST_BLOCK: Message = { key: 'projectFiles.review.hostBlocked' };
export const WRITE_BLOCK: Message = { key: 'projectFiles.review.writesBlocked' };

/** Whether the last connect of a connection was refused for its host. */
type IsHostBlocked = (connectionId: string, reason: Message | null) => boolean;

function startGuardedSession(
  runtime: Runtime,
  acceptance: AcceptanceService,
  isHostBlocked: IsHostBlocked,
  initialDocument: ProjectDocument,
  options: SessionOptions = {},
): RuntimeSession {
  let document = initialDocument;
  let callerBlock = options.writeBlock ?? null;
  const getWriteBlock = (): Message | null =>
    acceptance.getReview(document) ? WRITE_BLOCK : callerBlock;

  const releaseUsage = acceptance.usage.acquire(document.project.id);
  const session = runtime.startSession(document, { ...options, writeBlock: getWriteBlock() });
  if (acceptance.getReview(document)) acceptance.promptedProjectId.set(document.project.id);
  const unsubscribe = acceptance.pendingReviews.subscribe(() => {
    session.setWriteBlock(getWriteBlock());
    for (const { connectionId, reason } of session.connections.get()) {
      if (isHostBlocked(connectionId, reason)) session.retryConnection(connectionId);
    }
  });

  return {
    ...session,
    setDocument(editedDocument) {
      document = editedDocument;
      session.setWriteBlock(getWriteBlock());
      session.setDocument(editedDocument);
    },
    setWriteBlock(reason) {
      callerBlock = reason;
      session.setWriteBlock(getWriteBlock());
    },
    stop() {
      unsubscribe();
      return session.stop().finally(releaseUsage);
    },
  };
}

function reconnectAfterAcceptance(
  preview: TagPreview,
  acceptance: AcceptanceService,
  isHostBlocked: IsHostBlocked,
): TagPreview {
  const unsubscribe = acceptance.pendingReviews.subscribe(() => {
    for (const [connectionId, { reason }] of preview.statuses.get()) {
      if (isHostBlocked(connectionId, reason)) preview.retryConnection(connectionId);
    }
  });
  return {
    ...preview,
    close() {
      unsubscribe();
      preview.close();
    },
  };
}

export function createGuardedRuntime(
  acceptance: AcceptanceService,
  dependencies: RuntimeDependencies,
): Runtime {
  // Without a network, the reason of a status is the network, and the refusal returns with it.
  const blockedConnectionIds = new Set<string>();
  const isHostBlocked: IsHostBlocked = (connectionId, reason) =>
    reason?.key === HOST_BLOCK.key || blockedConnectionIds.has(connectionId);
  const runtime = createRuntime({
    ...dependencies,
    createDriver(connection, listener) {
      const projectId = acceptance.findBlockingProjectId(connection);
      if (projectId === undefined) {
        blockedConnectionIds.delete(connection.id);
        return dependencies.createDriver(connection, listener);
      }
      blockedConnectionIds.add(connection.id);
      acceptance.promptedProjectId.set(projectId);
      throw new ConnectionError('security', `host ${connection.host} is not accepted`, HOST_BLOCK);
    },
  });
  return {
    ...runtime,
    startSession: (document, options) =>
      startGuardedSession(runtime, acceptance, isHostBlocked, document, options),
    openPreview: (projectId) =>
      reconnectAfterAcceptance(runtime.openPreview(projectId), acceptance, isHostBlocked),
  };
}
