import { useState } from 'react';
import StepperRow from '../../../../components/controls/StepperRow';
import SelectorRow from '../../../../components/forms/SelectorRow';
import TimeField from '../../../../components/forms/TimeField';
import Row from '../../../../components/layout/Row';

const SPEED_STEP = 5;
const MAX_DWELL_MINUTES = 30;
const TIME_LABELS = { arrive_by: 'Last stop at', leave_at: 'First stop at' };

export default function SuggestionSettings({ suggestion, timeFormat }) {
  const { anchor, localTime, speed, speedUnit, dwellMinutes, changeSettings } = suggestion;
  const [isPaceExpanded, setIsPaceExpanded] = useState(false);
  return (
    <>
      <Row gap="smallGap">
        <TimeField
          isCompact
          label={TIME_LABELS[anchor]}
          value={localTime}
          timeFormat={timeFormat}
          onChange={(value) => changeSettings({ localTime: value })}
        />
        <SelectorRow
          isCompact
          icon="speedometer"
          label="Pace"
          value={`${speed} ${speedUnit.label}`}
          aria-expanded={isPaceExpanded}
          onPress={() => setIsPaceExpanded(!isPaceExpanded)}
        />
      </Row>
      {isPaceExpanded && (
        <>
          <StepperRow
            title="Speed"
            subtitle={`Average ${speedUnit.label}, with traffic`}
            value={speed}
            min={SPEED_STEP}
            max={speedUnit.maxSpeed}
            step={SPEED_STEP}
            onChange={(value) => changeSettings({ speed: value })}
          />
          <StepperRow
            title="Time per place"
            subtitle="Minutes to get on or off"
            value={dwellMinutes}
            max={MAX_DWELL_MINUTES}
            onChange={(value) => changeSettings({ dwellMinutes: value })}
          />
        </>
      )}
    </>
  );
}
