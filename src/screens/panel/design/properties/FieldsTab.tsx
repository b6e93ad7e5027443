// The Data or Style tab: the tags of a single widget, and the fields that the selection shares.
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Disclosure } from '../../../../components/Disclosure';
import { listSharedFields, setProps } from '../../../../designer/propertyEdits';
import { isNumericType } from '../../../../domain/dataType';
import { indexTags } from '../../../../domain/documentQueries';
import { useFormatMessage } from '../../../../hooks/useFormatMessage';
import { getWidgetDefinition, type Widget } from '../../../../widgets/definitions';
import type { BindingDefinition, PropertyField } from '../../../../widgets/widgetDefinition';
import type { DesignerProps } from '../designer';
import { BindingField } from './BindingField';
import { FieldRow } from './FieldRow';
import { PropertyEditor } from './PropertyEditor';
import { ScaleField } from './ScaleField';
import { useFieldEdits } from './useFieldEdits';

interface FieldsTabProps extends DesignerProps {
  widgets: readonly Widget[];
  group: PropertyField['group'];
}

/** A longer label wraps in a quarter of a phone's width. */
const MAX_SHORT_LABEL_LENGTH = 9;

/** Adjacent compact fields, or colors, share a row of two; compact ones with short labels, of four. */
function groupIntoRows(
  fields: readonly PropertyField[],
  hasShortLabel: (field: PropertyField) => boolean,
): PropertyField[][] {
  const rows: PropertyField[][] = [];
  for (const field of fields) {
    const row = rows.at(-1) ?? [];
    const maxCompactCount = [...row, field].every(hasShortLabel) ? 4 : 2;
    const isJoined =
      (field.isCompact && row[0]?.isCompact && row.length < maxCompactCount) ||
      (field.kind === 'color' && row[0]?.kind === 'color' && row.length < 2);
    if (isJoined) row.push(field);
    else rows.push([field]);
  }
  return rows;
}

export function FieldsTab({ designer, widgets, group }: FieldsTabProps): ReactElement {
  const { t } = useTranslation();
  const formatMessage = useFormatMessage();
  const hasShortLabel = ({ labelKey }: PropertyField): boolean =>
    formatMessage({ key: labelKey }).length <= MAX_SHORT_LABEL_LENGTH;
  const edits = useFieldEdits(designer.editor, setProps);
  const { connections } = designer.document;
  const tags = useMemo(() => indexTags(connections), [connections]);
  const fields = listSharedFields(widgets, tags).filter((field) => field.group === group);
  const widget = widgets.length === 1 && group === 'data' ? widgets[0] : undefined;
  const bindings = widget ? getWidgetDefinition(widget.type).bindings : [];
  const valueEntry = tags.get(widget?.bindings.value ?? '');

  // Roles that are in use stay in sight; the unused ones wait behind a disclosure.
  const mainBindings = bindings.filter(
    ({ role }, index) => index === 0 || widget?.bindings[role] !== undefined,
  );
  const otherBindings = bindings.filter((binding) => !mainBindings.includes(binding));
  const renderBinding = (binding: BindingDefinition): ReactNode =>
    widget && (
      <BindingField
        key={binding.role}
        designer={designer}
        widget={widget}
        binding={binding}
        tags={tags}
      />
    );

  return (
    <>
      {mainBindings.map(renderBinding)}
      {groupIntoRows(fields, hasShortLabel).map((row) => (
        <FieldRow key={row[0]?.prop} errors={row.map(({ prop }) => edits.getError(prop))}>
          {row.map((field) => (
            <PropertyEditor
              key={field.prop}
              designer={designer}
              widgets={widgets}
              field={field}
              edits={edits}
              valueTag={valueEntry?.tag}
            />
          ))}
        </FieldRow>
      ))}
      {valueEntry && isNumericType(valueEntry.tag.dataType) && (
        <ScaleField projectId={designer.document.project.id} entry={valueEntry} />
      )}
      {otherBindings.length > 0 && (
        <Disclosure title={t('designer.properties.moreTags')}>
          {otherBindings.map(renderBinding)}
        </Disclosure>
      )}
      {fields.length + bindings.length === 0 && (
        <AppText color="secondaryText">
          {t(
            widgets.length > 1
              ? 'designer.properties.noSharedFields'
              : 'designer.properties.noFields',
          )}
        </AppText>
      )}
    </>
  );
}
