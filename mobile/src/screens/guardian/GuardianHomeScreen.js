import { getFirstName, getLocalTime, isTrackableTrip, MINUTE_MS, sortBy } from '@ridebell/domain';
import PushPermissionCard from '../../components/alerts/PushPermissionCard';
import IconButton from '../../components/controls/IconButton';
import QueryStatus, { getVisibleData } from '../../components/feedback/QueryStatus';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useServices } from '../../context/ServicesProvider';
import { useSession } from '../../context/SessionProvider';
import { useNow } from '../../hooks/useClock';
import { useLinkedRiders } from '../../hooks/useRiderTrips';
import OwnLinkRequestCard from '../account/joining/OwnLinkRequestCard';
import RiderCard from './home/RiderCard';
import NoRidersState from './NoRidersState';

function getGreeting(localTime) {
  if (localTime < '12:00') return 'Good morning';
  return localTime < '18:00' ? 'Good afternoon' : 'Good evening';
}

function renderRiders(riders) {
  return sortBy(riders, (rider) => (isTrackableTrip(rider.nextTrip) ? 0 : 1)).map((rider) => (
    <RiderCard key={rider.id} rider={rider} />
  ));
}

export default function GuardianHomeScreen({ navigation }) {
  const { device } = useServices().adapters;
  const { user, linkRequests, refetchAccount } = useSession();
  const query = useLinkedRiders();
  const now = useNow(MINUTE_MS);
  const riders = getVisibleData(query)?.items;

  return (
    <Screen
      overline={getGreeting(getLocalTime(now, device.getTimeZone()))}
      title={getFirstName(user.displayName)}
      actions={
        <>
          <IconButton
            icon="person-add-outline"
            label="Link another rider"
            onPress={() => navigation.navigate('LinkOrganization')}
          />
          <IconButton
            icon="person-outline"
            label="Account"
            tone="neutral"
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
    >
      <ScrollContent onRefresh={() => Promise.all([query.refetch(), refetchAccount()])}>
        <PushPermissionCard />
        <QueryStatus query={query} />
        {riders && renderRiders(riders)}
        {linkRequests.map((request) => (
          <OwnLinkRequestCard key={request.id} request={request} />
        ))}
        {riders?.length === 0 && <NoRidersState />}
      </ScrollContent>
    </Screen>
  );
}
