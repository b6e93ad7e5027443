// The project routes of the team server in memory, for the sync state machine. The end-to-end
// specs run the real one.
import { ApiError, type Schemas } from '../src/services/api/ApiError';
import type { ServerApi } from '../src/services/api/ServerApi';
import type { AccountSession } from '../src/services/sync/AccountService';
import { calculateHash } from './createTestInstallation';

export class FakeTeamServer {
  /** The documents of each project, oldest first. */
  readonly histories = new Map<string, Uint8Array[]>();
  readonly images = new Map<string, Uint8Array>();

  listNames(projectId: string): string[] {
    return (this.histories.get(projectId) ?? []).map(
      (bytes) => JSON.parse(new TextDecoder().decode(bytes)).project.name,
    );
  }

  createSession(accountId: string, role: Schemas['Role']): AccountSession {
    const account = { id: accountId, email: `${accountId}@example.com` };
    const getProject = async (id: string): Promise<Schemas['ProjectSummary']> => ({
      id,
      name: '',
      role,
      owner: account,
      memberCount: 1,
      createdAt: '',
      latestRevision: this.describeLatestRevision(id),
    });
    const api: Partial<ServerApi> = {
      getProject,
      listProjects: () => Promise.all([...this.histories.keys()].map(getProject)),
      listReceivedInvitations: async () => [],
      uploadDocument: async (id, baseRevision, bytes) => this.commit(id, baseRevision, bytes),
      downloadDocument: async (id, number) => this.histories.get(id)![number - 1]!,
      restoreRevision: async (id, number, baseRevision) =>
        this.commit(id, baseRevision, this.histories.get(id)![number - 1]!),
      findMissingImages: async (hashes) => hashes.filter((hash) => !this.images.has(hash)),
      uploadImage: async (hash, bytes) => void this.images.set(hash, bytes),
      downloadImage: async (hash) => this.images.get(hash)!,
    };
    return { serverUrl: 'https://127.0.0.1', token: 'token', account, api: api as ServerApi };
  }

  private commit(projectId: string, baseRevision: number, bytes: Uint8Array) {
    const history = this.histories.get(projectId) ?? [];
    if (baseRevision !== history.length) throw new ApiError('REVISION_CONFLICT', 'stale base');
    this.histories.set(projectId, [...history, bytes]);
    return this.describeLatestRevision(projectId);
  }

  private describeLatestRevision(projectId: string): Schemas['RevisionSummary'] {
    const history = this.histories.get(projectId)!;
    const bytes = history.at(-1)!;
    return {
      number: history.length,
      contentHash: calculateHash(bytes),
      sizeBytes: bytes.length,
      author: null,
      deviceName: 'Phone',
      createdAt: '2026-01-15T12:00:00Z',
      restoredFrom: null,
    };
  }
}
