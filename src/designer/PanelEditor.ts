// The editing state of one panel: its selection and history. The panel itself stays in the document.
import type { Alarm } from '../domain/alarm';
import { findPanel } from '../domain/documentQueries';
import { createObservable, type Observable } from '../domain/observable';
import type { Panel } from '../domain/panel';
import type { ProjectDocument } from '../domain/projectDocument';
import { createExistenceMapping, remapPanelReferences } from '../domain/references';
import type { Widget } from '../widgets/definitions';
import { listWidgets, type WidgetIds } from './frames';
import { applyStep, EMPTY_HISTORY, recordStep, revertStep, type History } from './history';

export interface DocumentAccess {
  getDocument(): ProjectDocument | undefined;
  editDocument(edit: (document: ProjectDocument) => ProjectDocument): void;
}

export interface EditOptions {
  /** Consecutive edits with the same key, such as the keystrokes in one field, are one step. */
  mergeKey?: string;
  addedAlarms?: readonly Alarm[];
}

export class PanelEditor {
  private readonly currentSelection = createObservable<WidgetIds>(new Set());
  private readonly currentHistory = createObservable(EMPTY_HISTORY);
  /** The panel as this editor left it. */
  private editedPanel: Panel | null = null;
  private mergeKey: string | undefined;

  readonly selection: Observable<WidgetIds> = this.currentSelection;
  readonly history: Observable<History> = this.currentHistory;

  constructor(
    private readonly access: DocumentAccess,
    private readonly panelId: string,
  ) {}

  getDocument(): ProjectDocument {
    const document = this.access.getDocument();
    if (!document) throw new Error(`the project of panelId ${this.panelId} does not exist`);
    return document;
  }

  getPanel(): Panel {
    const panel = findPanel(this.getDocument(), this.panelId);
    if (!panel) throw new Error(`panelId ${this.panelId} does not exist`);
    return panel;
  }

  getSelectedWidgets(): Widget[] {
    return listWidgets(this.getPanel(), this.selection.get());
  }

  select(widgetIds: Iterable<string>): void {
    const nextIds = new Set(widgetIds);
    const currentIds = this.selection.get();
    if (nextIds.size === currentIds.size && [...nextIds].every((id) => currentIds.has(id))) return;
    this.endMerging();
    this.currentSelection.set(nextIds);
  }

  toggleSelected(widgetId: string): void {
    const widgetIds = new Set(this.selection.get());
    if (!widgetIds.delete(widgetId)) widgetIds.add(widgetId);
    this.select(widgetIds);
  }

  /** One undo step, unless edit changes nothing. Widgets that it adds become the selection. */
  apply(edit: (panel: Panel, selection: WidgetIds) => Panel, options: EditOptions = {}): void {
    this.discardStaleHistory();
    const before = this.getPanel();
    const after = edit(before, this.selection.get());
    const { mergeKey, addedAlarms = [] } = options;
    if (after === before && addedAlarms.length === 0) return;
    const step = { before, after, addedAlarms };
    const history = recordStep(this.history.get(), step, this.isMerging(mergeKey));
    this.commit((document) => applyStep(document, step), history);
    this.mergeKey = mergeKey;
  }

  /** The next edit starts a new step, whatever its mergeKey. */
  endMerging(): void {
    this.mergeKey = undefined;
  }

  /** Takes back the edits merged under mergeKey, and leaves nothing to redo. */
  cancelMergedEdits(mergeKey: string): void {
    if (!this.isMerging(mergeKey)) return;
    this.undo();
    this.currentHistory.set({ ...this.history.get(), redoSteps: [] });
  }

  undo(): void {
    this.discardStaleHistory();
    const { undoSteps, redoSteps } = this.history.get();
    const step = undoSteps.at(-1);
    if (!step) return;
    this.commit((document) => revertStep(document, step), {
      undoSteps: undoSteps.slice(0, -1),
      redoSteps: [...redoSteps, step],
    });
  }

  redo(): void {
    this.discardStaleHistory();
    const { undoSteps, redoSteps } = this.history.get();
    const step = redoSteps.at(-1);
    if (!step) return;
    this.commit((document) => applyStep(document, step), {
      undoSteps: [...undoSteps, step],
      redoSteps: redoSteps.slice(0, -1),
    });
  }

  /** If something else changed the panel, such as a synced revision, undo would overwrite that. */
  discardStaleHistory(): void {
    const panel = this.getPanel();
    if (!this.editedPanel || this.editedPanel === panel) return;
    const mapping = createExistenceMapping(this.getDocument());
    const expectedPanel = remapPanelReferences(this.editedPanel, mapping);
    if (JSON.stringify(expectedPanel) !== JSON.stringify(panel)) {
      this.currentHistory.set(EMPTY_HISTORY);
    }
    this.editedPanel = panel;
  }

  private isMerging(mergeKey: string | undefined): boolean {
    return mergeKey !== undefined && mergeKey === this.mergeKey;
  }

  private commit(edit: (document: ProjectDocument) => ProjectDocument, history: History): void {
    const previousIds = new Set(this.getPanel().widgets.map((widget) => widget.id));
    this.access.editDocument(edit);
    this.endMerging();
    this.editedPanel = this.getPanel();
    this.currentHistory.set(history);
    const widgetIds = this.editedPanel.widgets.map((widget) => widget.id);
    const addedIds = widgetIds.filter((id) => !previousIds.has(id));
    const selection = this.selection.get();
    this.select(addedIds.length > 0 ? addedIds : widgetIds.filter((id) => selection.has(id)));
  }
}
