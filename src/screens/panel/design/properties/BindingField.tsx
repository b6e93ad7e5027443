// The tag of one binding role.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { FieldFrame } from '../../../../components/fields/FieldFrame';
import { useFieldStyles } from '../../../../components/fields/useFieldStyles';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { bindTag, findReadTagOfControl, removeBinding } from '../../../../designer/bindingEdits';
import { updateWidgets } from '../../../../designer/widgetEdits';
import type { TagIndex } from '../../../../domain/documentQueries';
import type { Tag } from '../../../../domain/tag';
import { useFormatMessage } from '../../../../hooks/useFormatMessage';
import { spacing } from '../../../../theme/tokens';
import type { Widget } from '../../../../widgets/definitions';
import { getDataKind, type BindingDefinition } from '../../../../widgets/widgetDefinition';
import { TagPickerSheet } from '../../../tags/TagPickerSheet';
import type { DesignerProps } from '../designer';
import { BoundTagSummary } from './BoundTagSummary';
import { ReadTagNotice } from './ReadTagNotice';

interface BindingFieldProps extends DesignerProps {
  widget: Widget;
  binding: BindingDefinition;
  tags: TagIndex;
}

export function BindingField({ designer, widget, binding, tags }: BindingFieldProps): ReactElement {
  const { document, editor } = designer;
  const { role, labelKey, helpKey, dataKinds } = binding;
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const fieldStyles = useFieldStyles();
  const [isPicking, setIsPicking] = useState(false);

  const tagId = widget.bindings[role];
  const entry = tags.get(tagId ?? '');
  const label = formatMessage({ key: labelKey });
  const placeholder = t(
    tagId === undefined ? 'designer.binding.choose' : 'designer.binding.missing',
  );
  const isAccepted = (tag: Tag): boolean => dataKinds.includes(getDataKind(tag.dataType));
  const isWriteRole = role === (widget.bindings.write === undefined ? 'value' : 'write');
  const readTagEntry = isWriteRole ? findReadTagOfControl(widget, tags) : undefined;

  function updateWidget(update: (current: Widget) => Widget): void {
    editor.apply((panel) => updateWidgets(panel, new Set([widget.id]), update));
  }

  return (
    <>
      <FieldFrame
        label={label}
        help={helpKey && formatMessage({ key: helpKey })}
        error={entry && !isAccepted(entry.tag) ? t('designer.binding.wrongType') : undefined}
      >
        <Touchable
          label={`${label}, ${entry?.tag.name ?? placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            setIsPicking(true);
          }}
          style={[fieldStyles.box, styles.box, tagId === null && fieldStyles.invalid]}
        >
          <Icon name="sell" size={20} color="secondaryText" />
          {entry ? (
            <BoundTagSummary projectId={document.project.id} entry={entry} />
          ) : (
            <AppText
              color={tagId === null ? 'dangerText' : 'secondaryText'}
              style={styles.placeholder}
            >
              {placeholder}
            </AppText>
          )}
          <Icon name="chevron-right" size={20} color="secondaryText" />
        </Touchable>
      </FieldFrame>
      {readTagEntry && <ReadTagNotice projectId={document.project.id} entry={readTagEntry} />}
      {isPicking && (
        <TagPickerSheet
          document={document}
          isAccepted={isAccepted}
          selectedTagId={tagId}
          onPick={([picked]) =>
            picked && updateWidget((current) => bindTag(current, role, picked.tag))
          }
          onClear={
            tagId === undefined
              ? undefined
              : () => updateWidget((current) => removeBinding(current, role))
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 52, paddingVertical: spacing.xs },
  placeholder: { flex: 1, fontSize: 15 },
});
