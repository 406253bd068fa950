import { useConfirmation } from '../context/ConfirmationProvider';
import { useToast } from '../context/ToastProvider';

/**
 * Returns `runAction(action, { confirmation, successMessage })`, for an action outside a form. It
 * asks for any `confirmation`, awaits `action()`, and shows the outcome as a toast.
 */
export function useRunAction() {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async function runAction(action, { confirmation, successMessage } = {}) {
    if (confirmation && !(await requestConfirmation(confirmation))) return;
    try {
      await action();
      if (successMessage) showToast(successMessage);
    } catch (error) {
      showToast(error.message, { tone: 'danger' });
    }
  };
}
