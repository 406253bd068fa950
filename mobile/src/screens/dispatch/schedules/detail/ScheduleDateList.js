import { listScheduleCalendar } from '@ridebell/domain';
import { useMemo, useState } from 'react';
import ChipRow from '../../../../components/controls/ChipRow';
import FilterChip from '../../../../components/controls/FilterChip';
import EmptyState from '../../../../components/feedback/EmptyState';
import Column from '../../../../components/layout/Column';
import QueryList from '../../../../components/lists/QueryList';
import { useClosures } from '../../../../hooks/useClosures';
import { useScheduleManifests } from '../../../../hooks/useSchedules';
import ScheduleDateRow from './ScheduleDateRow';

const FILTERS = {
  upcoming: { label: 'Ahead', emptyTitle: 'No dates are left. Extend the schedule to add more.' },
  exceptions: { label: 'Exceptions', emptyTitle: 'Every date ahead follows the schedule' },
  past: { label: 'Past', emptyTitle: "This schedule hasn't run yet" },
};

function groupEntriesByFilter(entries, today) {
  const upcoming = entries.filter((entry) => entry.date >= today);
  return {
    upcoming,
    exceptions: upcoming.filter((entry) => entry.exception),
    past: entries.filter((entry) => entry.date < today).reverse(),
  };
}

export default function ScheduleDateList({ schedule, today, header }) {
  const [filter, setFilter] = useState('upcoming');
  const query = useScheduleManifests(schedule.id);
  const manifests = query.data;
  const closures = useClosures().data?.items;
  const entriesByFilter = useMemo(
    () =>
      groupEntriesByFilter(listScheduleCalendar(schedule, manifests ?? [], closures ?? []), today),
    [closures, manifests, schedule, today],
  );

  const filterChips = Object.entries(FILTERS).map(([value, { label }]) => (
    <FilterChip
      key={value}
      label={`${label} ${entriesByFilter[value].length}`}
      isSelected={value === filter}
      onPress={() => setFilter(value)}
    />
  ));

  return (
    <QueryList
      query={query}
      items={entriesByFilter[filter]}
      header={
        <Column gap="tinyGap">
          {header}
          {Boolean(manifests) && <ChipRow>{filterChips}</ChipRow>}
        </Column>
      }
      emptyState={<EmptyState icon="calendar" tone="neutral" title={FILTERS[filter].emptyTitle} />}
      renderRow={(entry) => <ScheduleDateRow entry={entry} today={today} />}
    />
  );
}
