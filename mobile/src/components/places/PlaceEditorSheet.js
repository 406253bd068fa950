import { LIMITS } from '@ridebell/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import TextButton from '../controls/TextButton';
import Banner from '../feedback/Banner';
import FormTextField from '../forms/FormTextField';
import SubmitButton from '../forms/SubmitButton';
import ScrollContent from '../layout/ScrollContent';
import ModalSheet from '../sheets/ModalSheet';
import CopyAddressButton from './CopyAddressButton';
import PinMap from './PinMap';
import PinSources from './PinSources';
import UsedPlaceSheet from './UsedPlaceSheet';
import { usePlaceForm } from './usePlaceForm';

/**
 * Edits `place`, which may be null. It awaits `onSave(place)` and then closes, or shows what that
 * throws. With `isAddressFixed`, only the pin can change. `onRemove` adds a button that removes it.
 */
export default function PlaceEditorSheet({
  title,
  subtitle,
  place,
  isPinRequired = false,
  isAddressFixed = false,
  onSave,
  onRemove,
  onClose,
}) {
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const form = usePlaceForm({
    place,
    isPinRequired,
    isAddressFixed,
    async onSubmit(editedPlace) {
      await onSave(editedPlace);
      onClose();
    },
  });

  function removePlace() {
    onRemove();
    onClose();
  }

  const footer = (
    <>
      {form.isPinOutdated && (
        <Banner
          tone="accent"
          title="Set the pin again"
          action={{ label: 'Keep old pin', onPress: form.keepPin }}
        />
      )}
      <SubmitButton form={form} label={isAddressFixed ? 'Save pin' : 'Save place'} />
    </>
  );

  return (
    <>
      <ModalSheet
        title={title}
        subtitle={subtitle}
        isTall
        hasUnsavedChanges={form.isDirty}
        footer={footer}
        onClose={onClose}
      >
        {/* On iOS, a drag on a Google map also scrolls any scroll view that contains it. */}
        <PinMap form={form} />
        <ScrollContent style={styles.fields}>
          {!isAddressFixed && (
            <>
              <FormTextField
                form={form}
                name="address"
                label="Address"
                placeholder="Street and number"
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
                nextField="label"
                onChangeText={form.enterAddress}
              />
              <FormTextField
                form={form}
                name="label"
                label="Place name (optional)"
                placeholder="Such as a school or a clinic"
                autoCapitalize="words"
                onSubmitEditing={undefined}
              />
            </>
          )}
          <PinSources form={form} onChoosePlace={() => setIsChoosingPlace(true)} />
          <FormTextField
            form={form}
            name="coordinates"
            label="Coordinates"
            placeholder="Paste coordinates or a maps link"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={LIMITS.notesLength}
            selectTextOnFocus
            onChangeText={(text) => form.enterCoordinates(text)}
            onSubmitEditing={undefined}
          />
          {isAddressFixed && <CopyAddressButton address={place.address} />}
          {Boolean(place && onRemove) && (
            <TextButton label="Remove place" tone="danger" onPress={removePlace} />
          )}
        </ScrollContent>
      </ModalSheet>
      {isChoosingPlace && (
        <UsedPlaceSheet onChoose={form.chooseUsedPlace} onClose={() => setIsChoosingPlace(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // `minHeight` keeps one field visible above the keyboard, which takes the map's space instead.
  fields: { flexBasis: 230, flexGrow: 3, minHeight: 108 },
});
