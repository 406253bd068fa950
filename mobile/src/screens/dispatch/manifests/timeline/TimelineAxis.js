import { formatTime } from '@ridebell/domain';
import { Animated, StyleSheet, View } from 'react-native';
import AppText from '../../../../components/display/AppText';
import { useOrganization } from '../../../../context/SessionProvider';
import { colors, radii } from '../../../../styles/tokens';
import { getInstantOffset, MAX_FONT_SCALE, NAME_COLUMN_WIDTH } from './timelineLayout';

const LABEL_WIDTH = 84;
// An hour label that is closer than this to the current time's label would be partly covered.
const MIN_LABEL_DISTANCE = 48;

/** The hour labels, and the current time if there is a `now`. */
export default function TimelineAxis({ hours, now, pinnedStyle }) {
  const organization = useOrganization();
  const getLabelLeft = (instant) =>
    NAME_COLUMN_WIDTH + getInstantOffset(instant, hours) - LABEL_WIDTH / 2;
  const isCovered = (hour) =>
    now && Math.abs(getLabelLeft(hour) - getLabelLeft(now)) < MIN_LABEL_DISTANCE;

  return (
    <View style={styles.axis}>
      {hours
        .filter((hour) => !isCovered(hour))
        .map((hour) => (
          <View key={hour} aria-hidden style={[styles.label, { left: getLabelLeft(hour) }]}>
            <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatTime(hour, organization).replace(':00 ', ' ')}
            </AppText>
          </View>
        ))}
      {Boolean(now) && (
        <View style={[styles.label, { left: getLabelLeft(now) }]}>
          <AppText
            variant="captionStrong"
            accessibilityLabel={`Now, ${formatTime(now, organization)}`}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.currentTime}
          >
            {formatTime(now, organization)}
          </AppText>
        </View>
      )}
      <Animated.View style={[styles.corner, pinnedStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 36, borderBottomWidth: 1, borderBottomColor: colors.divider },
  label: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LABEL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentTime: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.chip,
    overflow: 'hidden',
    color: colors.onAccent,
    backgroundColor: colors.accent,
  },
  // Narrower than the names, so that the first hour's label is whole.
  corner: { flex: 1, width: NAME_COLUMN_WIDTH - 24, backgroundColor: colors.background },
});
