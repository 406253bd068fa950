import { useConfirmation } from '../../context/ConfirmationProvider';
import { useToast } from '../../context/ToastProvider';
import { useDeleteRecord } from '../../hooks/useRecords';
import { RECORD_TYPES } from '../../utils/recordTypes';

const CONSEQUENCES = {
  vehicle: 'Past manifests keep its name.',
  driver: 'Past manifests keep their name.',
  client: 'Its riders stay, without a client.',
  rider: 'Their guardians lose access. Past manifests keep their name.',
};

function isConfirmationRequired(error) {
  return error?.code === 'confirmation_required';
}

/** Deletes a record after a confirmation, and a rider's future stops after a second one. */
export function useRecordDeletion(recordType, record, onDeleted) {
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutateAsync, error, isPending, reset } = useDeleteRecord(recordType, record?.id);

  async function confirmAndDelete(dialogProps, params) {
    const dialog = { icon: 'trash', cancelLabel: 'Keep', isDestructive: true, ...dialogProps };
    if (!(await requestConfirmation(dialog))) return false;
    try {
      await mutateAsync(params);
      return true;
    } catch (refusal) {
      if (!isConfirmationRequired(refusal)) return false;
      return confirmAndDelete(
        {
          title: 'Remove their upcoming stops?',
          message: `${refusal.message} A trip with no other rider is cancelled.`,
          confirmLabel: 'Delete and remove stops',
        },
        { confirm: true },
      );
    }
  }

  async function deleteRecord() {
    const name = RECORD_TYPES[recordType].getTitle(record);
    const isDeleted = await confirmAndDelete({
      title: `Delete ${name}?`,
      message: CONSEQUENCES[recordType],
      confirmLabel: 'Delete',
    });
    if (!isDeleted) return;
    showToast(`${name} was deleted`);
    onDeleted();
  }

  return { deleteRecord, isPending, reset, error: isConfirmationRequired(error) ? null : error };
}
