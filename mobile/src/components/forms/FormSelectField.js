import { useState } from 'react';
import { useController } from 'react-hook-form';
import OptionSheet from '../sheets/OptionSheet';
import SelectorRow from './SelectorRow';

/** A selector row for `name` that opens an `OptionSheet`. */
export default function FormSelectField({ form, name, label, icon, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  return (
    <>
      <SelectorRow
        icon={selectedOption?.icon ?? icon}
        label={label}
        value={selectedOption?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
