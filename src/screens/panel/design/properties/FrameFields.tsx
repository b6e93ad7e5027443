// The position and size of the selection, as numbers.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../../components/fields/NumberField';
import type { PanelEditor } from '../../../../designer/PanelEditor';
import { getSharedValue, setFrameFields } from '../../../../designer/propertyEdits';
import type { Widget } from '../../../../widgets/definitions';
import { FieldRow, hideErrorText } from './FieldRow';
import { useFieldEdits } from './useFieldEdits';

const FIELD_NAMES = ['x', 'y', 'w', 'h'] as const;

export function FrameFields({
  editor,
  widgets,
}: {
  editor: PanelEditor;
  widgets: readonly Widget[];
}): ReactElement {
  const { t } = useTranslation();
  const edits = useFieldEdits(editor, setFrameFields);
  return (
    <FieldRow errors={FIELD_NAMES.map(edits.getError)}>
      {FIELD_NAMES.map((name) => (
        <NumberField
          key={name}
          isNaturalNumber
          label={t(`designer.layout.fields.${name}`)}
          placeholder={widgets.length > 1 ? t('designer.properties.mixed') : undefined}
          value={edits.getValue(name, getSharedValue(widgets.map((widget) => widget[name])).value)}
          error={hideErrorText(edits.getError(name))}
          onFocus={edits.startTyping}
          onChange={(value) => edits.typeValue(name, value)}
        />
      ))}
    </FieldRow>
  );
}
