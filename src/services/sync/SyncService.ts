// Keeps the linked projects in step with the team server, and carries out the user's sync actions.
import { createTaskQueue } from '../../domain/createTaskQueue';
import { ReasonError, type Message } from '../../domain/message';
import { createObservable, type Observable } from '../../domain/observable';
import { ProjectBusyError } from '../acceptance/AcceptanceService';
import { hasErrorCode, isServerOutage, type Schemas } from '../api/ApiError';
import type { EntitlementService } from '../billing/EntitlementService';
import type { AccountService, AccountSession } from './AccountService';
import { getSyncStatus, type ServerState, type SyncStatus } from './getSyncStatus';
import { ProjectTransfer, type TransferDependencies } from './ProjectTransfer';
import type { SyncConflict } from './SyncRecords';

const UNKNOWN_SERVER: ServerState = {
  projects: null,
  invitations: [],
  outage: null,
  failures: new Map(),
};

export interface SyncDependencies extends TransferDependencies {
  account: Pick<AccountService, 'session' | 'requireSession'>;
  entitlements: Pick<EntitlementService, 'requestAccess'>;
  isOnline: Observable<boolean>;
}

function getReason(error: unknown): Message {
  if (error instanceof ReasonError) return error.reason;
  console.warn(error);
  return { key: 'app.unexpectedError' };
}

export class SyncService {
  readonly server = createObservable(UNKNOWN_SERVER);
  private readonly enqueue = createTaskQueue();
  private queuedSync: Promise<void> | null = null;

  constructor(private readonly dependencies: SyncDependencies) {
    dependencies.account.session.subscribe(() => this.server.set(UNKNOWN_SERVER));
  }

  getStatus(projectId: string): SyncStatus {
    const { account, projects, records } = this.dependencies;
    const { localRevisions, saveStates } = projects.store.getState();
    const link = records.links.get(projectId);
    return getSyncStatus({
      projectId,
      link,
      accountId: account.session.get()?.account.id,
      hasConflict: this.getConflict(projectId) !== undefined,
      isEdited:
        saveStates[projectId] !== 'Saved' || localRevisions[projectId] !== link?.localRevision,
      server: this.server.get(),
    });
  }

  getConflict(projectId: string): SyncConflict | undefined {
    return this.dependencies.records.conflicts.get(projectId);
  }

  getSummary(projectId: string): Schemas['ProjectSummary'] | undefined {
    return this.server.get().projects?.find(({ id }) => id === projectId);
  }

