import {
  getMarkerZIndex,
  MARKER_SIZE,
  MAX_LABEL_WIDTH,
  RING_SIZE,
} from '@ridebell/mobile/src/adapters/map/markerLayout.js';
import MarkerOverlay from '@ridebell/mobile/src/adapters/map/MarkerOverlay.js';
import { tones } from '@ridebell/mobile/src/styles/tokens.js';
import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { drawMarker, MARKER_ICON_PATHS } from '../../../assets/drawings.js';
import { ProjectionContext } from './projection.js';

/** The native marker's image and overlay. Its accessibility value is the text "lat,lng". */
export default function FakeMapMarker({
  point,
  icon = 'pickup',
  tone = 'accent',
  number,
  label,
  accessibilityLabel,
  isSelected = false,
  onPress,
}) {
  const { x, y } = useContext(ProjectionContext).projectPoint(point);
  const zIndex = getMarkerZIndex({ icon, isSelected });

  return (
    <View style={[styles.container, { left: x, top: y, zIndex }]}>
      <Pressable
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        aria-valuetext={`${point.lat},${point.lng}`}
        style={styles.marker}
        onPress={() => onPress?.()}
      >
        {number == null && (
          <SvgXml
            xml={drawMarker(MARKER_ICON_PATHS[icon], tones[tone].color)}
            style={styles.image}
          />
        )}
        <MarkerOverlay tone={tone} number={number} label={label} isSelected={isSelected} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    width: MAX_LABEL_WIDTH,
    marginLeft: -MAX_LABEL_WIDTH / 2,
    marginTop: -RING_SIZE / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  marker: { alignItems: 'center' },
  image: {
    position: 'absolute',
    top: (RING_SIZE - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  },
});
