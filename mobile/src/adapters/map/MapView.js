import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { PROVIDER_DEFAULT, PROVIDER_GOOGLE } from 'react-native-maps';
import { colors } from '../../styles/tokens';
import { calculateFitRegion } from './coordinates';
import { usesAppleMaps } from './mapProvider';
import { GOOGLE_MAP_STYLE } from './mapStyle';
import { useMapLoad } from './useMapLoad';

const FIT_DURATION_MS = 400;

// Android runs a view command before the prop updates of the same frame, and a change of
// `mapPadding` cancels a camera animation. The delay lets the padding apply first.
const FIT_DELAY_MS = 100;

/**
 * A dark map. The camera fits `fitPoints` when the map is ready and whenever `fitKey` changes.
 * `edgePadding` is the part that other views cover: the fitted points, the provider's logo and the
 * center that `onCenterChange` reports after a gesture all refer to the area inside it.
 */
export default function MapView({
  style,
  children,
  accessibilityLabel,
  fitPoints = [],
  fitKey,
  edgePadding,
  isInteractive = true,
  onCenterChange,
  onPress,
  onLoadFailure,
  onLoadRecovery,
}) {
  const mapRef = useRef(null);
  const wasDraggedRef = useRef(false);
  const [initialRegion] = useState(() => calculateFitRegion(fitPoints));
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const { isMounted, markLoaded } = useMapLoad({ onLoadFailure, onLoadRecovery });

  // Android throws when the camera or the padding is set before the map exists and has a size.
  const isReady = isMapReady && hasLayout;

  const fitCamera = useEffectEvent(() => {
    mapRef.current?.animateToRegion(calculateFitRegion(fitPoints), FIT_DURATION_MS);
  });

  useEffect(() => {
    if (!isReady) return undefined;
    const timer = setTimeout(() => fitCamera(), FIT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, fitKey]);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) setHasLayout(true);
  }

  function handleMapReady() {
    setIsMapReady(true);
    // Apple Maps has no `onMapLoaded` event.
    if (usesAppleMaps()) markLoaded();
  }

  // Apple Maps does not report `isGesture`.
  function handlePanDrag() {
    wasDraggedRef.current = true;
  }

  async function handleRegionChangeComplete(_region, { isGesture }) {
    if (!isGesture && !wasDraggedRef.current) return;
    wasDraggedRef.current = false;
    // The region's center is the midpoint of its latitudes, which is not the center on screen.
    const { center } = await mapRef.current.getCamera();
    onCenterChange({ lat: center.latitude, lng: center.longitude });
  }

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onPress?.();
  }

  if (!isMounted) return null;

  return (
    <View style={[styles.container, style]} onLayout={handleLayout}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        provider={usesAppleMaps() ? PROVIDER_DEFAULT : PROVIDER_GOOGLE}
        customMapStyle={GOOGLE_MAP_STYLE}
        userInterfaceStyle="dark"
        initialRegion={initialRegion}
        mapPadding={isReady ? { top: 0, right: 0, bottom: 0, left: 0, ...edgePadding } : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        onMapReady={handleMapReady}
        onMapLoaded={markLoaded}
        onPanDrag={onCenterChange && handlePanDrag}
        onRegionChangeComplete={onCenterChange && handleRegionChangeComplete}
        onPress={handlePress}
      >
        {children}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: colors.sheetBackground },
});
