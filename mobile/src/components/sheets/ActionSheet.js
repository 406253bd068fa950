import IconTile from '../display/IconTile';
import ListRow from '../display/ListRow';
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
          <ListRow
            key={action.label}
            leading={<IconTile icon={action.icon} tone={action.tone} />}
            title={action.label}
            titleTone={action.tone === 'danger' ? 'danger' : undefined}
            subtitle={action.description}
            trailing={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </ScrollContent>
    </ModalSheet>
  );
}
