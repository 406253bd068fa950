import { formatEventLabel, formatEventRiders } from '../../../../utils/stopText';
import { getEventStyle } from '../eventStyles';

export function formatActionLabel({ kind, events, targetEvents }) {
  if (kind === 'start_manifest') return 'Record Start';
  if (kind === 'cancel_stop') return 'Cancel ride';
  if (kind !== 'undo_event') return formatEventLabel(events[0]);
  const [target] = targetEvents;
  return target.kind === 'cancel_stop' ? 'Restore ride' : `Undo ${formatEventLabel(target)}`;
}

/** Returns the `ActionSheet` entry that starts a dispatch action. */
export function buildMenuItem(action, commands) {
  const label = formatActionLabel(action);
  return {
    ...getEventStyle(action.events[0]),
    label: action.events.length > 1 ? `${label} (${action.events.length})` : label,
    onPress: () => commands.startAction(action),
  };
}

/** Returns the dialog that confirms the cancellation of a ride, or an undo. */
export function buildActionDialog(manifest, action) {
  const label = formatActionLabel(action);
  const riderNames = formatEventRiders(manifest, action.targetEvents ?? action.events);
  const isCancellation = action.kind === 'cancel_stop';
  return {
    icon: getEventStyle(action).icon,
    title: riderNames ? `${label} for ${riderNames}?` : `${label}?`,
    message: isCancellation
      ? 'This cancels the pickup and its drop-off. The driver and linked guardians are alerted.'
      : 'The driver and linked guardians get a correction. Both steps stay in the event log.',
    confirmLabel: label,
    cancelLabel: 'Keep as is',
    isDestructive: isCancellation,
  };
}
