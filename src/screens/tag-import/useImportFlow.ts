// The steps of an import: pick files, answer their questions, review, store.
import { useRef, useState } from 'react';
import type { Connection } from '../../domain/connection';
import { upsertTags } from '../../domain/documentEdits';
import type { Tag } from '../../domain/tag';
import { useAppServices } from '../../hooks/useAppServices';
import { useEditProject } from '../../hooks/useEditProject';
import type { PickedFile } from '../../services/devicePorts';
import { buildImportedTags, type ImportDecision } from '../../services/tag-import/applyImport';
import type { TextEncoding } from '../../services/tag-import/files/decodeText';
import type { ImportContent } from '../../services/tag-import/importModel';
import type { ImportOptions } from '../../services/tag-import/importSource';
import { hasQuestions, suggestOptions } from '../../services/tag-import/importOptions';
import { openFiles, type OpenedFiles } from '../../services/tag-import/openFiles';
import { planImport, type ImportPlan } from '../../services/tag-import/planImport';
import { useImportTask, type ImportTaskRunner } from './useImportTask';

export interface OptionsState {
  files: OpenedFiles;
  options: ImportOptions;
}

export interface PreviewState extends OptionsState {
  content: ImportContent;
  openedGroupKeys: ReadonlySet<string>;
  plan: ImportPlan;
  /** The tags that plan was compared with. */
  plannedTags: readonly Tag[];
}

export interface DoneState {
  addedTags: Tag[];
  changedCount: number;
  missingCount: number;
}

export type ImportStep =
  | { name: 'pick'; refusal?: string }
  | ({ name: 'options' } & OptionsState)
  | ({ name: 'preview' } & PreviewState)
  | ({ name: 'done' } & DoneState);

export interface ImportFlowControls extends Pick<ImportTaskRunner, 'progress' | 'cancelTask'> {
  step: ImportStep;
  pickFiles(): Promise<void>;
  changeEncoding(encoding: TextEncoding): Promise<void>;
  showPreview(state: OptionsState): Promise<void>;
  openGroup(state: PreviewState, groupKey: string): Promise<void>;
  storeTags(state: PreviewState, decision: ImportDecision): void;
  goToPreviousStep(): void;
}

export function useImportFlow(projectId: string, connection: Connection): ImportFlowControls {
  const { fileExchange, feedback, createId } = useAppServices();
  const editProject = useEditProject(projectId);
  const { progress, runTask, cancelTask } = useImportTask();
  const [step, setStep] = useState<ImportStep>({ name: 'pick' });
  const pickedFiles = useRef<PickedFile[]>([]);

  async function updatePlan(state: Omit<PreviewState, 'plan' | 'plannedTags'>): Promise<void> {
    const { content, openedGroupKeys } = state;
    const plan = await runTask((task) => planImport(content, connection, openedGroupKeys, task));
    if (plan) setStep({ ...state, name: 'preview', plan, plannedTags: connection.tags });
  }

  async function readContent({ files, options }: OptionsState): Promise<void> {
    const content = await runTask((task) => files.readContent(options, task));
    if (content) await updatePlan({ files, options, content, openedGroupKeys: new Set() });
  }

  async function openPickedFiles(encoding?: TextEncoding): Promise<void> {
    const files = await runTask((task) =>
      openFiles(pickedFiles.current, connection.protocol, task, encoding),
    );
    if (!files) return;
    const options = suggestOptions(files, connection);
    if (hasQuestions(files)) setStep({ name: 'options', files, options });
    else await readContent({ files, options });
  }

  async function pickFiles(): Promise<void> {
    try {
      pickedFiles.current = await fileExchange.pickFiles({ isMultiple: true });
      if (pickedFiles.current.length === 0) return;
      setStep({ name: 'pick' });
      await openPickedFiles();
    } catch (error) {
      setStep({ name: 'pick', refusal: feedback.describeError(error) });
    }
  }

  function storeTags(state: PreviewState, decision: ImportDecision): void {
    const { plan } = state;
    // A revision from sync can replace the tags during the review.
    if (state.plannedTags !== connection.tags) {
      updatePlan(state).catch(feedback.showError);
      return;
    }
    const { addedTags, updatedTags } = buildImportedTags(plan, decision, connection, createId);
    const tags = [...updatedTags, ...addedTags];
    if (!editProject((document) => upsertTags(document, connection.id, tags))) return;
    const changedCount = plan.updates.filter(({ isChanged }) => isChanged).length;
    setStep({ name: 'done', addedTags, changedCount, missingCount: plan.missingTags.length });
  }

  function goToPreviousStep(): void {
    cancelTask();
    const hasOptions = step.name === 'preview' && hasQuestions(step.files);
    setStep(
      hasOptions ? { name: 'options', files: step.files, options: step.options } : { name: 'pick' },
    );
  }

  return {
    step,
    progress,
    cancelTask,
    pickFiles,
    storeTags,
    goToPreviousStep,
    changeEncoding: (encoding) => openPickedFiles(encoding).catch(feedback.showError),
    showPreview: (state) => readContent(state).catch(feedback.showError),
    openGroup: (state, groupKey) =>
      updatePlan({
        ...state,
        openedGroupKeys: new Set([...state.openedGroupKeys, groupKey]),
      }).catch(feedback.showError),
  };
}
