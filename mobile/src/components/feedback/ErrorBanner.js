import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import Banner from './Banner';

/** Shows a failed request, with Retry when the server was unreachable or failed. `error` may be null. */
export default function ErrorBanner({ error, onRetry }) {
  const message = error?.message;

  useEffect(() => {
    // iOS has no live regions, which announce the banner on Android.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!error) return null;
  const canRetry = Boolean(onRetry && error.isRetryable);
  return <Banner title={message} action={canRetry && { label: 'Retry', onPress: onRetry }} />;
}
