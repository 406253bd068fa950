import OptionRow from '../controls/OptionRow';
import IconTile from '../display/IconTile';
import ScrollContent from '../layout/ScrollContent';
import ModalSheet from './ModalSheet';

/** One choice among a few `{ value, label, description, icon }`. Choosing one closes it. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  function chooseOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <ScrollContent>
        {options.map((option) => (
          <OptionRow
            key={option.label}
            leading={option.icon && <IconTile icon={option.icon} />}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => chooseOption(option)}
          />
        ))}
      </ScrollContent>
    </ModalSheet>
  );
}
