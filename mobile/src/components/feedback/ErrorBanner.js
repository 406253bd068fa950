import Banner from './Banner';

/** Shows a failed request, with Retry when the server was unreachable or failed. `error` may be null. */
export default function ErrorBanner({ error, onRetry }) {
  if (!error) return null;
  const canRetry = Boolean(onRetry && error.isRetryable);
  return <Banner title={error.message} action={canRetry && { label: 'Retry', onPress: onRetry }} />;
}
