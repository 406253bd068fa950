import { getFirstName } from '@ridebell/domain';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import { useSession } from '../../context/SessionProvider';
import LinkRequestStatus from '../account/joining/LinkRequestStatus';
import RoleChoices from './RoleChoices';

/** The home of a user without a membership: the choice of role, or Waiting once they have asked for a link. */
export default function GetStartedScreen({ navigation, route }) {
  const { user, linkRequests } = useSession();
  return (
    <Screen
      overline="Welcome"
      title={getFirstName(user.displayName)}
      hasBackButton={false}
      actions={
        <IconButton
          icon="person-outline"
          label="Account"
          tone="neutral"
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      {linkRequests.length > 0 ? (
        <LinkRequestStatus inviteCode={route.params?.inviteCode} />
      ) : (
        <RoleChoices />
      )}
    </Screen>
  );
}
