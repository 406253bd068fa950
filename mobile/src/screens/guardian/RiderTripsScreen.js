import Screen from '../../components/layout/Screen';

export default function RiderTripsScreen() {
  return <Screen title="Trips" />;
}
