/** The Android notification channel that the app creates and the server's pushes name. */
export const ALERT_CHANNEL_ID = 'trip-alerts';

export const APPROACH_THRESHOLD_OPTIONS = [2, 5, 10];
const DEFAULT_APPROACH_THRESHOLD_MINUTES = 5;

/** The kinds whose push a guardian or rider can mute, per rider. */
export const RIDER_MUTABLE_KINDS = [
  'start_manifest',
  'vehicle_approaching',
  'arrive',
  'check_in',
  'check_out',
  'stop_delayed',
  'group_status',
];

/** The kinds whose push an admin or dispatcher can mute. */
export const DISPATCH_MUTABLE_KINDS = [
  'no_show',
  'cancel_stop',
  'undo_event',
  'stop_delayed',
  'group_status',
  'link_requested',
];

/** The kinds that say where the vehicle is, and so lose their value within minutes. */
export const PROXIMITY_KINDS = ['vehicle_approaching', 'arrive'];

const DEFAULT_RIDER_ALERT_SETTINGS = {
  mutedKinds: ['start_manifest'],
  pushesAtDefaultDropoff: false,
};

export const DEFAULT_ALERT_SETTINGS = {
  approachThresholdMinutes: DEFAULT_APPROACH_THRESHOLD_MINUTES,
  dispatchMutedKinds: [],
  riders: {},
};

export function getRiderAlertSettings(alertSettings, riderId) {
  return alertSettings.riders[riderId] ?? DEFAULT_RIDER_ALERT_SETTINGS;
}

/** Applies a partial update. Riders that `update` does not name keep their settings. */
export function mergeAlertSettings(alertSettings, update) {
  return { ...alertSettings, ...update, riders: { ...alertSettings.riders, ...update.riders } };
}
