import Screen from '../../../components/layout/Screen';

export default function StaffScreen() {
  return <Screen title="Staff" />;
}
