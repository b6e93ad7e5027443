// The open projects and examples, with autosave.
import { createStore } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../domain/clock';
import { createTaskQueue } from '../domain/createTaskQueue';
import { ReasonError } from '../domain/message';
import type { ProjectDocument } from '../domain/projectDocument';
import type {
  ProjectRepository,
  StoredProject,
  UnreadableProject,
} from '../storage/ProjectRepository';

const AUTOSAVE_DELAY_MS = 1000;
const MAX_UNSAVED_MS = 5000;
const SAVE_RETRY_MS = 5000;
/** Enough to fill the first screen; the other projects load behind it. */
const FIRST_PAGE_SIZE = 4;
/** Bounds the time for which validating a page blocks the JavaScript thread. */
const PAGE_SIZE = 12;

export type LoadState = 'Loading' | 'Loaded' | 'Failed';
export type SaveState = 'Saved' | 'Pending' | 'Failed';

export interface ProjectsState {
  /** Unless it is Loaded, documents may lack stored projects. */
  loadState: LoadState;
  /** The user's projects and the examples, by id. */
  documents: Readonly<Record<string, ProjectDocument>>;
  unreadableProjects: readonly UnreadableProject[];
  saveStates: Readonly<Record<string, SaveState>>;
  /** Counts the saves of each project. */
  localRevisions: Readonly<Record<string, number>>;
}

function omitKey<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([otherKey]) => otherKey !== key));
}

export class ProjectsStore {
  readonly store = createStore<ProjectsState>(() => ({
    loadState: 'Loading',
    documents: {},
    unreadableProjects: [],
    saveStates: {},
    localRevisions: {},
  }));

  private loadAttempt: Promise<void>;
  private readonly storedDocuments = new Map<string, ProjectDocument>();
  /** Each write computes its changed rows from the one before, so they must not overlap. */
  private readonly enqueue = createTaskQueue();
  private readonly deletionListeners = new Set<(projectId: string) => void>();
  private cancelAutosave: CancelTimer | null = null;
  private unsavedSinceMs: number | null = null;

  constructor(
    private readonly repository: ProjectRepository,
    private readonly clock: Clock,
  ) {
    this.loadAttempt = this.startLoad();
  }

  /** Resolves when every stored project is in the store. Rejects while loadState is Failed. */
  get loaded(): Promise<void> {
    return this.loadAttempt;
  }

  /** Reads the projects that a failed load left out. The others keep their unsaved edits. */
  retryLoad(): void {
    if (this.store.getState().loadState === 'Failed') this.loadAttempt = this.startLoad();
  }

  getDocument(projectId: string): ProjectDocument | undefined {
    return this.store.getState().documents[projectId];
  }

  /** The user's own readable projects. */
  listDocuments(): ProjectDocument[] {
    return Object.values(this.store.getState().documents).filter(
      ({ project }) => !project.isExample,
    );
  }

  /** Examples are never stored. Setting them again replaces them, after a change of language. */
  setExamples(examples: readonly ProjectDocument[]): void {
    const entries = Object.fromEntries(examples.map((example) => [example.project.id, example]));
    this.store.setState(({ documents }) => ({ documents: { ...documents, ...entries } }));
  }

  /** Applies edit now and saves it soon. If edit throws, nothing changes. */
  editProject(projectId: string, edit: (document: ProjectDocument) => ProjectDocument): void {
    const document = this.getDocument(projectId);
    if (!document || document.project.isExample) {
      throw new Error(`projectId ${projectId} is not an editable project`);
    }
    const edited = edit(document);
    if (edited === document) return;
    const updatedAt = new Date(this.clock.getWallMs()).toISOString();
    this.store.setState(({ documents, saveStates }) => ({
      documents: {
        ...documents,
        [projectId]: { ...edited, project: { ...edited.project, updatedAt } },
      },
      saveStates:
        saveStates[projectId] === 'Saved' ? { ...saveStates, [projectId]: 'Pending' } : saveStates,
    }));
    const nowMs = this.clock.getMonotonicMs();
    this.unsavedSinceMs ??= nowMs;
    this.scheduleAutosave(
      Math.min(AUTOSAVE_DELAY_MS, this.unsavedSinceMs + MAX_UNSAVED_MS - nowMs),
    );
  }

  /**
   * Stores a new project, or replaces one whole, and only then shows it. Returns its localRevision.
   * It rejects, with nothing changed, if the project has unsaved edits or is unreadable, or if
   * assertReplaceable throws, which is called before and after the write.
   */
  async putProject(document: ProjectDocument, assertReplaceable?: () => void): Promise<number> {
    await this.loaded;
    return this.enqueue(async () => {
      const { id } = document.project;
      const unreadable = this.store.getState().unreadableProjects.find((item) => item.id === id);
      if (unreadable) throw new ReasonError(`project ${id} is unreadable`, unreadable.reason);
      const storedDocument = this.storedDocuments.get(id);
      const assertNoUnsavedEdits = (): void => {
        assertReplaceable?.();
        if (this.getDocument(id) === storedDocument) return;
        throw new ReasonError(`project ${id} has unsaved edits`, { key: 'projects.unsavedEdits' });
      };
      assertNoUnsavedEdits();
      const localRevision = await this.repository.save(document, storedDocument);
      // An edit made during the save stays, and its autosave overwrites what was just stored.
      this.storedDocuments.set(id, document);
      assertNoUnsavedEdits();
      this.store.setState(({ documents }) => ({
        documents: { ...documents, [id]: document },
        ...this.getSavedState(id, localRevision, 'Saved'),
      }));
      return localRevision;
    });
  }

