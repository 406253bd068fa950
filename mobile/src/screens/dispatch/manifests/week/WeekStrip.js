import { addDays, formatMonth, getWeekday, WEEKDAYS } from '@ridebell/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from '../../../../components/controls/IconButton';
import SpringPressable from '../../../../components/controls/SpringPressable';
import TextButton from '../../../../components/controls/TextButton';
import AppText from '../../../../components/display/AppText';
import Icon from '../../../../components/display/Icon';
import DatePicker from '../../../../components/forms/DatePicker';
import Row from '../../../../components/layout/Row';
import { spacing, touchTargets } from '../../../../styles/tokens';
import WeekStripDay from './WeekStripDay';

/** The week of `date`, from Monday, with the controls that go to other dates. */
export default function WeekStrip({ date, today, closures, onChange }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekDates = WEEKDAYS.map((weekday) => addDays(date, weekday - getWeekday(date)));
  const moveWeeks = (weekCount) => onChange(addDays(date, weekCount * WEEKDAYS.length));

  return (
    <>
      <Row gap="none" style={styles.controls}>
        <SpringPressable
          accessibilityLabel="Go to date"
          aria-valuetext={formatMonth(date)}
          style={styles.month}
          onPress={() => setIsPickerOpen(true)}
        >
          <AppText variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {formatMonth(date)}
          </AppText>
          <Icon name="chevron-down" tone="accent" size={16} />
        </SpringPressable>
        {date !== today && <TextButton label="Today" onPress={() => onChange(today)} />}
        <IconButton
          isPlain
          icon="chevron-back"
          label="Previous week"
          tone="neutral"
          onPress={() => moveWeeks(-1)}
        />
        <IconButton
          isPlain
          icon="chevron-forward"
          label="Next week"
          tone="neutral"
          onPress={() => moveWeeks(1)}
        />
      </Row>
      <Row gap="none">
        {weekDates.map((weekDate) => (
          <WeekStripDay
            key={weekDate}
            date={weekDate}
            isSelected={weekDate === date}
            isToday={weekDate === today}
            isClosed={closures.some((closure) => closure.date === weekDate)}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </Row>
      {isPickerOpen && (
        <DatePicker
          label="Go to date"
          value={date}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { marginRight: -spacing.smallGap },
  month: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tinyGap,
    minHeight: touchTargets.standard,
  },
});
