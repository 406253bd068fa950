import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { createEmitter } from '../emitter.js';
import FakeMapLine from './FakeMapLine.js';
import FakeMapMarker from './FakeMapMarker.js';
import FakeMapView from './FakeMapView.js';

export function createFakeMap() {
  const failureEmitter = createEmitter();
  let hasLoadFailure = false;

  function MapView({ onLoadFailure, ...mapProps }) {
    const hasFailed = useSyncExternalStore(failureEmitter.subscribe, () => hasLoadFailure);
    const reportFailure = useEffectEvent(() => onLoadFailure?.());

    useEffect(() => {
      if (hasFailed) reportFailure();
    }, [hasFailed]);

    return hasFailed ? null : <FakeMapView {...mapProps} />;
  }

  return {
    MapView,
    MapMarker: FakeMapMarker,
    MapLine: FakeMapLine,

    // Controls

    /** While true, every map calls `onLoadFailure` and renders nothing. */
    setLoadFailure(value) {
      hasLoadFailure = value;
      failureEmitter.emit();
    },
  };
}
