import { useIsFocused } from '@react-navigation/native';
import { indexById, LINKED_ROLES } from '@ridebell/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import { useSession } from '../../../context/SessionProvider';
import { useSwitchMembership } from '../../../hooks/useAccount';
import LinkRequestStatus from './LinkRequestStatus';

/** The link requests of a user who already has a role. An approval opens Home. */
export default function WaitingScreen({ navigation, route }) {
  const { linkRequests, membership, memberships } = useSession();
  const switchMembership = useSwitchMembership();
  const isFocused = useIsFocused();
  const previousRequestsRef = useRef(linkRequests);
  const withdrawnIdsRef = useRef([]);

  function openHome() {
    const linkedMembership = [membership, ...memberships].find(
      (candidate) => candidate?.status === 'active' && LINKED_ROLES.includes(candidate.role),
    );
    if (!linkedMembership) navigation.goBack();
    else if (linkedMembership === membership) navigation.popTo('Tabs', { screen: 'Home' });
    else switchMembership(linkedMembership.id);
  }

  // The account lists pending and declined requests, so an approved one leaves the list.
  const handleRequestsChange = useEffectEvent((requests) => {
    const requestById = indexById(requests);
    const removedRequests = previousRequestsRef.current.filter(({ id }) => !requestById.has(id));
    previousRequestsRef.current = requests;
    if (removedRequests.length === 0) return;
    if (removedRequests.some(({ id }) => !withdrawnIdsRef.current.includes(id))) openHome();
    else if (requests.length === 0) navigation.goBack();
  });

  useEffect(() => {
    if (isFocused) handleRequestsChange(linkRequests);
  }, [isFocused, linkRequests]);

  return (
    <Screen title="Your requests">
      {linkRequests.length === 0 ? (
        <EmptyState
          icon="checkmark-done"
          title="No requests are waiting"
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      ) : (
        <LinkRequestStatus
          inviteCode={route.params?.inviteCode}
          onWithdraw={(requestId) => withdrawnIdsRef.current.push(requestId)}
        />
      )}
    </Screen>
  );
}
