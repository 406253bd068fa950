import { findUndoableCancellation, getTripPhase } from '@ridebell/domain';
import Banner from '../../../components/feedback/Banner';
import { useRideActions } from '../notRiding/useRideActions';
import { formatDayAndTime } from '../tripText';

export default function CancelledTripBanner({ rider, trip, now }) {
  const { restoreTrip, busyTripId } = useRideActions(rider);
  const time = formatDayAndTime(trip.pickupAt, now, rider.organization);
  const isNotRiding = getTripPhase(trip) === 'not_riding';
  const undoAction = {
    label: 'Undo',
    disabled: busyTripId === trip.id,
    onPress: () => restoreTrip(trip),
  };
  return (
    <Banner
      icon="close-circle"
      tone={isNotRiding ? 'neutral' : 'danger'}
      title={isNotRiding ? `Not riding ${time}` : `The trip ${time} is cancelled`}
      message={trip.cancellationNote}
      action={findUndoableCancellation(trip, rider.role) && undoAction}
    />
  );
}
