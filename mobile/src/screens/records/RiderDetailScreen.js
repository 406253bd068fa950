import Screen from '../../components/layout/Screen';

export default function RiderDetailScreen() {
  return <Screen title="Rider" />;
}
