import ProfileCard from '../../../components/account/ProfileCard';
import SignOutButton from '../../../components/account/SignOutButton';
import MenuRow from '../../../components/display/MenuRow';
import Card from '../../../components/layout/Card';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import Section from '../../../components/layout/Section';
import { useOrganization, useSession } from '../../../context/SessionProvider';
import { useIsAdmin } from '../../../hooks/useIsAdmin';
import InviteCodeCard from './InviteCodeCard';
import SubscriptionCard from './SubscriptionCard';

const DISPATCH_MENU = [
  {
    routeName: 'Closures',
    icon: 'snow',
    title: 'Closure dates',
    subtitle: 'Holidays and snow days',
  },
  {
    routeName: 'Export',
    icon: 'download',
    title: 'Export',
    subtitle: 'Riders and the trip log, as CSV',
  },
];

const ADMIN_MENU = [
  { routeName: 'Staff', icon: 'people', title: 'Staff', subtitle: 'Roles and invitations' },
  {
    routeName: 'OrganizationDetails',
    icon: 'business',
    title: 'Details and formats',
    subtitle: 'Name, phone, clock and distance',
  },
  ...DISPATCH_MENU,
];

export default function SettingsScreen({ navigation }) {
  const { refetchAccount } = useSession();
  const organization = useOrganization();
  const isAdmin = useIsAdmin();

  return (
    <Screen overline={organization.name} title="Settings">
      <ScrollContent onRefresh={refetchAccount}>
        <ProfileCard
          label="Account"
          icon="chevron-forward"
          onPress={() => navigation.navigate('Account')}
        />
        <SubscriptionCard />
        {isAdmin && <InviteCodeCard />}
        <Section title="Organization">
          <Card>
            {(isAdmin ? ADMIN_MENU : DISPATCH_MENU).map(({ routeName, ...rowProps }) => (
              <MenuRow
                key={routeName}
                {...rowProps}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </Card>
        </Section>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
