import Screen from '../../components/layout/Screen';

export default function RecordsScreen() {
  return <Screen title="Records" />;
}
