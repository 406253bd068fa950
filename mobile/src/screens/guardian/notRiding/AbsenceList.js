import { canRemoveAbsence, formatDateRange } from '@ridebell/domain';
import PillButton from '../../../components/controls/PillButton';
import IconTile from '../../../components/display/IconTile';
import ListRow from '../../../components/display/ListRow';
import ErrorBanner from '../../../components/feedback/ErrorBanner';
import Card from '../../../components/layout/Card';
import { useAbsences, useDeleteAbsence } from '../../../hooks/useRiderTrips';
import { useRunAction } from '../../../hooks/useRunAction';

/** A rider's current and future absences. */
export default function AbsenceList({ rider }) {
  const runAction = useRunAction();
  const { data, error, refetch } = useAbsences(rider.id);
  const deleteAbsence = useDeleteAbsence();

  function removeAbsence(absence) {
    runAction(() => deleteAbsence.mutateAsync(absence.id), {
      successMessage: 'Those days are no longer marked as not riding',
    });
  }

  if (!data) return <ErrorBanner error={error} onRetry={refetch} />;
  return data.items.map((absence) => {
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
