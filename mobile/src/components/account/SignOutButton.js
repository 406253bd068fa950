import { useSignOut } from '../../hooks/useSignOut';
import PillButton from '../controls/PillButton';

export default function SignOutButton() {
  const signOut = useSignOut();
  return (
    <PillButton label="Sign out" icon="log-out-outline" variant="secondary" onPress={signOut} />
  );
}
