import { isLivePosition } from '@ridebell/domain';
import { useRef } from 'react';
import { useConfirmation } from '../../context/ConfirmationProvider';
import { useServices } from '../../context/ServicesProvider';
import { useOrganization } from '../../context/SessionProvider';
import { useToast } from '../../context/ToastProvider';
import { getCurrentInstant } from '../../hooks/useClock';
import { useStartSharing } from '../../hooks/useLocationSharing';
import { applyDriverEvents } from '../../services/driver/runs';
import { listConfirmationDialogs } from './confirmations';

/**
 * Returns `recordEvents(eventFields)`, which adds the time and position, asks for any confirmation,
 * queues the events and shows a failure. It resolves to whether they were queued.
 */
export function useRecordEvents(manifest) {
  const { adapters, eventQueue, positionPublisher } = useServices();
  const organization = useOrganization();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const startSharing = useStartSharing();
  const isWritingRef = useRef(false);

  function completeEvents(eventFields) {
    const at = getCurrentInstant();
    const { position } = positionPublisher.trackStore.getState();
    const point = isLivePosition(position, at) ? { lat: position.lat, lng: position.lng } : {};
    return eventFields.map((fields) => ({ ...fields, ...point, at }));
  }

  async function confirmEvents(events) {
    const { manifest: nextManifest, rejection } = applyDriverEvents(manifest, events);
    if (rejection) throw new Error(rejection.message);
    for (const dialog of listConfirmationDialogs({
      manifest,
      nextManifest,
      events,
      organization,
    })) {
      adapters.device.playHapticFeedback('warning');
      if (!(await requestConfirmation(dialog))) return false;
    }
    return true;
  }

  async function queueEvents(events) {
    isWritingRef.current = true;
    await eventQueue.recordEvents(manifest.id, events);
    adapters.device.playHapticFeedback('success');
    // Any event resumes its manifest, but only Start interrupts the driver to ask for permission.
    if (events[0].kind === 'start_manifest') startSharing(manifest.id);
    else if (manifest.status !== 'cancelled')
      await positionPublisher.shareWithManifest(manifest.id);
  }

  return async function recordEvents(eventFields) {
    if (isWritingRef.current) return false;
    try {
      const events = completeEvents(eventFields);
      if (!(await confirmEvents(events))) return false;
      await queueEvents(events);
      return true;
    } catch (error) {
      adapters.device.playHapticFeedback('warning');
      showToast(error.message, { tone: 'danger' });
      return false;
    } finally {
      isWritingRef.current = false;
    }
  };
}
