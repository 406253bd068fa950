import { Marker } from 'react-native-maps';
import { convertToCoordinate } from './coordinates';
import { usesGoogleMapsOnIos } from './mapProvider';
import { MARKER_IMAGES } from './markerImages';
import { getMarkerZIndex } from './markerLayout';
import SnapshotMarker from './SnapshotMarker';
import { useAnimatedPoint } from './useAnimatedPoint';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// Google Maps on iOS loads `image` into a view that it would have to track; `icon` is a bitmap.
// The other maps support only `image`.
function createImageProps(source) {
  return usesGoogleMapsOnIos() ? { icon: source } : { image: source };
}

/**
 * A disc in a `tone` of the design tokens, with an `icon` ('vehicle', 'pickup', 'dropoff' or
 * 'home') or a `number`. An icon is a bundled image, which all markers share and the map never
 * redraws. A second marker at the same point adds any number, label or selection ring.
 */
export default function MapMarker({
  point,
  icon = 'pickup',
  tone = 'accent',
  number,
  label,
  accessibilityLabel,
  isAnimated = false,
  isSelected = false,
  onPress,
}) {
  const coordinate = convertToCoordinate(useAnimatedPoint(point, isAnimated));
  const hasNumber = number != null;
  const markerProps = {
    coordinate,
    accessibilityLabel,
    zIndex: getMarkerZIndex({ icon, isSelected }),
    onPress: () => onPress?.(),
  };

  return (
    <>
      {!hasNumber && (
        <Marker
          {...markerProps}
          {...createImageProps(MARKER_IMAGES[icon][tone])}
          anchor={CENTER_ANCHOR}
          tracksViewChanges={false}
        />
      )}
      {(hasNumber || Boolean(label) || isSelected) && (
        <SnapshotMarker
          {...markerProps}
          key={[tone, number, label, isSelected].join()}
          tone={tone}
          number={number}
          label={label}
          isSelected={isSelected}
        />
      )}
    </>
  );
}
