import Screen from '../../components/layout/Screen';

export default function GuardianHomeScreen() {
  return <Screen title="Home" />;
}
