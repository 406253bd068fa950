import Screen from '../../../components/layout/Screen';

export default function SettingsScreen() {
  return <Screen title="Settings" />;
}
