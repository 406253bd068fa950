import { canCancelTrip, findUndoableCancellation, isTrackableTrip } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import Row from '../../../components/layout/Row';
import TrackButton from '../TrackButton';

/** The buttons of an upcoming trip. `rideActions` is the result of `useRideActions`. */
export default function TripActions({ rider, trip, rideActions }) {
  const { cancelTrip, restoreTrip, busyTripId } = rideActions;
  // Map follows a linked rider's `nextTrip`. A rider record that dispatch opened has none.
  const canTrack = trip.id === rider.nextTrip?.id && isTrackableTrip(trip);
  const canCancel = canCancelTrip(trip);
  const canRestore = Boolean(findUndoableCancellation(trip, rider.role));
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    fillsRow: true,
    isBusy: busyTripId === trip.id,
  };

  if (!canTrack && !canCancel && !canRestore) return null;
  return (
    <Row gap="smallGap">
      {canTrack && <TrackButton rider={rider} trip={trip} size="small" fillsRow />}
      {canCancel && (
        <PillButton label="Not riding" onPress={() => cancelTrip(trip)} {...buttonProps} />
      )}
      {canRestore && (
        <PillButton label="Ride after all" onPress={() => restoreTrip(trip)} {...buttonProps} />
      )}
    </Row>
  );
}
