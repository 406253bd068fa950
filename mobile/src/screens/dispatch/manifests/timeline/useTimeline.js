import { addMinutes, getDateSpan, listTimelineManifests, listTimelineRows } from '@ridebell/domain';
import { useMemo } from 'react';
import { getVisibleData } from '../../../../components/feedback/QueryStatus';
import { useOrganization } from '../../../../context/SessionProvider';
import { useSpanAvailability } from '../../../../hooks/useResourceBookings';
import { containsSearchText, filterManifests } from '../../../../utils/manifestText';
import { RECORD_TYPES } from '../../../../utils/recordTypes';

function isMatchingRow({ resource, lanes }, resourceType, search) {
  const title = resource && RECORD_TYPES[resourceType].getTitle(resource);
  return containsSearchText([title], search) || filterManifests(lanes.flat(), search).length > 0;
}

/**
 * Returns the `rows` that match `search`, which are undefined until they have loaded, and the
 * `statusQuery` whose loading or error state to show.
 */
export function useTimeline({ query, date, resourceType, search }) {
  const { timeZone } = useOrganization();
  // A manifest of an earlier date continues into this one if it conflicts with its first minute.
  const { spanStart } = getDateSpan(date, timeZone);
  const availabilityQuery = useSpanAvailability(date, [
    { spanStart, spanEnd: addMinutes(spanStart, 1) },
  ]);
  const dayManifests = getVisibleData(query);
  const availability = getVisibleData(availabilityQuery);

  const rows = useMemo(() => {
    if (!dayManifests || !availability) return undefined;
    const continuingManifests = Object.values(availability.conflicts[`${resourceType}s`])
      .map(({ firstConflict }) => firstConflict)
      .filter((manifest) => manifest && manifest.date < date);
    const manifests = listTimelineManifests(
      [...continuingManifests, ...dayManifests],
      date,
      timeZone,
    );
    const allRows = listTimelineRows(manifests, resourceType, availability[`${resourceType}s`]);
    return allRows.filter((row) => isMatchingRow(row, resourceType, search));
  }, [availability, date, dayManifests, resourceType, search, timeZone]);

  return { rows, statusQuery: query.isSuccess ? availabilityQuery : query };
}
