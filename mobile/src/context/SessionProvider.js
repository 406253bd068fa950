import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo, useState } from 'react';
import { useStore } from '../hooks/useStore';
import { useStoredValue } from '../hooks/useStoredValue';
import { PERSISTED_QUERY_OPTIONS, QUERY_SCOPES } from '../services/queryClient';
import { useServices } from './ServicesProvider';

const SessionContext = createContext(null);

/**
 * Returns `{ status, isExpired, user, memberships, linkRequests, membership, selectMembership,
 * passwordPrompt, setPasswordPrompt, accountError, refetchAccount }`. `membership` is the active one
 * that the user has chosen to act in. `passwordPrompt` is the reason to offer a new password after
 * a sign-in: 'forgotten', 'revoked' or null.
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
  const { status, userId, isExpired = false } = useStore(sessionStore);
  const [passwordPrompt, setPasswordPrompt] = useState(null);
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
      isExpired,
      passwordPrompt,
      setPasswordPrompt,
      accountError: blockingError,
      refetchAccount,
    }),
    [
      account,
      blockingError,
      chosenMembershipId,
      isExpired,
      passwordPrompt,
      refetchAccount,
      selectMembership,
      status,
    ],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}
