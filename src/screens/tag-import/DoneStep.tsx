// The last step: what was stored, and the offer to make a panel from it.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { Connection } from '../../domain/connection';
import { useCreatePanelFromTags } from '../panel/design/useCreatePanelFromTags';
import type { DoneState } from './useImportFlow';

interface DoneStepProps {
  projectId: string;
  connection: Connection;
  result: DoneState;
}

export function DoneStep({ projectId, connection, result }: DoneStepProps): ReactElement {
  const { addedTags, changedCount, missingCount } = result;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createPanel = useCreatePanelFromTags(projectId);
  const hasAdditions = addedTags.length > 0;

  async function openNewPanel(): Promise<void> {
    const panelId = await createPanel(addedTags, connection.name);
    if (panelId)
      navigation.dispatch(StackActions.replace('Panel', { projectId, panelId, mode: 'design' }));
  }

  const sentences = [
    changedCount > 0 && t('tagImport.done.changed', { count: changedCount }),
    missingCount > 0 && t('tagImport.done.missing', { count: missingCount }),
    t('tagImport.done.next'),
  ];
  return (
    <EmptyState
      badgeIcon="check"
      title={
        hasAdditions
          ? t('tagImport.done.added', { count: addedTags.length })
          : t('tagImport.done.updated')
      }
      text={sentences.filter(Boolean).join(' ')}
    >
      {hasAdditions && (
        <Button
          icon="dashboard-customize"
          label={t('tagImport.done.makePanel')}
          onPress={openNewPanel}
        />
      )}
      <Button
        variant={hasAdditions ? 'secondary' : 'primary'}
        label={t('actions.done')}
        onPress={navigation.goBack}
      />
    </EmptyState>
  );
}
