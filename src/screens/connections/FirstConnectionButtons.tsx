// The two ways to a first connection: a device, or simulated data in one tap.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { connectionSchema } from '../../domain/connection';
import { upsertConnection } from '../../domain/documentEdits';
import { SIMULATED_STARTER_TAGS } from '../../drivers/simulated/starterTags';
import { useAppServices } from '../../hooks/useAppServices';
import { useEditProject } from '../../hooks/useEditProject';
import { useSetting } from '../../hooks/useSetting';

export function FirstConnectionButtons({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId, feedback } = useAppServices();
  const editProject = useEditProject(projectId);
  const pollMs = useSetting('defaultPollMs');

  function addSimulatedConnection(): void {
    const connection = connectionSchema.parse({
      id: createId(),
      name: t('connections.protocols.Simulated.name'),
      protocol: 'Simulated',
      pollMs,
      params: {},
      tags: SIMULATED_STARTER_TAGS.map((tag) => ({ ...tag, id: createId() })),
    });
    editProject((document) => upsertConnection(document, connection));
    feedback.showToast(t('tags.added', { count: connection.tags.length }), 'success');
  }

  return (
    <>
      <Button
        label={t('connections.add')}
        onPress={() => navigation.navigate('ConnectionForm', { projectId })}
      />
      <Button
        variant="secondary"
        label={t('connections.addSimulated')}
        onPress={addSimulatedConnection}
      />
    </>
  );
}
