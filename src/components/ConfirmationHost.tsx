// Shows the question that feedback.confirm() asks.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppServices } from '../hooks/useAppServices';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

/** The second half of a double tap on a menu's Delete would land on the confirm button. */
const DOUBLE_TAP_GUARD_MS = 300;

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const confirmation = useStore(feedback.store, (state) => state.confirmation);
  const isArmed = useDebouncedValue(confirmation, DOUBLE_TAP_GUARD_MS) === confirmation;
  if (!confirmation) return null;
  const { title, text, confirmLabel, cancelLabel, isDanger, answer } = confirmation;
  return (
    <Sheet
      title={title}
      icon={isDanger ? 'warning-amber' : undefined}
      iconTone="danger"
      onClose={() => answer(false)}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            variant={isDanger ? 'danger' : 'primary'}
            label={confirmLabel}
            isDisabled={isDanger && !isArmed}
            onPress={() => answer(true)}
          />
        </ButtonRow>
      }
    >
      <AppText color="secondaryText">{text}</AppText>
    </Sheet>
  );
}
