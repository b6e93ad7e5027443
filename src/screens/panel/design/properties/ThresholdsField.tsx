// The thresholds of a widget. The bell of each one turns it into an alarm.
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorField } from '../../../../components/fields/ColorField';
import { NumberField } from '../../../../components/fields/NumberField';
import { SegmentedField } from '../../../../components/fields/SegmentedField';
import { IconButton } from '../../../../components/IconButton';
import { Row } from '../../../../components/Row';
import {
  createThresholdAlarm,
  getThresholdCondition,
  hasAlarm,
} from '../../../../designer/derivedAlarms';
import { createCaption } from '../../../../designer/widgetFromTag';

import { formatNumber } from '../../../../domain/formatNumber';
import type { Tag } from '../../../../domain/tag';
import { useAppServices } from '../../../../hooks/useAppServices';
import { useLocale } from '../../../../hooks/useLocale';
import { lightColors } from '../../../../theme/tokens';
import type { Widget } from '../../../../widgets/definitions';
import type { Threshold } from '../../../../widgets/propSchemas';
import { getWidgetCaption, getWidgetUnit } from '../../../../widgets/widgetOperations';
import type { DesignerProps } from '../designer';
import { useDesignerActions } from '../useDesignerActions';
import { ItemListField, type ItemListProps } from './ItemListField';

const DIRECTIONS = ['above', 'below'] as const;

interface ThresholdsFieldProps extends DesignerProps, ItemListProps<Threshold> {
  widget: Widget | undefined;
  /** Absent for a selection of several, which has no single tag for an alarm. */
  tag: Tag | undefined;
  thresholds: readonly Threshold[];
}

export function ThresholdsField({
  designer,
  widget,
  tag,
  thresholds,
  ...listProps
}: ThresholdsFieldProps): ReactElement {
  const { document } = designer;
  const { t } = useTranslation();
  const { decimalSeparator } = useLocale();
  const { feedback, createId } = useAppServices();
  const { applyEdit } = useDesignerActions(designer);

  const formatLimit = ({ value }: Threshold): string =>
    formatNumber(value, undefined, decimalSeparator);

  function renderBell(threshold: Threshold, label: string): ReactNode {
    if (!widget || !tag) return null;
    if (hasAlarm(document.alarms, getThresholdCondition(threshold, tag.id))) {
      return (
        <IconButton
          icon="notifications-active"
          color="primary"
          label={t('designer.thresholds.hasAlarm', { threshold: label })}
          onPress={() => feedback.showToast(t('designer.thresholds.alarmExists'))}
        />
      );
    }
    const message = t(`designer.thresholds.alarmMessages.${threshold.direction}`, {
      name: getWidgetCaption(widget, createCaption(tag.name)),
      value: `${formatLimit(threshold)} ${getWidgetUnit(widget, tag.unit)}`.trim(),
    });
    const addAlarm = (): void => {
      const alarm = createThresholdAlarm(threshold, { id: createId(), tagId: tag.id, message });
      if (!applyEdit((panel) => panel, { addedAlarms: [alarm] })) return;
      feedback.showToast(t('designer.thresholds.alarmAdded', { message }), 'success');
    };
    return (
      <IconButton
        icon="notification-add"
        label={t('designer.thresholds.makeAlarm', { threshold: label })}
        onPress={addAlarm}
      />
    );
  }

  return (
    <ItemListField<Threshold>
      {...listProps}
      items={thresholds}
      newItem={{
        value: NaN,
        direction: 'above',
        color: thresholds.length === 0 ? lightColors.warning : lightColors.danger,
      }}
      itemTitle={t('designer.thresholds.title')}
      addLabel={t('designer.thresholds.add')}
      getChip={(threshold) => {
        const label = t(`designer.thresholds.${threshold.direction}`, {
          value: formatLimit(threshold),
        });
        return { label, color: threshold.color, action: renderBell(threshold, label) };
      }}
      renderFields={(threshold, updateItem) => (
        <>
          <Row>
            <NumberField
              autoFocus={Number.isNaN(threshold.value)}
              label={t('designer.thresholds.value')}
              value={threshold.value}
              onChange={(value) => updateItem({ value })}
            />
            <ColorField
              label={t('designer.thresholds.color')}
              value={threshold.color}
              onChange={(color) => updateItem({ color })}
            />
          </Row>
          <SegmentedField
            label={t('designer.thresholds.direction')}
            options={DIRECTIONS.map((value) => ({
              value,
              label: t(`designer.thresholds.directions.${value}`),
            }))}
            value={threshold.direction}
            onChange={(direction) => updateItem({ direction })}
          />
        </>
      )}
    />
  );
}
