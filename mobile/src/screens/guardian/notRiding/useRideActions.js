import { findUndoableCancellation, LINKED_ROLES } from '@ridebell/domain';
import { getCurrentInstant } from '../../../hooks/useClock';
import { useSendRideEvent } from '../../../hooks/useRiderTrips';
import { useRunAction } from '../../../hooks/useRunAction';
import { formatPossessive } from '../../../utils/riderText';
import { formatDayAndTime } from '../tripText';

function createFinalCancellationConfirmation(trip, organization) {
  return {
    title: `${trip.vehicleLabel} is already on its way`,
    message: `The driver will skip this pickup. Only ${organization.name} can undo that.`,
    confirmLabel: 'Cancel the pickup',
    cancelLabel: 'Keep the pickup',
    isDestructive: true,
  };
}

/** Returns `{ cancelTrip, restoreTrip, busyTripId }`. Each action shows its result as a toast. */
export function useRideActions(rider) {
  const runAction = useRunAction();
  const mutation = useSendRideEvent();

  // A trip's id is the id of its pickup.
  function sendEvent(trip, event) {
    return mutation.mutateAsync({ ...event, manifestId: trip.manifestId, stopId: trip.id });
  }

  function formatPickup(trip) {
    const time = formatDayAndTime(trip.pickupAt, getCurrentInstant(), rider.organization);
    return `${formatPossessive(rider)} pickup ${time}`;
  }

  return {
    busyTripId: mutation.isPending ? mutation.variables.stopId : null,

    cancelTrip(trip) {
      const isFinal = trip.status === 'in_progress' && LINKED_ROLES.includes(rider.role);
      return runAction(() => sendEvent(trip, { kind: 'cancel_stop' }), {
        confirmation: isFinal && createFinalCancellationConfirmation(trip, rider.organization),
        successMessage: `${formatPickup(trip)} is cancelled`,
      });
    },

    restoreTrip(trip) {
      const targetEventId = findUndoableCancellation(trip, rider.role).id;
      return runAction(() => sendEvent(trip, { kind: 'undo_event', targetEventId }), {
        successMessage: `${formatPickup(trip)} is back on`,
      });
    },
  };
}
