import {
  createPlaceFormSchema,
  formatCoordinates,
  hasCoordinates,
  normalizeSearchText,
  parseCoordinates,
  roundCoordinates,
} from '@ridebell/domain';
import { useState } from 'react';
import { useRequestForm } from '../../hooks/useRequestForm';

/** The place editor's form. The text of its `coordinates` field is the pin, however it was set. */
export function usePlaceForm({ place, isPinRequired, isAddressFixed, onSubmit }) {
  const form = useRequestForm({
    schema: createPlaceFormSchema({ isPinRequired }),
    defaultValues: {
      address: place?.address ?? '',
      label: place?.label ?? '',
      coordinates: formatCoordinates(place),
    },
    onSubmit,
  });
  // The stored place that the pin came from, or null once the user has set the pin.
  const [pinSource, setPinSource] = useState(hasCoordinates(place) ? place : null);
  const [isPinOutdated, setIsPinOutdated] = useState(false);
  // Counts the pin changes that the map's camera has to follow.
  const [cameraMoveCount, setCameraMoveCount] = useState(0);

  function setField(name, text) {
    form.setValue(name, text, { shouldDirty: true });
    form.clearErrors(name);
  }

  function setPinText(text, source = null) {
    setField('coordinates', text);
    setPinSource(source);
    setIsPinOutdated(false);
  }

  function enterCoordinates(text, source) {
    setPinText(text, source);
    if (parseCoordinates(text)) setCameraMoveCount((count) => count + 1);
  }

  function enterAddress(address) {
    setField('address', address);
    if (!pinSource?.address) return;
    const isSameAddress = normalizeSearchText(address) === normalizeSearchText(pinSource.address);
    setField('coordinates', isSameAddress ? formatCoordinates(pinSource) : '');
    setIsPinOutdated(!isSameAddress);
  }

  function chooseUsedPlace(usedPlace) {
    enterCoordinates(formatCoordinates(usedPlace), usedPlace);
    if (isAddressFixed) return;
    setField('address', usedPlace.address);
    setField('label', usedPlace.label);
  }

  return {
    ...form,
    isPinOutdated,
    cameraMoveCount,
    enterAddress,
    enterCoordinates,
    chooseUsedPlace,
    keepPin: () => setPinText(formatCoordinates(pinSource)),
    setPinFromMap: (point) => setPinText(formatCoordinates(roundCoordinates(point))),
    setPinFromDevice: (point) => enterCoordinates(formatCoordinates(roundCoordinates(point))),
  };
}
