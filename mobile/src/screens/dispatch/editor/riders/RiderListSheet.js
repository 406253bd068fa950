import { formatCount, LIMITS } from '@ridebell/domain';
import RiderSelectionSheet from '../../../../components/riders/RiderSelectionSheet';

function formatConfirmLabel(riderCount) {
  return riderCount > 0 ? `List ${formatCount(riderCount, 'rider')}` : 'List no riders';
}

export default function RiderListSheet({ editor: { plan, changePlan }, onClose }) {
  function setRiders(riders) {
    changePlan({ riders });
    onClose();
  }

  return (
    <RiderSelectionSheet
      title="Rider list"
      subtitle="These riders and their guardians can track the trip and get its alerts."
      initialRiders={plan.riders}
      maxCount={LIMITS.stopsPerManifest}
      limitMessage={`A group can list at most ${LIMITS.stopsPerManifest} riders`}
      formatConfirmLabel={formatConfirmLabel}
      onConfirm={setRiders}
      onClose={onClose}
    />
  );
}
