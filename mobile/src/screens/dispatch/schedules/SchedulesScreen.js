import Screen from '../../../components/layout/Screen';

export default function SchedulesScreen() {
  return <Screen title="Schedules" />;
}
