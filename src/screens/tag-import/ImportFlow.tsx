// The frame of the import, around its current step.
import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import type { Connection } from '../../domain/connection';
import { DoneStep } from './DoneStep';
import { ImportProgress } from './ImportProgress';
import { OptionsStep } from './OptionsStep';
import { PickStep } from './PickStep';
import { PreviewStep } from './PreviewStep';
import { useImportFlow } from './useImportFlow';

interface ImportFlowProps {
  projectId: string;
  connection: Connection;
}

export function ImportFlow({ projectId, connection }: ImportFlowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flow = useImportFlow(projectId, connection);
  const { step, progress } = flow;
  const hasFiles = 'files' in step;
  usePreventRemove(useIsFocused() && hasFiles, flow.goToPreviousStep);

  const progressBar = progress !== null && (
    <ImportProgress fraction={progress} onCancel={flow.cancelTask} />
  );
  return (
    <Screen
      topBar={
        <TopBar
          title={t('tagImport.title')}
          subtitle={hasFiles ? step.files.fileNames.join(', ') : connection.name}
          backIcon={hasFiles ? 'arrow-back' : 'close'}
          onBack={navigation.goBack}
        />
      }
    >
      {step.name === 'pick' && (
        <PickStep
          protocol={connection.protocol}
          refusal={step.refusal}
          progressBar={progressBar}
          onPick={flow.pickFiles}
        />
      )}
      {step.name === 'options' && (
        <OptionsStep
          key={step.files.encoding}
          onChangeEncoding={flow.changeEncoding}
          files={step.files}
          initialOptions={step.options}
          progressBar={progressBar}
          onEdit={flow.cancelTask}
          onSubmit={(options) => flow.showPreview({ files: step.files, options })}
        />
      )}
      {step.name === 'preview' && (
        <PreviewStep
          plan={step.plan}
          connection={connection}
          progressBar={progressBar}
          onOpenGroup={(groupKey) => flow.openGroup(step, groupKey)}
          onImport={(decision) => flow.storeTags(step, decision)}
        />
      )}
      {step.name === 'done' && (
        <DoneStep projectId={projectId} connection={connection} result={step} />
      )}
    </Screen>
  );
}
