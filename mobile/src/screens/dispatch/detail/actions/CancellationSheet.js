import BulkCancellationSheet from '../../../../components/manifests/BulkCancellationSheet';
import { useToast } from '../../../../context/ToastProvider';
import { formatRiderNames, listOnboardPickups } from '../detailText';

export default function CancellationSheet({ manifest, onClose }) {
  const showToast = useToast();
  const pickups = listOnboardPickups(manifest);

  function finishCancellation() {
    onClose();
    showToast('Manifest cancelled');
  }

  return (
    <BulkCancellationSheet
      manifests={[manifest]}
      onboardNames={pickups.length > 0 ? formatRiderNames(pickups, Infinity) : undefined}
      onSuccess={finishCancellation}
      onClose={onClose}
    />
  );
}
