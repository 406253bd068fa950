import { calculateDistanceMeters } from '@ridebell/domain';
import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import { colors } from '../../styles/tokens';
import { convertToCoordinate } from './coordinates';
import { usesAppleMaps } from './mapProvider';

const LINE_WIDTH = 3;
const DOT_GAP = 7;
const IOS_GOOGLE_DOT_COUNT = 50;

function calculateLengthMeters(points) {
  return points
    .slice(1)
    .reduce((total, point, index) => total + calculateDistanceMeters(points[index], point), 0);
}

// The unit is pixels on Android, points on Apple Maps, and meters on Google Maps for iOS.
function createDotPattern(points) {
  if (Platform.OS === 'android') return [1, PixelRatio.getPixelSizeForLayoutSize(DOT_GAP)];
  if (usesAppleMaps()) return [1, DOT_GAP];
  const periodMeters = Math.max(calculateLengthMeters(points) / IOS_GOOGLE_DOT_COUNT, 1);
  return [periodMeters / 3, (periodMeters * 2) / 3];
}

/** A dotted gold line through `points`. */
function MapLine({ points }) {
  if (points.length < 2) return null;
  return (
    <Polyline
      coordinates={points.map(convertToCoordinate)}
      strokeColor={colors.accent}
      strokeWidth={LINE_WIDTH}
      lineCap="round"
      lineDashPattern={createDotPattern(points)}
    />
  );
}

export default memo(MapLine);
