import { addRiderStops, formatCount, getDefaultStartAt, LIMITS } from '@ridebell/domain';
import RiderSelectionSheet from '../../../../components/riders/RiderSelectionSheet';
import { useServices } from '../../../../context/ServicesProvider';
import { getCurrentInstant } from '../../../../hooks/useClock';

const STOPS_PER_RIDER = 2;

function formatConfirmLabel(riderCount) {
  return riderCount > 0 ? `Add ${formatCount(riderCount, 'rider')}` : 'Choose riders';
}

export default function AddRidersSheet({ editor, onClose }) {
  const { plan, organization, changePlan, openSheet } = editor;
  const { createId } = useServices().adapters;

  function addRiders(riders) {
    const startAt = getDefaultStartAt(plan.date, getCurrentInstant(), organization.timeZone);
    changePlan({ stops: addRiderStops(plan.stops, riders, { startAt, createId }) });
    // The first riders have only provisional times, so the dispatcher is asked for the real one.
    if (plan.stops.length === 0) openSheet('suggestion');
    else onClose();
  }

  return (
    <RiderSelectionSheet
      title="Add riders"
      subtitle="Each gets their usual pickup and drop-off"
      lockedRiderIds={plan.stops.map((stop) => stop.riderId)}
      maxCount={Math.floor((LIMITS.stopsPerManifest - plan.stops.length) / STOPS_PER_RIDER)}
      limitMessage={`A manifest can have at most ${LIMITS.stopsPerManifest} stops`}
      formatConfirmLabel={formatConfirmLabel}
      onConfirm={addRiders}
      onClose={onClose}
    />
  );
}
