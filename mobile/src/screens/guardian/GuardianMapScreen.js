import Screen from '../../components/layout/Screen';

export default function GuardianMapScreen() {
  return <Screen title="Map" />;
}
