import { useState } from 'react';
import ProfileCard from '../../components/account/ProfileCard';
import SignOutButton from '../../components/account/SignOutButton';
import MenuRow from '../../components/display/MenuRow';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';
import { useSession } from '../../context/SessionProvider';
import DeleteAccountButton from './DeleteAccountButton';
import LinkRequestBanner from './joining/LinkRequestBanner';
import MembershipSection from './MembershipSection';
import PasswordSheet from './PasswordSheet';
import ProfileSheet from './ProfileSheet';

/** The Account route, and the driver's Profile tab. */
export default function AccountScreen({ navigation, route }) {
  const { user, membership, refetchAccount } = useSession();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const passwordTitle = user.hasPassword ? 'Change password' : 'Set a password';

  return (
    <Screen title={route.name}>
      <ScrollContent onRefresh={refetchAccount}>
        <ProfileCard
          label="Edit profile"
          icon="create-outline"
          onPress={() => setOpenSheet('profile')}
        />
        <LinkRequestBanner />
        <Card>
          {Boolean(membership) && (
            <MenuRow
              icon="notifications"
              title="Alert settings"
              onPress={() => navigation.navigate('AlertSettings')}
            />
          )}
          <MenuRow icon="key" title={passwordTitle} onPress={() => setOpenSheet('password')} />
        </Card>
        {Boolean(membership) && <MembershipSection />}
        <Section title="Add a role">
          <Card>
            <MenuRow
              icon="link"
              title="Link a provider"
              onPress={() => navigation.navigate('LinkOrganization')}
            />
            <MenuRow
              icon="mail-open"
              title="I have a staff invitation"
              onPress={() => navigation.navigate('AcceptInvitation')}
            />
            <MenuRow
              icon="business"
              title="Create an organization"
              onPress={() => navigation.navigate('CreateOrganization')}
            />
          </Card>
        </Section>
        <SignOutButton />
        <DeleteAccountButton />
      </ScrollContent>
      {openSheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet title={passwordTitle} onClose={closeSheet} />}
    </Screen>
  );
}
