// The one way for a file or a synced revision into the project store, and the user's acceptance of
// the hosts and write targets that it brings.
import type { Connection } from '../../domain/connection';
import { createTaskQueue } from '../../domain/createTaskQueue';
import type { DeviceState } from '../../domain/deviceState';
import { ReasonError } from '../../domain/message';
import { createObservable, type Observable } from '../../domain/observable';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { ProjectsStore } from '../../stores/ProjectsStore';
import { ObservedTable } from './ObservedTable';
import {
  createReview,
  findPendingReview,
  isHostPending,
  mergePendingReviews,
  pendingReviewSchema,
  type PendingReview,
  type Review,
} from './pendingReview';
import { ProjectUsage } from './ProjectUsage';

/** The project was in use, or was edited, when a file or a revision was to replace it. */
export class ProjectBusyError extends ReasonError {
  constructor(projectId: string) {
    super(`project ${projectId} is in use or was edited`, { key: 'projectFiles.projectBusy' });
  }
}

export class AcceptanceService {
  readonly usage = new ProjectUsage();
  /** By project id. A project without an entry has nothing to accept. */
  readonly pendingReviews: Observable<ReadonlyMap<string, PendingReview>>;
  /** The project whose review is on screen. */
  readonly promptedProjectId = createObservable<string | null>(null);
  private readonly table: ObservedTable<PendingReview>;
  private readonly enqueue = createTaskQueue();

  constructor(
    deviceState: DeviceState,
    private readonly projects: ProjectsStore,
  ) {
    this.table = new ObservedTable(deviceState.openTable('pendingReview', pendingReviewSchema));
    this.pendingReviews = this.table.records;
  }

  /** Must finish before the first connect. */
  load(): Promise<void> {
    return this.table.load();
  }

  getReview(document: ProjectDocument): Review | null {
    const pending = this.table.get(document.project.id);
    return pending ? createReview(pending, document) : null;
  }

  /** The id of the project in which the host of connection awaits acceptance, if any. */
  findBlockingProjectId(connection: Connection): string | undefined {
    for (const [projectId, pending] of this.pendingReviews.get()) {
      if (isHostPending(pending, connection)) return projectId;
    }
    return undefined;
  }

  /**
   * Stores document whole, in place of replacedDocument (undefined for a new project), and returns
   * its localRevision. Rejects with a ProjectBusyError if the project is in use or has changed.
   */
  applyDocument(
    document: ProjectDocument,
    replacedDocument: ProjectDocument | undefined,
  ): Promise<number> {
    const { id } = document.project;
    const assertReplaceable = (): void => {
      if (this.usage.isInUse(id) || this.projects.getDocument(id) !== replacedDocument) {
        throw new ProjectBusyError(id);
      }
    };
    return this.enqueue(async () => {
      assertReplaceable();
      // Stored first: an interruption may ask for one review too many, but never one too few.
      const changes = findPendingReview(replacedDocument, document);
      if (changes.hosts.length + changes.targets.length > 0) {
        await this.table.set(id, mergePendingReviews(this.table.get(id), changes));
      }
      return this.projects.putProject(document, assertReplaceable);
    });
  }

  /** Accepts what was shown for reviewedDocument. Rejects if the project has changed since. */
  accept(reviewedDocument: ProjectDocument): Promise<void> {
    const { id } = reviewedDocument.project;
    return this.enqueue(async () => {
      if (this.projects.getDocument(id) !== reviewedDocument) {
        throw new ReasonError(`project ${id} changed during its review`, {
          key: 'projectFiles.review.outdated',
        });
      }
      await this.table.set(id, undefined);
    });
  }

  /** Call before the duplicate is stored. newIds maps every id of the source. */
  copyForDuplicate(newIds: ReadonlyMap<string, string>): Promise<void> {
    const mapId = (id: string): string => newIds.get(id) ?? '';
    return this.enqueue(async () => {
      for (const [projectId, { hosts, targets }] of this.pendingReviews.get()) {
        if (!newIds.has(projectId)) continue;
        await this.table.set(mapId(projectId), {
          hosts: hosts.map((item) => ({ ...item, connectionId: mapId(item.connectionId) })),
          targets: targets.map((item) => ({ ...item, tagId: mapId(item.tagId) })),
        });
      }
    });
  }

  deleteProjectState(projectId: string): Promise<void> {
    return this.enqueue(() => this.table.set(projectId, undefined));
  }
}
