import { Animated, StyleSheet, View } from 'react-native';
import { colors } from '../../../../styles/tokens';
import { getInstantOffset, getRowHeight, NAME_COLUMN_WIDTH } from './timelineLayout';

/** Behind the rows: a line per hour, and a gold one if there is a `now`. */
export default function TimelineGrid({ rows, hours, now, pinnedStyle }) {
  const maxHeight = rows.reduce((height, row) => height + getRowHeight(row), 0);
  const getPosition = (instant) => ({ left: NAME_COLUMN_WIDTH + getInstantOffset(instant, hours) });
  return (
    <View style={[StyleSheet.absoluteFill, { maxHeight }]}>
      {hours.map((hour) => (
        <View key={hour} style={[styles.line, getPosition(hour)]} />
      ))}
      {Boolean(now) && <View style={[styles.line, styles.currentLine, getPosition(now)]} />}
      <Animated.View style={[styles.nameColumn, pinnedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.divider },
  currentLine: { backgroundColor: colors.accent },
  nameColumn: { flex: 1, width: NAME_COLUMN_WIDTH, backgroundColor: colors.background },
});
