import { canRemoveAbsence, formatDateRange } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import { getVisibleData } from '../../../components/feedback/QueryStatus';
import Card from '../../../components/layout/Card';
import { useToast } from '../../../context/ToastProvider';
import { useAbsences, useDeleteAbsence } from '../../../hooks/useRiderTrips';

/** A rider's current and future absences. */
export default function AbsenceList({ rider }) {
  const showToast = useToast();
  const absences = getVisibleData(useAbsences(rider.id))?.items ?? [];
  const deleteAbsence = useDeleteAbsence();

  function removeAbsence(absence) {
    deleteAbsence.mutateAsync(absence.id).then(
      () => showToast('Those days are no longer marked as not riding'),
      (error) => showToast(error.message, { tone: 'danger' }),
    );
  }

  return absences.map((absence) => {
    const dates = formatDateRange(absence.startDate, absence.endDate);
    const canRemove = canRemoveAbsence(absence, rider.role);
    const undoButton = (
      <PillButton
        label="Undo"
        accessibilityLabel={`Undo not riding ${dates}`}
        variant="secondary"
        size="small"
        isBusy={deleteAbsence.isPending && deleteAbsence.variables === absence.id}
        onPress={() => removeAbsence(absence)}
      />
    );
    return (
      <Card key={absence.id}>
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={dates}
          subtitle={canRemove ? 'Not riding' : `Not riding · Set by ${rider.organization.name}`}
          trailing={canRemove && undoButton}
        />
      </Card>
    );
  });
}
