import OrganizationDetailsScreen from './OrganizationDetailsScreen';
import InviteStaffScreen from './staff/InviteStaffScreen';
import StaffScreen from './staff/StaffScreen';

export const SETTINGS_ROUTES = {
  OrganizationDetails: OrganizationDetailsScreen,
  Staff: StaffScreen,
  InviteStaff: InviteStaffScreen,
};
