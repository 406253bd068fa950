import { WEEKDAY_LABELS, WEEKDAYS } from '@ridebell/domain';
import { StyleSheet } from 'react-native';
import SpringPressable from '../../../../components/controls/SpringPressable';
import AppText from '../../../../components/display/AppText';
import Icon from '../../../../components/display/Icon';
import Row from '../../../../components/layout/Row';
import { colors, radii, tones } from '../../../../styles/tokens';

/** Toggles weekdays (1 is Monday). Only `enabledWeekdays` can be chosen. */
export default function WeekdayPicker({ value, enabledWeekdays = WEEKDAYS, onChange }) {
  const checkedWeekdays = value.filter((weekday) => enabledWeekdays.includes(weekday));

  function toggleWeekday(weekday) {
    const otherWeekdays = checkedWeekdays.filter((other) => other !== weekday);
    onChange(checkedWeekdays.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
  }

  return (
    <Row gap="tinyGap">
      {WEEKDAYS.map((weekday) => {
        const isChecked = checkedWeekdays.includes(weekday);
        const tone = isChecked ? 'accent' : 'neutral';
        return (
          <SpringPressable
            key={weekday}
            accessibilityRole="checkbox"
            accessibilityLabel={WEEKDAY_LABELS[weekday]}
            aria-checked={isChecked}
            disabled={!enabledWeekdays.includes(weekday)}
            hitSlop={2}
            onPress={() => toggleWeekday(weekday)}
            style={[styles.weekday, isChecked && styles.checkedWeekday]}
          >
            <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.2}>
              {WEEKDAY_LABELS[weekday]}
            </AppText>
            <Icon name={isChecked ? 'checkmark' : 'remove'} tone={tone} size={16} />
          </SpringPressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  checkedWeekday: {
    borderColor: tones.accent.borderColor,
    backgroundColor: tones.accent.backgroundColor,
  },
});
