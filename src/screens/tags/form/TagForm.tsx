// The tag editor, with the live value of what is being typed.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScrollBody } from '../../../components/ScrollBody';
import { TopBar } from '../../../components/TopBar';
import type { Connection } from '../../../domain/connection';
import { isNumericType } from '../../../domain/dataType';
import { upsertTags } from '../../../domain/documentEdits';
import type { ProjectDocument } from '../../../domain/projectDocument';
import { collectReferences } from '../../../domain/references';
import { tagSchema, type Tag } from '../../../domain/tag';
import { useAppServices } from '../../../hooks/useAppServices';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useEditProject } from '../../../hooks/useEditProject';
import { canMakeWritable } from '../../../services/tags/tagRules';
import { MAX_CONTENT_WIDTH } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { getDataKind } from '../../../widgets/widgetDefinition';
import { PreviewStatusNotice } from '../PreviewStatusNotice';
import { useDeleteTags } from '../useDeleteTags';
import { useTagPreview } from '../useTagPreview';
import { AddressFields } from './AddressFields';
import { AdvancedFields } from './AdvancedFields';
import { LiveValueRow } from './LiveValueRow';
import { ScaleFields } from './ScaleFields';
import { useTagDraft } from './useTagDraft';
import { WhereUsed } from './WhereUsed';

/** Long enough that "40001" is not read on the way to "400012". */
const PREVIEW_DELAY_MS = 300;

interface TagFormProps {
  document: ProjectDocument;
  connection: Connection;
  storedTag: Tag | undefined;
}

/** A new tag starts with the type and byte order of the one before, as a device's tags often share them. */
function createBlankTag(id: string, previousTag?: Tag): Tag {
  const { dataType = 'Int16', byteOrder, stringLength } = previousTag ?? {};
  const defaults = tagSchema.parse({
    id,
    name: id,
    address: id,
    dataType,
    byteOrder,
    stringLength,
  });
  return { ...defaults, name: '', address: '' };
}

export function TagForm({ document, connection, storedTag }: TagFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { createId, feedback } = useAppServices();
  const editProject = useEditProject(document.project.id);
  const deleteTags = useDeleteTags(document);
  const [initialTag, setInitialTag] = useState(() => storedTag ?? createBlankTag(createId()));
  const draft = useTagDraft(storedTag ?? initialTag, connection);
  const { values, update, getError, readableTag } = draft;
  const allowLeaving = useDiscardGuard(draft.isDirty);
  const preview = useTagPreview(document.project.id, useIsFocused());
  const settledTag = useDebouncedValue(readableTag, PREVIEW_DELAY_MS);
  const previewTag = readableTag && settledTag;
  const isReadOnlyAddress =
    readableTag !== null && !canMakeWritable({ tag: readableTag, connection });

  const isKindChangedInUse =
    storedTag &&
    getDataKind(storedTag.dataType) !== getDataKind(values.dataType) &&
    collectReferences(document).tagReferences.some(({ tagId }) => tagId === storedTag.id);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function save(isAddingNext: boolean): void {
    const tag = draft.submit();
    if (!tag) {
      feedback.showToast(t('app.checkFields'), 'warning');
      return;
    }
    if (!editProject((current) => upsertTags(current, connection.id, [tag]))) return;
    if (isAddingNext) {
      feedback.showToast(t('tags.form.saved', { name: tag.name }), 'success');
      setInitialTag(createBlankTag(createId(), tag));
      draft.reset();
    } else {
      closeForm();
    }
  }

  const deleteButton = storedTag && (
    <IconButton
      isOnTopBar
      icon="delete-outline"
      label={t('actions.delete')}
      onPress={async () => (await deleteTags(new Set([storedTag.id]))) && closeForm()}
    />
  );

  const footer = (
    <ButtonRow>
      {!storedTag && (
        <Button variant="secondary" label={t('tags.form.saveAndAdd')} onPress={() => save(true)} />
      )}
      <Button label={t('actions.save')} onPress={() => save(false)} />
    </ButtonRow>
  );

  return (
    <Screen
      topBar={
        <TopBar
          title={storedTag?.name ?? t('tags.form.newTitle')}
          subtitle={connection.name}
          backIcon="close"
          onBack={navigation.goBack}
          actions={deleteButton}
        />
      }
    >
      <View style={styles.preview}>
        <View style={styles.previewContent}>
          {previewTag ? (
            <LiveValueRow entry={{ tag: previewTag, connection }} preview={preview} />
          ) : (
            <ListRow
              icon="sensors"
              title={t('tags.form.liveValue')}
              subtitle={t('tags.form.previewHint')}
            />
          )}
        </View>
      </View>
      <ScrollBody key={values.id} footer={footer}>
        {values.isMissingFromSource && (
          <Notice
            tone="warning"
            icon="warning"
            title={t('tags.form.missingTitle')}
            text={t('tags.form.missingText')}
            action={{
              label: t('tags.form.markReviewed'),
              onPress: () => update({ isMissingFromSource: undefined, sourceName: undefined }),
            }}
          />
        )}
        <TextField
          isLiteral
          label={t('app.nameLabel')}
          error={getError('name')}
          value={values.name}
          onChange={(name) => update({ name })}
        />
        <AddressFields
          draft={draft}
          connection={connection}
          preview={preview}
          previewTag={previewTag}
        />
        {isKindChangedInUse && (
          <Notice
            tone="warning"
            icon="warning"
            text={t('tags.form.dataKindChanged', { dataType: storedTag.dataType })}
          />
        )}
        {preview && <PreviewStatusNotice preview={preview} connectionId={connection.id} />}
        {isNumericType(values.dataType) && <ScaleFields draft={draft} />}
        <SwitchField
          label={t('tags.form.writable')}
          help={t(isReadOnlyAddress ? 'tags.form.readOnlyAddress' : 'tags.form.writableHelp')}
          isDisabled={isReadOnlyAddress}
          value={values.access === 'ReadWrite' && !isReadOnlyAddress}
          onChange={(isWritable) => update({ access: isWritable ? 'ReadWrite' : 'Read' })}
        />
        <AdvancedFields draft={draft} document={document} connection={connection} />
        {storedTag && (
          <WhereUsed document={document} connectionId={connection.id} tagId={storedTag.id} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  previewContent: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
}));
