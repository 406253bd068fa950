import {
  convertToManifestInput,
  convertToScheduleInput,
  formatDate,
  isRepeatingPlan,
} from '@ridebell/domain';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useConfirmation } from '../../../../context/ConfirmationProvider';
import { useServices } from '../../../../context/ServicesProvider';
import { useSavePlan } from '../../../../hooks/useSavePlan';
import { useEditorExit } from './useEditorExit';

function findDraftConsequence({ source, plan }) {
  if (isRepeatingPlan(plan)) {
    return `A draft has one date, ${formatDate(plan.date)}, so you will have to set Repeats, excluded dates and each rider's weekdays again.`;
  }
  if (source.manifest?.status === 'scheduled') {
    return 'The driver and the riders are told that this trip is off, until you save it again.';
  }
  return null;
}

/** Saves the editor's plan as a manifest, a draft or a schedule, and handles each refusal. */
export function usePlanSaving(editor) {
  const { source, plan, validation, openSheet, closeSheet } = editor;
  const { timeZone } = editor.organization;
  const { device } = useServices().adapters;
  const requestConfirmation = useConfirmation();
  const { showManifest, showSchedule } = useEditorExit(editor);
  const mutation = useSavePlan(source, editor.creationId);
  const [version, setVersion] = useState((source.manifest ?? source.schedule)?.version);
  const lastRequest = mutation.variables;

  function handleSuccess(result, { resourceType, dryRun }) {
    if (resourceType === 'manifest') showManifest(result);
    else if (dryRun) openSheet('scheduleReview', { preview: result });
    else if (result.unchangedDates.length > 0) openSheet('unchangedDates', { schedule: result });
    else showSchedule(result);
  }

  function handleError(error) {
    if (error.code === 'stale_version') {
      openSheet('staleSave', { latestVersion: error.details.version });
      return;
    }
    closeSheet();
    // A conflict that is newer than the live check then gets its alternative too.
    editor.availabilityQuery.refetch();
  }

  function sendRequest(request) {
    mutation.mutate({ ...request, plan }, { onSuccess: handleSuccess, onError: handleError });
  }

  function saveManifest(status) {
    const input = { ...convertToManifestInput(plan, timeZone), status, version };
    sendRequest({ resourceType: 'manifest', input });
  }

  function saveSchedule({ dryRun, ...fields }) {
    const input = { ...convertToScheduleInput(plan, timeZone), ...fields, version };
    sendRequest({ resourceType: 'schedule', input, dryRun });
  }

  function refuseSave() {
    editor.markRefused();
    device.playHapticFeedback('warning');
    AccessibilityInfo.announceForAccessibility(`Not saved. ${validation.errors[0].message}`);
  }

  function savePlan() {
    if (validation.errors.length > 0) refuseSave();
    else if (isRepeatingPlan(plan)) saveSchedule({ dryRun: true });
    else saveManifest('scheduled');
  }

  async function keepDraft() {
    const message = findDraftConsequence(editor);
    const confirmation = { title: 'Keep it as a draft?', message, confirmLabel: 'Keep as draft' };
    if (!message || (await requestConfirmation(confirmation))) saveManifest('draft');
  }

  function overwriteVersion(latestVersion) {
    setVersion(latestVersion);
    sendRequest({ ...lastRequest, input: { ...lastRequest.input, version: latestVersion } });
  }

  return {
    isPending: mutation.isPending,
    pendingInput: mutation.isPending ? lastRequest.input : null,
    error: lastRequest?.plan === plan ? mutation.error : null,
    savePlan,
    keepDraft,
    saveSchedule,
    showSchedule,
    overwriteVersion,
    retryRequest: () => sendRequest(lastRequest),
  };
}
