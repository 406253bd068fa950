import { useConfirmation } from '../context/ConfirmationProvider';
import { useServices } from '../context/ServicesProvider';
import { useToast } from '../context/ToastProvider';
import { useStore } from './useStore';

const PERMISSION_EXPLANATION = {
  icon: 'navigate',
  title: 'Share your location on this trip',
  message:
    'Dispatch and your riders see where the vehicle is, also while your phone is locked. Sharing stops when the trip ends.',
  confirmLabel: 'Continue',
};

/** Returns `{ manifestId, status }`, as `createLocationUpdates` describes them. */
export function useSharingState() {
  return useStore(useServices().positionPublisher.sharingStore);
}

/** Returns this phone's `{ position, speeds }`. `position` is null while none is shared. */
export function useOwnTrack() {
  return useStore(useServices().positionPublisher.trackStore);
}

/** Returns `startSharing(manifestId)`, which explains and requests the permission if it is missing. */
export function useStartSharing() {
  const { adapters, positionPublisher } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  return async function startSharing(manifestId) {
    try {
      await positionPublisher.shareWithManifest(manifestId);
      if (positionPublisher.sharingStore.getState().status !== 'permission_needed') return;
      if (!(await requestConfirmation(PERMISSION_EXPLANATION))) return;
      await adapters.location.requestPermission();
      await positionPublisher.syncUpdates();
    } catch {
      showToast("Location sharing couldn't start.", { tone: 'danger' });
    }
  };
}
