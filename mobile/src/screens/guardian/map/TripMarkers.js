import { formatPlace, isLivePosition } from '@ridebell/domain';
import { useMemo } from 'react';
import { useServices } from '../../../context/ServicesProvider';
import { STOP_TYPE_STYLES } from '../../../utils/statusStyles';

export default function TripMarkers({ trip, tracking: { now, stop, position } }) {
  const { MapLine, MapMarker } = useServices().adapters.map;
  const isLive = isLivePosition(position, now);
  const linePoints = useMemo(() => [position, stop?.place], [position, stop]);
  return (
    <>
      {isLive && stop && <MapLine points={linePoints} />}
      {stop && (
        <MapMarker
          key={stop.id}
          point={stop.place}
          icon={stop.type}
          tone={STOP_TYPE_STYLES[stop.type].tone}
          label="Your stop"
          accessibilityLabel={`Your stop, ${formatPlace(stop.place)}`}
        />
      )}
      {position && (
        <MapMarker
          key={trip.manifestId}
          point={position}
          icon="vehicle"
          tone={isLive ? 'success' : 'neutral'}
          label={trip.vehicleLabel}
          accessibilityLabel={`${trip.vehicleLabel}, ${isLive ? 'live' : 'last known'} location`}
          isAnimated
        />
      )}
    </>
  );
}
