// What can be done with the selected tags.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, type BarAction } from '../../components/ActionBar';
import { MenuSheet } from '../../components/MenuSheet';
import { Sheet } from '../../components/Sheet';
import { upsertTags } from '../../domain/documentEdits';
import type { Tag } from '../../domain/tag';
import { useAppServices } from '../../hooks/useAppServices';
import { useEditProject } from '../../hooks/useEditProject';
import { canMakeWritable } from '../../services/tags/tagRules';
import { useCreatePanelFromTags } from '../panel/design/useCreatePanelFromTags';
import { DuplicateTagsForm, type TagSelectionProps } from './DuplicateTagsForm';
import { useDeleteTags } from './useDeleteTags';

export function TagSelectionBar(props: TagSelectionProps): ReactElement {
  const { document, connection, tags, onDone } = props;
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const editProject = useEditProject(document.project.id);
  const navigation = useNavigation();
  const createPanel = useCreatePanelFromTags(document.project.id);
  const deleteTags = useDeleteTags(document);
  const [openSheet, setOpenSheet] = useState<'access' | 'duplicate' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function setAccess(access: Tag['access']): void {
    const changedTags = tags
      .filter((tag) => access === 'Read' || canMakeWritable({ tag, connection }))
      .map((tag) => ({ ...tag, access }));
    editProject((current) => upsertTags(current, connection.id, changedTags));
    const count = tags.length - changedTags.length;
    if (count > 0) feedback.showToast(t('tags.selection.skippedReadOnly', { count }), 'warning');
    onDone();
  }

  async function deleteSelection(): Promise<void> {
    if (await deleteTags(new Set(tags.map(({ id }) => id)))) onDone();
  }

  async function openNewPanel(): Promise<void> {
    const panelId = await createPanel(tags, connection.name);
    if (!panelId) return;
    onDone();
    navigation.navigate('Panel', { projectId: document.project.id, panelId, mode: 'design' });
  }

  const actions: BarAction[] = [
    { icon: 'dashboard-customize', label: t('tagImport.makePanel'), onPress: openNewPanel },
    {
      icon: 'content-copy',
      label: t('actions.duplicate'),
      onPress: () => setOpenSheet('duplicate'),
    },
    { icon: 'lock-open', label: t('tags.selection.access'), onPress: () => setOpenSheet('access') },
    { icon: 'delete-outline', label: t('actions.delete'), onPress: deleteSelection },
  ];

  return (
    <>
      <ActionBar
        actions={actions.map((action) => ({ ...action, isDisabled: tags.length === 0 }))}
      />
      {openSheet === 'access' && (
        <MenuSheet
          title={t('tags.selection.access')}
          subtitle={t('tags.selection.count', { count: tags.length })}
          onClose={closeSheet}
          items={[
            {
              icon: 'lock',
              title: t('tags.selection.makeReadOnly'),
              onPress: () => setAccess('Read'),
            },
            {
              icon: 'edit',
              title: t('tags.selection.makeWritable'),
              subtitle: t('tags.selection.makeWritableHelp'),
              onPress: () => setAccess('ReadWrite'),
            },
          ]}
        />
      )}
      {openSheet === 'duplicate' && (
        <Sheet
          isForm
          title={t('tags.duplicate.title', { count: tags.length })}
          onClose={closeSheet}
        >
          <DuplicateTagsForm {...props} />
        </Sheet>
      )}
    </>
  );
}
