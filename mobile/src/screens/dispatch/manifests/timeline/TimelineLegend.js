import { SPAN_BUFFER_MINUTES } from '@ridebell/domain';
import { Animated, StyleSheet, View } from 'react-native';
import AppText from '../../../../components/display/AppText';
import { colors, spacing, tones } from '../../../../styles/tokens';
import { MAX_FONT_SCALE } from './timelineLayout';

export default function TimelineLegend({ pinnedStyle }) {
  return (
    <Animated.View aria-hidden style={[styles.legend, pinnedStyle]}>
      <View style={[styles.swatch, styles.bufferSwatch]} />
      <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`${SPAN_BUFFER_MINUTES} min before the first stop`}
      </AppText>
      <View style={[styles.swatch, styles.draftSwatch]} />
      <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        Draft
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.gap,
    backgroundColor: colors.background,
  },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  bufferSwatch: { backgroundColor: tones.info.borderColor },
  draftSwatch: {
    marginLeft: spacing.gap,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.foregroundSubtle,
  },
});
