export const ORGANIZATION_TYPES = [
  'charter',
  'school_bus',
  'patient_transfer',
  'para_transit',
  'school_activity',
  'other',
];
export const SUBSCRIPTION_STATES = ['trial', 'active', 'past_due', 'ended'];
export const TIME_FORMATS = ['24h', '12h'];
export const DISTANCE_UNITS = ['km', 'mi'];

export const ADMIN_ROLES = ['admin'];
export const DISPATCH_ROLES = [...ADMIN_ROLES, 'dispatcher'];
export const STAFF_ROLES = [...DISPATCH_ROLES, 'driver'];
export const LINKED_ROLES = ['guardian', 'rider'];
export const ROLES = [...STAFF_ROLES, ...LINKED_ROLES];

export const MANIFEST_KINDS = ['individual', 'group'];
export const MANIFEST_STATUSES = ['draft', 'scheduled', 'in_progress', 'completed', 'cancelled'];
export const GROUP_STATUSES = [
  'in_transit',
  'arrived_pickup',
  'arrived_dropoff',
  'delayed',
  'cancelled',
  'completed',
  'other',
];
export const STOP_TYPES = ['pickup', 'dropoff'];
export const OPEN_STOP_STATES = ['pending', 'arrived'];
export const FINAL_STOP_STATES = ['done', 'no_show', 'cancelled'];

export const PUSH_PLATFORMS = ['ios', 'android'];
