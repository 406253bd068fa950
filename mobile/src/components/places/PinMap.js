import { parseCoordinates } from '@ridebell/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesProvider';
import { useUsedPlaces } from '../../hooks/usePlaces';
import { colors, spacing } from '../../styles/tokens';
import Banner from '../feedback/Banner';
import Column from '../layout/Column';
import CenterPin from './CenterPin';

const MAP_HEIGHT = 220;

/** The map of a `usePlaceForm` form. Without a pin, it opens on the organization's places. */
export default function PinMap({ form }) {
  const { MapView } = useServices().adapters.map;
  const usedPlaces = useUsedPlaces().data?.items;
  const pin = parseCoordinates(useWatch({ control: form.control, name: 'coordinates' }));
  const [hasMapFailed, setHasMapFailed] = useState(false);

  if (hasMapFailed) {
    return (
      <Column hasScreenPadding style={styles.failure}>
        <Banner
          tone="neutral"
          icon="map-outline"
          title="The map couldn't load"
          message="Set the pin from your location, a saved place or coordinates."
        />
      </Column>
    );
  }
  return (
    <View style={styles.frame} onTouchStart={() => Keyboard.dismiss()}>
      <MapView
        accessibilityLabel="Map for the pin"
        style={styles.map}
        fitPoints={pin ? [pin] : usedPlaces}
        fitKey={`${form.cameraMoveCount}:${Boolean(usedPlaces)}`}
        onCenterChange={form.setPinFromMap}
        onLoadFailure={() => setHasMapFailed(true)}
      />
      <CenterPin isSet={Boolean(pin)} />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { marginTop: spacing.smallGap },
  frame: {
    flexBasis: MAP_HEIGHT,
    flexGrow: 1,
    flexShrink: 3,
    justifyContent: 'center',
    marginTop: spacing.smallGap,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  // A shrunken frame crops the map around the pin. Android can't move the camera of a map of size 0.
  map: { flexGrow: 1, minHeight: MAP_HEIGHT },
});
