import {
  formatPlace,
  isRepeatingPlan,
  listRiderStopIds,
  MAX_ESCORT_COUNT,
  updateStops,
} from '@ridebell/domain';
import PillButton from '../../../../components/controls/PillButton';
import StepperRow from '../../../../components/controls/StepperRow';
import Row from '../../../../components/layout/Row';
import ScrollContent from '../../../../components/layout/ScrollContent';
import Section from '../../../../components/layout/Section';
import ModalSheet from '../../../../components/sheets/ModalSheet';
import { STOP_TYPE_STYLES } from '../../../../utils/statusStyles';
import { joinDetails } from '../../../../utils/text';
import WeekdayPicker from '../repetition/WeekdayPicker';
import StopFields from './StopFields';
import { useStopRemoval } from './useStopRemoval';

const REMOVAL_BUTTON_PROPS = { variant: 'danger', size: 'small', fillsRow: true };

export default function StopSheet({ editor, stopId, onClose }) {
  const { plan, changePlan } = editor;
  const requestRemoval = useStopRemoval(editor);
  const stop = plan.stops.find(({ id }) => id === stopId);
  const { rider } = stop;
  const riderStopIds = listRiderStopIds(plan.stops, stop);

  function setEscortCount(escortCount) {
    changePlan({ stops: updateStops(plan.stops, [stopId], { escortCount }) });
  }

  function setWeekdays(chosenWeekdays) {
    if (chosenWeekdays.length === 0) return;
    // Null follows the schedule, also when a weekday is added to it later.
    const weekdays = chosenWeekdays.length < plan.weekdays.length ? chosenWeekdays : null;
    changePlan({ stops: updateStops(plan.stops, riderStopIds, { weekdays }) });
  }

  return (
    <ModalSheet
      title={rider?.name ?? formatPlace(stop.place)}
      subtitle={joinDetails([
        STOP_TYPE_STYLES[stop.type].label,
        rider?.usesWheelchair && 'Wheelchair',
        rider?.needs,
      ])}
      footer={<PillButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <ScrollContent>
        <StopFields editor={editor} stops={[stop]} />
        {rider && stop.type === 'pickup' && (
          <StepperRow
            title="Escorts"
            subtitle="Each takes a seat"
            value={stop.escortCount}
            max={MAX_ESCORT_COUNT}
            onChange={setEscortCount}
          />
        )}
        {isRepeatingPlan(plan) && (
          <Section title={rider ? 'Rides on' : 'Stops here on'}>
            <WeekdayPicker
              value={stop.weekdays ?? plan.weekdays}
              enabledWeekdays={plan.weekdays}
              onChange={setWeekdays}
            />
          </Section>
        )}
        <Row gap="smallGap">
          <PillButton
            {...REMOVAL_BUTTON_PROPS}
            label="Remove stop"
            onPress={() => requestRemoval([stopId], 'Remove this stop?')}
          />
          {rider && (
            <PillButton
              {...REMOVAL_BUTTON_PROPS}
              label="Remove rider"
              onPress={() => requestRemoval(riderStopIds, `Remove ${rider.name} from this trip?`)}
            />
          )}
        </Row>
      </ScrollContent>
    </ModalSheet>
  );
}
