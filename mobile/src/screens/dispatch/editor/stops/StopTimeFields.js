import {
  addDays,
  formatDate,
  getDaysBetween,
  getFirstStopDate,
  getLocalDate,
  getLocalTime,
  isRepeatingPlan,
  resolveLocalTime,
} from '@ridebell/domain';
import { useState } from 'react';
import SelectorRow from '../../../../components/forms/SelectorRow';
import TimeField from '../../../../components/forms/TimeField';
import Row from '../../../../components/layout/Row';
import OptionSheet from '../../../../components/sheets/OptionSheet';
import { formatDayOffset } from '../../../../components/stops/stopRows';

const DAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

/** Edits an instant as a local time and a day, which counts from the plan's first stop. */
export default function StopTimeFields({ editor: { plan, organization }, scheduledAt, onChange }) {
  const { timeZone, timeFormat } = organization;
  const [isDaySheetOpen, setIsDaySheetOpen] = useState(false);
  const firstDate = getFirstStopDate(plan.stops, timeZone) ?? plan.date;
  const date = getLocalDate(scheduledAt, timeZone);
  const localTime = getLocalTime(scheduledAt, timeZone);
  const isRepeating = isRepeatingPlan(plan);

  function createDayOption(dayOffset) {
    const value = addDays(firstDate, dayOffset);
    const description = isRepeating ? undefined : formatDate(value);
    return { value, label: formatDayOffset(dayOffset), description };
  }

  return (
    <Row gap="smallGap">
      <TimeField
        isCompact
        label="Time"
        value={localTime}
        timeFormat={timeFormat}
        onChange={(newTime) => onChange(resolveLocalTime(date, newTime, timeZone))}
      />
      <SelectorRow
        isCompact
        icon="calendar"
        label="Day"
        value={isRepeating ? formatDayOffset(getDaysBetween(firstDate, date)) : formatDate(date)}
        onPress={() => setIsDaySheetOpen(true)}
      />
      {isDaySheetOpen && (
        <OptionSheet
          title="Day"
          options={DAY_OFFSETS.map(createDayOption)}
          value={date}
          onChange={(newDate) => onChange(resolveLocalTime(newDate, localTime, timeZone))}
          onClose={() => setIsDaySheetOpen(false)}
        />
      )}
    </Row>
  );
}
