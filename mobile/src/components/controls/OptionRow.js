import Icon from '../display/Icon';
import ListRow from '../display/ListRow';

/** A `ListRow` that is one choice of a single selection. */
export default function OptionRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      accessibilityRole="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="checkmark" tone="accent" size={22} /> : null}
      {...rowProps}
    />
  );
}
