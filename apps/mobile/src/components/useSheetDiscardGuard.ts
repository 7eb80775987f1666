import { useState } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

interface SheetVisibility {
  isVisible: boolean;
  onClose: () => void;
}

/**
 * Returns the props of a sheet that asks before it closes with changes. The sheet hides while it
 * asks, because only one can be open, so its form's state must live outside it.
 */
export function useSheetDiscardGuard(
  hasChanges: boolean,
  { isVisible, onClose }: SheetVisibility,
): SheetVisibility {
  const confirmDiscard = useConfirmDiscard();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmClose(): Promise<void> {
    setIsConfirming(true);
    if (await confirmDiscard()) onClose();
    setIsConfirming(false);
  }

  return {
    isVisible: isVisible && !isConfirming,
    onClose: hasChanges ? () => void confirmClose() : onClose,
  };
}
