import { useState } from 'react';
import { useServices } from '../../../context/ServicesProvider';

/**
 * Returns the `mapProps` that fit the vehicles of `entries` whenever one appears or leaves. Once the
 * user moves the map, it stays there until `fitVehicles()`.
 */
export function useFleetCamera(entries) {
  const { livePositions } = useServices();
  const [requestCount, setRequestCount] = useState(0);
  const [frozenPointCount, setFrozenPointCount] = useState(null);
  const [hasMap, setHasMap] = useState(true);
  const fitPoints = entries
    .map(({ id }) => livePositions.getPositionStore(id).getState())
    .filter(Boolean);
  const fittedPointCount = frozenPointCount ?? fitPoints.length;

  return {
    hasMap,
    mapProps: {
      fitPoints,
      fitKey: `${requestCount} ${fittedPointCount}`,
      onCenterChange: () => setFrozenPointCount(fittedPointCount),
      onLoadFailure: () => setHasMap(false),
      onLoadRecovery: () => setHasMap(true),
    },

    fitVehicles() {
      setRequestCount(requestCount + 1);
      setFrozenPointCount(null);
    },
  };
}
