// The top bar's import button, with the sheets of an import.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import type { ProjectFile } from '../../services/project-files/projectArchive';
import { ReplaceSheet } from './ReplaceSheet';

type ImportState =
  | { step: 'idle' | 'busy' }
  | { step: 'choosing'; file: ProjectFile; candidates: ProjectDocument[] }
  | { step: 'failed'; reason: string };

export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const { acceptance, feedback, projectFiles } = useAppServices();
  const [state, setState] = useState<ImportState>({ step: 'idle' });
  const close = (): void => setState({ step: 'idle' });

  function runStep(step: () => Promise<void>): void {
    setState({ step: 'busy' });
    step().catch((error) => setState({ step: 'failed', reason: feedback.describeError(error) }));
  }

  async function storeFile(file: ProjectFile, replaced?: ProjectDocument): Promise<void> {
    const document = await (replaced
      ? projectFiles.replaceProject(file, replaced)
      : projectFiles.addProject(file));
    close();
    if (!document) return;
    const { id, name } = document.project;
    // A toast would cover the start of the review.
    if (acceptance.getReview(document)) return acceptance.promptedProjectId.set(id);
    const text = t(replaced ? 'projectFiles.replaced' : 'projectFiles.imported', { name });
    feedback.showToast(text, 'success');
  }

  async function pickFile(): Promise<void> {
    const file = await projectFiles.pickFile();
    if (!file) return close();
    const candidates = projectFiles.listReplaceableProjects(file);
    if (candidates.length > 0) setState({ step: 'choosing', file, candidates });
    else await storeFile(file);
  }

  return (
    <>
      <IconButton
        isOnTopBar
        icon="file-open"
        label={t('projectFiles.import')}
        isDisabled={state.step === 'busy'}
        onPress={() => runStep(pickFile)}
      />
      {state.step === 'choosing' && (
        <ReplaceSheet
          incoming={state.file.document}
          candidates={state.candidates}
          onChoose={(replaced) => runStep(() => storeFile(state.file, replaced))}
          onClose={close}
        />
      )}
      {state.step === 'failed' && (
        <Sheet title={t('projectFiles.importFailed')} onClose={close}>
          <Notice tone="danger" icon="error" text={state.reason} />
          <Button label={t('projectFiles.chooseAnother')} onPress={() => runStep(pickFile)} />
        </Sheet>
      )}
    </>
  );
}
