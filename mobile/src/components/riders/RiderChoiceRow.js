import { hasCoordinates, listMissingDefaultPlaces, STOP_TYPE_NOUNS } from '@ridebell/domain';
import { RECORD_TYPES } from '../../utils/recordTypes';
import { joinDetails } from '../../utils/text';
import CheckRow from '../controls/CheckRow';
import Avatar from '../display/Avatar';

function findPlaceProblem(rider) {
  const missingNouns = listMissingDefaultPlaces(rider).map((type) => STOP_TYPE_NOUNS[type]);
  if (missingNouns.length > 0) return `No usual ${missingNouns.join(' or ')}`;
  const hasPins = hasCoordinates(rider.defaultPickup) && hasCoordinates(rider.defaultDropoff);
  return hasPins ? null : 'Needs a map pin';
}

function formatRiderDetails(rider) {
  return joinDetails([
    findPlaceProblem(rider),
    rider.usesWheelchair && 'Wheelchair',
    RECORD_TYPES.rider.getSubtitle(rider),
  ]);
}

export default function RiderChoiceRow({ rider, selection }) {
  const isLocked = selection.isLocked(rider);
  return (
    <CheckRow
      leading={<Avatar name={rider.name} tone={findPlaceProblem(rider) ? 'danger' : 'accent'} />}
      title={rider.name}
      subtitle={isLocked ? 'Already on this trip' : formatRiderDetails(rider)}
      isChecked={isLocked || selection.isSelected(rider)}
      disabled={isLocked}
      onPress={() => selection.toggleRider(rider)}
    />
  );
}
