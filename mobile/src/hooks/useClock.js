import { getLocalDate, SECOND_MS, toInstant } from '@ridebell/domain';
import { useEffect, useState, useSyncExternalStore } from 'react';

const DATE_CHECK_INTERVAL_MS = SECOND_MS;

export function getCurrentInstant() {
  return toInstant(Date.now());
}

/** Returns the current instant, and renders again every `intervalMs`. */
export function useNow(intervalMs) {
  const [now, setNow] = useState(getCurrentInstant);
  useEffect(() => {
    const timer = setInterval(() => setNow(getCurrentInstant()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

function subscribeToDateChecks(listener) {
  const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current date in `timeZone`, and renders again only when it changes. */
export function useToday(timeZone) {
  return useSyncExternalStore(subscribeToDateChecks, () =>
    getLocalDate(getCurrentInstant(), timeZone),
  );
}
