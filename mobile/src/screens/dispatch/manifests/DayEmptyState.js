import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@ridebell/domain';
import EmptyState from '../../../components/feedback/EmptyState';

export default function DayEmptyState({ date, today, search }) {
  const navigation = useNavigation();
  if (search !== '') {
    return (
      <EmptyState icon="search" tone="neutral" title={`Nothing on this date matches “${search}”`} />
    );
  }
  return (
    <EmptyState
      icon="calendar"
      title={`No trips scheduled ${date === today ? 'today' : `on ${formatDate(date)}`}`}
      action={
        date >= today && {
          label: 'Plan a trip',
          onPress: () => navigation.navigate('ManifestEditor', { date }),
        }
      }
    />
  );
}
