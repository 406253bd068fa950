import { classifySubstitutes, formatDateRange, LIMITS, RESERVING_STATUSES } from '@ridebell/domain';
import ResourceListSheet from '../../../../components/resources/ResourceListSheet';
import { useOrganization } from '../../../../context/SessionProvider';
import { useSpanAvailability } from '../../../../hooks/useResourceBookings';

/** Lists the other drivers or vehicles by whether they can take all of `manifests`. */
export default function SubstitutePickerSheet({ substitution, manifests, onChange, onClose }) {
  const { resourceType, originalId, substitute, startDate, endDate } = substitution;
  const organization = useOrganization();
  // The API limits the number of spans. The screen checks the chosen substitute against every trip.
  const checkedManifests = manifests
    .filter(({ status }) => RESERVING_STATUSES.includes(status))
    .slice(0, LIMITS.scheduleDays);
  const query = useSpanAvailability(
    checkedManifests[0]?.date ?? startDate,
    checkedManifests.map(({ spanStart, spanEnd }) => ({ spanStart, spanEnd })),
  );

  function listCandidates(availability) {
    const classifications = classifySubstitutes(checkedManifests, {
      ...availability,
      organization,
    });
    return classifications[`${resourceType}s`].filter(({ resource }) => resource.id !== originalId);
  }

  function chooseSubstitute(resource) {
    onClose();
    onChange(resource);
  }

  return (
    <ResourceListSheet
      title={`Substitute ${resourceType}`}
      subtitle={`Needed ${formatDateRange(startDate, endDate)}`}
      resourceType={resourceType}
      query={query}
      classifications={query.data ? listCandidates(query.data) : []}
      selectedId={substitute?.id}
      isFiltered
      onChoose={chooseSubstitute}
      onClose={onClose}
    />
  );
}
