// The question before local edits give way to the server's version.
import type { TFunction } from 'i18next';
import type { ConfirmationRequest } from '../../stores/createFeedbackStore';

export function createDiscardQuestion(t: TFunction): ConfirmationRequest {
  return {
    title: t('sync.backup.discardTitle'),
    text: t('sync.backup.discardText'),
    confirmLabel: t('actions.discard'),
    isDanger: true,
  };
}
