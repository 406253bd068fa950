import { calculateSpan, classifyResources, formatTimeRange, sortStops } from '@ridebell/domain';
import { useMemo } from 'react';
import { useOrganization } from '../../context/SessionProvider';
import ResourceListSheet from './ResourceListSheet';

const TITLES = { driver: 'Driver', vehicle: 'Vehicle' };
const PENDING_QUERY = { data: undefined, error: null };

function formatNeededTime({ stops }, organization) {
  if (stops.length === 0) return 'Add stops to see who is free at their times';
  const { spanStart, spanEnd } = calculateSpan({ stops: sortStops(stops) });
  return `Needed ${formatTimeRange(spanStart, spanEnd, organization)}`;
}

/** Lists drivers or vehicles by whether they are available for `plan`, each with the reason. */
export default function ResourcePickerSheet({
  plan,
  resourceType,
  availabilityQuery,
  ...sheetProps
}) {
  const organization = useOrganization();
  // Placeholder data describes the plan's previous times.
  const query = availabilityQuery.isPlaceholderData ? PENDING_QUERY : availabilityQuery;
  const availability = query.data;
  const classifications = useMemo(() => {
    if (!availability) return [];
    return classifyResources(plan, { ...availability, organization })[`${resourceType}s`];
  }, [availability, organization, plan, resourceType]);

  return (
    <ResourceListSheet
      title={TITLES[resourceType]}
      subtitle={formatNeededTime(plan, organization)}
      resourceType={resourceType}
      query={query}
      classifications={classifications}
      selectedId={plan[resourceType]?.id}
      {...sheetProps}
    />
  );
}
