// Asks before a form with unsaved input is left, by any route.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from './useAppServices';

/** Returns a function to call after saving, which lets the next navigation pass. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const { feedback } = useAppServices();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const isLeaving =
      isSaved.current ||
      (await feedback.confirm({
        title: t('actions.discardChanges'),
        text: t('actions.discardChangesDetail'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('actions.keepEditing'),
        isDanger: true,
      }));
    if (isLeaving) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
