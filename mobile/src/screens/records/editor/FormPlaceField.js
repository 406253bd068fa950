import { hasCoordinates } from '@ridebell/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import SelectorRow from '../../../components/forms/SelectorRow';
import PlaceEditorSheet from '../../../components/places/PlaceEditorSheet';
import { joinDetails } from '../../../utils/text';

/** A rider's default place, which may be missing or have no pin. */
export default function FormPlaceField({ form, name, label, icon }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const place = field.value;
  return (
    <>
      <SelectorRow
        icon={icon}
        label={label}
        value={place && joinDetails([place.label, place.address])}
        placeholder="Add a place"
        hint={place && !hasCoordinates(place) && 'Needs a map pin'}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceEditorSheet
          title={label}
          place={place}
          onSave={field.onChange}
          onRemove={() => field.onChange(null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
