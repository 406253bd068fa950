import Screen from '../../../components/layout/Screen';

export default function BoardScreen() {
  return <Screen title="Board" />;
}
