// Both versions of a project in conflict, and the three ways out.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Row } from '../../components/Row';
import type { ProjectDocument } from '../../domain/projectDocument';
import { useAppServices } from '../../hooks/useAppServices';
import { useProjectActions } from '../../hooks/useProjectActions';
import type { SyncConflict } from '../../services/sync/SyncRecords';
import { createDiscardQuestion } from './createDiscardQuestion';
import { describeAuthor } from './describeVersion';
import { useAction } from './useAction';
import { VersionCard } from './VersionCard';

interface ConflictChoiceProps {
  document: ProjectDocument;
  conflict: SyncConflict;
  isViewer: boolean;
}

export function ConflictChoice({
  document,
  conflict,
  isViewer,
}: ConflictChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useAppServices();
  const { copyProject } = useProjectActions();
  const { isBusy, run, confirmAndRun } = useAction();
  const { id, name } = document.project;
  const keepServerVersion = (): Promise<void> => sync.resolveConflict(id, conflict, 'server');

  async function keepBothVersions(): Promise<void> {
    if (await copyProject(document, t('projects.copyName', { name }))) await keepServerVersion();
  }

  return (
    <>
      <Row>
        <VersionCard label={t('sync.conflict.local')} document={document} />
        <VersionCard
          label={t('sync.conflict.server')}
          document={conflict.document}
          author={describeAuthor(conflict.revision, t)}
        />
      </Row>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('sync.conflict.keepLocal')}
          isDisabled={isBusy || isViewer}
          onPress={() => run(() => sync.resolveConflict(id, conflict, 'local'))}
        />
        <Button
          variant="secondary"
          label={t('sync.conflict.keepServer')}
          isDisabled={isBusy}
          onPress={() => confirmAndRun(createDiscardQuestion(t), keepServerVersion)}
        />
      </ButtonRow>
      <Button
        label={t('sync.conflict.keepBoth')}
        isBusy={isBusy}
        onPress={() => run(keepBothVersions)}
      />
      <AppText variant="caption" color="secondaryText">
        {t(isViewer ? 'sync.conflict.viewerHelp' : 'sync.conflict.help')}
      </AppText>
    </>
  );
}
