import { useState } from 'react';
import SelectorRow from '../../../../components/forms/SelectorRow';
import PlaceEditorSheet from '../../../../components/places/PlaceEditorSheet';
import { STOP_TYPE_STYLES } from '../../../../utils/statusStyles';
import { joinDetails } from '../../../../utils/text';

export default function StopPlaceField({ stop: { type, place }, error, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectorRow
        icon="location"
        label="Place"
        value={place && joinDetails([place.label, place.address])}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlaceEditorSheet
          title={`${STOP_TYPE_STYLES[type].label} place`}
          place={place}
          onSave={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
