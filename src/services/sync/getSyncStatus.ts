// The one word that a project's sync badge shows.
import type { Message } from '../../domain/message';
import type { Schemas } from '../api/ApiError';
import { isSameRevision } from './ProjectTransfer';
import type { SyncLink } from './SyncRecords';

export type SyncStatus =
  | 'NotLinked'
  | 'SignedOut'
  | 'Conflict'
  | 'Removed'
  | 'Failed'
  | 'UpdateAvailable'
  | 'ViewerEdits'
  | 'Uploading'
  | 'UploadWaiting'
  | 'Offline'
  | 'Checking'
  | 'Synced';

/** What the server last said, and how the last sync went. */
export interface ServerState {
  /** Null until the server has answered in this session. */
  projects: readonly Schemas['ProjectSummary'][] | null;
  invitations: readonly Schemas['ReceivedInvitation'][];
  /** Why the server is out of reach, or null. */
  outage: Message | null;
  /** By project id. */
  failures: ReadonlyMap<string, Message>;
}

export interface SyncFacts {
  projectId: string;
  link: SyncLink | undefined;
  accountId: string | undefined;
  hasConflict: boolean;
  isEdited: boolean;
  server: ServerState;
}

export function getSyncStatus(facts: SyncFacts): SyncStatus {
  const { projectId, link, accountId, hasConflict, isEdited, server } = facts;
  if (!link) return 'NotLinked';
  if (!accountId) return 'SignedOut';
  if (link.accountId !== accountId) return 'NotLinked';
  const summary = server.projects?.find(({ id }) => id === projectId);
  if (server.projects && link.base && !summary) return 'Removed';
  if (hasConflict) return 'Conflict';
  if (isEdited && summary?.role === 'viewer') return 'ViewerEdits';
  if (server.outage) return isEdited ? 'UploadWaiting' : 'Offline';
  if (server.failures.has(projectId)) return 'Failed';
  if (isEdited) return 'Uploading';
  if (!summary) return 'Checking';
  return isSameRevision(link.base, summary.latestRevision) ? 'Synced' : 'UpdateAvailable';
}
