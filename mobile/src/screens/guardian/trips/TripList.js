import { useState } from 'react';
import PillButton from '../../../components/controls/PillButton';
import UnderlineTabs from '../../../components/controls/UnderlineTabs';
import TimeZoneNotice from '../../../components/display/TimeZoneNotice';
import EmptyState from '../../../components/feedback/EmptyState';
import { getVisibleData } from '../../../components/feedback/QueryStatus';
import QueryList from '../../../components/lists/QueryList';
import { useToday } from '../../../hooks/useClock';
import { useRiderTrips } from '../../../hooks/useRiderTrips';
import AbsenceList from '../notRiding/AbsenceList';
import AbsenceSheet from '../notRiding/AbsenceSheet';
import { useRideActions } from '../notRiding/useRideActions';
import TripActions from './TripActions';
import TripCard from './TripCard';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'History' },
];

const EMPTY_STATES = {
  upcoming: {
    icon: 'calendar',
    title: 'No upcoming trips',
    message: 'A trip appears here as soon as it is booked.',
  },
  past: {
    icon: 'time',
    title: 'No past trips',
    message: 'Finished trips appear here with their recorded times.',
  },
};

export default function TripList({ rider, initialPeriod = 'upcoming', highlightedManifestId }) {
  const { organization } = rider;
  const [period, setPeriod] = useState(initialPeriod);
  const [isAbsenceSheetOpen, setIsAbsenceSheetOpen] = useState(false);
  const query = useRiderTrips(rider.id, period);
  const rideActions = useRideActions(rider);
  const today = useToday(organization.timeZone);
  const isUpcoming = period === 'upcoming';

  const header = (
    <>
      {isUpcoming && (
        <PillButton
          label="Add days not riding"
          icon="calendar-outline"
          variant="secondary"
          size="small"
          onPress={() => setIsAbsenceSheetOpen(true)}
        />
      )}
      {isUpcoming && <AbsenceList rider={rider} />}
      <TimeZoneNotice timeZone={organization.timeZone} />
    </>
  );

  return (
    <>
      <UnderlineTabs options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <QueryList
        key={period}
        query={query}
        header={getVisibleData(query) && header}
        emptyState={<EmptyState tone="neutral" {...EMPTY_STATES[period]} />}
        renderRow={(trip) => (
          <TripCard
            trip={trip}
            organization={organization}
            today={today}
            isPast={!isUpcoming}
            isHighlighted={trip.manifestId === highlightedManifestId}
          >
            {isUpcoming && <TripActions rider={rider} trip={trip} rideActions={rideActions} />}
          </TripCard>
        )}
      />
      {isAbsenceSheetOpen && (
        <AbsenceSheet rider={rider} onClose={() => setIsAbsenceSheetOpen(false)} />
      )}
    </>
  );
}
