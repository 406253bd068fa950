import { formatDate, formatDateWithYear } from '@ridebell/domain';
import { useState } from 'react';
import DatePicker from './DatePicker';
import SelectorRow from './SelectorRow';

/** A selector row for a 'YYYY-MM-DD' date. */
export default function DateField({ label, value, minDate, maxDate, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = rowProps.isCompact ? formatDate : formatDateWithYear;
  return (
    <>
      <SelectorRow
        icon="calendar"
        label={label}
        value={value && formatValue(value)}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <DatePicker
          label={label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
