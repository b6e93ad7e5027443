// Toasts and confirmations, which any screen or service can raise.
import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../domain/clock';
import { ReasonError } from '../domain/message';
import { formatMessage } from '../locales/formatMessage';

export type ToastTone = 'info' | 'success' | 'warning' | 'danger';

export interface ConfirmationRequest {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
}

interface FeedbackState {
  toast: { text: string; tone: ToastTone } | null;
  confirmation: (ConfirmationRequest & { answer(isConfirmed: boolean): void }) | null;
}

export interface FeedbackStore {
  store: StoreApi<FeedbackState>;
  showToast(text: string, tone?: ToastTone): void;
  /** The reason of a ReasonError, and a general text for anything else. */
  describeError(error: unknown): string;
  showError(error: unknown): void;
  confirm(request: ConfirmationRequest): Promise<boolean>;
}

const MIN_TOAST_MS = 2500;
const TOAST_MS_PER_CHARACTER = 50;

export function createFeedbackStore(clock: Clock, translations: i18n): FeedbackStore {
  const store = createStore<FeedbackState>(() => ({ toast: null, confirmation: null }));
  let cancelToastTimer: CancelTimer | undefined;

  function showToast(text: string, tone: ToastTone = 'info'): void {
    cancelToastTimer?.();
    store.setState({ toast: { text, tone } });
    const durationMs = MIN_TOAST_MS + text.length * TOAST_MS_PER_CHARACTER;
    cancelToastTimer = clock.setTimer(durationMs, () => store.setState({ toast: null }));
  }

  function describeError(error: unknown): string {
    if (error instanceof ReasonError) return formatMessage(translations, error.reason);
    console.warn(error);
    return translations.t('app.unexpectedError');
  }

  function confirm(request: ConfirmationRequest): Promise<boolean> {
    store.getState().confirmation?.answer(false);
    return new Promise((resolve) => {
      const answer = (isConfirmed: boolean): void => {
        store.setState({ confirmation: null });
        resolve(isConfirmed);
      };
      store.setState({ confirmation: { ...request, answer } });
    });
  }

  return {
    store,
    showToast,
    describeError,
    showError: (error) => showToast(describeError(error), 'danger'),
    confirm,
  };
}
