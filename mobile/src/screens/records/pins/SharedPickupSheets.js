import { useNavigation } from '@react-navigation/native';
import { formatCount, formatList, LIMITS } from '@ridebell/domain';
import { useState } from 'react';
import PlaceEditorSheet from '../../../components/places/PlaceEditorSheet';
import RiderSelectionSheet from '../../../components/riders/RiderSelectionSheet';
import { useToast } from '../../../context/ToastProvider';
import { useSetSharedPickup } from '../../../hooks/usePlaces';

const MAX_LISTED_NAMES = 3;

/** Chooses several riders, and then one pickup place for all of them. */
export default function SharedPickupSheets({ onClose }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const sharedPickup = useSetSharedPickup();
  const [riders, setRiders] = useState([]);
  const riderNames = riders.map((rider) => rider.name);

  async function savePickup(place) {
    const riderIds = riders.map((rider) => rider.id);
    const { addressChangedCount } = await sharedPickup.mutateAsync({ riderIds, place });
    const result = `Pickup set for ${formatCount(riders.length, 'rider')}`;
    const hasFutureStops = addressChangedCount > 0;
    showToast(hasFutureStops ? `${result}. Open each one to move their future stops.` : result);
    onClose();
    navigation.setParams({
      recordType: 'rider',
      filter: hasFutureStops ? 'address_changed' : undefined,
    });
  }

  return (
    <>
      <RiderSelectionSheet
        title="Shared pickup"
        subtitle="Choose the riders who wait at one place"
        maxCount={LIMITS.pageSize}
        limitMessage="Too many riders for one pickup"
        formatConfirmLabel={(count) =>
          count === 0 ? 'Choose riders' : `Set pickup for ${formatCount(count, 'rider')}`
        }
        onConfirm={setRiders}
        onClose={onClose}
      />
      {riders.length > 0 && (
        <PlaceEditorSheet
          title="Shared pickup"
          subtitle={`Replaces the pickup of ${formatList(riderNames, MAX_LISTED_NAMES)}`}
          place={null}
          isPinRequired
          onSave={savePickup}
          onClose={() => setRiders([])}
        />
      )}
    </>
  );
}
