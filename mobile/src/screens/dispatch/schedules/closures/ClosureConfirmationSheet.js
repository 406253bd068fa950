import { formatCount, formatDateRange } from '@ridebell/domain';
import AppText from '../../../../components/display/AppText';
import SubmitButton from '../../../../components/forms/SubmitButton';
import ItemList from '../../../../components/lists/ItemList';
import ManifestSummaryRow from '../../../../components/manifests/ManifestSummaryRow';
import ModalSheet from '../../../../components/sheets/ModalSheet';

/** Lists `manifests`, the first of the `manifestCount` that closing `range` cancels. */
export default function ClosureConfirmationSheet({
  form,
  range,
  manifests,
  manifestCount,
  onClose,
}) {
  const tripsText = formatCount(manifestCount, 'trip');
  const unlistedCount = manifestCount - manifests.length;
  return (
    <ModalSheet
      title={`Cancel ${tripsText}?`}
      subtitle={`Closing ${formatDateRange(range.startDate, range.endDate)} alerts their drivers, guardians and riders. Reopening restores the trips.`}
      footer={<SubmitButton form={form} label={`Close and cancel ${tripsText}`} variant="danger" />}
      onClose={onClose}
    >
      <ItemList
        items={manifests}
        renderRow={(manifest) => <ManifestSummaryRow manifest={manifest} />}
        footer={
          unlistedCount > 0 ? (
            <AppText
              tone="neutral"
              isCentered
            >{`And ${formatCount(unlistedCount, 'more trip')}`}</AppText>
          ) : null
        }
      />
    </ModalSheet>
  );
}
