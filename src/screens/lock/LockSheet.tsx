// Locks Runtime. The user always types the PIN, so that nobody locks with one that they forgot.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAppServices } from '../../hooks/useAppServices';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../services/lock/OperatorLock';
import { PinCheck } from './PinCheck';
import { PinPad } from './PinPad';

type Step =
  { name: 'enter' } | { name: 'choose'; hasMismatch?: boolean } | { name: 'repeat'; pin: string };

interface LockSheetProps {
  projectId: string;
  hasPin: boolean;
  onClose(): void;
}

export function LockSheet({ projectId, hasPin, onClose }: LockSheetProps): ReactElement {
  const { t } = useTranslation();
  const { feedback, operatorLock } = useAppServices();
  const [step, setStep] = useState<Step>(hasPin ? { name: 'enter' } : { name: 'choose' });

  function lock(newPin?: string): void {
    operatorLock.lock(projectId, newPin).then(() => {
      onClose();
      feedback.showToast(t('lock.locked'), 'success');
    }, feedback.showError);
  }

  function submitNewPin(pin: string): void {
    if (step.name !== 'repeat') setStep({ name: 'repeat', pin });
    else if (pin === step.pin) lock(pin);
    else setStep({ name: 'choose', hasMismatch: true });
  }

  return (
    <Sheet
      icon="lock"
      title={t('lock.menu.lock')}
      subtitle={t(`lock.setup.${step.name}`, { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH })}
      onClose={onClose}
    >
      {step.name === 'enter' ? (
        <>
          <PinCheck
            projectId={projectId}
            submitLabel={t('lock.setup.lock')}
            onAccepted={() => lock()}
          />
          <Button
            variant="plain"
            label={t('lock.setup.chooseNew')}
            onPress={() => setStep({ name: 'choose' })}
          />
        </>
      ) : (
        <>
          <Notice tone="warning" icon="warning" text={t('lock.setup.warning')} />
          <PinPad
            submitLabel={t(step.name === 'repeat' ? 'lock.setup.lock' : 'lock.setup.next')}
            error={
              step.name === 'choose' && step.hasMismatch ? t('lock.setup.mismatch') : undefined
            }
            onSubmit={submitNewPin}
          />
        </>
      )}
    </Sheet>
  );
}
