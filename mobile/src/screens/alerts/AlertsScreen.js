import Screen from '../../components/layout/Screen';

export default function AlertsScreen() {
  return <Screen title="Alerts" />;
}
