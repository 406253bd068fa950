import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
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

/** Whether the room of a manifest or organization is joined, and its latest positions have arrived. */
export function useIsRoomJoined(roomId) {
  const store = useServices().realtime.joinedRoomIdsStore;
  return useSyncExternalStore(store.subscribe, () => store.getState().includes(roomId));
}

/** Returns `formatPosition(position)`, and renders again only when a position changes that text. */
export function useLivePositionText(manifestId, formatPosition) {
  const store = useServices().livePositions.getPositionStore(manifestId);
  return useSyncExternalStore(store.subscribe, () => formatPosition(store.getState()));
}

/** Returns the latest position of a manifest whose room is joined, or null. */
export function useLivePosition(manifestId) {
  return useStore(useServices().livePositions.getPositionStore(manifestId));
}
