import PillButton from '../../components/controls/PillButton';
import { useSignOut } from '../../hooks/useSignOut';

export default function SignOutButton() {
  const signOut = useSignOut();
  return (
    <PillButton label="Sign out" icon="log-out-outline" variant="secondary" onPress={signOut} />
  );
}
