const DEFAULT_STYLE = { icon: 'notifications', tone: 'accent' };

const STYLES_BY_KIND = {
  start_manifest: { icon: 'bus', tone: 'info' },
  vehicle_approaching: { icon: 'time', tone: 'accent' },
  arrive: { icon: 'location', tone: 'info' },
  check_in: { icon: 'checkmark-circle', tone: 'success' },
  check_out: { icon: 'flag', tone: 'success' },
  no_show: { icon: 'alert-circle', tone: 'danger' },
  cancel_stop: { icon: 'close-circle', tone: 'danger' },
  undo_event: { icon: 'arrow-undo', tone: 'info' },
  group_status: { icon: 'people', tone: 'info' },
  cancel_manifest: { icon: 'ban', tone: 'danger' },
  stop_delayed: { icon: 'hourglass', tone: 'accent' },
  trip_changed: { icon: 'calendar', tone: 'info' },
  announcement: { icon: 'megaphone', tone: 'accent' },
  start_overdue: { icon: 'alarm', tone: 'danger' },
  check_out_overdue: { icon: 'warning', tone: 'danger' },
  event_rejected: { icon: 'cloud-offline', tone: 'danger' },
  link_requested: { icon: 'person-add', tone: 'accent' },
  link_decided: { icon: 'link', tone: 'info' },
};

/** Returns the `{ icon, tone }` of an alert's IconTile. */
export function getAlertStyle(kind) {
  return STYLES_BY_KIND[kind] ?? DEFAULT_STYLE;
}
