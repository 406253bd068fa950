import { listGroupStatusActions } from '@ridebell/domain';
import ActionSheet from '../../../../components/sheets/ActionSheet';
import { buildMenuItem } from './actionText';

export default function GroupStatusSheet({ manifest, commands, onClose }) {
  return (
    <ActionSheet
      title="Group status"
      subtitle={`Record what ${manifest.driver.name} reports.`}
      actions={listGroupStatusActions(manifest).map((action) => buildMenuItem(action, commands))}
      onClose={onClose}
    />
  );
}
