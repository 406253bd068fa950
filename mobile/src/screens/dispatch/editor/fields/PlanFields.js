import { formatCount, formatWeekdays, isRepeatingPlan } from '@ridebell/domain';
import TimeZoneNotice from '../../../../components/display/TimeZoneNotice';
import DateField from '../../../../components/forms/DateField';
import SelectorRow from '../../../../components/forms/SelectorRow';
import Column from '../../../../components/layout/Column';
import Row from '../../../../components/layout/Row';
import { useToday } from '../../../../hooks/useClock';
import { KIND_OPTIONS } from './KindSheet';

function getDateLabel({ source, plan }) {
  if (source.schedule) return 'Changes from';
  return isRepeatingPlan(plan) ? 'Starts' : 'Date';
}

/** A scheduled manifest can't become a schedule, because its riders have been told about it. */
function canRepeat({ manifest }) {
  return !manifest || (manifest.status === 'draft' && !manifest.scheduleId);
}

function formatRepetition({ source, plan }) {
  if (isRepeatingPlan(plan)) return formatWeekdays(plan.weekdays);
  return canRepeat(source) ? 'Never' : 'This date';
}

export default function PlanFields({ editor }) {
  const { source, plan, organization, validation, visibleErrors, changePlan, openSheet } = editor;
  const { vehicle } = validation;
  const today = useToday(organization.timeZone);
  const kindOption = KIND_OPTIONS.find((option) => option.value === plan.kind);
  const isInvalid = (field) => visibleErrors.some((error) => error.field === field);

  return (
    <Column gap="smallGap">
      <Row gap="smallGap">
        <SelectorRow
          isCompact
          icon="pricetag"
          label="Name"
          value={plan.name}
          placeholder="Optional"
          onPress={() => openSheet('textField', { name: 'name' })}
        />
        <SelectorRow
          isCompact
          icon={kindOption.icon}
          label="Kind"
          value={kindOption.label}
          onPress={() => openSheet('kind')}
        />
      </Row>
      {plan.kind === 'group' && (
        <Row gap="smallGap">
          <SelectorRow
            isCompact
            icon="ticket"
            label="Passengers"
            value={plan.passengerCount?.toString()}
            placeholder="How many?"
            onPress={() => openSheet('textField', { name: 'passengerCount' })}
          />
          <SelectorRow
            isCompact
            icon="list"
            label="Rider list"
            value={plan.riders.length > 0 && formatCount(plan.riders.length, 'rider')}
            placeholder="Optional"
            onPress={() => openSheet('riderList')}
          />
        </Row>
      )}
      <Row gap="smallGap">
        <DateField
          isCompact
          label={getDateLabel(editor)}
          value={plan.date}
          minDate={source.schedule && today}
          onChange={(date) => changePlan({ date })}
        />
        <SelectorRow
          isCompact
          icon="repeat"
          label={canRepeat(source) ? 'Repeats' : 'Applies to'}
          value={formatRepetition(editor)}
          isInvalid={isInvalid('weekdays')}
          disabled={!canRepeat(source)}
          onPress={() => openSheet('repeat')}
        />
      </Row>
      <Row gap="smallGap">
        <SelectorRow
          isCompact
          icon="person"
          label="Driver"
          value={plan.driver?.name}
          isInvalid={isInvalid('driverId')}
          onPress={() => openSheet('assignment', { resourceType: 'driver' })}
        />
        <SelectorRow
          isCompact
          icon="bus"
          label="Vehicle"
          value={vehicle?.label}
          isInvalid={isInvalid('vehicleId')}
          onPress={() => openSheet('assignment', { resourceType: 'vehicle' })}
        />
      </Row>
      <TimeZoneNotice timeZone={organization.timeZone} />
    </Column>
  );
}
