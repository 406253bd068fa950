import { DISPATCH_ROLES, LINKED_ROLES } from '@ridebell/domain';
import PushPermissionCard from '../../components/alerts/PushPermissionCard';
import AppText from '../../components/display/AppText';
import QueryContent from '../../components/feedback/QueryContent';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';
import { useSession } from '../../context/SessionProvider';
import { useAlertSettings } from '../../hooks/useAlertSettings';
import DispatchAlertSettings from './settings/DispatchAlertSettings';
import LinkedAlertSettings from './settings/LinkedAlertSettings';
import TestAlertCard from './settings/TestAlertCard';

/** The settings belong to the user, so there is a section for each of their roles. */
export default function AlertSettingsScreen() {
  const { memberships } = useSession();
  const { query, updateSettings } = useAlertSettings();
  const hasRole = (roles) =>
    memberships.some(({ role, status }) => status === 'active' && roles.includes(role));

  return (
    <Screen title="Alert settings">
      <ScrollContent>
        <PushPermissionCard isDismissible={false} />
        <TestAlertCard />
        <QueryContent query={query}>
          {(settings) => (
            <>
              {hasRole(LINKED_ROLES) && (
                <LinkedAlertSettings settings={settings} onChange={updateSettings} />
              )}
              {hasRole(DISPATCH_ROLES) && (
                <DispatchAlertSettings
                  settings={settings}
                  isAdmin={hasRole(['admin'])}
                  onChange={updateSettings}
                />
              )}
            </>
          )}
        </QueryContent>
        {hasRole(['driver']) && (
          <Section title="When you drive">
            <AppText tone="neutral">
              Cancelled pickups, changes to your trips, messages from dispatch and overdue reminders
              always notify you.
            </AppText>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}
