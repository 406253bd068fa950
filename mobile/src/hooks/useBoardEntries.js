import { createBoardEntry, isSameBoardEntry, SECOND_MS } from '@ridebell/domain';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesProvider';
import { getCurrentInstant } from './useClock';
import { useIsRoomJoined } from './useRealtime';

const CHECK_INTERVAL_MS = SECOND_MS;

/**
 * Returns a board entry for each of `manifests`, whose positions arrive in the room of `roomId`.
 * Positions and the clock are polled, and cause a render only when they change an entry.
 */
export function useBoardEntries(manifests, roomId) {
  const { livePositions } = useServices();
  const isConnected = useIsRoomJoined(roomId);
  const [changedAt, setChangedAt] = useState(getCurrentInstant);

  const createEntry = useCallback(
    (manifest, now) => {
      const position = livePositions.getPositionStore(manifest.id).getState();
      return createBoardEntry(manifest, { position, isConnected, now });
    },
    [isConnected, livePositions],
  );
  const entries = useMemo(
    () => manifests.map((manifest) => createEntry(manifest, changedAt)),
    [changedAt, createEntry, manifests],
  );

  const checkEntries = useEffectEvent(() => {
    const now = getCurrentInstant();
    const isCurrent = (entry) => isSameBoardEntry(entry, createEntry(entry.manifest, now));
    if (!entries.every(isCurrent)) setChangedAt(now);
  });
  useEffect(() => {
    const timer = setInterval(() => checkEntries(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return entries;
}
