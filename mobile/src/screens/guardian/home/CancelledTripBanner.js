import { useNavigation } from '@react-navigation/native';
import { findUndoableCancellation, getTripPhase } from '@ridebell/domain';
import Banner from '../../../components/feedback/Banner';
import { useRideActions } from '../notRiding/useRideActions';
import { formatDayAndTime } from '../tripText';

export default function CancelledTripBanner({ rider, trip, now }) {
  const navigation = useNavigation();
  const { restoreTrip, busyTripId } = useRideActions(rider);
  const time = formatDayAndTime(trip.pickupAt, now, rider.organization);
  const isNotRiding = getTripPhase(trip) === 'not_riding';
  const cancellation = findUndoableCancellation(trip, rider.role);

  const undoAction = {
    label: 'Undo',
    disabled: busyTripId === trip.id,
    onPress: () => restoreTrip(trip),
  };
  // For an absence, "Undo" would restore one trip and seem to restore all of its days.
  const changeAction = {
    label: 'Change',
    onPress: () => navigation.navigate('RiderTrips', { riderId: rider.id }),
  };
  return (
    <Banner
      icon="close-circle"
      tone={isNotRiding ? 'neutral' : 'danger'}
      title={isNotRiding ? `Not riding ${time}` : `The trip ${time} is cancelled`}
      message={trip.cancellationNote}
      action={cancellation && (cancellation.absenceId ? changeAction : undoAction)}
    />
  );
}
