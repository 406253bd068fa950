import { useIsOnline } from '../../hooks/useIsOnline';
import EmptyState from './EmptyState';
import ErrorBanner from './ErrorBanner';
import LoadingBlocks from './LoadingBlocks';

/** Cached data is shown through an outage, but not once the server has refused it. */
export function getVisibleData({ data, error }) {
  return error && !error.isRetryable ? undefined : data;
}

/** Shows a query's loading and error states, and nothing once it has current data. */
export default function QueryStatus({ query }) {
  const isOnline = useIsOnline();
  const { error, refetch } = query;
  if (getVisibleData(query) !== undefined)
    return isOnline ? <ErrorBanner error={error} onRetry={refetch} /> : null;
  if (!error) return <LoadingBlocks />;
  if (!error.isRetryable)
    return <EmptyState icon="alert-circle-outline" tone="neutral" title={error.message} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="danger"
      title={error.message}
      action={{ label: 'Retry', onPress: refetch }}
    />
  );
}
