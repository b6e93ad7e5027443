// Asks before a form with unsaved input is left, by any route.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns a function to call after saving, which lets the next navigation pass. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const confirmDiscard = useConfirmDiscard();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