  deleteProject(projectId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.repository.delete(projectId);
      this.storedDocuments.delete(projectId);
      this.store.setState((state) => ({
        documents: omitKey(state.documents, projectId),
        saveStates: omitKey(state.saveStates, projectId),
        localRevisions: omitKey(state.localRevisions, projectId),
        unreadableProjects: state.unreadableProjects.filter(({ id }) => id !== projectId),
      }));
      for (const listener of this.deletionListeners) listener(projectId);
    });
  }

  /** For what a project owns outside its database: history, and anything in the secure store. */
  subscribeToDeletions(listener: (projectId: string) => void): void {
    this.deletionListeners.add(listener);
  }

  /** Saves every unsaved edit now. It never rejects: a failure shows in saveStates and is retried. */
  flush(): Promise<void> {
    this.cancelAutosave?.();
    this.unsavedSinceMs = null;
    return this.enqueue(async () => {
      for (const projectId of this.storedDocuments.keys()) await this.saveProject(projectId);
    });
  }

  private async saveProject(projectId: string): Promise<void> {
    const document = this.getDocument(projectId);
    const storedDocument = this.storedDocuments.get(projectId);
    if (!document || document === storedDocument) return;
    try {
      const localRevision = await this.repository.save(document, storedDocument);
      this.storedDocuments.set(projectId, document);
      const saveState = this.getDocument(projectId) === document ? 'Saved' : 'Pending';
      this.store.setState(this.getSavedState(projectId, localRevision, saveState));
    } catch {
      this.store.setState(({ saveStates }) => ({
        saveStates: { ...saveStates, [projectId]: 'Failed' },
      }));
      this.scheduleAutosave(SAVE_RETRY_MS);
    }
  }

  private getSavedState(
    projectId: string,
    localRevision: number,
    saveState: SaveState,
  ): Pick<ProjectsState, 'saveStates' | 'localRevisions'> {
    const { saveStates, localRevisions } = this.store.getState();
    return {
      saveStates: { ...saveStates, [projectId]: saveState },
      localRevisions: { ...localRevisions, [projectId]: localRevision },
    };
  }

  private scheduleAutosave(delayMs: number): void {
    this.cancelAutosave?.();
    this.cancelAutosave = this.clock.setTimer(delayMs, () => void this.flush());
  }

  private startLoad(): Promise<void> {
    this.store.setState({ loadState: 'Loading' });
    const attempt = this.loadMissingProjects().catch((cause: unknown) => {
      throw new ReasonError(
        'project read failed',
        { key: 'projects.loadFailure.blocked' },
        { cause },
      );
    });
    attempt.then(
      () => this.store.setState({ loadState: 'Loaded' }),
      () => this.store.setState({ loadState: 'Failed' }),
    );
    return attempt;
  }

  private async loadMissingProjects(): Promise<void> {
    const storedIds = await this.repository.listIds();
    const unreadableIds = this.store.getState().unreadableProjects.map(({ id }) => id);
    const queuedIds = storedIds.filter(
      (id) => !this.storedDocuments.has(id) && !unreadableIds.includes(id),
    );
    const errors: unknown[] = [];
    for (let pageSize = FIRST_PAGE_SIZE; queuedIds.length > 0; pageSize = PAGE_SIZE) {
      errors.push(...(await this.loadPage(queuedIds.splice(0, pageSize))));
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Returns the error of each project that could not be read. */
  private async loadPage(projectIds: readonly string[]): Promise<unknown[]> {
    try {
      this.addStoredProjects(await this.repository.load(projectIds));
      return [];
    } catch (error) {
      if (projectIds.length === 1) return [error];
      // One corrupt row fails the whole query, and must not hide the other projects.
      const errors = [];
      for (const projectId of projectIds) errors.push(...(await this.loadPage([projectId])));
      return errors;
    }
  }

  private addStoredProjects(storedProjects: readonly StoredProject[]): void {
    const state = this.store.getState();
    const documents = { ...state.documents };
    const saveStates = { ...state.saveStates };
    const localRevisions = { ...state.localRevisions };
    const unreadableProjects = [...state.unreadableProjects];
    for (const stored of storedProjects) {
      if ('unreadable' in stored) {
        unreadableProjects.push(stored.unreadable);
        continue;
      }
      const { id } = stored.document.project;
      this.storedDocuments.set(id, stored.document);
      documents[id] = stored.document;
      saveStates[id] = 'Saved';
      localRevisions[id] = stored.localRevision;
    }
    this.store.setState({ documents, saveStates, localRevisions, unreadableProjects });
  }
}
