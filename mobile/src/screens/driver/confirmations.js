import {
  formatDuration,
  formatList,
  formatPlace,
  formatTime,
  getMinutesBetween,
  listConfirmationReasons,
  STOP_TYPE_NOUNS,
} from '@ridebell/domain';
import { formatEventRiders } from '../../utils/stopText';

function buildEarlyStartDialog({ manifest, events, organization }) {
  const { firstStopAt } = manifest;
  const duration = formatDuration(getMinutesBetween(events[0].at, firstStopAt));
  return {
    icon: 'time',
    title: 'Start this trip early?',
    message: `The first stop is at ${formatTime(firstStopAt, organization)}, in ${duration}. Your location is shared from the moment you start.`,
    confirmLabel: 'Start now',
  };
}

function buildEarlyNoShowDialog({ manifest, events, organization }) {
  const stop = manifest.stops.find(({ id }) => id === events.at(-1).stopId);
  return {
    icon: 'time',
    title: `The pickup isn't until ${formatTime(stop.scheduledAt, organization)}`,
    message: `${formatEventRiders(manifest, events)} may still be on the way.`,
    confirmLabel: 'Mark no-show',
    cancelLabel: 'Keep waiting',
    isDestructive: true,
  };
}

function buildRestorationDialog() {
  return {
    icon: 'arrow-undo',
    title: 'Restore a cancelled ride?',
    message: 'Dispatch or a guardian cancelled it. They are told that it is on again.',
    confirmLabel: 'Restore ride',
  };
}

function buildCompletionDialog({ nextManifest }) {
  const unservedStops = nextManifest.stops
    .filter((stop) => stop.state === 'pending')
    .map(({ type, place }) => `the ${STOP_TYPE_NOUNS[type]} at ${formatPlace(place)}`);
  const warning = unservedStops.length > 0 ? `Not served yet: ${formatList(unservedStops)}. ` : '';
  return {
    icon: 'eye',
    title: 'Check that nobody is left in the vehicle',
    message: `${warning}Look at every seat. This ends the trip and stops location sharing.`,
    confirmLabel: 'Finish trip',
    cancelLabel: 'Not yet',
  };
}

const DIALOG_BUILDERS = {
  early_start: buildEarlyStartDialog,
  early_no_show: buildEarlyNoShowDialog,
  ride_restoration: buildRestorationDialog,
  completion: buildCompletionDialog,
};

/** Lists the dialogs to confirm before the `events` that turn `manifest` into `nextManifest`. */
export function listConfirmationDialogs(action) {
  const reasons = listConfirmationReasons(action.manifest, action.events, action.nextManifest);
  return reasons.map((reason) => DIALOG_BUILDERS[reason](action));
}
