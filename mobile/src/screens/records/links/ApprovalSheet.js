import { formatCount } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import ItemList from '../../../components/lists/ItemList';
import ModalSheet from '../../../components/sheets/ModalSheet';
import { useToast } from '../../../context/ToastProvider';
import { useApproveLinkRequests } from '../../../hooks/useRiderLinks';
import ApprovalCard from './ApprovalCard';

/**
 * Shows who gets which riders, and then approves `approvals`, a list of `{ request, riders }`.
 * `onFailure` receives those that failed, each with its `error`.
 */
export default function ApprovalSheet({ approvals, onFailure, onClose }) {
  const showToast = useToast();
  const approval = useApproveLinkRequests();

  async function approveRequests() {
    const failures = await approval.mutateAsync(approvals);
    const approvedCount = approvals.length - failures.length;
    if (approvedCount > 0) showToast(`${formatCount(approvedCount, 'request')} approved`);
    if (failures.length > 0) onFailure(failures);
    else onClose();
  }

  return (
    <ModalSheet
      title="Give access?"
      subtitle="They will see the stops, alerts and live vehicle location of these riders."
      footer={
        <PillButton
          label={`Approve ${formatCount(approvals.length, 'request')}`}
          isBusy={approval.isPending}
          onPress={approveRequests}
        />
      }
      onClose={onClose}
    >
      <ItemList
        items={approvals}
        keyExtractor={({ request }) => request.id}
        renderRow={(item) => <ApprovalCard approval={item} />}
      />
    </ModalSheet>
  );
}
