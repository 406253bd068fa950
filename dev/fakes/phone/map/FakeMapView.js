import { calculateFitRegion } from '@ridebell/mobile/src/adapters/map/coordinates.js';
import { colors } from '@ridebell/mobile/src/styles/tokens.js';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { createProjection, ProjectionContext } from './projection.js';
import StreetGrid from './StreetGrid.js';

// Jest sends no layout event.
const DEFAULT_SIZE = { width: 390, height: 844 };
const DRAG_THRESHOLD = 4;
const ZOOM_FACTOR_PER_WHEEL_PIXEL = 0.995;

function createCamera(fitPoints, fitKey) {
  return { fitKey, region: calculateFitRegion(fitPoints), zoom: 1, offset: { x: 0, y: 0 } };
}

/** A drawn map. In Jest, move it with `fireEvent(map, 'centerChange', point)`. */
export default function FakeMapView({
  style,
  children,
  accessibilityLabel,
  fitPoints = [],
  fitKey,
  edgePadding,
  isInteractive = true,
  onCenterChange,
  onPress,
}) {
  const dragStartRef = useRef(null);
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [camera, setCamera] = useState(() => createCamera(fitPoints, fitKey));
  if (!Object.is(camera.fitKey, fitKey)) setCamera(createCamera(fitPoints, fitKey));
  const projection = createProjection({ ...camera, size, edgePadding });

  function getDragDelta({ nativeEvent }) {
    const { pageX, pageY } = dragStartRef.current;
    return { x: nativeEvent.pageX - pageX, y: nativeEvent.pageY - pageY };
  }

  const gestureHandlers = {
    onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY } }) {
      dragStartRef.current = { pageX, pageY, offset: camera.offset };
      return false;
    },
    onMoveShouldSetResponderCapture(event) {
      if (!dragStartRef.current) return false;
      const delta = getDragDelta(event);
      return Math.hypot(delta.x, delta.y) > DRAG_THRESHOLD;
    },
    onResponderMove(event) {
      const { offset } = dragStartRef.current;
      const delta = getDragDelta(event);
      setCamera({ ...camera, offset: { x: offset.x + delta.x, y: offset.y + delta.y } });
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease() {
      dragStartRef.current = null;
      onCenterChange?.(projection.center);
    },
    onWheel({ deltaY }) {
      const factor = ZOOM_FACTOR_PER_WHEEL_PIXEL ** deltaY;
      const offset = { x: camera.offset.x * factor, y: camera.offset.y * factor };
      setCamera({ ...camera, zoom: camera.zoom * factor, offset });
    },
  };

  return (
    <View
      style={[styles.container, style]}
      accessibilityLabel={accessibilityLabel}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      {...(isInteractive && gestureHandlers)}
    >
      <Pressable style={StyleSheet.absoluteFill} onPress={() => onPress?.()} tabIndex={-1}>
        <StreetGrid size={size} offset={camera.offset} />
      </Pressable>
      <ProjectionContext value={projection}>{children}</ProjectionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', userSelect: 'none', backgroundColor: colors.sheetBackground },
});
