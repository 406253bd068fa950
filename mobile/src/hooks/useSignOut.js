import { formatCount } from '@ridebell/domain';
import { useServices } from '../context/ServicesProvider';
import { usePendingEventCount } from './useEventQueue';
import { useIsOnline } from './useIsOnline';
import { useRunAction } from './useRunAction';

const ONLINE_MESSAGE = 'This phone will stop getting your alerts.';
const OFFLINE_MESSAGE =
  "You're offline. Your alerts can reach this phone until Ridebell is opened with a connection.";

function createConfirmation(pendingEventCount, isOnline) {
  const alertMessage = isOnline ? ONLINE_MESSAGE : OFFLINE_MESSAGE;
  const common = { cancelLabel: 'Stay signed in', isDestructive: true };
  if (pendingEventCount === 0) {
    return { ...common, title: 'Sign out?', message: alertMessage, confirmLabel: 'Sign out' };
  }
  return {
    ...common,
    icon: 'cloud-offline',
    title: `${formatCount(pendingEventCount, 'trip update')} not sent yet`,
    message: `Dispatch and families won't see what you recorded until you sign in on this phone again.\n\n${alertMessage}`,
    confirmLabel: 'Sign out anyway',
  };
}

/** Returns a function that asks for confirmation, with a warning about unsent events, and signs out. */
export function useSignOut() {
  const { signOut } = useServices();
  const runAction = useRunAction();
  const confirmation = createConfirmation(usePendingEventCount(), useIsOnline());
  return () => runAction(signOut, { confirmation });
}
