import MenuRow from '../display/MenuRow';
import ScrollContent from '../layout/ScrollContent';
import ModalSheet from './ModalSheet';

/** A menu of `{ label, description, icon, tone, onPress }`. Falsy entries are left out. Choosing one closes it. */
export default function ActionSheet({ title, subtitle, actions, onClose }) {
  function chooseAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <ModalSheet title={title} subtitle={subtitle} onClose={onClose}>
      <ScrollContent>
        {actions.filter(Boolean).map((action) => (
          <MenuRow
            key={action.label}
            icon={action.icon}
            tone={action.tone}
            title={action.label}
            subtitle={action.description}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ScrollContent>
    </ModalSheet>
  );
}
