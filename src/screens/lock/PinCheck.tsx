// Asks for a project's stored PIN, and counts down the delay after wrong ones.
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useAppServices';
import { PinPad } from './PinPad';

const TICK_INTERVAL_MS = 250;

interface PinCheckProps {
  projectId: string;
  submitLabel: string;
  onAccepted(): void;
}

export function PinCheck({ projectId, submitLabel, onAccepted }: PinCheckProps): ReactElement {
  const { t } = useTranslation();
  const { clock, feedback, haptics, operatorLock } = useAppServices();
  const [delayMs, setDelayMs] = useState(() => operatorLock.getRemainingDelayMs());
  const [isRejected, setIsRejected] = useState(false);

  useEffect(() => {
    if (delayMs === 0) return;
    return clock.setTimer(TICK_INTERVAL_MS, () => setDelayMs(operatorLock.getRemainingDelayMs()));
  }, [clock, delayMs, operatorLock]);

  async function verifyPin(pin: string): Promise<void> {
    setIsRejected(false);
    const result = await operatorLock.verifyPin(projectId, pin);
    if (result === 'accepted') return onAccepted();
    haptics.play('error');
    setIsRejected(result === 'rejected');
    setDelayMs(operatorLock.getRemainingDelayMs());
  }

  function describeError(): string | undefined {
    if (delayMs > 0) return t('lock.pad.throttled', { seconds: Math.ceil(delayMs / 1000) });
    return isRejected ? t('lock.pad.wrong') : undefined;
  }

  return (
    <PinPad
      submitLabel={submitLabel}
      error={describeError()}
      isDisabled={delayMs > 0}
      onSubmit={(pin) => void verifyPin(pin).catch(feedback.showError)}
    />
  );
}
