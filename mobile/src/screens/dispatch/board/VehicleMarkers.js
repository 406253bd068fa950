import { getMarkerTone } from './entryStyles';
import VehicleMarker from './VehicleMarker';

// More labels than this cover each other on a phone.
const MAX_DETAILED_MARKER_COUNT = 12;

export default function VehicleMarkers({ entries, selectedId, onSelect }) {
  return entries.map((entry) => (
    <VehicleMarker
      key={entry.id}
      manifestId={entry.id}
      vehicleLabel={entry.manifest.vehicle.label}
      tone={getMarkerTone(entry)}
      isLive={entry.hasLivePosition}
      isDetailed={entries.length <= MAX_DETAILED_MARKER_COUNT || entry.id === selectedId}
      isSelected={entry.id === selectedId}
      onSelect={onSelect}
    />
  ));
}
