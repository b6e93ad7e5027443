// Shows the question that feedback.confirm() asks.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppServices } from '../hooks/useAppServices';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Row';
import { Sheet } from './Sheet';

export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const confirmation = useStore(feedback.store, (state) => state.confirmation);
  if (!confirmation) return null;
  const { title, text, confirmLabel, cancelLabel, isDanger, answer } = confirmation;
  return (
    <Sheet
      title={title}
      icon={isDanger ? 'warning-amber' : undefined}
      iconTone="danger"
      onClose={() => answer(false)}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            variant={isDanger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </Row>
      }
    >
      <AppText color="secondaryText">{text}</AppText>
    </Sheet>
  );
}
