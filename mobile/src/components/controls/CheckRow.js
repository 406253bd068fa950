import Icon from '../display/Icon';
import ListRow from '../display/ListRow';

/** A `ListRow` that is one choice of a multiple selection. */
export default function CheckRow({ isChecked, ...rowProps }) {
  const mark = (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      tone={isChecked ? 'accent' : 'neutral'}
      size={26}
    />
  );
  return (
    <ListRow accessibilityRole="checkbox" aria-checked={isChecked} trailing={mark} {...rowProps} />
  );
}
