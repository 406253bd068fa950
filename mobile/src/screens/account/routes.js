import AccountScreen from './AccountScreen';

export const ACCOUNT_ROUTES = { Account: AccountScreen };
