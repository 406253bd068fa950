import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmation } from '../context/ConfirmationProvider';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before any way of leaving the screen discards edits. Returns `allowLeaving()`, to call before
 * navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await requestConfirmation(DISCARD_CONFIRMATION)))
      navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
