import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import ConfirmationDialog from '../components/feedback/ConfirmationDialog';
import CoverableView from '../components/layout/CoverableView';

const ConfirmationContext = createContext(null);

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, icon, isDestructive })`,
 * which resolves to whether the user confirmed.
 */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}

export default function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback((dialogProps) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ dialogProps, resolve }));
  }, []);

  // A request that another one replaces resolves as declined. An answered one has already resolved.
  useEffect(() => () => request?.resolve(false), [request]);

  function answerRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      <CoverableView isCovered={request !== null}>{children}</CoverableView>
      {request && <ConfirmationDialog {...request.dialogProps} onAnswer={answerRequest} />}
    </ConfirmationContext>
  );
}
