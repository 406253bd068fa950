import StaffScreen from './StaffScreen';

export const SETTINGS_ROUTES = { Staff: StaffScreen };
