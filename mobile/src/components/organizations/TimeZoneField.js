import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatTimeZoneCity } from '../../utils/timeZones';
import SelectorRow from '../forms/SelectorRow';
import TimeZoneSheet from './TimeZoneSheet';

export default function TimeZoneField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'timeZone' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectorRow
        icon="globe"
        label="Time zone"
        value={formatTimeZoneCity(field.value)}
        hint="All trip times use it. It is fixed once you have a manifest."
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
