// Runs what a button starts: it is busy meanwhile, and a failure is shown as a toast.
import { useState } from 'react';
import { useAppServices } from '../../hooks/useAppServices';
import type { ConfirmationRequest } from '../../stores/createFeedbackStore';

type Action = () => Promise<unknown>;

export interface ActionRunner {
  isBusy: boolean;
  run(action: Action): void;
  confirmAndRun(question: ConfirmationRequest, action: Action): void;
}

export function useAction(): ActionRunner {
  const { feedback } = useAppServices();
  const [isBusy, setIsBusy] = useState(false);

  function run(action: Action): void {
    setIsBusy(true);
    void action()
      .catch(feedback.showError)
      .finally(() => setIsBusy(false));
  }

  return {
    isBusy,
    run,
    confirmAndRun(question, action) {
      void feedback.confirm(question).then((isConfirmed) => isConfirmed && run(action));
    },
  };
}
