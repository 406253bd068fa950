import { useIsFocused, useNavigation } from '@react-navigation/native';
import { calculateSpan, classifyResources, formatTimeRange, sortStops } from '@ridebell/domain';
import { useMemo, useState } from 'react';
import { useOrganization } from '../../context/SessionProvider';
import Section from '../layout/Section';
import QueryList from '../lists/QueryList';
import NoRecordsState from '../records/NoRecordsState';
import SearchSheet from '../sheets/SearchSheet';
import ResourceRow from './ResourceRow';
import { listResourceRows } from './resourceRows';

const TITLES = { driver: 'Driver', vehicle: 'Vehicle' };
const PENDING_QUERY = { data: undefined, error: null };

function formatNeededTime({ stops }, organization) {
  if (stops.length === 0) return 'Add stops to see who is free at their times';
  const { spanStart, spanEnd } = calculateSpan({ stops: sortStops(stops) });
  return `Needed ${formatTimeRange(spanStart, spanEnd, organization)}`;
}

function getRowType(row) {
  return row.resource ? 'resource' : 'heading';
}

/** Lists drivers or vehicles by whether they are available for `plan`, each with the reason. */
export default function ResourcePickerSheet({
  plan,
  resourceType,
  availabilityQuery,
  isDisabled = false,
  footer,
  onChoose,
  onClose,
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const organization = useOrganization();
  const [search, setSearch] = useState('');
  // Placeholder data describes the plan's previous times.
  const query = availabilityQuery.isPlaceholderData ? PENDING_QUERY : availabilityQuery;
  const availability = query.data;
  const rows = useMemo(() => {
    if (!availability) return [];
    const resources = classifyResources(plan, { ...availability, organization });
    return listResourceRows(resources[`${resourceType}s`], resourceType, search);
  }, [availability, organization, plan, resourceType, search]);

  function renderRow(row) {
    if (!row.resource) return <Section title={row.heading} />;
    return (
      <ResourceRow
        row={row}
        resourceType={resourceType}
        isSelected={row.id === plan[resourceType]?.id}
        disabled={isDisabled}
        onPress={() => onChoose(row.resource)}
      />
    );
  }

  // The sheet hides while the record editor is on top, and returns with the new record.
  if (!isFocused) return null;
  return (
    <SearchSheet
      title={TITLES[resourceType]}
      subtitle={formatNeededTime(plan, organization)}
      searchLabel={`Search ${resourceType}s`}
      onSearch={setSearch}
      footer={footer}
      onClose={onClose}
    >
      <QueryList
        query={query}
        items={rows}
        canRefresh={false}
        getItemType={getRowType}
        renderRow={renderRow}
        emptyState={
          <NoRecordsState
            recordType={resourceType}
            isFiltered={search !== ''}
            onAdd={() => navigation.navigate('RecordEditor', { recordType: resourceType })}
          />
        }
      />
    </SearchSheet>
  );
}
