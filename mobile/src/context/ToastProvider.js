import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from '../components/feedback/Toast';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;

const ToastContext = createContext(null);

/** Returns `showToast(message, { tone, action: { label, onPress } })`, for the result of an action. */
export function useToast() {
  return useContext(ToastContext);
}

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, options) => setToast({ message, ...options }), []);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The keyboard would cover the toast.
    if (toast.tone === 'danger') Keyboard.dismiss();
    const needsMoreTime = toast.action || toast.tone === 'danger';
    const timer = setTimeout(
      () => setToast(null),
      needsMoreTime ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
