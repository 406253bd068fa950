import { formatDate, listDistinct } from '@ridebell/domain';
import { useState } from 'react';
import FilterChip from '../../../../components/controls/FilterChip';
import TextButton from '../../../../components/controls/TextButton';
import AppText from '../../../../components/display/AppText';
import DatePicker from '../../../../components/forms/DatePicker';
import Row from '../../../../components/layout/Row';
import Section from '../../../../components/layout/Section';

export default function ExcludedDatesField({ plan, onChange }) {
  const { excludedDates } = plan;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const visibleDates = excludedDates.filter((date) => date >= plan.date && date <= plan.endDate);

  return (
    <Section
      title="Excluded dates"
      action={
        <TextButton label="Exclude a date" icon="add" onPress={() => setIsPickerOpen(true)} />
      }
    >
      {visibleDates.length > 0 && (
        <Row gap="tinyGap" wraps>
          {visibleDates.sort().map((date) => (
            <FilterChip
              key={date}
              label={formatDate(date)}
              icon="close"
              accessibilityLabel={`Include ${formatDate(date)} again`}
              onPress={() => onChange(excludedDates.filter((otherDate) => otherDate !== date))}
            />
          ))}
        </Row>
      )}
      <AppText variant="caption" tone="neutral">
        Your closure dates are skipped automatically.
      </AppText>
      {isPickerOpen && (
        <DatePicker
          label="Exclude a date"
          value={visibleDates.at(-1) ?? plan.date}
          minDate={plan.date}
          maxDate={plan.endDate}
          onChange={(date) => onChange(listDistinct([...excludedDates, date]))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
