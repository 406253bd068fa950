import Card from '../layout/Card';
import Icon from './Icon';
import IconTile from './IconTile';
import ListRow from './ListRow';

/** A card that opens another screen. */
export default function ShortcutCard({ icon, tone, title, subtitle, onPress }) {
  return (
    <Card accessibilityLabel={title} accessibilityHint={subtitle} onPress={onPress}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        trailing={<Icon name="chevron-forward" tone="neutral" size={18} />}
      />
    </Card>
  );
}
