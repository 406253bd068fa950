import { useEffect, useState } from 'react';

/** Returns whether `value`, which must not be null, has been unchanged since `delayMs` ago. */
export function useIsStable(value, delayMs) {
  const [stableValue, setStableValue] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setStableValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return stableValue === value;
}
