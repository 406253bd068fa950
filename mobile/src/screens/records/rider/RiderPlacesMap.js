import { getPlaceKey, hasCoordinates, RIDER_PLACES } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../context/ServicesProvider';
import { radii } from '../../../styles/tokens';
import { STOP_TYPE_STYLES } from '../../../utils/statusStyles';

/** A fixed map of a rider's pinned places. Without any, or if the map fails, it takes no space. */
export default function RiderPlacesMap({ rider }) {
  const { MapView, MapMarker } = useServices().adapters.map;
  const pinnedPlaces = RIDER_PLACES.filter(({ field }) => hasCoordinates(rider[field]));
  const points = pinnedPlaces.map(({ field }) => rider[field]);
  if (points.length === 0) return null;

  return (
    <MapView
      accessibilityLabel={`Map of the places of ${rider.name}`}
      style={styles.map}
      isInteractive={false}
      fitPoints={points}
      fitKey={points.map(getPlaceKey).join()}
    >
      {pinnedPlaces.map(({ field, prefix: stopType, label }) => (
        <MapMarker
          key={field}
          point={rider[field]}
          icon={stopType}
          tone={STOP_TYPE_STYLES[stopType].tone}
          accessibilityLabel={`${label} pin`}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  // Without pointer events, a drag that starts on the map scrolls the screen.
  map: { height: 160, borderRadius: radii.tile, pointerEvents: 'none' },
});
