// Adds or edits an alarm.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopBar } from '../../components/TopBar';
import { alarmSchema, type Alarm } from '../../domain/alarm';
import { upsertAlarms } from '../../domain/documentEdits';
import { createRuleError } from '../../domain/message';
import { useAppServices } from '../../hooks/useAppServices';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEditProject } from '../../hooks/useEditProject';
import { useProjectDocument } from '../../hooks/useProjectDocument';
import type { ScreenProps } from '../../navigation/routes';
import { AlarmFields } from './AlarmFields';

const formSchema = alarmSchema
  .omit({ id: true })
  .extend({ tagId: z.string(createRuleError('alarms.form.tagRequired')).min(1) });

const BLANK_ALARM: Omit<Alarm, 'id'> = {
  tagId: '',
  condition: 'above',
  limit: NaN,
  message: '',
  priority: 'medium',
  deadband: 0,
  onDelaySeconds: 0,
};

export function AlarmFormScreen({
  route,
  navigation,
}: ScreenProps<'AlarmForm'>): ReactElement | null {
  const { projectId, alarmId } = route.params;
  const { t } = useTranslation();
  const { createId, feedback } = useAppServices();
  const document = useProjectDocument(projectId);
  const editProject = useEditProject(projectId);
  const storedAlarm = document?.alarms.find(({ id }) => id === alarmId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: storedAlarm ?? BLANK_ALARM,
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  if (!document) return null;

  function leave(): void {
    allowLeaving();
    navigation.goBack();
  }

  const save = form.handleSubmit(
    (fields) => {
      const alarm = { ...fields, id: alarmId ?? createId() };
      if (editProject((current) => upsertAlarms(current, [alarm]))) leave();
    },
    () => feedback.showToast(t('app.checkFields'), 'warning'),
  );

  async function confirmDeletion({ id, message }: Alarm): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('projects.deleteTitle', { name: message }),
      text: t('alarms.form.deleteText'),
      confirmLabel: t('actions.delete'),
      isDanger: true,
    });
    if (!isConfirmed) return;
    const isDeleted = editProject((current) => ({
      ...current,
      alarms: current.alarms.filter((alarm) => alarm.id !== id),
    }));
    if (isDeleted) leave();
  }

  const topBar = (
    <TopBar
      title={storedAlarm?.message ?? t('alarms.form.newTitle')}
      subtitle={document.project.name}
      backIcon="close"
      onBack={navigation.goBack}
      actions={
        storedAlarm && (
          <IconButton
            isOnTopBar
            icon="delete-outline"
            label={t('actions.delete')}
            onPress={() => void confirmDeletion(storedAlarm)}
          />
        )
      }
    />
  );

  return (
    <Screen topBar={topBar}>
      <FormProvider {...form}>
        <ScrollBody footer={<Button label={t('actions.save')} onPress={save} />}>
          <Notice icon="info-outline" text={t('alarms.foregroundOnly')} />
          <AlarmFields document={document} />
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
