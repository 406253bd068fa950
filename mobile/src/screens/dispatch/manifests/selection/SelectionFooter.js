import { isUnstartedManifest, LIMITS } from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../../components/controls/PillButton';
import FieldMessage from '../../../../components/forms/FieldMessage';
import Row from '../../../../components/layout/Row';
import BulkCancellationSheet from '../../../../components/manifests/BulkCancellationSheet';
import { useToast } from '../../../../context/ToastProvider';
import { useBackButton } from '../../../../hooks/useBackButton';
import BulkShiftSheet from './BulkShiftSheet';

function isShiftable(manifest) {
  return isUnstartedManifest(manifest) && manifest.stopCount > 0;
}

export default function SelectionFooter({ selection }) {
  const { selectedManifests, endSelection } = selection;
  const showToast = useToast();
  const [openSheet, setOpenSheet] = useState(null);
  const shiftableManifests = selectedManifests.filter(isShiftable);
  const isOverLimit = selectedManifests.length > LIMITS.pageSize;
  useBackButton(endSelection);

  const sheetProps = {
    onClose: () => setOpenSheet(null),
    onSuccess(message) {
      endSelection();
      showToast(message);
    },
  };

  return (
    <>
      {isOverLimit && (
        <FieldMessage
          error={`Change at most ${LIMITS.pageSize} trips at a time. Search to select fewer.`}
        />
      )}
      <Row>
        <PillButton
          label="Shift times"
          variant="secondary"
          fillsRow
          disabled={isOverLimit || shiftableManifests.length === 0}
          onPress={() => setOpenSheet('shift')}
        />
        <PillButton
          label="Cancel trips"
          variant="danger"
          fillsRow
          disabled={isOverLimit || selectedManifests.length === 0}
          onPress={() => setOpenSheet('cancellation')}
        />
      </Row>
      {openSheet === 'shift' && (
        <BulkShiftSheet
          initialManifests={shiftableManifests}
          skippedCount={selectedManifests.length - shiftableManifests.length}
          {...sheetProps}
        />
      )}
      {openSheet === 'cancellation' && (
        <BulkCancellationSheet manifests={selectedManifests} {...sheetProps} />
      )}
    </>
  );
}
