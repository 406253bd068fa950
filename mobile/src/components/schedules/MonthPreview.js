import {
  addDays,
  formatCount,
  formatMonth,
  getWeekday,
  listDates,
  WEEKDAY_LABELS,
  WEEKDAYS,
} from '@ridebell/domain';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../styles/tokens';
import AppText from '../display/AppText';
import Column from '../layout/Column';
import Row from '../layout/Row';

const MAX_MONTH_DAYS = 31;

/** Lists the dates from the Monday on or before the first of `month` through its last date. */
function listGridDates(month) {
  const firstDate = `${month}-01`;
  const mondayDate = addDays(firstDate, 1 - getWeekday(firstDate));
  const dates = listDates(mondayDate, addDays(firstDate, MAX_MONTH_DAYS));
  return dates.filter((date) => date.slice(0, 7) <= month);
}

function getDayStyle(date, { dates, closedDates, conflicts }) {
  if (conflicts.some((conflict) => conflict.date === date)) return styles.conflictDay;
  if (closedDates.includes(date)) return styles.closedDay;
  return dates.includes(date) ? styles.tripDay : null;
}

/** A calendar of `month` ('YYYY-MM') that marks the trips, conflicts and closures of a dry run. */
export default function MonthPreview({ month, preview }) {
  const tripCount = preview.dates.filter((date) => date.startsWith(month)).length;
  return (
    <Column gap="smallGap" style={styles.month}>
      <Row isSpread accessible>
        <AppText variant="label">{formatMonth(`${month}-01`)}</AppText>
        <AppText variant="caption" tone="neutral">
          {formatCount(tripCount, 'trip')}
        </AppText>
      </Row>
      <Row gap="none" wraps aria-hidden>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="caption" tone="neutral" isCentered style={styles.cell}>
            {WEEKDAY_LABELS[weekday][0]}
          </AppText>
        ))}
        {listGridDates(month).map((date) => (
          <View key={date} style={styles.cell}>
            {date.startsWith(month) && (
              <AppText
                variant="captionStrong"
                tone="neutral"
                isCentered
                style={[styles.day, getDayStyle(date, preview)]}
              >
                {Number(date.slice(8))}
              </AppText>
            )}
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: spacing.tinyGap, paddingBottom: spacing.gap },
  // Slightly under a seventh, so that rounding never wraps Sunday to the next line.
  cell: { width: '14.28%', padding: 2 },
  day: {
    paddingVertical: 5,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: 'transparent',
    overflow: 'hidden',
  },
  tripDay: { color: tones.accent.color, backgroundColor: tones.accent.backgroundColor },
  conflictDay: { ...tones.danger, borderColor: tones.danger.color },
  closedDay: { borderColor: tones.neutral.borderColor, textDecorationLine: 'line-through' },
});
