import { formatLongDate, getWeekday, WEEKDAY_LABELS } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import SpringPressable from '../../../../components/controls/SpringPressable';
import AppText from '../../../../components/display/AppText';
import { colors, fontFamilies, radii } from '../../../../styles/tokens';

const MAX_FONT_SCALE = 1.3;

/** Today has an outline, and a closure date is struck through. */
export default function WeekStripDay({ date, isSelected, isToday, isClosed, onPress }) {
  const label = [formatLongDate(date), isToday && 'today', isClosed && 'closed']
    .filter(Boolean)
    .join(', ');
  return (
    <SpringPressable
      accessibilityLabel={label}
      aria-selected={isSelected}
      style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}
      onPress={onPress}
    >
      <AppText
        variant="caption"
        tone={isToday ? 'accent' : 'neutral'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isSelected && styles.selectedText}
      >
        {WEEKDAY_LABELS[getWeekday(date)]}
      </AppText>
      <AppText
        variant="subtitle"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.number, isClosed && styles.closedNumber, isSelected && styles.selectedText]}
      >
        {Number(date.slice(8))}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selectedDay: { backgroundColor: colors.accent },
  number: { fontFamily: fontFamilies.bold },
  closedNumber: { color: colors.danger, textDecorationLine: 'line-through' },
  selectedText: { color: colors.onAccent },
});
