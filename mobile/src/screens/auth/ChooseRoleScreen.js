import Screen from '../../components/layout/Screen';

export default function ChooseRoleScreen() {
  return <Screen title="Welcome" />;
}
