import { formatLocalTime } from '@ridebell/domain';
import { useState } from 'react';
import SelectorRow from './SelectorRow';
import TimePicker from './TimePicker';

/** A selector row for an 'HH:mm' time, shown in the organization's `timeFormat`. */
export default function TimeField({ label, value, timeFormat, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectorRow
        icon="time"
        label={label}
        value={formatLocalTime(value, timeFormat)}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <TimePicker
          label={label}
          value={value}
          timeFormat={timeFormat}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
