const EVENT_STYLES = {
  start_manifest: { icon: 'play', tone: 'success' },
  arrive: { icon: 'location', tone: 'info' },
  check_in: { icon: 'log-in', tone: 'success' },
  check_out: { icon: 'log-out', tone: 'success' },
  no_show: { icon: 'person-remove', tone: 'danger' },
  cancel_stop: { icon: 'close-circle', tone: 'danger' },
  undo_event: { icon: 'arrow-undo', tone: 'accent' },
  group_status: { icon: 'flag', tone: 'accent' },
  cancel_manifest: { icon: 'close-circle', tone: 'danger' },
};

const GROUP_STATUS_STYLES = {
  in_transit: { icon: 'bus', tone: 'success' },
  arrived_pickup: { icon: 'location', tone: 'info' },
  arrived_dropoff: { icon: 'flag', tone: 'info' },
  delayed: { icon: 'time', tone: 'accent' },
  cancelled: EVENT_STYLES.cancel_manifest,
  completed: { icon: 'checkmark-circle', tone: 'success' },
  other: { icon: 'chatbubble', tone: 'accent' },
};

/** Returns an event's `{ icon, tone }`. */
export function getEventStyle({ kind, groupStatus }) {
  return GROUP_STATUS_STYLES[groupStatus] ?? EVENT_STYLES[kind];
}
