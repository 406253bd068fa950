import { parseCoordinates } from '@ridebell/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesProvider';
import { useUsedPlaces } from '../../hooks/usePlaces';
import { colors, radii } from '../../styles/tokens';
import Banner from '../feedback/Banner';
import CenterPin from './CenterPin';

/** The map of a `usePlaceForm` form. Without a pin, it opens on the organization's places. */
export default function PinMap({ form }) {
  const { MapView } = useServices().adapters.map;
  const usedPlaces = useUsedPlaces().data?.items;
  const pin = parseCoordinates(useWatch({ control: form.control, name: 'coordinates' }));
  const [hasMapFailed, setHasMapFailed] = useState(false);

  return (
    <>
      {form.isPinOutdated && (
        <Banner
          tone="accent"
          title="Set the pin again"
          action={{ label: 'Keep old pin', onPress: form.keepPin }}
        />
      )}
      {hasMapFailed ? (
        <Banner
          tone="neutral"
          icon="map-outline"
          title="The map couldn't load"
          message="Set the pin from your location, a saved place or coordinates."
        />
      ) : (
        <View style={styles.frame}>
          <MapView
            accessibilityLabel="Map for the pin"
            style={StyleSheet.absoluteFill}
            fitPoints={pin ? [pin] : usedPlaces}
            fitKey={`${form.cameraMoveCount}:${Boolean(usedPlaces)}`}
            onCenterChange={form.setPinFromMap}
            onLoadFailure={() => setHasMapFailed(true)}
          />
          <CenterPin isSet={Boolean(pin)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 190,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
});
