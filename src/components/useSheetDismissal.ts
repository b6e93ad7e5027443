// Asks before a sheet is dismissed with text that was typed in it and not saved.
import { createContext, useState } from 'react';
import { useConfirmDiscard } from '../hooks/useConfirmDiscard';

/** A text field reports each edit to the sheet around it, if there is one. */
export const SheetEditContext = createContext<(() => void) | null>(null);

interface SheetDismissal {
  markEdited(): void;
  dismiss(): Promise<void>;
}

export function useSheetDismissal(onClose: () => void, isForm: boolean): SheetDismissal {
  const confirmDiscard = useConfirmDiscard();
  const [isEdited, setIsEdited] = useState(false);
  return {
    markEdited: () => setIsEdited(isForm),
    async dismiss() {
      if (!isEdited || (await confirmDiscard())) onClose();
    },
  };
}
