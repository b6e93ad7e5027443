// The settings for devices with quirks: a "no data" value, a scale factor tag and inversion.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Disclosure } from '../../../components/Disclosure';
import { NumberField } from '../../../components/fields/NumberField';
import { PickerField } from '../../../components/fields/PickerField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import type { Connection } from '../../../domain/connection';
import { isNumericType } from '../../../domain/dataType';
import type { ProjectDocument } from '../../../domain/projectDocument';
import { canBeScaleFactor, getUsualNoDataValue } from '../../../services/tags/tagRules';
import { TagPickerSheet } from '../TagPickerSheet';
import type { TagDraft } from './useTagDraft';

interface AdvancedFieldsProps {
  draft: TagDraft;
  document: ProjectDocument;
  connection: Connection;
}

export function AdvancedFields({ draft, document, connection }: AdvancedFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, update, getError } = draft;
  const { dataType, noDataValue, scaleFactorTagId, isInverted = false } = values;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const usualValue = getUsualNoDataValue(dataType);
  const factorName = connection.tags.find(({ id }) => id === scaleFactorTagId)?.name;
  const factorError =
    scaleFactorTagId === null ? t('tags.form.scaleFactorDeleted') : getError('scaleFactorTagId');

  return (
    <Disclosure
      title={t('connections.advanced')}
      isInitiallyOpen={noDataValue !== undefined || scaleFactorTagId !== undefined || isInverted}
      hasError={Boolean(factorError ?? getError('noDataValue') ?? getError('description'))}
    >
      {isNumericType(dataType) && (
        <>
          <NumberField
            isOptional
            label={t('tags.form.noDataValue')}
            help={t('tags.form.noDataValueHelp')}
            error={getError('noDataValue')}
            value={noDataValue}
            onChange={(value) => update({ noDataValue: value })}
            trailing={
              usualValue !== null &&
              noDataValue === undefined && (
                <Button
                  variant="plain"
                  label={t('tags.form.useUsualValue', { value: usualValue })}
                  onPress={() => update({ noDataValue: usualValue })}
                  style={{ minHeight: 44, paddingHorizontal: 0 }}
                />
              )
            }
          />
          <PickerField
            label={t('tags.form.scaleFactor')}
            help={t('tags.form.scaleFactorHelp')}
            error={factorError}
            valueText={factorName ?? t('tags.picker.none')}
            isPlaceholder={!factorName}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      {dataType === 'Bool' && (
        <SwitchField
          label={t('tags.form.inverted')}
          help={t('tags.form.invertedHelp')}
          value={isInverted}
          onChange={(value) => update({ isInverted: value })}
        />
      )}
      <TextField
        multiline
        label={t('tags.form.description')}
        error={getError('description')}
        value={values.description}
        onChange={(description) => update({ description })}
      />
      {isPickerOpen && (
        <TagPickerSheet
          title={t('tags.form.scaleFactor')}
          document={document}
          connectionId={connection.id}
          isAccepted={(candidate) => canBeScaleFactor(candidate, values.id)}
          selectedTagId={scaleFactorTagId}
          onPick={([entry]) => update({ scaleFactorTagId: entry?.tag.id })}
          onClear={() => update({ scaleFactorTagId: undefined })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Disclosure>
  );
}
