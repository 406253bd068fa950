import { formatDate } from '@ridebell/domain';
import ActionSheet from '../../../../components/sheets/ActionSheet';

export default function EditScopeSheet({ manifest, commands, onClose }) {
  const { id: manifestId, scheduleId, scheduleDate, date } = manifest;
  const actions = [
    {
      label: 'This date',
      description: `Only the trip on ${formatDate(date)}`,
      icon: 'today',
      onPress: () => commands.openEditor({ manifestId }),
    },
    {
      label: 'From this date onward',
      description: `The schedule's trips from ${formatDate(scheduleDate)}`,
      icon: 'repeat',
      onPress: () => commands.openEditor({ scheduleId, effectiveDate: scheduleDate }),
    },
  ];
  return (
    <ActionSheet
      title="Edit which trips?"
      subtitle="This manifest is part of a schedule."
      actions={actions}
      onClose={onClose}
    />
  );
}
