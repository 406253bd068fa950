import { colors } from '@ridebell/mobile/src/styles/tokens.js';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { ProjectionContext } from './projection.js';

export default function FakeMapLine({ points }) {
  const { size, projectPoint } = useContext(ProjectionContext);
  if (points.length < 2) return null;

  const vertices = points.map(projectPoint).map(({ x, y }) => `${x},${y}`);
  return (
    <View style={styles.layer} testID="map-line">
      <Svg width={size.width} height={size.height}>
        <Polyline
          points={vertices.join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 7"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
