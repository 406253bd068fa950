import EmptyState from '../../components/feedback/EmptyState';
import QueryStatus, { getVisibleData } from '../../components/feedback/QueryStatus';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useViewedRider } from '../../hooks/useRiderTrips';
import { formatPossessive } from '../../utils/riderText';
import TripList from './trips/TripList';

/** Route params: `{ riderId, period?, manifestId? }`. The trips of `manifestId` are outlined. */
export default function RiderTripsScreen({ route }) {
  const { riderId, period, manifestId } = route.params;
  const query = useViewedRider(riderId);
  const rider = getVisibleData(query);

  if (!rider) {
    return (
      <Screen title="Trips">
        <ScrollContent>
          <QueryStatus query={query} />
          {rider === null && (
            <EmptyState
              icon="lock-closed"
              tone="neutral"
              title="This rider is no longer linked to you"
              message="Ask your provider if this is a mistake."
            />
          )}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen overline={rider.organization.name} title={`${formatPossessive(rider)} trips`}>
      <TripList rider={rider} initialPeriod={period} highlightedManifestId={manifestId} />
    </Screen>
  );
}
