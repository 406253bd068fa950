import Screen from '../../components/layout/Screen';

export default function AlertSettingsScreen() {
  return <Screen title="Alert settings" />;
}
