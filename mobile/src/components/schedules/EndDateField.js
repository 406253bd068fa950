import { addDays, getPlanStartDate, LIMITS } from '@ridebell/domain';
import ChipRow from '../controls/ChipRow';
import FilterChip from '../controls/FilterChip';
import DateField from '../forms/DateField';
import Column from '../layout/Column';

const DURATIONS = [
  { label: '4 weeks', dayCount: 27 },
  { label: '3 months', dayCount: 90 },
  { label: '6 months', dayCount: 181 },
  { label: '1 year', dayCount: 364 },
];

export default function EndDateField({ plan, onChange }) {
  const maxDate = addDays(getPlanStartDate(plan), LIMITS.scheduleDays);
  const presets = DURATIONS.map(({ label, dayCount }) => ({
    label,
    endDate: addDays(plan.date, dayCount),
  })).filter(({ endDate }) => endDate <= maxDate);

  return (
    <Column gap="tinyGap">
      <DateField
        label="Until"
        value={plan.endDate}
        minDate={plan.date}
        maxDate={maxDate}
        onChange={onChange}
      />
      <ChipRow>
        {presets.map(({ label, endDate }) => (
          <FilterChip
            key={label}
            label={label}
            isSelected={endDate === plan.endDate}
            onPress={() => onChange(endDate)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
