import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { LABEL_HEIGHT, RING_SIZE } from './markerLayout';
import MarkerOverlay from './MarkerOverlay';

// Google Maps redraws a marker's view continuously while `tracksViewChanges` is true, and can crop
// it when that is false from the start. So tracking ends once the view has had time for its layout.
const VIEW_TRACKING_DURATION_MS = 500;

/** A marker that holds a snapshot of a `MarkerOverlay`. Change its `key` to take a new one. */
export default function SnapshotMarker({ tone, number, label, isSelected, ...markerProps }) {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  const height = label ? RING_SIZE + LABEL_HEIGHT : RING_SIZE;

  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      {...markerProps}
      tracksViewChanges={tracksViewChanges}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: RING_SIZE / 2 / height }}
      centerOffset={{ x: 0, y: (height - RING_SIZE) / 2 }}
    >
      <MarkerOverlay tone={tone} number={number} label={label} isSelected={isSelected} />
    </Marker>
  );
}
