import {
  createDefaultRepetition,
  findRepetitionError,
  formatCount,
  formatDate,
  isRepeatingPlan,
  listPlanDates,
} from '@ridebell/domain';
import { useState } from 'react';
import PillButton from '../../../../components/controls/PillButton';
import Banner from '../../../../components/feedback/Banner';
import Row from '../../../../components/layout/Row';
import ScrollContent from '../../../../components/layout/ScrollContent';
import EndDateField from '../../../../components/schedules/EndDateField';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import ExcludedDatesField from './ExcludedDatesField';
import WeekdayPicker from './WeekdayPicker';

export default function RepeatSheet({ editor: { source, plan, changePlan }, onClose }) {
  const [changes, setChanges] = useState(null);
  const repetition = {
    ...(!isRepeatingPlan(plan) && createDefaultRepetition(plan.date)),
    ...changes,
  };
  const editedPlan = { ...plan, ...repetition };
  const error = findRepetitionError(editedPlan);
  const addChanges = (newChanges) => setChanges({ ...changes, ...newChanges });

  function applyRepetition(fields) {
    changePlan(fields);
    onClose();
  }

  const footer = (
    <>
      {error && <Banner title={error.message} />}
      <Row>
        {!source.schedule && (
          <PillButton
            label="Don't repeat"
            variant="secondary"
            fillsRow
            onPress={() => applyRepetition({ weekdays: null })}
          />
        )}
        <PillButton
          label="Done"
          fillsRow
          disabled={error !== null}
          onPress={() => applyRepetition(repetition)}
        />
      </Row>
    </>
  );

  return (
    <ModalSheet
      title="Repeats"
      subtitle={`${formatCount(listPlanDates(editedPlan).length, 'date')} from ${formatDate(plan.date)}`}
      hasUnsavedChanges={changes !== null}
      footer={footer}
      onClose={onClose}
    >
      <ScrollContent>
        <WeekdayPicker
          value={editedPlan.weekdays}
          onChange={(weekdays) => addChanges({ weekdays })}
        />
        <EndDateField plan={editedPlan} onChange={(endDate) => addChanges({ endDate })} />
        <ExcludedDatesField
          plan={editedPlan}
          onChange={(excludedDates) => addChanges({ excludedDates })}
        />
      </ScrollContent>
    </ModalSheet>
  );
}
