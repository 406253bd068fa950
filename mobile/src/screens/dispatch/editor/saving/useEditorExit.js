import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@ridebell/domain';
import { useToast } from '../../../../context/ToastProvider';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useDeleteDraft } from '../../../../hooks/useSavePlan';

function formatScheduleMessage({ draftDates }) {
  if (draftDates.length === 0) return 'Schedule saved';
  return `Schedule saved, with ${formatCount(draftDates.length, 'draft')} to finish`;
}

/** Guards unsaved edits, and returns the functions that leave for the saved result. */
export function useEditorExit({ source, plan, closeSheet }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const allowLeaving = useDiscardGuard(plan !== source.plan);
  const draftDeletion = useDeleteDraft();

  function leaveEditor(routeName, params, isEdit) {
    closeSheet();
    allowLeaving();
    if (isEdit) navigation.popTo(routeName, params);
    else navigation.replace(routeName, params);
  }

  function deleteReplacedDraft() {
    draftDeletion
      .mutateAsync(source.manifest.id)
      .catch(() => showToast('Schedule saved, but its draft is still there', { tone: 'danger' }));
  }

  return {
    showManifest(manifest) {
      showToast(manifest.status === 'draft' ? 'Draft saved' : 'Manifest saved');
      leaveEditor('ManifestDetail', { manifestId: manifest.id }, Boolean(source.manifest));
    },

    showSchedule(schedule) {
      if (source.manifest) deleteReplacedDraft();
      showToast(formatScheduleMessage(schedule));
      leaveEditor('ScheduleDetail', { scheduleId: schedule.id }, Boolean(source.schedule));
    },
  };
}
