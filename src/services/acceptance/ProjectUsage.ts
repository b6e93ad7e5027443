// Which projects are running, or open on a screen that holds a draft or an undo history.
import { createObservable } from '../../domain/observable';

export class ProjectUsage {
  /** One entry per user, so a project can occur more than once. */
  readonly projectIds = createObservable<readonly string[]>([]);

  isInUse(projectId: string): boolean {
    return this.projectIds.get().includes(projectId);
  }

  /** No file or revision replaces the project until the returned function is called. */
  acquire(projectId: string): () => void {
    let isReleased = false;
    this.projectIds.set([...this.projectIds.get(), projectId]);
    return () => {
      if (isReleased) return;
      isReleased = true;
      const index = this.projectIds.get().indexOf(projectId);
      this.projectIds.set(this.projectIds.get().filter((_, otherIndex) => otherIndex !== index));
    };
  }
}
