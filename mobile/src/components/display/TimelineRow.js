import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, spacing, tones, touchTargets } from '../../styles/tokens';
import SpringPressable from '../controls/SpringPressable';
import AppText from './AppText';

const TIME_COLUMN_WIDTH = 48;

/**
 * One stop on a vertical timeline. `time` is formatted, and the AM or PM of a 12-hour time goes below
 * it. An `isNested` row belongs to the full-size row above it.
 */
export default function TimelineRow({
  time,
  tone,
  title,
  subtitle,
  trailing,
  isLast = false,
  isDimmed = false,
  isNested = false,
  onPress,
  accessibilityLabel,
  children,
}) {
  const { fontScale } = useWindowDimensions();
  const [clockTime, dayPeriod] = time.split(' ');
  const textTone = isDimmed ? 'neutral' : undefined;
  const content = (
    <>
      <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>
        <AppText variant="subtitle" tone={textTone} numberOfLines={1} style={styles.time}>
          {clockTime}
        </AppText>
        {Boolean(dayPeriod) && (
          <AppText variant="caption" tone="neutral">
            {dayPeriod}
          </AppText>
        )}
      </View>
      <View style={styles.rail}>
        <View
          style={[styles.dot, isNested && styles.nestedDot, { backgroundColor: tones[tone].color }]}
        />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.body}>
        <View style={styles.heading}>
          <View style={styles.text}>
            <AppText variant={isNested ? 'label' : 'subtitle'} tone={textTone} numberOfLines={2}>
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="caption" tone="neutral" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <SpringPressable
      accessibilityLabel={accessibilityLabel ?? `${time}, ${title}, ${subtitle}`}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, minHeight: touchTargets.standard },
  time: { fontSize: 15 },
  rail: { alignItems: 'center', paddingTop: 5, gap: 5 },
  dot: { width: 12, height: 12, borderRadius: 6 },
  nestedDot: { transform: [{ scale: 0.5 }] },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.outline },
  body: { flex: 1, gap: spacing.tinyGap, paddingBottom: spacing.card },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.smallGap },
  text: { flex: 1 },
});
