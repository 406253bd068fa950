import OptionRow from '../../../../components/controls/OptionRow';
import PillButton from '../../../../components/controls/PillButton';
import IconTile from '../../../../components/display/IconTile';
import ScrollContent from '../../../../components/layout/ScrollContent';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { useSession } from '../../../../context/SessionProvider';
import { useRunAction } from '../../../../hooks/useRunAction';
import { useChangeStaffRole, useRemoveMember } from '../../../../hooks/useStaff';
import { STAFF_ROLE_OPTIONS } from '../../../../utils/roleStyles';
import { joinDetails } from '../../../../utils/text';

const DRIVER_NOTE = ' Their manifests stay assigned to them, so reassign those.';

/** Changes a staff member's role, or removes them. */
export default function MemberSheet({ member, onClose }) {
  const { user } = useSession();
  const { mutateAsync: changeRole } = useChangeStaffRole();
  const { mutateAsync: removeMember } = useRemoveMember();
  const runAction = useRunAction();
  const { displayName, email, phone } = member.user;
  const objectName = member.userId === user.id ? 'yourself' : displayName;
  const driverNote = member.role === 'driver' ? DRIVER_NOTE : '';

  function confirmRoleChange({ value: role, label, description }) {
    onClose();
    if (role === member.role) return;
    runAction(() => changeRole({ membershipId: member.id, role }), {
      confirmation: {
        title: `Change ${objectName} to ${label}?`,
        message: `${description}.${driverNote}`,
        confirmLabel: 'Change role',
      },
      successMessage: 'Role changed',
    });
  }

  function confirmRemoval() {
    onClose();
    runAction(() => removeMember(member.id), {
      confirmation: {
        title: `Remove ${objectName}?`,
        message: `Access in this role ends at once. Past trips are kept.${driverNote}`,
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      successMessage: `${displayName} was removed`,
    });
  }

  return (
    <ModalSheet
      title={displayName}
      subtitle={joinDetails([email, phone])}
      footer={<PillButton label="Remove from staff" variant="danger" onPress={confirmRemoval} />}
      onClose={onClose}
    >
      <ScrollContent>
        {STAFF_ROLE_OPTIONS.map((option) => (
          <OptionRow
            key={option.value}
            leading={<IconTile icon={option.icon} tone={option.tone} />}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === member.role}
            onPress={() => confirmRoleChange(option)}
          />
        ))}
      </ScrollContent>
    </ModalSheet>
  );
}
