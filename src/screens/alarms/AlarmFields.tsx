// The fields of the alarm editor, with the live value of the chosen tag.
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormNumberField } from '../../components/fields/FormNumberField';
import { FormTextField } from '../../components/fields/FormTextField';
import { PickerField } from '../../components/fields/PickerField';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { SwitchField } from '../../components/fields/SwitchField';
import { useFormField } from '../../components/fields/useFormField';
import { alarmSchema, type Alarm } from '../../domain/alarm';
import { indexTags } from '../../domain/documentQueries';
import type { ProjectDocument } from '../../domain/projectDocument';
import type { Tag } from '../../domain/tag';
import { LiveValueRow } from '../tags/form/LiveValueRow';
import { PreviewStatusNotice } from '../tags/PreviewStatusNotice';
import { TagPickerSheet } from '../tags/TagPickerSheet';
import { useTagPreview } from '../tags/useTagPreview';

const CONDITIONS = alarmSchema.shape.condition.options;
const PRIORITIES = alarmSchema.shape.priority.unwrap().options;

function hasLimit(condition: Alarm['condition']): boolean {
  return condition !== 'on' && condition !== 'off';
}

export function AlarmFields({ document }: { document: ProjectDocument }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<Alarm>();
  const tagId = useFormField<string>('tagId');
  const condition = useFormField<Alarm['condition']>('condition');
  const limitIncluded = useFormField<boolean | undefined>('isLimitIncluded');
  const priority = useFormField<Alarm['priority']>('priority');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const preview = useTagPreview(document.project.id, useIsFocused());
  const tagIndex = useMemo(() => indexTags(document.connections), [document.connections]);
  const entry = tagIndex.get(tagId.value);
  const conditions = CONDITIONS.filter(
    (value) => entry?.tag.dataType !== 'Bool' || !hasLimit(value) || value === condition.value,
  );

  function changeCondition(value: Alarm['condition']): void {
    condition.onChange(value);
    if (hasLimit(value)) return;
    // A hidden field must not keep a value that the form would refuse.
    form.setValue('limit', 0);
    form.setValue('deadband', 0);
  }

  function changeTag(tag: Tag): void {
    tagId.onChange(tag.id);
    if (tag.dataType === 'Bool' && hasLimit(condition.value)) changeCondition('on');
  }

  return (
    <>
      <PickerField
        label={t('alarms.form.tag')}
        error={tagId.error}
        valueText={entry?.tag.name ?? t('app.choose')}
        isPlaceholder={!entry}
        onPress={() => setIsPickerOpen(true)}
      />
      {entry && preview && (
        <>
          <Card>
            <LiveValueRow entry={entry} preview={preview} />
          </Card>
          <PreviewStatusNotice preview={preview} connectionId={entry.connection.id} />
        </>
      )}
      <SegmentedField
        label={t('alarms.form.condition')}
        options={conditions.map((value) => ({ value, label: t(`alarms.conditions.${value}`) }))}
        value={condition.value}
        onChange={changeCondition}
      />
      {hasLimit(condition.value) && (
        <FormNumberField name="limit" label={t('alarms.form.limit')} suffix={entry?.tag.unit} />
      )}
      {(condition.value === 'above' || condition.value === 'below') && (
        <SwitchField
          label={t('alarms.form.limitIncluded')}
          value={limitIncluded.value ?? false}
          onChange={limitIncluded.onChange}
        />
      )}
      <FormTextField
        name="message"
        label={t('alarms.form.message')}
        help={t('alarms.form.messageHelp')}
      />
      <SegmentedField
        label={t('alarms.form.priority')}
        options={PRIORITIES.map((value) => ({ value, label: t(`alarms.priorities.${value}`) }))}
        value={priority.value}
        onChange={priority.onChange}
      />
      {hasLimit(condition.value) && (
        <FormNumberField
          name="deadband"
          label={t('alarms.form.deadband')}
          help={t('alarms.form.deadbandHelp')}
          suffix={entry?.tag.unit}
        />
      )}
      <FormNumberField
        name="onDelaySeconds"
        label={t('alarms.form.onDelay')}
        help={t('alarms.form.onDelayHelp')}
        suffix={t('alarms.form.seconds')}
      />
      {isPickerOpen && (
        <TagPickerSheet
          document={document}
          selectedTagId={tagId.value}
          isAccepted={({ dataType }) => dataType !== 'String'}
          onPick={([picked]) => picked && changeTag(picked.tag)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
