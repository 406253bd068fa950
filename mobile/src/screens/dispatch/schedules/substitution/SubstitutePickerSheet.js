import { classifySubstitutes, formatDateRange, LIMITS, RESERVING_STATUSES } from '@ridebell/domain';
import { useState } from 'react';
import EmptyState from '../../../../components/feedback/EmptyState';
import Section from '../../../../components/layout/Section';
import QueryList from '../../../../components/lists/QueryList';
import ResourceRow from '../../../../components/resources/ResourceRow';
import { listResourceRows } from '../../../../components/resources/resourceRows';
import SearchSheet from '../../../../components/sheets/SearchSheet';
import { useOrganization } from '../../../../context/SessionProvider';
import { useSpanAvailability } from '../../../../hooks/useResourceBookings';
import { RECORD_TYPES } from '../../../../utils/recordTypes';

/** Lists the other drivers or vehicles by whether they can take all of `manifests`. */
export default function SubstitutePickerSheet({ substitution, manifests, onChange, onClose }) {
  const { resourceType, originalId, substitute, startDate, endDate } = substitution;
  const organization = useOrganization();
  const [search, setSearch] = useState('');
  // The API limits the number of spans. The screen checks the chosen substitute against every trip.
  const checkedManifests = manifests
    .filter(({ status }) => RESERVING_STATUSES.includes(status))
    .slice(0, LIMITS.scheduleDays);
  const query = useSpanAvailability(
    checkedManifests[0]?.date ?? startDate,
    checkedManifests.map(({ spanStart, spanEnd }) => ({ spanStart, spanEnd })),
  );

  function listRows(availability) {
    const classifications = classifySubstitutes(checkedManifests, {
      ...availability,
      organization,
    });
    const candidates = classifications[`${resourceType}s`].filter(
      ({ resource }) => resource.id !== originalId,
    );
    return listResourceRows(candidates, resourceType, search);
  }

  function chooseSubstitute(resource) {
    onClose();
    onChange(resource);
  }

  function renderRow(row) {
    if (!row.resource) return <Section title={row.heading} />;
    return (
      <ResourceRow
        row={row}
        resourceType={resourceType}
        isSelected={row.id === substitute?.id}
        onPress={() => chooseSubstitute(row.resource)}
      />
    );
  }

  return (
    <SearchSheet
      title={`Substitute ${resourceType}`}
      subtitle={`Needed ${formatDateRange(startDate, endDate)}`}
      searchLabel={`Search ${resourceType}s`}
      onSearch={setSearch}
      onClose={onClose}
    >
      <QueryList
        query={query}
        items={query.data && listRows(query.data)}
        canRefresh={false}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon={RECORD_TYPES[resourceType].icon}
            tone="neutral"
            title={
              search ? `No ${resourceType} matches “${search}”` : `No other ${resourceType} yet`
            }
            message="Add one under Records."
          />
        }
      />
    </SearchSheet>
  );
}
