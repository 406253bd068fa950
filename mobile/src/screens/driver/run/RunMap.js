import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MapSheetLayout from '../../../components/sheets/MapSheetLayout';
import { useServices } from '../../../context/ServicesProvider';
import { useOwnTrack } from '../../../hooks/useLocationSharing';
import { STOP_TYPE_STYLES } from '../../../utils/statusStyles';
import { formatStopGroupTitle } from '../../../utils/stopText';

const MAX_MARKER_COUNT = 20;
const SMALL_WINDOW_HEIGHT = 720;

/** Lists the current stop group and the open ones after it, or all of an ended manifest. */
function listMappedGroups(stopGroups, currentGroup) {
  const otherOpenGroups = stopGroups.filter((group) => group.isOpen && group !== currentGroup);
  const groupsAhead = currentGroup ? [currentGroup, ...otherOpenGroups] : otherOpenGroups;
  return (groupsAhead.length > 0 ? groupsAhead : stopGroups).slice(0, MAX_MARKER_COUNT);
}

/** The vehicle and the stops ahead, under a sheet of `children`. A new position renders only the map. */
export default function RunMap({ manifest, stopGroups, currentGroup, onSelectGroup, children }) {
  const { MapLine, MapMarker } = useServices().adapters.map;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const track = useOwnTrack();
  const position = manifest.isActive ? track.position : null;
  const mappedGroups = listMappedGroups(stopGroups, currentGroup);
  const points = [position, ...mappedGroups.map((group) => group.place)].filter(Boolean);

  const mapContent = (
    <>
      <MapLine points={points} />
      {mappedGroups.map((group) => (
        <MapMarker
          key={group.id}
          point={group.place}
          icon={group.type}
          tone={group.isOpen ? STOP_TYPE_STYLES[group.type].tone : 'neutral'}
          accessibilityLabel={`${STOP_TYPE_STYLES[group.type].label} marker, ${formatStopGroupTitle(group)}`}
          isSelected={group === currentGroup}
          onPress={() => onSelectGroup(group.id)}
        />
      ))}
      {position && (
        <MapMarker
          point={position}
          icon="vehicle"
          tone="success"
          accessibilityLabel="Your vehicle"
          isAnimated
        />
      )}
    </>
  );
  return (
    // The sheet continues under the home indicator.
    <View style={[styles.container, { marginBottom: -insets.bottom }]}>
      <MapSheetLayout
        sheetFraction={height < SMALL_WINDOW_HEIGHT ? 0.78 : 0.72}
        mapContent={mapContent}
        mapProps={{
          accessibilityLabel: 'Map of the trip',
          fitPoints: currentGroup ? points.slice(0, position ? 3 : 2) : points,
          fitKey: `${currentGroup?.id} ${Boolean(position)}`,
        }}
      >
        {children}
      </MapSheetLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
