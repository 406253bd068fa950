import { createStore } from './createStore';

/** Holds the latest position of each followed manifest in a store of its own, so that an update renders one marker. */
export function createLivePositions({ realtime, sessionStore }) {
  const storeByManifestId = new Map();

  function getPositionStore(manifestId) {
    if (!storeByManifestId.has(manifestId)) storeByManifestId.set(manifestId, createStore(null));
    return storeByManifestId.get(manifestId);
  }

  realtime.subscribe('position', (position) => {
    const store = getPositionStore(position.manifestId);
    const latestPosition = store.getState();
    if (!latestPosition || position.at >= latestPosition.at) store.setState(position);
  });
  realtime.subscribe('manifest:status', ({ manifestId, status }) => {
    if (status !== 'in_progress') getPositionStore(manifestId).setState(null);
  });
  sessionStore.subscribe(() => storeByManifestId.clear());

  return { getPositionStore };
}
