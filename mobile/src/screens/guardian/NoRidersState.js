import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/feedback/EmptyState';

export default function NoRidersState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="people"
      title="No linked riders; ask your provider to approve"
      action={{
        label: 'Enter an invite code',
        onPress: () => navigation.navigate('LinkOrganization'),
      }}
    />
  );
}
