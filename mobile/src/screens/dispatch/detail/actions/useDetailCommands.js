import { useNavigation } from '@react-navigation/native';
import { findRideByStopId, formatManifestName } from '@ridebell/domain';
import { useOrganization } from '../../../../context/SessionProvider';
import { getCurrentInstant } from '../../../../hooks/useClock';
import { useSendDispatchEvents } from '../../../../hooks/useManifestDetail';
import { useRunAction } from '../../../../hooks/useRunAction';
import { useDeleteDraft } from '../../../../hooks/useSavePlan';
import { useManifestDocument } from '../print/useManifestDocument';
import { buildActionDialog } from './actionText';

// These are dispatch's own decisions, which take effect now. Other events are a driver's report.
const DECISION_KINDS = ['cancel_stop', 'undo_event'];

/** Returns what the controls of Manifest Detail do. `setSheet` takes the props of `DetailSheet`. */
export function useDetailCommands(manifest, setSheet) {
  const navigation = useNavigation();
  const organization = useOrganization();
  const runAction = useRunAction();
  const eventSending = useSendDispatchEvents(manifest.id);
  const draftDeletion = useDeleteDraft();
  const documentCommands = useManifestDocument(manifest);

  const openSheet = (name, sheetProps) => setSheet({ name, ...sheetProps });
  const openEditor = (params) => navigation.push('ManifestEditor', params);

  function sendDecision({ events }) {
    const at = getCurrentInstant();
    return eventSending.mutateAsync(events.map((event) => ({ ...event, at })));
  }

  function confirmDecision(action) {
    runAction(() => sendDecision(action), {
      confirmation: buildActionDialog(manifest, action),
      successMessage: action.kind === 'cancel_stop' ? 'Ride cancelled' : 'Step undone',
    });
  }

  // The socket event of the deletion can unmount the caller first, which drops `mutate` callbacks.
  async function deleteDraftAndLeave() {
    await draftDeletion.mutateAsync(manifest.id);
    if (navigation.isFocused()) navigation.goBack();
  }

  function startAction(action) {
    if (DECISION_KINDS.includes(action.kind)) confirmDecision(action);
    else openSheet('reportedEvent', { action });
  }

  return {
    ...documentCommands,
    openSheet,
    openEditor,
    startAction,
    selectStops: (stops) => openSheet('stop', { stopIds: stops.map((stop) => stop.id) }),
    openRider: (riderId) => navigation.push('RiderDetail', { riderId }),
    openSchedule: () => navigation.push('ScheduleDetail', { scheduleId: manifest.scheduleId }),

    editManifest() {
      if (manifest.scheduleId) openSheet('editScope');
      else openEditor({ manifestId: manifest.id });
    },

    checkOutRiders(pickups) {
      const events = pickups.map((pickup) => {
        const { dropoff } = findRideByStopId(manifest, pickup.id);
        // The riders of a cancelled manifest may have left anywhere, so no dropoff is claimed.
        const stop = manifest.status === 'cancelled' ? pickup : (dropoff ?? pickup);
        return { kind: 'check_out', stopId: stop.id };
      });
      startAction({ kind: 'check_out', events });
    },

    deleteDraft() {
      const confirmation = {
        icon: 'trash',
        title: `Delete ${formatManifestName(manifest, organization)}?`,
        message: "This draft and its stops are removed. This can't be undone.",
        confirmLabel: 'Delete draft',
        isDestructive: true,
      };
      runAction(deleteDraftAndLeave, { confirmation, successMessage: 'Draft deleted' });
    },
  };
}
