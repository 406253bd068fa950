import { isTrackableTrip, sortBy } from '@ridebell/domain';
import EmptyState from '../../components/feedback/EmptyState';
import QueryStatus, { getVisibleData } from '../../components/feedback/QueryStatus';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import RiderChips from '../../components/riders/RiderChips';
import { useLinkedRiders } from '../../hooks/useRiderTrips';
import TripMap from './map/TripMap';
import NoRidersState from './NoRidersState';
import { describeUnavailableService } from './tripText';

const NO_TRIP_STATE = {
  icon: 'map',
  title: 'No upcoming trips',
  message: 'The vehicle appears here while a trip is in progress.',
};

function findDefaultRider(riders) {
  const bookedRiders = sortBy(
    riders.filter((rider) => rider.nextTrip),
    (rider) => rider.nextTrip.pickupAt,
  );
  return (
    bookedRiders.find((rider) => isTrackableTrip(rider.nextTrip)) ?? bookedRiders[0] ?? riders[0]
  );
}

function describeMissingTrip({ isServiceAvailable, organization }) {
  return isServiceAvailable ? NO_TRIP_STATE : describeUnavailableService(organization);
}

/** Route params: `{ riderId? }`. */
export default function GuardianMapScreen({ navigation, route }) {
  const query = useLinkedRiders();
  const data = getVisibleData(query);
  const riders = data?.items ?? [];
  const rider = riders.find(({ id }) => id === route.params?.riderId) ?? findDefaultRider(riders);

  const riderChips = riders.length > 1 && (
    <RiderChips
      riders={riders}
      selectedId={rider.id}
      onSelect={(riderId) => navigation.setParams({ riderId })}
    />
  );
  const queryStatus = <QueryStatus query={query} />;

  if (rider?.nextTrip) {
    return (
      <TripMap
        rider={rider}
        trip={rider.nextTrip}
        riderChips={riderChips}
        queryStatus={queryStatus}
      />
    );
  }
  return (
    <Screen title="Map">
      <ScrollContent onRefresh={query.refetch}>
        {riderChips}
        {queryStatus}
        {rider && <EmptyState tone="neutral" {...describeMissingTrip(rider)} />}
        {data && !rider && <NoRidersState />}
      </ScrollContent>
    </Screen>
  );
}
