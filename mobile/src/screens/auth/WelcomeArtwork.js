import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import BellMark from '../../components/brand/BellMark';
import Icon from '../../components/display/Icon';
import { colors } from '../../styles/tokens';

const SIZE = 284;
const CENTER = SIZE / 2;
const ROUTE_RADIUS = 118;
const MARKER_SIZE = 46;

/** Returns the point on the route's circle, `degrees` clockwise from its top. */
function getRoutePoint(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: CENTER + ROUTE_RADIUS * Math.sin(radians),
    y: CENTER - ROUTE_RADIUS * Math.cos(radians),
  };
}

const VEHICLE = { icon: 'bus', color: colors.success, ...getRoutePoint(-112) };
const PICKUP = { icon: 'home', color: colors.accent, ...getRoutePoint(-18) };
const DROPOFF = { icon: 'flag', color: colors.info, ...getRoutePoint(84) };
const ROUTE_PATH = `M${VEHICLE.x} ${VEHICLE.y}A${ROUTE_RADIUS} ${ROUTE_RADIUS} 0 1 1 ${DROPOFF.x} ${DROPOFF.y}`;

/** The bell inside concentric rings. The outer ring is a route from a vehicle through two stops. */
export default function WelcomeArtwork() {
  const gradientId = useId();
  const ringProps = { cx: CENTER, cy: CENTER, fill: 'none', stroke: colors.accent };
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
            <Stop offset="0.55" stopColor={colors.accent} stopOpacity={0.08} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={`url(#${gradientId})`} />
        <Circle {...ringProps} r={66} strokeOpacity={0.3} />
        <Circle {...ringProps} r={91} strokeOpacity={0.16} />
        <Circle {...ringProps} r={ROUTE_RADIUS} strokeOpacity={0.08} />
        <Path
          d={ROUTE_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 9"
        />
      </Svg>
      <View>
        <BellMark size={84} />
      </View>
      {[VEHICLE, PICKUP, DROPOFF].map(({ icon, color, x, y }) => (
        <View key={icon} style={[styles.marker, { left: x, top: y, backgroundColor: color }]}>
          <Icon name={icon} color={colors.onAccent} size={18} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.background,
  },
});
