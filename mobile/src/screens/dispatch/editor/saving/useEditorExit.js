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

  function finishEditing(message) {
    closeSheet();
    allowLeaving();
    showToast(message);
  }

  function openDetail(routeName, params, isEdit) {
    if (isEdit) navigation.popTo(routeName, params);
    else navigation.replace(routeName, params);
  }

  /** Deletes a draft that has become a schedule, and removes its screens from the stack. */
  function replaceDraft(draftId, scheduleId) {
    draftDeletion
      .mutateAsync(draftId)
      .catch(() => showToast('Schedule saved, but its draft is still there', { tone: 'danger' }));
    const routes = navigation
      .getState()
      .routes.filter(({ params }) => params?.manifestId !== draftId);
    navigation.reset({
      index: routes.length,
      routes: [...routes, { name: 'ScheduleDetail', params: { scheduleId } }],
    });
  }

  return {
    showManifest(manifest) {
      finishEditing(manifest.status === 'draft' ? 'Draft saved' : 'Manifest saved');
      openDetail('ManifestDetail', { manifestId: manifest.id }, Boolean(source.manifest));
    },

    showSchedule(schedule) {
      finishEditing(formatScheduleMessage(schedule));
      if (source.manifest) replaceDraft(source.manifest.id, schedule.id);
      else openDetail('ScheduleDetail', { scheduleId: schedule.id }, Boolean(source.schedule));
    },
  };
}
