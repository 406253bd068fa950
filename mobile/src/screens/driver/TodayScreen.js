import Screen from '../../components/layout/Screen';

export default function TodayScreen() {
  return <Screen title="Today" />;
}
