// The question before unsaved input is dropped.
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppServices } from './useAppServices';

/** The returned function resolves to true if the user chooses to discard. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  return () => {
    Keyboard.dismiss();
    return feedback.confirm({
      title: t('actions.discardChanges'),
      text: t('actions.discardChangesDetail'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('actions.keepEditing'),
      isDanger: true,
    });
  };
}
