import { useNavigation } from '@react-navigation/native';
import { getEarlyEndRange, getFirstEditableDate } from '@ridebell/domain';
import ActionSheet from '../../../../components/sheets/ActionSheet';
import { useRunAction } from '../../../../hooks/useRunAction';
import { useDeleteSchedule } from '../../../../hooks/useSchedules';
import { RECORD_TYPES } from '../../../../utils/recordTypes';

export default function ScheduleMenuSheet({ schedule, name, today, onEnd, onClose }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const deletion = useDeleteSchedule(schedule.id);

  async function deleteScheduleAndLeave() {
    await deletion.mutateAsync();
    if (navigation.isFocused()) navigation.goBack();
  }

  function confirmDeletion() {
    const confirmation = {
      title: `Delete ${name}?`,
      message:
        "Its trips from today onward that haven't started are removed, and drivers, guardians and riders get an alert. Past trips stay.",
      confirmLabel: 'Delete',
      cancelLabel: 'Keep schedule',
      isDestructive: true,
    };
    runAction(deleteScheduleAndLeave, { confirmation, successMessage: 'Schedule deleted' });
  }

  function createSubstitutionAction(resourceType) {
    const { icon, getTitle } = RECORD_TYPES[resourceType];
    const original = schedule[resourceType];
    const date = getFirstEditableDate(schedule, today);
    return {
      label: `Substitute the ${resourceType}`,
      description: `Replace ${getTitle(original)} for a day or longer`,
      icon,
      onPress: () =>
        navigation.navigate('Substitution', { resourceType, originalId: original.id, date }),
    };
  }

  const actions = [
    ...(schedule.endDate >= today ? ['driver', 'vehicle'].map(createSubstitutionAction) : []),
    getEarlyEndRange(schedule, today) && {
      label: 'End early',
      description: 'Choose its last day',
      icon: 'stop-circle',
      onPress: onEnd,
    },
    {
      label: 'Delete schedule',
      description: 'Remove its trips from today onward',
      icon: 'trash',
      tone: 'danger',
      onPress: confirmDeletion,
    },
  ];

  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}
