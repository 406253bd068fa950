import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from '../hooks/useStore';
import { useStoredValue } from '../hooks/useStoredValue';
import { PERSISTED_QUERY_OPTIONS, QUERY_SCOPES } from '../services/queryClient';
import { useServices } from './ServicesProvider';

const SessionContext = createContext(null);

/**
 * Returns `{ status, user, memberships, linkRequests, membership, selectMembership, accountError,
 * refetchAccount }`. `membership` is the active one that the user has chosen to act in.
 */
export function useSession() {
  return useContext(SessionContext);
}

/** Returns the organization of the chosen membership. */
export function useOrganization() {
  return useSession().membership.organization;
}

function findChosenMembership(memberships, chosenId) {
  const activeMemberships = memberships.filter((membership) => membership.status === 'active');
  return (
    activeMemberships.find((membership) => membership.id === chosenId) ??
    activeMemberships[0] ??
    null
  );
}

export default function SessionProvider({ children }) {
  const { api, sessionStore } = useServices();
  const { status, userId } = useStore(sessionStore);
  const [chosenMembershipId, selectMembership] = useStoredValue('ridebell.membershipId');
  const {
    data: account,
    error: accountError,
    refetch: refetchAccount,
  } = useQuery({
    queryKey: [QUERY_SCOPES.account, userId],
    queryFn: api.account.getAccount,
    enabled: status === 'signed_in',
    ...PERSISTED_QUERY_OPTIONS,
  });
  const blockingError = account ? null : accountError;

  const session = useMemo(
    () => ({
      ...account,
      status: chosenMembershipId === undefined ? 'loading' : status,
      membership: findChosenMembership(account?.memberships ?? [], chosenMembershipId),
      selectMembership,
      accountError: blockingError,
      refetchAccount,
    }),
    [account, blockingError, chosenMembershipId, refetchAccount, selectMembership, status],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}
