import { useNavigation } from '@react-navigation/native';
import PillButton from '../../components/controls/PillButton';

export default function TrackButton({ rider, trip, ...buttonProps }) {
  const navigation = useNavigation();
  const mapRoute = { screen: 'Map', params: { riderId: rider.id } };
  return (
    <PillButton
      label={`Track ${trip.vehicleLabel}`}
      onPress={() => navigation.navigate('Tabs', mapRoute, { pop: true })}
      {...buttonProps}
    />
  );
}
