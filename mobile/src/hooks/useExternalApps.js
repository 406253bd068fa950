import { useServices } from '../context/ServicesProvider';
import { useToast } from '../context/ToastProvider';

/** Returns functions that open the phone's maps, dialer and settings, and show a failure. */
export function useExternalApps() {
  const { links } = useServices().adapters;
  const showToast = useToast();
  const showFailure = (message) => showToast(message, { tone: 'danger' });
  return {
    openNavigation: (place) =>
      links.openNavigation(place).catch(() => showFailure('This phone has no maps app.')),
    callPhone: (number) =>
      links.callPhone(number).catch(() => showFailure(`This device can't call ${number}.`)),
    openSettings: () =>
      links.openSettings().catch(() => showFailure("Open your phone's Settings, then Ridebell.")),
  };
}
