import IconTile from './IconTile';
import ListRow from './ListRow';

/** A `ListRow` after an icon tile. The 'danger' tone marks an action, which has no chevron. */
export default function MenuRow({ icon, tone, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      {...(tone === 'danger' && { titleTone: tone, trailing: null })}
      {...rowProps}
    />
  );
}
