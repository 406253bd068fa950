import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesProvider';
import { useStore } from './useStore';

export function useSocketEvent(eventName, listener) {
  const { realtime } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => realtime.subscribe(eventName, (payload) => handleEvent(payload)),
    [eventName, realtime],
  );
}

/** Receives a manifest's events while the component is mounted. `manifestId` may be null. */
export function useManifestRoom(manifestId) {
  const { realtime } = useServices();
  useEffect(
    () => (manifestId ? realtime.joinManifest(manifestId) : undefined),
    [manifestId, realtime],
  );
}

/** Receives the events of all of an organization's manifests while the component is mounted. */
export function useOrganizationRoom(orgId) {
  const { realtime } = useServices();
  useEffect(() => realtime.joinOrganization(orgId), [orgId, realtime]);
}

/** Returns the latest position of a manifest whose room is joined, or null. */
export function useLivePosition(manifestId) {
  return useStore(useServices().livePositions.getPositionStore(manifestId));
}
