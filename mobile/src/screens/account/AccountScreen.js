import Screen from '../../components/layout/Screen';

export default function AccountScreen() {
  return <Screen title="Account" />;
}
