import AccountScreen from './AccountScreen';
import AcceptInvitationScreen from './joining/AcceptInvitationScreen';
import CreateOrganizationScreen from './joining/CreateOrganizationScreen';
import LinkOrganizationScreen from './joining/LinkOrganizationScreen';
import WaitingScreen from './joining/WaitingScreen';

export const ACCOUNT_ROUTES = {
  Account: AccountScreen,
  AcceptInvitation: AcceptInvitationScreen,
  CreateOrganization: CreateOrganizationScreen,
  LinkOrganization: LinkOrganizationScreen,
  Waiting: WaitingScreen,
};