  /** Calls listener whenever the result of a getter may have changed. */
  subscribe(listener: () => void): () => void {
    const { account, projects, records } = this.dependencies;
    const sources = [account.session, records.links.records, records.conflicts.records];
    const subscriptions = [...sources, this.server, projects.store].map((source) =>
      source.subscribe(listener),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Syncs every linked project. It never rejects: failures show in `server`. */
  syncAll(): Promise<void> {
    this.queuedSync ??= this.enqueue(() => {
      this.queuedSync = null;
      return this.runSync();
    });
    return this.queuedSync;
  }

  /** Links the project to the account. Offline, it is uploaded later. */
  async startBackup(projectId: string): Promise<void> {
    const { account, records } = this.dependencies;
    const accountId = account.requireSession().account.id;
    await this.enqueue(async () => {
      await records.conflicts.set(projectId, undefined);
      await records.links.set(projectId, { accountId, base: null, localRevision: null });
    });
    await this.syncAll();
  }

  /** Changes neither the local project nor the server's. */
  stopSync(projectId: string): Promise<void> {
    return this.enqueue(() => this.dependencies.records.deleteProjectRecords(projectId));
  }

  /** Adds a project of the server to this device. False if the tier does not allow it. */
  async downloadProject(projectId: string): Promise<boolean> {
    const session = this.dependencies.account.requireSession();
    const transfer = this.createTransfer(projectId);
    const { role, latestRevision } = await session.api.getProject(projectId);
    const document = await transfer.download(session, latestRevision);
    const request = { kind: 'createProject', source: document } as const;
    if (role !== 'owner' && !(await this.dependencies.entitlements.requestAccess(request))) {
      return false;
    }
    await this.enqueue(() =>
      transfer.apply(session.account.id, latestRevision, document, undefined),
    );
    await this.syncAll();
    return true;
  }

  /** Works offline. The version that loses on the server stays in its history. */
  async resolveConflict(
    projectId: string,
    { revision, document }: SyncConflict,
    winner: 'local' | 'server',
  ): Promise<void> {
    const { account, projects } = this.dependencies;
    const accountId = account.requireSession().account.id;
    const localDocument = projects.getDocument(projectId);
    const transfer = this.createTransfer(projectId);
    await this.enqueue(() =>
      winner === 'local'
        ? transfer.setBase(accountId, revision, null)
        : transfer.apply(accountId, revision, document, localDocument),
    );
    await this.syncAll();
  }

  /** Replaces the local project with the server's latest revision. */
  async discardLocalEdits(projectId: string): Promise<void> {
    const session = this.dependencies.account.requireSession();
    const localDocument = this.dependencies.projects.getDocument(projectId);
    const transfer = this.createTransfer(projectId);
    await this.enqueue(async () => {
      const { latestRevision } = await session.api.getProject(projectId);
      const document = await transfer.download(session, latestRevision);
      await transfer.apply(session.account.id, latestRevision, document, localDocument);
    });
    await this.syncAll();
  }

  /** Local edits are uploaded first, so that the restore loses nothing. */
  async restoreRevision(projectId: string, revisionNumber: number): Promise<void> {
    const { account, records } = this.dependencies;
    await this.syncAll();
    const base = records.links.get(projectId)?.base;
    if (!base || this.getStatus(projectId) !== 'Synced') {
      const reason = this.server.get().outage ?? { key: 'sync.history.notSynced' };
      throw new ReasonError(`project ${projectId} is not synced`, reason);
    }
    await account.requireSession().api.restoreRevision(projectId, revisionNumber, base.number);
    await this.syncAll();
  }

  private createTransfer(projectId: string): ProjectTransfer {
    return new ProjectTransfer(this.dependencies, projectId);
  }

  /** A response that arrives after its session has ended is dropped. */
  private updateServer(session: AccountSession, changes: Partial<ServerState>): void {
    if (this.dependencies.account.session.get() !== session) return;
    this.server.set({ ...this.server.get(), ...changes });
  }

  private async runSync(): Promise<void> {
    const { account, isOnline, projects, records } = this.dependencies;
    const session = account.session.get();
    if (!session) return;
    if (!isOnline.get()) return this.updateServer(session, { outage: { key: 'sync.noNetwork' } });
    try {
      await projects.loaded;
      await projects.flush();
      const [summaries, invitations] = await Promise.all([
        session.api.listProjects(),
        session.api.listReceivedInvitations(),
      ]);
      this.updateServer(session, { projects: summaries, invitations, outage: null });
      const failures = new Map<string, Message>();
      for (const [projectId, { accountId }] of records.links.records.get()) {
        if (account.session.get() !== session) return;
        if (accountId !== session.account.id) continue;
        await this.syncProject(session, projectId).catch((error: unknown) => {
          if (isServerOutage(error)) throw error;
          // A busy project is synced when it is closed or saved.
          if (!(error instanceof ProjectBusyError)) failures.set(projectId, getReason(error));
        });
      }
      this.updateServer(session, { failures });
    } catch (error) {
      this.updateServer(session, { outage: getReason(error) });
    }
  }

  private async syncProject(session: AccountSession, projectId: string): Promise<void> {
    const transfer = this.createTransfer(projectId);
    const refreshSummary = async (): Promise<Schemas['ProjectSummary']> => {
      const summary = await session.api.getProject(projectId);
      const others = (this.server.get().projects ?? []).filter(({ id }) => id !== projectId);
      this.updateServer(session, { projects: [summary, ...others] });
      return summary;
    };
    try {
      await transfer.reconcile(session, this.getSummary(projectId), refreshSummary);
    } catch (error) {
      if (!hasErrorCode(error, 'REVISION_CONFLICT')) throw error;
      // Another device uploaded between the listing and this upload.
      await transfer.reconcile(session, await refreshSummary(), refreshSummary);
    }
  }
}
