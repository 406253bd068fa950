import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useConfirmation } from '../../context/ConfirmationProvider';
import { useServices } from '../../context/ServicesProvider';
import { useSession } from '../../context/SessionProvider';
import { useSwitchMembership } from '../../hooks/useAccount';
import { useMarkAlertRead } from '../../hooks/useAlerts';
import { useFetchLinkedRiders } from '../../hooks/useRiderTrips';
import { useStore } from '../../hooks/useStore';
import {
  createTabRoute,
  findAlertMembership,
  selectLinkedRoute,
  selectStaffRoute,
} from './alertRoutes';

/** Marks each tapped alert as read and opens its screen. Call it from the root stack's Tabs screen. */
export function useAlertNavigation() {
  const navigation = useNavigation();
  const { tappedAlertStore } = useServices();
  const session = useSession();
  const switchMembership = useSwitchMembership();
  const requestConfirmation = useConfirmation();
  const markAlertRead = useMarkAlertRead();
  const fetchLinkedRiders = useFetchLinkedRiders();
  const tappedAlert = useStore(tappedAlertStore);

  function openRoute({ name, params }) {
    const topRoute = navigation.getState().routes.at(-1);
    const isOnTop =
      topRoute.name === name && JSON.stringify(topRoute.params) === JSON.stringify(params);
    if (name === 'Tabs') navigation.navigate(name, params, { pop: true });
    else if (!isOnTop) navigation.push(name, params);
  }

  function confirmSwitch({ organization }) {
    return requestConfirmation({
      title: 'Leave this screen?',
      message: `The alert is for another of your roles, at ${organization.name}. Anything unsaved here is discarded.`,
      confirmLabel: 'Open the alert',
      cancelLabel: 'Stay here',
    });
  }

  // A switch mounts a new navigator, which opens the alert that is still in the store.
  async function requestSwitch(membership) {
    if (navigation.isFocused() || (await confirmSwitch(membership))) {
      switchMembership(membership.id);
    } else {
      tappedAlertStore.setState(null);
    }
  }

  async function selectRoute(alert, membership) {
    if (!membership) return createTabRoute('Alerts');
    if (alert.recipientType !== 'linked') return selectStaffRoute(alert);
    return selectLinkedRoute(alert, await fetchLinkedRiders());
  }

  const openAlert = useEffectEvent(async (alert) => {
    const membership = findAlertMembership(alert, session);
    if (membership && membership.id !== session.membership.id) {
      await requestSwitch(membership);
      return;
    }
    tappedAlertStore.setState(null);
    if (!alert.readAt) markAlertRead(alert.id);
    openRoute(await selectRoute(alert, membership));
  });

  useEffect(() => {
    if (tappedAlert) openAlert(tappedAlert);
  }, [tappedAlert]);
}
