// Undo and redo of one panel, as lists of immutable panels.
import type { Alarm } from '../domain/alarm';
import { upsertAlarms, upsertPanel } from '../domain/documentEdits';
import type { Panel } from '../domain/panel';
import type { ProjectDocument } from '../domain/projectDocument';
import { clearDanglingReferences } from '../domain/references';

const MAX_UNDO_STEPS = 200;

export interface HistoryStep {
  before: Panel;
  after: Panel;
  /** Alarms that the step added to the project. */
  addedAlarms: readonly Alarm[];
}

export interface History {
  undoSteps: readonly HistoryStep[];
  redoSteps: readonly HistoryStep[];
}

export const EMPTY_HISTORY: History = { undoSteps: [], redoSteps: [] };

/** With isMerged, step extends the last step instead of following it. */
export function recordStep(history: History, step: HistoryStep, isMerged: boolean): History {
  const lastStep = history.undoSteps.at(-1);
  const undoSteps =
    isMerged && lastStep
      ? [...history.undoSteps.slice(0, -1), { ...lastStep, after: step.after }]
      : [...history.undoSteps, step].slice(-MAX_UNDO_STEPS);
  return { undoSteps, redoSteps: [] };
}

/** Tags and panels may have been deleted since step, so references to them are cleared. */
export function applyStep(document: ProjectDocument, step: HistoryStep): ProjectDocument {
  return clearDanglingReferences(upsertAlarms(upsertPanel(document, step.after), step.addedAlarms));
}

export function revertStep(document: ProjectDocument, step: HistoryStep): ProjectDocument {
  const addedIds = new Set(step.addedAlarms.map((alarm) => alarm.id));
  const alarms =
    addedIds.size > 0 ? document.alarms.filter(({ id }) => !addedIds.has(id)) : document.alarms;
  return clearDanglingReferences(upsertPanel({ ...document, alarms }, step.before));
}
