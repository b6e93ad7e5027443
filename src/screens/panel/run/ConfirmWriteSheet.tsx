// Asks before a guarded or clamped write, and names the value and its target.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Sheet } from '../../../components/Sheet';
import { useIsArmed } from '../../../hooks/useIsArmed';
import { getWidgetCaption } from '../../../widgets/widgetOperations';
import type { Confirmation } from './ControlCommands';
import { useFormatControlValue } from './useFormatControlValue';

export function ConfirmWriteSheet({ confirmation }: { confirmation: Confirmation }): ReactElement {
  const { widget, tag, connection, value, clampedFrom, answer } = confirmation;
  const { t } = useTranslation();
  const formatValue = useFormatControlValue(confirmation);
  // The sheet opens under the finger, so a double tap would confirm it unread.
  const isArmed = useIsArmed();

  function formatQuestion(): string {
    if (value === null) return t('run.confirmation.pulse');
    const params = { value: formatValue(value) };
    if (clampedFrom === undefined) return t('run.confirmation.write', params);
    return t('run.confirmation.clamped', { ...params, requested: formatValue(clampedFrom) });
  }

  return (
    <Sheet
      title={getWidgetCaption(widget, tag.name)}
      subtitle={t('run.confirmation.target', { tag: tag.name, connection: connection.name })}
      icon="warning-amber"
      iconTone="warning"
      onClose={() => answer(false)}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('actions.cancel')} onPress={() => answer(false)} />
          <Button
            label={t(`run.confirmation.${value === null ? 'pulse' : 'write'}Action`)}
            isDisabled={!isArmed}
            onPress={() => answer(true)}
          />
        </ButtonRow>
      }
    >
      <AppText variant="sheetTitle">{formatQuestion()}</AppText>
    </Sheet>
  );
}
