import { ACCOUNT_ROUTES } from '../screens/account/routes';
import { ALERT_ROUTES } from '../screens/alerts/routes';
import {
  NAME_PROMPT_ROUTES,
  ONBOARDING_ROUTES,
  PASSWORD_PROMPT_ROUTES,
  SIGNED_OUT_ROUTES,
} from '../screens/auth/routes';
import { DETAIL_ROUTES } from '../screens/dispatch/detail/routes';
import { EDITOR_ROUTES } from '../screens/dispatch/editor/routes';
import { SCHEDULE_ROUTES } from '../screens/dispatch/schedules/routes';
import { SETTINGS_ROUTES } from '../screens/dispatch/settings/routes';
import { DRIVER_ROUTES } from '../screens/driver/routes';
import { GUARDIAN_ROUTES } from '../screens/guardian/routes';
import { RECORD_ROUTES } from '../screens/records/routes';
import DispatchTabs from './DispatchTabs';
import DriverTabs from './DriverTabs';
import GuardianTabs from './GuardianTabs';

const DISPATCH_STACK = {
  Tabs: DispatchTabs,
  ...DETAIL_ROUTES,
  ...EDITOR_ROUTES,
  ...SCHEDULE_ROUTES,
  ...RECORD_ROUTES,
  ...SETTINGS_ROUTES,
  ...GUARDIAN_ROUTES,
};
const DRIVER_STACK = { Tabs: DriverTabs, ...DRIVER_ROUTES };
const GUARDIAN_STACK = { Tabs: GuardianTabs, ...GUARDIAN_ROUTES };

const STACK_BY_ROLE = {
  admin: DISPATCH_STACK,
  dispatcher: DISPATCH_STACK,
  driver: DRIVER_STACK,
  guardian: GUARDIAN_STACK,
  rider: GUARDIAN_STACK,
};

/** Returns the screens by route name for a session. The first is the one that opens. */
export function selectRoutes({ status, user, membership, passwordPrompt }) {
  if (status === 'signed_out') return SIGNED_OUT_ROUTES;
  if (!user.displayName) return NAME_PROMPT_ROUTES;
  if (passwordPrompt) return PASSWORD_PROMPT_ROUTES;
  if (!membership) return { ...ONBOARDING_ROUTES, ...ACCOUNT_ROUTES };
  return { ...STACK_BY_ROLE[membership.role], ...ALERT_ROUTES, ...ACCOUNT_ROUTES };
}
