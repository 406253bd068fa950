import { STAFF_ROLES } from '@ridebell/domain';

export const ROLE_STYLES = {
  admin: {
    label: 'Admin',
    icon: 'shield-checkmark',
    tone: 'accent',
    description: 'Dispatches, and manages staff, guardians and the subscription',
  },
  dispatcher: {
    label: 'Dispatcher',
    icon: 'headset',
    tone: 'info',
    description: 'Plans manifests, keeps records and watches the board',
  },
  driver: {
    label: 'Driver',
    icon: 'bus',
    tone: 'success',
    description: 'Sees and runs only their own manifests',
  },
  guardian: { label: 'Guardian', icon: 'people', tone: 'accent' },
  rider: { label: 'Rider', icon: 'person', tone: 'accent' },
};

export const STAFF_ROLE_OPTIONS = STAFF_ROLES.map((role) => ({
  value: role,
  ...ROLE_STYLES[role],
}));
