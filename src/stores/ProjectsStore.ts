// The open projects and examples, with autosave.
import { createStore } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../domain/clock';
import { createTaskQueue } from '../domain/createTaskQueue';
import { ReasonError } from '../domain/message';
import type { ProjectDocument } from '../domain/projectDocument';
import type { ProjectRepository, UnreadableProject } from '../storage/ProjectRepository';

const AUTOSAVE_DELAY_MS = 1000;
const MAX_UNSAVED_MS = 5000;
const SAVE_RETRY_MS = 5000;
/** Enough to fill the first screen; the other projects load behind it. */
const FIRST_PAGE_SIZE = 4;

export type SaveState = 'Saved' | 'Pending' | 'Failed';

export interface ProjectsState {
  isLoading: boolean;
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
    isLoading: true,
    documents: {},
    unreadableProjects: [],
    saveStates: {},
    localRevisions: {},
  }));

  /** Resolves when every stored project is in the store. */
  readonly loaded: Promise<void>;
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
    this.loaded = this.load();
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

  private async load(): Promise<void> {
    const projectIds = await this.repository.listIds();
    await this.loadPage(projectIds.slice(0, FIRST_PAGE_SIZE));
    await this.loadPage(projectIds.slice(FIRST_PAGE_SIZE));
    this.store.setState({ isLoading: false });
  }

  private async loadPage(projectIds: readonly string[]): Promise<void> {
    const storedProjects = [];
    for (const projectId of projectIds) storedProjects.push(await this.repository.load(projectId));
    for (const stored of storedProjects) {
      if ('unreadable' in stored) {
        this.store.setState(({ unreadableProjects }) => ({
          unreadableProjects: [...unreadableProjects, stored.unreadable],
        }));
      } else {
        const { id } = stored.document.project;
        this.storedDocuments.set(id, stored.document);
        this.store.setState(({ documents }) => ({
          documents: { ...documents, [id]: stored.document },
          ...this.getSavedState(id, stored.localRevision, 'Saved'),
        }));
      }
    }
  }
}
