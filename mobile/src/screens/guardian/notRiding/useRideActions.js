import { findUndoableCancellation, LINKED_ROLES } from '@ridebell/domain';
import { useConfirmation } from '../../../context/ConfirmationProvider';
import { useToast } from '../../../context/ToastProvider';
import { getCurrentInstant } from '../../../hooks/useClock';
import { useSendRideEvent } from '../../../hooks/useRiderTrips';
import { formatDayAndTime, formatPossessive } from '../tripText';

/** Returns `{ cancelTrip, restoreTrip, busyTripId }`. Each action shows its result as a toast. */
export function useRideActions(rider) {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const mutation = useSendRideEvent();

  async function sendEvent(trip, event, resultText) {
    const time = formatDayAndTime(trip.pickupAt, getCurrentInstant(), rider.organization);
    try {
      // A trip's id is the id of its pickup.
      await mutation.mutateAsync({ ...event, manifestId: trip.manifestId, stopId: trip.id });
      showToast(`${formatPossessive(rider)} pickup ${time} ${resultText}`);
    } catch (error) {
      showToast(error.message, { tone: 'danger' });
    }
  }

  function confirmFinalCancellation(trip) {
    return requestConfirmation({
      title: `${trip.vehicleLabel} is already on its way`,
      message: `The driver will skip this pickup. Only ${rider.organization.name} can undo that.`,
      confirmLabel: 'Cancel the pickup',
      cancelLabel: 'Keep the pickup',
      isDestructive: true,
    });
  }

  return {
    busyTripId: mutation.isPending ? mutation.variables.stopId : null,

    async cancelTrip(trip) {
      const isFinal = trip.status === 'in_progress' && LINKED_ROLES.includes(rider.role);
      if (isFinal && !(await confirmFinalCancellation(trip))) return;
      await sendEvent(trip, { kind: 'cancel_stop' }, 'is cancelled');
    },

    async restoreTrip(trip) {
      const targetEventId = findUndoableCancellation(trip, rider.role).id;
      await sendEvent(trip, { kind: 'undo_event', targetEventId }, 'is back on');
    },
  };
}
