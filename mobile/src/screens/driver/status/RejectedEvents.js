import { formatManifestName, listRejectedRides } from '@ridebell/domain';
import { useOrganization } from '../../../context/SessionProvider';
import { useRejectionActions } from '../../../hooks/useEventQueue';
import RejectedEventsCard from './RejectedEventsCard';
import RejectedRideCard from './RejectedRideCard';

/** Shows what the server rejected of a run: first a question per cancelled ride, then the rest. */
export default function RejectedEvents({ run }) {
  const { manifest, rejectedEvents } = run;
  const organization = useOrganization();
  const { dismissEvents, restoreRide } = useRejectionActions(run.id);
  if (rejectedEvents.length === 0) return null;

  const [ride] = run.isRemoved ? [] : listRejectedRides(manifest, rejectedEvents);
  if (ride) {
    return (
      <RejectedRideCard
        key={ride.pickup.id}
        ride={ride}
        onConfirm={() => restoreRide(ride)}
        onDeny={() => dismissEvents(ride.events)}
      />
    );
  }
  return (
    <RejectedEventsCard
      manifest={manifest}
      manifestName={formatManifestName(manifest, organization)}
      events={rejectedEvents}
      onDismiss={() => dismissEvents(rejectedEvents)}
    />
  );
}
