import { useEffect, useEffectEvent, useState } from 'react';
import { isMapAvailable } from './mapProvider';

// react-native-maps has no error event, so a map that has not loaded by then counts as failed.
const LOAD_TIMEOUT_MS = 20_000;

/**
 * Tracks whether the map loads. Calls `onLoadFailure` once if it does not. With `onLoadRecovery`, a
 * map that timed out stays mounted, because it loads when its tab is shown or the network returns.
 */
export function useMapLoad({ onLoadFailure, onLoadRecovery }) {
  const [status, setStatus] = useState(() => (isMapAvailable() ? 'loading' : 'failed'));
  const reportFailure = useEffectEvent(() => onLoadFailure?.());
  const canRecover = isMapAvailable() && Boolean(onLoadRecovery);

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  useEffect(() => {
    if (status === 'failed') reportFailure();
  }, [status]);

  function markLoaded() {
    if (status === 'failed') onLoadRecovery();
    setStatus('loaded');
  }

  return { isMounted: status !== 'failed' || canRecover, markLoaded };
}
