import { getFirstName } from '@ridebell/domain';
import { joinDetails } from '../../utils/text';
import ChipRow from '../controls/ChipRow';
import FilterChip from '../controls/FilterChip';

// One child has a rider record at each of their providers.
function formatRiderLabel(rider, riders) {
  const firstName = getFirstName(rider.name);
  const otherNames = riders.filter((other) => other !== rider).map((other) => other.name);
  if (otherNames.includes(rider.name)) return joinDetails([firstName, rider.organization.name]);
  return otherNames.map(getFirstName).includes(firstName) ? rider.name : firstName;
}

/** A choice among the user's linked riders. */
export default function RiderChips({ riders, selectedId, onSelect }) {
  return (
    <ChipRow>
      {riders.map((rider) => (
        <FilterChip
          key={rider.id}
          label={formatRiderLabel(rider, riders)}
          isSelected={rider.id === selectedId}
          onPress={() => onSelect(rider.id)}
        />
      ))}
    </ChipRow>
  );
}
