import { Switch } from 'react-native-paper';
import ListRow from '../display/ListRow';

export default function SwitchRow({ title, subtitle, leading, value, onChange }) {
  return (
    <ListRow
      leading={leading}
      title={title}
      subtitle={subtitle}
      trailing={<Switch accessibilityLabel={title} value={value} onValueChange={onChange} />}
    />
  );
}
