import { useIsStable } from './useIsStable';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns true for a moment after `contentKey` appears or changes. Buttons are disabled meanwhile, so
 * that a tap that was meant for the previous content does nothing.
 */
export function useTapGuard(contentKey) {
  return !useIsStable(contentKey, DOUBLE_TAP_INTERVAL_MS);
}
